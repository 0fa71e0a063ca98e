import type { Dealership } from '@lotlight/domain/account';
import { dayOf, todayIn } from '@lotlight/domain/calendar';
import { SPEC_KEYS, type Vehicle } from '@lotlight/domain/vehicle';
import { daysOnLot } from '@lotlight/domain/vehicleAge';
import type { Db } from '../db/connect';
import { FIELD_LABELS as LABELS } from '../import/fields';
import { selectVehicles } from '../vehicles/read';
import { amount, defineSheet, type Column } from './sheet';

const asSaved = (
  ...fields: (keyof typeof LABELS & Exclude<keyof Vehicle, 'features'>)[]
) => fields.map((field): Column<Vehicle> => [LABELS[field], car => car[field]]);

/** What both files begin with. The import knows these headings. */
const summary = ({
  currency,
  distanceUnit,
  timeZone,
}: Dealership): Column<Vehicle>[] => [
  ...asSaved(
    'stockNumber',
    'vin',
    'chassisNumber',
    'year',
    'make',
    'model',
    'trim',
  ),
  [`${LABELS.price} (${currency})`, car => amount(car.priceCents)],
  [`${LABELS.mileage} (${distanceUnit})`, car => car.mileage],
  ...asSaved('inStockOn'),
  [LABELS.soldOn, car => car.soldAt && dayOf(car.soldAt, timeZone)],
  [`${LABELS.soldPrice} (${currency})`, car => amount(car.soldPriceCents)],
];

const onTheLot = (db: Db, dealershipId: string) =>
  db
    .selectFrom('vehicles')
    .select('id')
    .where('dealershipId', '=', dealershipId)
    .where('removedAt', 'is', null);

const load = (db: Db, dealershipId: string, ids: string[]) =>
  selectVehicles(db, dealershipId).where('id', 'in', ids).execute();

export const vehiclesCsv = defineSheet<Vehicle>({
  columns: dealership => [
    ...summary(dealership),
    ...asSaved('status', 'exteriorColor', 'interiorColor'),
    ...SPEC_KEYS.map((key): Column<Vehicle> => [
      LABELS[key],
      car => car.specs[key],
    ]),
    [LABELS.features, car => car.features.join('\n')],
    ...asSaved('description'),
    [LABELS.ownId, car => car.id],
  ],
  list: (db, dealershipId) =>
    onTheLot(db, dealershipId)
      .orderBy('inStockOn', 'desc')
      .orderBy('stockNumber')
      .execute(),
  load,
});

export const salesCsv = defineSheet<Vehicle>({
  columns(dealership) {
    const { timeZone } = dealership;
    const today = todayIn(timeZone);
    return [
      ...summary(dealership),
      [LABELS.age, car => daysOnLot(car, today, timeZone)],
    ];
  },
  list: (db, dealershipId) =>
    onTheLot(db, dealershipId)
      .where('status', '=', 'sold')
      .orderBy('soldAt', 'desc')
      .execute(),
  load,
});
