import { sql } from 'kysely';
import { z } from 'zod';
import { todayIn } from '@lotlight/domain/calendar';
import { daySchema, idSchema } from '@lotlight/domain/fields';
import { LIMITS } from '@lotlight/domain/limits';
import {
  VEHICLE_SORTS,
  VEHICLE_STATUSES,
  type VehicleQuery,
} from '@lotlight/domain/vehicle';
import { invalidField } from '@lotlight/domain/errors';
import { ageBandDates } from '@lotlight/domain/vehicleAge';
import { searchTerms } from '@lotlight/domain/search';
import type { Member } from '../auth/identify';
import type { Db } from '../db/connect';
import type { Read } from '../db/reader';
import { searchParams } from '../db/search';
import { instantSchema, pageJson, readCursor } from '../http/cursor';
import { listQuery } from './listQuery';
import type { Shelf } from './tables';

const UNSOLD: Shelf[] = ['available', 'pending'];
const EMPTY_PAGE = { items: null, position: null };

/** PostgreSQL's "first:next:running,running", whose transactions must be in order. */
function isSnapshot(snapshot: string) {
  const [first = 0, next = 0, ...running] = (snapshot.match(/\d+/g) ?? []).map(
    Number,
  );
  return (
    !running.includes(next) &&
    [first, ...running, next].every(
      (id, index, ids) => id % 2 ** 32 > 0 && id >= (ids[index - 1] ?? 0),
    )
  );
}

const positionSchema = z.tuple([
  z.enum(VEHICLE_SORTS),
  z
    .string()
    .regex(/^\d{1,15}:\d{1,15}:(\d{1,15}(,\d{1,15})*)?$/)
    .refine(isSnapshot),
  idSchema,
  instantSchema,
  daySchema,
  z.int32(), // the price or mileage, when sorted by one
]);

function positionOf({ cursor, sort }: VehicleQuery) {
  if (!cursor) {
    return undefined;
  }
  const [sortedBy, snapshot, id, createdAt, inStockOn, amount] = readCursor(
    positionSchema,
    cursor,
  );
  if (sortedBy !== sort) {
    throw invalidField('cursor', 'This cursor belongs to another sort order');
  }
  return {
    snapshot,
    id,
    createdAt,
    inStockOn,
    priceCents: amount,
    mileage: amount,
  };
}

/** A page of the lot, as JSON. */
export async function listVehicles(
  read: Read,
  { dealershipId, timeZone }: Member,
  query: VehicleQuery,
) {
  const { sort, status, age, limit } = query;
  const shelves = (status ? [status] : VEHICLE_STATUSES).filter(
    shelf => !age || UNSOLD.includes(shelf),
  );
  const position = positionOf(query);
  const terms = query.q ? searchTerms(query.q) : [];
  const search = terms.length > 0 && searchParams(dealershipId, terms);
  const dates = age && ageBandDates(age, todayIn(timeZone));
  const shape = {
    sort,
    shelves,
    byAge: Boolean(dates),
    searching: Boolean(search),
    continuing: Boolean(position),
  };
  const params = { dealershipId, limit, ...dates, ...search, ...position };
  const [page = EMPTY_PAGE] =
    shelves.length > 0 ? await read(listQuery(shape, params)) : [];
  return pageJson(page);
}

export async function pruneVehicleMoves(db: Db) {
  const oldest = sql<string>`now() - make_interval(days => ${LIMITS.cursorDays})`;
  await db.deleteFrom('vehicleMoves').where('at', '<', oldest).execute();
}
