import { z } from 'zod';
import { todayIn } from '@lotlight/domain/calendar';
import { daySchema, idSchema } from '@lotlight/domain/fields';
import {
  VEHICLE_SORTS,
  VEHICLE_STATUSES,
  type VehicleQuery,
} from '@lotlight/domain/vehicle';
import { invalidField } from '@lotlight/domain/errors';
import { ageBandDates } from '@lotlight/domain/vehicleAge';
import { searchTerms } from '@lotlight/domain/search';
import type { Member } from '../auth/identify';
import { snapshotSchema } from '../db/moves';
import type { Read } from '../db/reader';
import { searchParams } from '../db/search';
import { instantSchema, pageJson, readCursor } from '../http/cursor';
import { listQuery } from './listQuery';
import type { Shelf } from './tables';

const UNSOLD: Shelf[] = ['available', 'pending'];
const EMPTY_PAGE = { items: null, position: null };

const positionSchema = z.tuple([
  z.enum(VEHICLE_SORTS),
  snapshotSchema,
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
