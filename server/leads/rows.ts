import { sql, type Insertable, type UpdateObject } from 'kysely';
import { notFound } from '@lotlight/domain/errors';
import { phoneKey, type Buyer } from '@lotlight/domain/leadBuyer';
import { startsWaiting } from '@lotlight/domain/leadProgress';
import { leadSearchTerms, leadSearchText } from '@lotlight/domain/leadSearch';
import type { Db } from '../db/connect';
import type { Tables } from '../db/schema';
import { announce } from '../live/announce';
import { indexQuery } from '../db/searchIndex';
import type { LeadRow, LeadTables } from './tables';

export const NOW = sql<string>`now()`;

export async function lockLead(trx: Db, dealershipId: string, id: string) {
  return trx
    .selectFrom('leads')
    .selectAll()
    .where('dealershipId', '=', dealershipId)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('Lead'));
}

/** One at a time per dealership, for work that spans a buyer's leads. */
export async function lockBuyers(trx: Db, dealershipId: string) {
  await sql`select pg_advisory_xact_lock(hashtext('buyers'), hashtext(${dealershipId}))`.execute(
    trx,
  );
}

/** The leads that may be this buyer's, by phone or e-mail, latest first. */
export async function lockLeadsSharingContact(
  trx: Db,
  dealershipId: string,
  buyer: Buyer,
) {
  const contacts = [buyer.buyerEmail ?? '', phoneKey(buyer.buyerPhone ?? '')];
  const terms = contacts.flatMap(leadSearchTerms);
  const mentions = (term: string) => sql<boolean>`(
    search_keys(dealership_id, search_text) @@ ${indexQuery(dealershipId, [term])}::tsquery
    and strpos(search_text, ${term}) > 0)`;
  return trx
    .selectFrom('leads')
    .selectAll()
    .where('dealershipId', '=', dealershipId)
    .where(eb => eb.or(terms.map(mentions)))
    .orderBy('inquiredAt', 'desc')
    .forNoKeyUpdate()
    .execute();
}

type Activity = Omit<
  Insertable<LeadTables['leadActivities']>,
  'dealershipId' | 'leadId'
>;

export async function addActivity(trx: Db, lead: LeadRow, activity: Activity) {
  await trx
    .insertInto('leadActivities')
    .values({ ...activity, dealershipId: lead.dealershipId, leadId: lead.id })
    .execute();
}

/** `userId` is null for a lead that arrived by itself. */
export async function insertLead(
  trx: Db,
  values: Insertable<LeadTables['leads']> & Buyer,
  userId: string | null,
) {
  const lead = await trx
    .insertInto('leads')
    .values({
      ...values,
      searchText: leadSearchText(values),
      waitingSince: startsWaiting(values, userId) ? NOW : null,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await addActivity(trx, lead, { type: 'created', text: lead.source, userId });
  await announce(trx, lead.dealershipId, { topic: 'leads', id: lead.id });
  return lead;
}

/** Saves changes to a locked lead, and a change of status to its timeline. */
export async function updateLead(
  trx: Db,
  before: LeadRow,
  changes: UpdateObject<Tables, 'leads'> & Partial<Buyer>,
  userId: string | null,
) {
  const isAnswered = before.waitingSince && changes.waitingSince === null;
  const lead = await trx
    .updateTable('leads')
    .set({
      ...changes,
      searchText: leadSearchText({ ...before, ...changes }),
      firstResponseAt: before.firstResponseAt ?? (isAnswered ? NOW : null),
      updatedAt: NOW,
    })
    .where('id', '=', before.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (lead.status !== before.status) {
    await addActivity(trx, lead, {
      type: 'status',
      fromStatus: before.status,
      toStatus: lead.status,
      userId,
    });
  }
  await announce(trx, lead.dealershipId, { topic: 'leads', id: lead.id });
  return lead;
}
