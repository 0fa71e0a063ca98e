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
import { isCommittedAfter, snapshotSchema } from '../db/moves';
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
  /** The first page's snapshot. */
  snapshot?: string;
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

/** The next leads in order, without those in the `moved` CTE of a later page. */
function selectUnmovedLeads(shape: Shape, param: Param<Params>, rowCount: Sql) {
  const { narrow, listed } = conditionsOf(shape, param);
  const isIncluded = shape.continuing
    ? all(listed, sql`id not in (select id from moved)`)
    : listed;
  const columns = sql`inquired_at, id`;
  const selectLatest = (ranges: Sql[]) =>
    merged(
      ranges.map(range => sql`select ${columns} from leads where ${range}`),
      LATEST_FIRST,
      rowCount,
    );
  if (narrow) {
    const matches = shape.searching && matchesSearch(param);
    return selectLatest([all(narrow, onlyTested(all(isIncluded, matches)))]);
  }
  const ranges = shape.byStatus
    ? [isIncluded]
    : LEAD_STATUSES.map(status =>
        all(isIncluded, sql`status = ${sql.lit(status)}`),
      );
  const size = sql`select sum(count) from lead_counts where dealership_id = ${param('dealershipId')}`;
  return shape.searching
    ? firstMatches(
        {
          table: 'leads',
          columns,
          ranges,
          order: LATEST_FIRST,
          wanted: rowCount,
          size,
        },
        param,
      )
    : selectLatest(ranges);
}

/** Sorts a lead whose buyer wrote again by the `inquired_at` that the first page saw. */
function selectLaterPage(shape: Shape, param: Param<Params>, rowCount: Sql) {
  const { narrow, listed } = conditionsOf(shape, param);
  return sql`
    with moved as materialized (
      select distinct on (lead_id) lead_id as id, inquired_at from lead_moves move
      where dealership_id = ${param('dealershipId')} and ${isCommittedAfter(param('snapshot'))}
      order by lead_id, move.id)
    select * from (${selectUnmovedLeads(shape, param, rowCount)}) unmoved
    union all
    select inquired_at, id from moved, lateral (
      select dealership_id, vehicle_id, assignee_id, status, follow_up_on, search_text
      from leads where id = moved.id limit 1
    ) lead
    where ${all(narrow, listed, shape.searching && matchesSearch(param))}
    order by ${LATEST_FIRST} limit ${rowCount}`;
}

const listQuery = preparedByShape<Shape, Params, PageRow>((shape, param) => {
  const rowCount = oneMoreThan(param('limit'));
  const selectRows = shape.continuing ? selectLaterPage : selectUnmovedLeads;
  const snapshot = shape.continuing
    ? param('snapshot')
    : sql`pg_current_snapshot()`;
  return pageFrom(selectRows(shape, param, rowCount), {
    order: LATEST_FIRST,
    wanted: rowCount,
    item: sql`(select ${LEAD_SUMMARY} from leads lead ${WITH_CAR} where lead.id = listed.id)`,
    position: sql`json_build_array(${sql.raw(isoText('inquired_at'))}, id, ${snapshot}::pg_snapshot)`,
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

const positionSchema = z.tuple([instantSchema, idSchema, snapshotSchema]);

/** A page of leads, as JSON. */
export async function listLeads(read: Read, member: Member, query: LeadQuery) {
  const { status, limit, cursor, q = '' } = query;
  const { shape, params } = filtered(member, query);
  const [inquiredAt, id, snapshot] = cursor
    ? readCursor(positionSchema, cursor)
    : [];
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
        snapshot,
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
