import {
  SPEC_KEYS,
  vehicleChangesSchema,
  type Specs,
  type VehicleChanges,
} from './vehicle';

export type ChangeKey = keyof VehicleChanges;

const CHANGE_KEYS = vehicleChangesSchema.keyof().options;

const differ = (a: unknown, b: unknown) =>
  a !== undefined &&
  b !== undefined &&
  a !== b &&
  JSON.stringify(a) !== JSON.stringify(b);

/** The specs that both sides give, with different values. */
export const differingSpecs = (
  a: Partial<Specs> = {},
  b: Partial<Specs> = {},
) => SPEC_KEYS.filter(key => differ(a[key], b[key]));

/** The fields that both sides give, with different values. */
export const differingFields = (a: VehicleChanges, b: VehicleChanges) =>
  CHANGE_KEYS.filter(key =>
    key === 'specs'
      ? differingSpecs(a.specs, b.specs).length > 0
      : differ(a[key], b[key]),
  );

const given = <T extends object>(fields: T) =>
  Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  ) as T;

function withoutRepeats(features: string[]) {
  const seen = new Set<string>();
  return features.filter(feature => {
    const name = feature.toLowerCase();
    return !seen.has(name) && seen.add(name);
  });
}

const blankAsNull = <T>(value: T) => (value === '' ? null : value);

/** Values as they are saved, so that equal ones compare equal. */
export function tidyChanges<T extends VehicleChanges>(changes: T): T {
  const { chassisNumber, specs, features, soldAt } = changes;
  return given({
    ...changes,
    chassisNumber: blankAsNull(chassisNumber),
    specs:
      specs &&
      given(
        Object.fromEntries(
          SPEC_KEYS.map(key => [key, blankAsNull(specs[key])]),
        ),
      ),
    features: features && withoutRepeats(features),
    soldAt: soldAt && new Date(soldAt).toISOString(),
  });
}
