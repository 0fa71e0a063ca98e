import { sql } from 'kysely';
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
import {
  all,
  merged,
  oneMoreThan,
  onlyTested,
  pageFrom,
  type Sql,
} from '../db/pages';
import { preparedByShape, type Param } from '../db/prepared';
import type { Read } from '../db/reader';
import {
  firstMatches,
  matchesSearch,
  searchParams,
  type SearchParams,
} from '../db/search';
import {
  instantSchema,
  pageJson,
  readCursor,
  type PageRow,
} from '../http/cursor';
import { LEAD_SUMMARY, WITH_CAR } from './json';

type Shape = Partial<
  Record<
    'byVehicle' | 'mine' | 'due' | 'byStatus' | 'searching' | 'continuing',
    boolean
  >
>;

interface Params extends SearchParams {
  dealershipId: string;
  userId: string;
  vehicleId?: string;
  today?: string;
  status?: string;
  limit?: number;
  inquiredAt?: string;
  id?: string;
}

const LATEST_FIRST = sql`inquired_at desc, id desc`;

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
  };
}

function pageLeads(shape: Shape, param: Param<Params>, wanted: Sql) {
  const { narrow, listed } = conditionsOf(shape, param);
  const columns = sql`inquired_at, id`;
  const latestOf = (ranges: Sql[]) =>
    merged(
      ranges.map(range => sql`select ${columns} from leads where ${range}`),
      LATEST_FIRST,
      wanted,
    );
  if (narrow) {
    const matches = shape.searching && matchesSearch(param);
    return latestOf([all(narrow, onlyTested(all(listed, matches)))]);
  }
  const ranges = shape.byStatus
    ? [listed]
    : LEAD_STATUSES.map(status =>
        all(listed, sql`status = ${sql.lit(status)}`),
      );
  const size = sql`select sum(count) from lead_counts where dealership_id = ${param('dealershipId')}`;
  return shape.searching
    ? firstMatches(
        { table: 'leads', columns, ranges, order: LATEST_FIRST, wanted, size },
        param,
      )
    : latestOf(ranges);
}

const listQuery = preparedByShape<Shape, Params, PageRow>((shape, param) => {
  const wanted = oneMoreThan(param('limit'));
  return pageFrom(pageLeads(shape, param, wanted), {
    order: LATEST_FIRST,
    wanted,
    item: sql`(select ${LEAD_SUMMARY} from leads lead ${WITH_CAR} where lead.id = listed.id)`,
    position: sql`json_build_array(${sql.raw(isoText('inquired_at'))}, id)`,
  });
});

const countsQuery = preparedByShape<Shape, Params, LeadCounts>(
  (shape, param) => {
    const { narrow, listed } = conditionsOf(shape, param);
    const counts = LEAD_STATUSES.map(
      status =>
        sql`coalesce(sum(${sql.raw(narrow ? '1' : 'count')}) filter (where status = ${sql.lit(status)}), 0) as ${sql.id(status)}`,
    );
    return narrow
      ? sql`select ${sql.join(counts)} from leads where ${narrow} and ${onlyTested(listed)}`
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

const positionSchema = z.tuple([instantSchema, idSchema]);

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
        ...searchParams(member.dealershipId, terms),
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
