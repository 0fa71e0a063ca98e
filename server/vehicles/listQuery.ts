import { sql, type RawBuilder } from 'kysely';
import type { VehicleSort } from '@lotlight/domain/vehicle';
import { SORT_ORDERS, type SortKey } from '@lotlight/domain/vehicleList';
import { isoText } from '../db/json';
import { preparedByShape, type Param } from '../db/prepared';
import type { PageRow } from '../http/cursor';
import { vehicleSummaryJson } from './json';
import type { Shelf } from './tables';

export interface ListShape {
  sort: VehicleSort;
  shelves: Shelf[];
  byAge: boolean;
  searching: boolean;
  continuing: boolean;
}

export interface ListParams extends Partial<Record<SortKey, string | number>> {
  dealershipId: string;
  limit: number;
  /** The in-stock dates of an age band. */
  first?: string;
  last?: string;
  terms?: string[];
  anywhere?: string[];
  startingWords?: string[];
  indexQuery?: string;
  /** Which changes the list's first page saw. */
  snapshot?: string;
}

/** A search tries this many cars per wanted row, in order, before it turns to its index. */
const TRIES_PER_ROW = 12;

type Sql = RawBuilder<unknown>;

const all = (...conditions: (Sql | false)[]) =>
  sql.join([sql`true`, ...conditions.filter(Boolean)], sql` and `);

const PLACE = sql`id, created_at, in_stock_on, price_cents, mileage`;

function clauses(shape: ListShape, param: Param<ListParams>) {
  const { keys, descending } = SORT_ORDERS[shape.sort];
  const columns = keys.map(key => sql.ref(key));
  const direction = sql.raw(descending ? 'desc' : 'asc');
  return {
    order: sql.join(columns.map(column => sql`${column} ${direction}`)),
    wanted: sql`(${param('limit')}::integer + 1)`,
    isOurs: sql`dealership_id = ${param('dealershipId')}`,
    isOnShelves: sql`shelf in (${sql.join(shape.shelves.map(sql.lit))})`,
    isInRange: all(
      shape.byAge &&
        sql`in_stock_on between ${param('first')} and ${param('last')}`,
      shape.continuing &&
        sql`(${sql.join(columns)}) ${sql.raw(descending ? '<' : '>')} (${sql.join(keys.map(param))})`,
    ),
    hasNotMoved: shape.continuing && sql`id not in (select id from moved)`,
    // The last test is domain's `matchesTerms`; the two before it settle most cars sooner.
    matches:
      shape.searching &&
      sql`search_text like all (${param('anywhere')}) and (
        search_text like all (${param('startingWords')}) or not exists (
          select from unnest(${param('terms')}::text[]) term
          where strpos(search_text, ' ' || term) = 0 and search_text not like '%|%' || term || '%'))`,
  };
}

/** The next cars in order that have kept their place, as their rows' addresses. */
function settledCars(shape: ListShape, param: Param<ListParams>) {
  const {
    order,
    wanted,
    isOurs,
    isOnShelves,
    isInRange,
    hasNotMoved,
    matches,
  } = clauses(shape, param);
  const inOrder = (count: Sql) => sql`
    select * from (${sql.join(
      shape.shelves.map(
        shelf => sql`(
          select ctid as address, ${PLACE}, search_text from vehicles
          where ${all(isOurs, sql`shelf = ${sql.lit(shelf)}`, isInRange, hasNotMoved)}
          order by ${order} limit ${count})`,
      ),
      sql` union all `,
    )}) shelves order by ${order} limit ${count}`;
  if (!matches) {
    return sql`select address, ${PLACE} from (${inOrder(wanted)}) cars`;
  }
  // Common terms fill a page at once. For the others the index has few cars to sort;
  // "is true" keeps the planner from reading the whole lot through another one.
  return sql`
    with nearby as materialized (
      select address, ${PLACE} from (${inOrder(sql`${wanted} * ${sql.lit(TRIES_PER_ROW)}`)}) cars
      where ${matches} order by ${order} limit ${wanted})
    select * from nearby where (select count(*) from nearby) = ${wanted}
    union all (
      select ctid, ${PLACE} from vehicles
      where (select count(*) from nearby) < ${wanted}
        and search_keys(dealership_id, search_text) @@ ${param('indexQuery')}::tsquery
        and (${all(isOurs, isOnShelves, isInRange, hasNotMoved, matches)}) is true
      order by ${order} limit ${wanted})`;
}

/** Later pages list a car that has moved since the first one where it stood then. */
function pageCars(shape: ListShape, param: Param<ListParams>) {
  const settled = settledCars(shape, param);
  if (!shape.continuing) {
    return settled;
  }
  const { order, wanted, isOurs, isOnShelves, isInRange, matches } = clauses(
    shape,
    param,
  );
  const snapshot = sql`${param('snapshot')}::pg_snapshot`;
  return sql`
    with moved as materialized (
      select distinct on (vehicle_id) vehicle_id as id, in_stock_on, price_cents, mileage
      from vehicle_moves move
      where ${isOurs} and not pg_visible_in_snapshot(transaction_id, ${snapshot})
        and transaction_id >= pg_snapshot_xmin(${snapshot})
        and transaction_id < pg_snapshot_xmax(pg_current_snapshot())
      order by vehicle_id, move.id)
    (${settled})
    union all
    select address, ${PLACE} from moved, lateral (
      select ctid as address, created_at, shelf, search_text from vehicles where id = moved.id limit 1
    ) car
    where ${all(isOnShelves, isInRange, matches)}
    order by ${order} limit ${wanted}`;
}

export const listQuery = preparedByShape<ListShape, ListParams, PageRow>(
  (shape, param) => {
    const { order, wanted } = clauses(shape, param);
    const snapshot = shape.continuing
      ? param('snapshot')
      : sql`pg_current_snapshot()`;
    return sql`
      select string_agg(
          (select ${vehicleSummaryJson('car')}::text from vehicles car where ctid = address), ','
        ) filter (where place < ${wanted}) as items,
        case when count(*) = ${wanted} then min(json_build_array(
          ${sql.lit(shape.sort)}, ${snapshot}::pg_snapshot,
          id, ${sql.raw(isoText('created_at'))}, in_stock_on, price_cents, mileage
        )::text) filter (where place = ${wanted} - 1) end as position
      from (
        select *, row_number() over (order by ${order} rows unbounded preceding) as place
        from (${pageCars(shape, param)}) cars
      ) page`;
  },
);
