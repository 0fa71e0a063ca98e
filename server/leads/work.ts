import { todayIn } from '@lotlight/domain/calendar';
import { invalidField, Refusal } from '@lotlight/domain/errors';
import type { LeadChanges, NewActivity, NewLead } from '@lotlight/domain/lead';
import {
  afterActivity,
  afterChanges,
  type Progress,
} from '@lotlight/domain/leadProgress';
import { queueAlerts } from '../alerts/jobs';
import type { Member } from '../auth/identify';
import type { Db } from '../db/connect';
import { createOnce, type RetryKey } from '../http/idempotency';
import { listAssignees } from './queries';
import { addActivity, insertLead, lockLead, updateLead } from './rows';

const UNTOUCHED: Progress = {
  status: 'new',
  assigneeId: null,
  followUpOn: null,
  waitingSince: null,
};

async function checkVehicle(trx: Db, dealershipId: string, id?: string | null) {
  if (id) {
    await trx
      .selectFrom('vehicles')
      .select('id')
      .where('dealershipId', '=', dealershipId)
      .where('id', '=', id)
      .where('removedAt', 'is', null)
      .executeTakeFirstOrThrow(() =>
        invalidField(
          'vehicleId',
          "That car isn't in this dealership's inventory",
        ),
      );
  }
}

/** Refuses anyone who may not work this dealership's leads. */
async function assigneeName(trx: Db, dealershipId: string, id?: string | null) {
  if (!id) {
    return '';
  }
  const staff = await listAssignees(trx, dealershipId);
  const assignee = staff.find(person => person.id === id);
  if (!assignee) {
    throw invalidField('assigneeId', "That person doesn't work leads here");
  }
  return assignee.name;
}

export const createLead = (
  db: Db,
  { dealershipId, userId }: Member,
  fields: NewLead,
  retryKey?: RetryKey,
) =>
  db.transaction().execute(trx =>
    createOnce(trx, retryKey, async id => {
      await checkVehicle(trx, dealershipId, fields.vehicleId);
      await assigneeName(trx, dealershipId, fields.assigneeId);
      const values = {
        buyerPhone: null,
        buyerEmail: null,
        ...fields,
        ...afterChanges(UNTOUCHED, fields, userId),
      };
      const lead = await insertLead(
        trx,
        { ...values, id, dealershipId },
        userId,
      );
      await queueAlerts(trx, lead, 'new', userId);
    }),
  );

export const changeLead = (
  db: Db,
  { dealershipId, userId }: Member,
  id: string,
  changes: LeadChanges,
) =>
  db.transaction().execute(async trx => {
    const before = await lockLead(trx, dealershipId, id);
    const { buyerName, buyerPhone, buyerEmail, message, assigneeId } = changes;
    if (before.erasedAt && (buyerName || buyerPhone || buyerEmail || message)) {
      throw new Refusal('conflict', "This buyer's details were erased");
    }
    if (changes.vehicleId !== before.vehicleId) {
      await checkVehicle(trx, dealershipId, changes.vehicleId);
    }
    if (assigneeId !== undefined && assigneeId !== before.assigneeId) {
      const text = await assigneeName(trx, dealershipId, assigneeId);
      await addActivity(trx, before, { type: 'assigned', text, userId });
    }
    const progress = afterChanges(before, changes, userId);
    await updateLead(trx, before, { ...changes, ...progress }, userId);
  });

export const logActivity = (
  db: Db,
  { dealershipId, userId, timeZone }: Member,
  leadId: string,
  activity: NewActivity,
  retryKey?: RetryKey,
) =>
  db.transaction().execute(trx =>
    createOnce(trx, retryKey, async id => {
      const lead = await lockLead(trx, dealershipId, leadId);
      const progress = afterActivity(
        lead,
        activity.type,
        userId,
        todayIn(timeZone),
      );
      await addActivity(trx, lead, { ...activity, id, userId });
      await updateLead(trx, lead, progress, userId);
    }),
  );
