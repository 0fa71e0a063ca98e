import {
  isOpen,
  LEAD_STATUSES,
  type Lead,
  type LeadStatus,
} from '@lotlight/domain/lead';
import { useState } from 'react';
import { leadStatusLabels, leadText } from '../../constants/text/leads';
import { useChangeLead } from '../../hooks/useLeadWrites';
import { usePermission } from '../../hooks/usePermission';
import { ChipRow } from '../ChipRow';
import { FieldFrame } from '../FieldFrame';
import { SellSheet } from '../vehicles/SellSheet';
import { AssigneeField } from './AssigneeField';
import { FollowUpField } from './FollowUpField';

const STATUS_OPTIONS = LEAD_STATUSES.map(value => ({
  value,
  label: leadStatusLabels[value],
}));

/** Status, follow-up and assignee. Each saves as it is chosen. */
export function LeadProgress({ lead }: { lead: Lead }) {
  const { submit } = useChangeLead(lead);
  const maySell = usePermission('editVehicles');
  const [selling, setSelling] = useState(false);

  async function handleStatus(status: LeadStatus) {
    const saved = status !== lead.status && (await submit({ status }));
    if (saved && saved.vehicle) {
      setSelling(
        maySell && saved.status === 'won' && saved.vehicle.status !== 'sold',
      );
    }
  }

  return (
    <>
      <FieldFrame label={leadText.status}>
        <ChipRow
          wrap
          label={leadText.status}
          options={STATUS_OPTIONS}
          value={lead.status}
          onChange={handleStatus}
        />
      </FieldFrame>
      {isOpen(lead.status) && (
        <FollowUpField
          value={lead.followUpOn}
          onChange={followUpOn => submit({ followUpOn })}
        />
      )}
      <AssigneeField
        lead={lead}
        onChange={assigneeId => submit({ assigneeId })}
      />
      {lead.vehicle && maySell && (
        <SellSheet
          visible={selling}
          vehicle={lead.vehicle}
          onClose={() => setSelling(false)}
        />
      )}
    </>
  );
}
