import {
  ERASED_BUYER,
  hasSameName,
  isLikelySameBuyer,
} from '@lotlight/domain/leadBuyer';
import type { Member } from '../auth/identify';
import type { Db } from '../db/connect';
import { logAccess } from '../dealerships/accessLog';
import {
  addActivity,
  lockBuyers,
  lockLead,
  lockLeadsSharingContact,
  NOW,
  updateLead,
} from './rows';
import type { LeadRow } from './tables';

const ERASED_FIELDS = {
  buyerName: ERASED_BUYER,
  buyerPhone: null,
  buyerEmail: null,
  message: '',
  // Free text: for a mail from the buyer it is the sender's name.
  source: '',
  tradeIn: null,
  details: null,
  followUpOn: null,
  erasedAt: NOW,
};

/**
 * Locks `first` and the buyer's other leads. A match under the same name can add a
 * phone or e-mail address, which is then searched too.
 */
async function lockLeadsOfBuyer(trx: Db, first: LeadRow) {
  const leadsById = new Map([[first.id, first]]);
  // A Map iterator also visits the entries that the loop adds.
  for (const lead of leadsById.values()) {
    if (lead.id !== first.id && !hasSameName(lead, first)) {
      continue;
    }
    const candidates = await lockLeadsSharingContact(
      trx,
      lead.dealershipId,
      lead,
    );
    for (const candidate of candidates) {
      if (isLikelySameBuyer(candidate, lead)) {
        leadsById.set(candidate.id, candidate);
      }
    }
  }
  return [...leadsById.values()];
}

/**
 * Clears a buyer's details, messages and notes in every lead of theirs, and returns
 * those leads' ids. Statuses and timestamps stay, so no count changes.
 */
export const eraseBuyer = (
  db: Db,
  { dealershipId, userId }: Member,
  leadId: string,
) =>
  db.transaction().execute(async trx => {
    await lockBuyers(trx, dealershipId);
    const leads = await lockLeadsOfBuyer(
      trx,
      await lockLead(trx, dealershipId, leadId),
    );
    const leadIds = leads.map(lead => lead.id);

    await trx
      .updateTable('leadActivities')
      .set({ text: '' })
      .where('leadId', 'in', leadIds)
      .where('type', '!=', 'assigned')
      .execute();
    for (const lead of leads) {
      await updateLead(trx, lead, ERASED_FIELDS, userId);
      await addActivity(trx, lead, { type: 'erased', userId });
    }
    await logAccess(trx, {
      dealershipId,
      userId,
      event: 'erasure',
      detail: `Erased a buyer's details from ${leads.length === 1 ? '1 lead' : `${leads.length} leads`}`,
    });
    return leadIds;
  });
