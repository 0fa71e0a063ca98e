import { z } from 'zod';
import { idSchema } from '@lotlight/domain/fields';
import type { Lead } from '@lotlight/domain/lead';
import { REMINDER_MINUTES } from '@lotlight/domain/leadProgress';
import type { Db } from '../db/connect';
import { defineJob } from '../jobs/queue';
import { leadWorkers, readLead } from '../leads/queries';
import type { LeadRow } from '../leads/tables';
import { sendMail } from '../mail/sendMail';
import { ALERT_KINDS, alertMail, type AlertKind } from './alertMail';

const aboutLead = z.object({ dealershipId: idSchema, leadId: idSchema });

const subscribers = (db: Db, dealershipId: string) =>
  leadWorkers(db, dealershipId).where('leadAlerts', '=', true);

/** One job a recipient, so that a retry mails nobody twice. */
export const alertJob = defineJob(
  'leadAlert',
  aboutLead.extend({ userId: idSchema, kind: z.enum(ALERT_KINDS) }),
  async (context, { dealershipId, leadId, userId, kind }) => {
    const { db, read, settings } = context;
    if (!settings.SMTP_URL || !settings.PUBLIC_URL) {
      return;
    }
    const recipient = await subscribers(db, dealershipId)
      .innerJoin('dealerships', 'dealerships.id', 'dealershipId')
      .where('userId', '=', userId)
      .select(['users.email', 'dealerships.name as dealershipName'])
      .executeTakeFirst();
    const lead: Lead = JSON.parse(await readLead(read, dealershipId, leadId));
    if (recipient && !lead.erasedAt) {
      await sendMail(context, {
        to: recipient.email,
        ...alertMail(kind, lead, recipient.dealershipName, settings.PUBLIC_URL),
      });
    }
  },
);

export const reminderJob = defineJob(
  'leadReminder',
  aboutLead.extend({ waitingSince: z.string() }),
  ({ db }, { waitingSince, ...about }) =>
    db.transaction().execute(async trx => {
      const touches = trx
        .selectFrom('leadActivities')
        .where('leadId', '=', about.leadId)
        .where('userId', 'is not', null)
        .where('type', '!=', 'created')
        .where('at', '>=', waitingSince);
      const untouched = await trx
        .updateTable('leads')
        .set({ remindedOf: waitingSince })
        .where('id', '=', about.leadId)
        .where('waitingSince', '=', waitingSince)
        .where('remindedOf', 'is distinct from', waitingSince)
        .whereRef('updatedAt', '=', 'inquiredAt')
        .where(eb => eb.not(eb.exists(touches)))
        .returning('id')
        .executeTakeFirst();
      if (!untouched) {
        return;
      }
      const managers = await subscribers(trx, about.dealershipId)
        .where('role', 'in', ['owner', 'manager'])
        .select('userId')
        .execute();
      for (const { userId } of managers) {
        await alertJob.enqueue(trx, { ...about, userId, kind: 'reminder' });
      }
    }),
);

/** Tells whoever has a waiting lead, or everyone if nobody does, and sets its reminder. */
export async function queueAlerts(
  trx: Db,
  lead: LeadRow,
  kind: AlertKind,
  enteredBy: string | null = null,
) {
  const { dealershipId, assigneeId, waitingSince } = lead;
  if (!waitingSince) {
    return;
  }
  const about = { dealershipId, leadId: lead.id };
  const staff = await subscribers(trx, dealershipId).select('userId').execute();
  for (const { userId } of staff) {
    if (assigneeId ? userId === assigneeId : userId !== enteredBy) {
      await alertJob.enqueue(trx, { ...about, userId, kind });
    }
  }
  await reminderJob.enqueue(
    trx,
    { ...about, waitingSince },
    REMINDER_MINUTES * 60,
  );
}
