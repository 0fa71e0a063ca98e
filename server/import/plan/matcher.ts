import { vehicleTitle } from '@lotlight/domain/vehicle';
import type { Db } from '../../db/connect';
import type { CarRow, Essentials, SkippedRow } from '../rows/readCar';
import {
  duplicateKey,
  IDENTITY,
  MATCH_RULES,
  type KnownCar,
  type MatchRule,
} from './matchRules';

/** A row, with the car on the lot that it is about, if there is one. */
export interface MatchedRow extends CarRow {
  vehicleId?: string;
}

type Verdict = MatchedRow | SkippedRow;

/** Bounds the work when a whole lot shares one key. */
const MOST_CANDIDATES = 20;

const isUnmatched = (row: Verdict): row is MatchedRow =>
  'values' in row && !row.vehicleId;

/** A car for sale is preferred to a sold one, and that to a removed one. */
const standing = (car: KnownCar) =>
  car.removedAt ? -1 : Number(car.status !== 'sold');

const numberOf = ({ vin, chassisNumber, stockNumber }: Essentials) =>
  vin ? `VIN ${vin}` : `number ${chassisNumber ?? stockNumber}`;

function keyUnder({ keys }: MatchRule, car: KnownCar | Essentials) {
  let joined = '';
  for (const key of keys) {
    const part = key(car);
    if (!part) {
      return '';
    }
    joined += `${part}\n`;
  }
  return joined;
}

function skipDuplicates(rows: Verdict[]) {
  const firstRows = new Map<string, number>();
  return rows.map((row): Verdict => {
    const key = 'values' in row && duplicateKey(row.values);
    if (!key) {
      return row;
    }
    const first = firstRows.get(key) ?? row.row;
    firstRows.set(key, first);
    return first === row.row
      ? row
      : {
          row: row.row,
          reason: `Duplicate of row ${first}: ${numberOf(row.values)}`,
        };
  });
}

/** Takes each car that it matches out of `freeCars`. */
function applyRule(rule: MatchRule, rows: Verdict[], freeCars: Set<KnownCar>) {
  const carsByKey = new Map<string, KnownCar[]>();
  for (const car of freeCars) {
    const key = keyUnder(rule, car);
    const sharing = carsByKey.get(key) ?? [];
    sharing.push(car);
    carsByKey.set(key, sharing);
  }
  carsByKey.delete('');

  return rows.map((row): Verdict => {
    if (!isUnmatched(row)) {
      return row;
    }
    const { values } = row;
    const sharing = carsByKey.get(keyUnder(rule, values)) ?? [];
    const [car, rival] = sharing
      .slice(-MOST_CANDIDATES)
      .reverse()
      .filter(known => !known.vin || !values.vin || known.vin === values.vin)
      .filter(known => rule.allows?.(values, known) ?? true);
    if (!car) {
      return row;
    }
    if (rival && !rule.anyWillDo && standing(rival) === standing(car)) {
      return {
        row: row.row,
        reason: `The ${numberOf(values)} belongs to both a ${vehicleTitle(car)} and a ${vehicleTitle(rival)}`,
      };
    }
    sharing.splice(sharing.lastIndexOf(car), 1);
    freeCars.delete(car);
    return { vehicleId: car.id, ...row };
  });
}

/** Pairs a file's rows with a dealership's cars, each car at most once. */
export async function matchRows(
  db: Db,
  dealershipId: string,
  fileRows: Verdict[],
) {
  const cars = await db
    .selectFrom('vehicles')
    .select(IDENTITY)
    .where('dealershipId', '=', dealershipId)
    .execute();
  const freeCars = new Set(cars.sort((a, b) => standing(a) - standing(b)));
  let rows = skipDuplicates(fileRows);
  for (const rule of MATCH_RULES) {
    if (freeCars.size > 0 && rows.some(isUnmatched)) {
      rows = applyRule(rule, rows, freeCars);
    }
  }
  return rows;
}
