import {
  vehicleChangesSchema,
  type Vehicle,
  type VehicleChanges,
} from '@lotlight/domain/vehicle';
import {
  differingFields,
  differingSpecs,
  type ChangeKey,
} from '@lotlight/domain/vehicleDifference';
import type { FieldPath } from 'react-hook-form';
import { fieldLabels, saleText } from '../constants/text/vehicleForm';
import { statusLabels } from '../constants/text/vehicles';
import { ApiError } from '../services/http/ApiError';
import { choose } from '../stores/dialog';
import { formatAskingPrice } from './askingPrice';
import type { DealershipFormat } from './dealershipFormat';
import { isSaleField, SALE_FIELDS, type EditFormValues } from './vehicleEdit';

/** One thing that two people changed, in words, with the form's fields for it. */
export interface Dispute {
  label: string;
  theirs: string;
  yours: string;
  paths: readonly FieldPath<EditFormValues>[];
}

/** What someone else saved first, if that is why a change was refused. */
export const contestedIn = (error: unknown) =>
  error instanceof ApiError && error.code === 'edit_conflict'
    ? vehicleChangesSchema.safeParse(error.body?.current).data
    : undefined;

export function withChanges(car: Vehicle, changes: VehicleChanges): Vehicle {
  const changed = {
    ...car,
    ...changes,
    specs: { ...car.specs, ...changes.specs },
  };
  return changed.status === 'sold'
    ? changed
    : { ...changed, soldPriceCents: null, soldAt: null };
}

const saleFacts = (
  { soldPriceCents, soldAt }: VehicleChanges,
  format: DealershipFormat,
) =>
  [
    format.money(soldPriceCents ?? 0),
    format.date(soldAt ?? format.today()),
  ] as const;

export const tellOfEarlierSale = (
  sale: VehicleChanges,
  format: DealershipFormat,
) =>
  choose({
    title: saleText.alreadySoldTitle,
    message: saleText.alreadySold(...saleFacts(sale, format)),
    choices: [],
    cancelLabel: saleText.understood,
  });

function formatField(
  car: Vehicle,
  field: Exclude<ChangeKey, 'specs'>,
  format: DealershipFormat,
) {
  switch (field) {
    case 'status':
      return car.status === 'sold'
        ? saleText.soldOn(...saleFacts(car, format))
        : statusLabels[car.status];
    case 'priceCents':
      return formatAskingPrice(car.priceCents, format);
    case 'mileage':
      return format.distance(car.mileage);
    case 'inStockOn':
      return format.date(car.inStockOn);
    case 'features':
      return car.features.join(', ');
    default:
      return String(car[field] ?? '');
  }
}

/** A status and its sale stand or fall together, so they make one dispute. */
export function disputesOver(
  seen: Vehicle,
  mine: VehicleChanges,
  contested: VehicleChanges,
  format: DealershipFormat,
): Dispute[] {
  const theirs = withChanges(seen, contested);
  const yours = withChanges(seen, mine);
  const fields = differingFields(seen, contested)
    .filter(field => field !== 'specs')
    .map(field => (isSaleField(field) ? 'status' : field));
  return [
    ...[...new Set(fields)].map(field => ({
      label: fieldLabels[field],
      theirs: formatField(theirs, field, format),
      yours: formatField(yours, field, format),
      paths: field === 'status' ? SALE_FIELDS : [field],
    })),
    ...differingSpecs(seen.specs, contested.specs).map(spec => ({
      label: fieldLabels[spec],
      theirs: String(theirs.specs[spec] ?? ''),
      yours: String(yours.specs[spec] ?? ''),
      paths: [`specs.${spec}` as const],
    })),
  ];
}
