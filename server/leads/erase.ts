import { ERASED_BUYER, isLikelySameBuyer } from '@lotlight/domain/leadBuyer';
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

const NOTHING_PERSONAL = {
  buyerName: ERASED_BUYER,
  buyerPhone: null,
  buyerEmail: null,
  message: '',
  tradeIn: null,
  followUpOn: null,
  erasedAt: NOW,
};

/**
 * Blanks a buyer's details, messages and notes in every lead of theirs, and gives
 * those leads' ids. Statuses and times stay, so no count or figure changes.
 */
export const eraseBuyer = (
  db: Db,
  { dealershipId, userId }: Member,
  leadId: string,
) =>
  db.transaction().execute(async trx => {
    await lockBuyers(trx, dealershipId);
    const named = await lockLead(trx, dealershipId, leadId);
    const others = await lockLeadsSharingContact(trx, dealershipId, named);
    const leads = [
      named,
      ...others.filter(
        lead => lead.id !== leadId && isLikelySameBuyer(lead, named),
      ),
    ];
    const leadIds = leads.map(lead => lead.id);

    await trx
      .updateTable('leadActivities')
      .set({ text: '' })
      .where('leadId', 'in', leadIds)
      .where('type', 'not in', ['created', 'assigned'])
      .execute();
    for (const lead of leads) {
      await updateLead(trx, lead, NOTHING_PERSONAL, userId);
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
