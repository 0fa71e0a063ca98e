import { sql } from 'kysely';
import type { VehicleSort } from '@lotlight/domain/vehicle';
import { SORT_ORDERS, type SortKey } from '@lotlight/domain/vehicleList';
import { isoText } from '../db/json';
import { isCommittedAfter } from '../db/moves';
import { all, merged, oneMoreThan, pageFrom } from '../db/pages';
import { preparedByShape, type Param } from '../db/prepared';
import { firstMatches, matchesSearch, type SearchParams } from '../db/search';
import type { PageRow } from '../http/cursor';
import { vehicleSummaryJson } from './json';
import type { Shelf } from './tables';

interface Shape {
  sort: VehicleSort;
  shelves: Shelf[];
  byAge: boolean;
  searching: boolean;
  continuing: boolean;
}

interface Params
  extends SearchParams, Partial<Record<SortKey, string | number>> {
  dealershipId: string;
  limit: number;
  /** The in-stock dates of an age band. */
  first?: string;
  last?: string;
  /** Which changes the list's first page saw. */
  snapshot?: string;
}

function clauses(shape: Shape, param: Param<Params>) {
  const { keys, descending } = SORT_ORDERS[shape.sort];
  const columns = sql.join(keys.map(key => sql.ref(key)));
  const direction = sql.raw(descending ? 'desc' : 'asc');
  return {
    columns,
    order: sql.join(keys.map(key => sql`${sql.ref(key)} ${direction}`)),
    wanted: oneMoreThan(param('limit')),
    isOurs: sql`dealership_id = ${param('dealershipId')}`,
    shelves: sql.join(shape.shelves.map(sql.lit)),
    isInRange: all(
      shape.byAge &&
        sql`in_stock_on between ${param('first')} and ${param('last')}`,
      shape.continuing &&
        sql`(${columns}) ${sql.raw(descending ? '<' : '>')} (${sql.join(keys.map(param))})`,
    ),
  };
}

/** The next cars in order, of those that have kept their place. */
function settledCars(shape: Shape, param: Param<Params>) {
  const { columns, order, wanted, isOurs, shelves, isInRange } = clauses(
    shape,
    param,
  );
  const hasNotMoved = shape.continuing && sql`id not in (select id from moved)`;
  const ranges = shape.shelves.map(shelf =>
    all(isOurs, sql`shelf = ${sql.lit(shelf)}`, isInRange, hasNotMoved),
  );
  if (shape.searching) {
    const size = sql`
      select sum(count) from lot_totals where ${isOurs} and day = 'infinity' and measure in (${shelves})`;
    return firstMatches(
      { table: 'vehicles', columns, ranges, order, wanted, size },
      param,
    );
  }
  return merged(
    ranges.map(range => sql`select ${columns} from vehicles where ${range}`),
    order,
    wanted,
  );
}

/** Later pages list a car that has moved since the first one where it stood then. */
function laterCars(shape: Shape, param: Param<Params>) {
  const { columns, order, wanted, isOurs, shelves, isInRange } = clauses(
    shape,
    param,
  );
  return sql`
    with moved as materialized (
      select distinct on (vehicle_id) vehicle_id as id, in_stock_on, price_cents, mileage
      from vehicle_moves move
      where ${isOurs} and ${isCommittedAfter(param('snapshot'))}
      order by vehicle_id, move.id)
    select * from (${settledCars(shape, param)}) settled
    union all
    select ${columns} from moved, lateral (
      select created_at, shelf, search_text from vehicles where id = moved.id limit 1
    ) car
    where ${all(sql`shelf in (${shelves})`, isInRange, shape.searching && matchesSearch(param))}
    order by ${order} limit ${wanted}`;
}

export const listQuery = preparedByShape<Shape, Params, PageRow>(
  (shape, param) => {
    const snapshot = shape.continuing
      ? param('snapshot')
      : sql`pg_current_snapshot()`;
    const amount = SORT_ORDERS[shape.sort].keys.find(
      key => key === 'priceCents' || key === 'mileage',
    );
    const position = [
      sql`${sql.lit(shape.sort)}, ${snapshot}::pg_snapshot`,
      sql.raw(`id, ${isoText('created_at')}, in_stock_on`),
      amount ? sql.ref(amount) : sql`0`,
    ];
    return pageFrom(
      (shape.continuing ? laterCars : settledCars)(shape, param),
      {
        ...clauses(shape, param),
        item: sql`(select ${vehicleSummaryJson('car')} from vehicles car where id = listed.id)`,
        position: sql`json_build_array(${sql.join(position)})`,
      },
    );
  },
);
