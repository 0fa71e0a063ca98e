import { sql } from 'kysely';
import { notFound } from '@lotlight/domain/errors';
import type { Db } from '../db/connect';
import { prepared } from '../db/prepared';
import type { Read } from '../db/reader';
import { pageJson } from '../http/cursor';
import { ACTIVITY, LEAD, WITH_CAR } from './json';

interface Key {
  dealershipId: string;
  id: string;
}

/** A read of one of a dealership's rows, as JSON. */
function jsonReader(build: Parameters<typeof prepared<Key, unknown>>[0]) {
  const query = prepared<Key, { json: string }>(build);
  return async (read: Read, dealershipId: string, id: string) => {
    const [row] = await read(query({ dealershipId, id }));
    if (!row) {
      throw notFound('Lead');
    }
    return row.json;
  };
}

export const readLead = jsonReader(
  param => sql`
    select ${LEAD}::text as json from leads lead ${WITH_CAR}
    where lead.id = ${param('id')} and (lead.dealership_id = ${param('dealershipId')}) is true`,
);

export const readActivity = jsonReader(
  param => sql`
    select ${ACTIVITY}::text as json from lead_activities activity
    where id = ${param('id')} and (dealership_id = ${param('dealershipId')}) is true`,
);

const readActivities = jsonReader(
  param => sql`
    select (
      select string_agg(${ACTIVITY}::text, ',' order by at desc)
      from lead_activities activity where lead_id = lead.id
    ) as json from leads lead
    where id = ${param('id')} and (dealership_id = ${param('dealershipId')}) is true`,
);

export const readTimeline = async (
  read: Read,
  dealershipId: string,
  leadId: string,
) =>
  pageJson({
    items: await readActivities(read, dealershipId, leadId),
    position: null,
  });

export const leadWorkers = (db: Db, dealershipId: string) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .where('dealershipId', '=', dealershipId)
    .where('workLeads', '=', true);

export const listAssignees = (db: Db, dealershipId: string) =>
  leadWorkers(db, dealershipId)
    .select(['id', 'displayName as name'])
    .orderBy('name')
    .execute();
