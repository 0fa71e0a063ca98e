import { isOpen, type Lead, type LeadStatus } from '@lotlight/domain/lead';
import { useState } from 'react';
import { leadText } from '../../constants/text/leads';
import { useChangeLead } from '../../hooks/useLeadWrites';
import { usePermission } from '../../hooks/usePermission';
import { FieldFrame } from '../FieldFrame';
import { SellSheet } from '../vehicles/SellSheet';
import { AssigneeField } from './AssigneeField';
import { FollowUpField } from './FollowUpField';
import { StatusSegments } from './StatusSegments';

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
        <StatusSegments
          role="radio"
          label={leadText.status}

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
