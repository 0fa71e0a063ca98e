import { Refusal } from './errors';
import type { Vehicle, VehicleChanges } from './vehicle';
import { differingFields, differingSpecs } from './vehicleDifference';

const SALE = ['status', 'soldPriceCents', 'soldAt'] as const;

const inBoth = <T>(a: T[], b: T[]) => a.filter(item => b.includes(item));

const pick = <T>(from: T, keys: (keyof T)[]) =>
  Object.fromEntries(keys.map(key => [key, from[key]]));

/** Two sales of one car are two deals, even when their figures agree. */
function sellsAgain(
  saved: Vehicle,
  changes: VehicleChanges,
  base: VehicleChanges,
) {
  if (saved.status !== 'sold' || changes.status !== 'sold') {
    return false;
  }
  if (base.status) {
    return base.status !== 'sold';
  }
  const knownPrice = base.soldPriceCents ?? changes.soldPriceCents;
  return typeof knownPrice === 'number' && knownPrice !== saved.soldPriceCents;
}

/** Refuses changes that would overwrite a value which their author has not seen. */
export function refuseConflicts(
  saved: Vehicle,
  changes: VehicleChanges,
  base: VehicleChanges,
) {
  const isSecondSale = sellsAgain(saved, changes, base);
  const fields = inBoth(
    differingFields(saved, base),
    differingFields(saved, changes),
  ).filter(field => field !== 'specs');
  const specs = inBoth(
    differingSpecs(saved.specs, base.specs),
    differingSpecs(saved.specs, changes.specs),
  );
  if (!isSecondSale && fields.length + specs.length === 0) {
    return;
  }
  throw new Refusal(
    'edit_conflict',
    isSecondSale
      ? 'This vehicle has already been sold'
      : 'Someone else changed this vehicle while you were editing',
    {
      current: {
        ...pick(saved, isSecondSale ? [...fields, ...SALE] : fields),
        ...(specs.length > 0 && { specs: pick(saved.specs, specs) }),
      },
    },
  );
}
