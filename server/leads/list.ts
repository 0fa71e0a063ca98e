import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { todayIn } from '@lotlight/domain/calendar';
import { idSchema } from '@lotlight/domain/fields';
import {
  LEAD_STATUSES,
  type LeadCounts,
  type LeadFilter,
  type LeadQuery,
} from '@lotlight/domain/lead';
import { leadSearchTerms } from '@lotlight/domain/leadSearch';
import type { Member } from '../auth/identify';
import { isoText } from '../db/json';
import { preparedByShape, type Param } from '../db/prepared';
import type { Read } from '../db/reader';
import { pageJson, readCursor, type PageRow } from '../http/cursor';
import { indexQuery } from '../vehicles/searchIndex';
import { LEAD_SUMMARY, WITH_CAR } from './json';

type Sql = RawBuilder<unknown>;

type Shape = Partial<
  Record<
    'byVehicle' | 'mine' | 'due' | 'byStatus' | 'searching' | 'continuing',
    boolean
  >
>;

interface Params {
  dealershipId: string;
  userId: string;
  vehicleId?: string;
  today?: string;
  status?: string;
  limit?: number;
  terms?: string[];
  indexQuery?: string;
  inquiredAt?: string;
  id?: string;
}

/** A search tries this many leads per wanted row, in order, before it turns to its index. */
const TRIES_PER_ROW = 12;
const LATEST_FIRST = sql`inquired_at desc, id desc`;

const all = (...conditions: (Sql | false | undefined)[]) =>
  sql.join([sql`true`, ...conditions.filter(Boolean)], sql` and `);

function conditionsOf(shape: Shape, param: Param<Params>) {
  const isOurs = sql`dealership_id = ${param('dealershipId')}`;
  const isDue =
    shape.due && sql`${isOurs} and follow_up_on <= ${param('today')}`;
  const isAboutCar = shape.byVehicle && sql`vehicle_id = ${param('vehicleId')}`;
  return {
    /** Leaves few leads, and has an index of its own. */
    narrow: isAboutCar || isDue,
    listed: all(
      isOurs,
      isDue,
      shape.mine && sql`assignee_id = ${param('userId')}`,
      shape.byStatus && sql`status = ${param('status')}`,
      shape.continuing &&
        sql`(inquired_at, id) < (${param('inquiredAt')}, ${param('id')})`,
    ),
    matches:
      shape.searching &&
      sql`not exists (
        select from unnest(${param('terms')}::text[]) term
        where strpos(search_text, ' ' || term) = 0 and search_text not like '%|%' || term || '%')`,
  };
}

function pageLeads(shape: Shape, param: Param<Params>, wanted: Sql) {
  const { narrow, listed, matches } = conditionsOf(shape, param);
  const latest = (from: Sql, where: Sql, count = wanted) =>
    sql`(select * from ${from} leads where ${where} order by ${LATEST_FIRST} limit ${count})`;
  // "is true" keeps the planner from reading the whole dealership through another index.
  const among = (few: Sql) =>
    latest(sql`leads`, sql`${few} and (${all(listed, matches)}) is true`);
  const inOrder = (count: Sql) => {
    const tabs = LEAD_STATUSES.map(status =>
      latest(sql`leads`, sql`${listed} and status = ${sql.lit(status)}`, count),
    );
    return shape.byStatus
      ? latest(sql`leads`, listed, count)
      : latest(sql`(${sql.join(tabs, sql` union all `)})`, all(), count);
  };

  if (narrow || !matches) {
    return narrow ? among(narrow) : inOrder(wanted);
  }
  // Common terms fill a page from the latest leads; for others the index finds few.
  const isFull = sql`(select count(*) from nearby) = ${wanted}`;
  return sql`(
    with nearby as materialized
      ${latest(inOrder(sql`${wanted} * ${sql.lit(TRIES_PER_ROW)}`), matches)}
    select * from nearby where ${isFull}
    union all
    ${among(sql`not ${isFull} and search_keys(dealership_id, search_text) @@ ${param('indexQuery')}::tsquery`)})`;
}

const listQuery = preparedByShape<Shape, Params, PageRow>((shape, param) => {
  const wanted = sql`(${param('limit')}::integer + 1)`;
  return sql`
    select string_agg(${LEAD_SUMMARY}::text, ',' order by place) filter (where place < ${wanted}) as items,
      case when count(*) = ${wanted} then min(
        json_build_array(${sql.raw(isoText('inquired_at'))}, lead.id)::text
      ) filter (where place = ${wanted} - 1) end as position
    from (
      select *, row_number() over (order by ${LATEST_FIRST} rows unbounded preceding) as place
      from ${pageLeads(shape, param, wanted)} page
    ) lead ${WITH_CAR}`;
});

const countsQuery = preparedByShape<Shape, Params, LeadCounts>(
  (shape, param) => {
    const { narrow, listed } = conditionsOf(shape, param);
    const counts = LEAD_STATUSES.map(
      status =>
        sql`coalesce(sum(${sql.raw(narrow ? '1' : 'count')}) filter (where status = ${sql.lit(status)}), 0) as ${sql.id(status)}`,
    );
    return narrow
      ? sql`select ${sql.join(counts)} from leads where ${narrow} and (${listed}) is true`
      : sql`select ${sql.join(counts)} from lead_counts where ${listed}`;
  },
);

function filtered(
  { dealershipId, userId, timeZone }: Member,
  { vehicleId, mine, due }: LeadFilter,
) {
  return {
    shape: {
      byVehicle: Boolean(vehicleId),
      mine: Boolean(mine),
      due: Boolean(due),
    },
    params: {
      dealershipId,
      userId,
      vehicleId,
      today: due ? todayIn(timeZone) : undefined,
    },
  };
}

const positionSchema = z.tuple([
  z.iso.datetime({ precision: 3 }).regex(/^[12]/),
  idSchema,
]);

/** A page of leads, as JSON. */
export async function listLeads(read: Read, member: Member, query: LeadQuery) {
  const { status, limit, cursor, q = '' } = query;
  const { shape, params } = filtered(member, query);
  const [inquiredAt, id] = cursor ? readCursor(positionSchema, cursor) : [];
  const terms = leadSearchTerms(q);
  const [page = { items: null, position: null }] = await read(
    listQuery(
      {
        ...shape,
        byStatus: Boolean(status),
        searching: terms.length > 0,
        continuing: Boolean(id),
      },
      {
        ...params,
        status,
        limit,
        inquiredAt,
        id,
        terms,
        indexQuery: indexQuery(member.dealershipId, terms),
      },
    ),
  );
  return pageJson(page);
}

export async function countLeads(
  read: Read,
  member: Member,
  filter: LeadFilter,
) {
  const { shape, params } = filtered(member, filter);
  return (await read(countsQuery(shape, params)))[0];
}
