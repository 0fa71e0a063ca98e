import type { Vehicle, VehicleEvent } from './vehicle';
import { differingFields, type ChangeKey } from './vehicleDifference';

/** What happened to a car, before it is known who did it and when. */
export type Happening = Omit<
  VehicleEvent,
  'id' | 'imported' | 'userId' | 'userName' | 'at'
>;

export const happening = (
  type: Happening['type'],
  facts: Partial<Happening> = {},
): Happening => ({
  type,
  fromStatus: null,
  toStatus: null,
  fromValue: null,
  toValue: null,
  soldPriceCents: null,
  soldAt: null,
  fields: [],
  ...facts,
});

const saleOf = ({ soldPriceCents, soldAt }: Vehicle) => ({
  soldPriceCents,
  soldAt,
});

export const arrivalOf = (car: Vehicle) =>
  happening('created', {
    toStatus: car.status,
    toValue: car.priceCents,
    ...saleOf(car),
  });

const WITH_OWN_EVENT: ChangeKey[] = [
  'priceCents',
  'mileage',
  'status',
  'soldPriceCents',
  'soldAt',
];

/** Oldest first, so that a sale heads the history that it was saved with. */
export function happeningsBetween(before: Vehicle, after: Vehicle) {
  const changed = differingFields(before, after);
  const fields = changed.filter(field => !WITH_OWN_EVENT.includes(field));
  const values = (field: 'priceCents' | 'mileage' | 'soldPriceCents') => ({
    fromValue: before[field],
    toValue: after[field],
  });

  const events: Happening[] = [];
  if (fields.length > 0) {
    events.push(happening('details', { fields }));
  }
  if (changed.includes('mileage')) {
    events.push(happening('mileage', values('mileage')));
  }
  if (changed.includes('priceCents')) {
    events.push(happening('price', values('priceCents')));
  }
  if (changed.includes('status')) {
    events.push(
      happening('status', {
        fromStatus: before.status,
        toStatus: after.status,
        ...saleOf(after.status === 'sold' ? after : before),
      }),
    );
  } else if (changed.includes('soldPriceCents') || changed.includes('soldAt')) {
    events.push(
      happening('sale', { ...values('soldPriceCents'), ...saleOf(after) }),
    );
  }
  return events;
}
