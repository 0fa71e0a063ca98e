import { sql } from 'kysely';
import { z } from 'zod';
import type { DistanceUnit } from '@lotlight/domain/account';
import { invalidField } from '@lotlight/domain/errors';
import { LIMITS } from '@lotlight/domain/limits';
import { groupDigits } from '@lotlight/domain/numbers';
import type { Db } from '../db/connect';
import { announce } from '../live/announce';
import { logAccess, type Actor } from './accessLog';
import { newDealershipSchema } from './schemas';
import { readTimeZone } from './timeZones';

export const dealershipChangesSchema = newDealershipSchema
  .omit({ currency: true })
  .extend({
    /** What a new distance unit does to saved mileages. Only the owner knows which is right. */
    mileages: z.enum(['convert', 'keep']).optional(),
  });
type DealershipChanges = z.infer<typeof dealershipChangesSchema>;

const KM_PER_MILE = 1.609344;

/** What a figure in the other unit is multiplied by. */
export const factorTo = (unit: DistanceUnit) =>
  unit === 'km' ? KM_PER_MILE : 1 / KM_PER_MILE;

async function convertMileages(
  trx: Db,
  dealershipId: string,
  unit: DistanceUnit,
) {
  const converted = (column: string) =>
    sql<number>`round(${sql.ref(column)} * ${factorTo(unit)}::numeric)`;
  await trx
    .updateTable('vehicles')
    .set({ mileage: converted('mileage'), updatedAt: sql`now()` })
    .where('dealershipId', '=', dealershipId)
    .execute();
  await trx
    .updateTable('vehicleEvents')
    .set({ fromValue: converted('fromValue'), toValue: converted('toValue') })
    .where('dealershipId', '=', dealershipId)
    .where('type', '=', 'mileage')
    .execute();
  await announce(trx, dealershipId, { topic: 'vehicles' });
}

/** Gives what was done to the mileages, for the log. */
async function settleMileages(
  trx: Db,
  dealershipId: string,
  { distanceUnit, mileages }: DealershipChanges,
) {
  const highest = await trx
    .selectFrom('vehicles')
    .select(['mileage', 'stockNumber'])
    .where('dealershipId', '=', dealershipId)
    .orderBy('mileage', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!highest) {
    return '';
  }
  if (!mileages) {
    throw invalidField('mileages', 'Choose what happens to saved mileages');
  }
  if (mileages === 'keep') {
    return ', keeping the saved numbers';
  }
  if (Math.round(highest.mileage * factorTo(distanceUnit)) > LIMITS.mileage) {
    throw invalidField(
      'mileages',
      `Stock number ${highest.stockNumber} would pass ${groupDigits(LIMITS.mileage)} ${distanceUnit}. Correct its mileage first`,
    );
  }
  await convertMileages(trx, dealershipId, distanceUnit);
  return ', converting saved mileages';
}

export const changeDealership = (
  db: Db,
  actor: Actor,
  changes: DealershipChanges,
) =>
  db.transaction().execute(async trx => {
    const { dealershipId } = actor;
    const { name, distanceUnit } = changes;
    const timeZone = await readTimeZone(trx, changes.timeZone);
    // This lock also waits for cars that are being added, so none escapes a conversion.
    const before = await trx
      .selectFrom('dealerships')
      .selectAll()
      .where('id', '=', dealershipId)
      .forUpdate()
      .executeTakeFirstOrThrow();
    const record = (change: string) =>
      logAccess(trx, {
        ...actor,
        event: 'settings',
        detail: `Changed the ${change}`,
      });

    if (name !== before.name) {
      await record(`name from ${before.name} to ${name}`);
    }
    if (timeZone !== before.timeZone) {
      await record(`time zone from ${before.timeZone} to ${timeZone}`);
    }
    if (distanceUnit !== before.distanceUnit) {
      const effect = await settleMileages(trx, dealershipId, changes);
      await record(
        `distance unit from ${before.distanceUnit} to ${distanceUnit}${effect}`,
      );
    }
    await trx
      .updateTable('dealerships')
      .set({ name, timeZone, distanceUnit })
      .where('id', '=', dealershipId)
      .execute();
    await announce(trx, dealershipId, { topic: 'access' });
  });
