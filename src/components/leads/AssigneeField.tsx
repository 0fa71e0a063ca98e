import type { Lead } from '@lotlight/domain/lead';
import { useState } from 'react';
import { leadText } from '../../constants/text/leads';
import { useAssignees } from '../../hooks/useLeads';
import { useMembership } from '../../hooks/useMembership';
import { OptionSheet } from '../OptionSheet';
import { SelectField } from '../SelectField';

export interface AssigneeFieldProps {
  lead: Lead;
  onChange: (assigneeId: string | null) => void;
}

export function AssigneeField({ lead, onChange }: AssigneeFieldProps) {
  const { user } = useMembership();
  const { data: staff = [] } = useAssignees();
  const [choosing, setChoosing] = useState(false);
  const options = [
    { value: user.id, label: leadText.you(user.displayName) },
    ...staff
      .filter(({ id }) => id !== user.id)
      .map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: leadText.nobody },
  ];

  return (
    <>
      <SelectField
        label={leadText.assignee}
        value={lead.assigneeName}
        placeholder={leadText.nobody}
        onPress={() => setChoosing(true)}
      />
      <OptionSheet
        visible={choosing}
        title={leadText.assignee}
        options={options}
        value={lead.assigneeId}
        onSelect={onChange}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
