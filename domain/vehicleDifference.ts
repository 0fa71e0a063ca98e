import {
  SPEC_KEYS,
  vehicleChangesSchema,
  type Specs,
  type VehicleChanges,
} from './vehicle';

export type ChangeKey = keyof VehicleChanges;

const CHANGE_KEYS = vehicleChangesSchema.keyof().options;

const isEqual = (a: unknown, b: unknown) =>
  Array.isArray(a) && Array.isArray(b)
    ? a.length === b.length && a.every((item, index) => item === b[index])
    : a === b;

const differ = (a: unknown, b: unknown) =>
  a !== undefined && b !== undefined && !isEqual(a, b);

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

function omitUndefined<T extends object>(fields: T): T {
  const defined = {} as T;
  for (const key in fields) {
    if (fields[key] !== undefined) {
      defined[key] = fields[key];
    }
  }
  return defined;
}

function withoutRepeats(features: string[]) {
  const seen = new Set<string>();
  return features.filter(feature => {
    const name = feature.toLowerCase();
    return !seen.has(name) && seen.add(name);
  });
}

const blankAsNull = <T>(value: T) => (value === '' ? null : value);

const normalizeSpecs = (specs: Partial<Specs>): Partial<Specs> =>
  Object.fromEntries(
    SPEC_KEYS.filter(key => specs[key] !== undefined).map(key => [
      key,
      blankAsNull(specs[key]),
    ]),
  );

/** Values as they are saved, so that equal ones compare equal. */
export function tidyChanges<T extends VehicleChanges>(changes: T): T {
  const { chassisNumber, specs, features, soldAt } = changes;
  const normalized = omitUndefined({
    chassisNumber: blankAsNull(chassisNumber),
    specs: specs && normalizeSpecs(specs),
    features: features && withoutRepeats(features),
    soldAt: soldAt && new Date(soldAt).toISOString(),
  });
  return Object.assign(omitUndefined(changes), normalized);
}
