import type { DistanceUnit } from '@lotlight/domain/account';
import { SPEC_KEYS, type NewVehicle } from '@lotlight/domain/vehicle';
import { modelYear } from '@lotlight/domain/vin';
import {
  openChoices,
  settledSpecs,
  type SpecChoices,
  type VinOption,
} from '@lotlight/domain/vinSpecs';
import { makesForVin } from '@lotlight/domain/wmi';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { StoredDraft, VehicleDraft, VinLookup } from '../types/draft';
import {
  EMPTY_VEHICLE_FORM,
  specsToForm,
  type VehicleFormValues,
} from './vehicleForm';
import { stepHolding } from './wizardSteps';

export const EMPTY_DRAFT: VehicleDraft = {
  step: 0,
  source: null,
  values: EMPTY_VEHICLE_FORM,
};

export const isBlank = (values: VehicleFormValues) =>
  replaceEqualDeep(EMPTY_VEHICLE_FORM, values) === EMPTY_VEHICLE_FORM;

export const joinKnown = (
  parts: readonly (string | number | null)[],
  separator = ' ',
) => parts.filter(Boolean).join(separator);

/** The one name that all share, or none. */
const agreed = ([first = '', ...others]: string[]) =>
  others.every(name => name === first) ? first : '';

export const lookUpOnDevice = (vin: string): VinLookup => ({
  vin,
  status: 'loading',
  year: modelYear(vin),
  make: agreed(makesForVin(vin)) || null,
  options: [],
});

/** What a lookup settles before anyone has picked one of its options. */
export const settledValues = (lookup: VinLookup) => ({
  vin: lookup.vin,
  chassisNumber: '',
  year: String(lookup.year ?? ''),
  make: lookup.make ?? '',
  model: agreed(lookup.options.map(({ model }) => model)),
  trim: agreed(lookup.options.map(({ trim }) => trim)),
  specs: specsToForm(settledSpecs(lookup)),
});

export function draftFor(vin: string): VehicleDraft {
  const source = lookUpOnDevice(vin);
  return {
    step: 0,
    source,
    values: { ...EMPTY_DRAFT.values, ...settledValues(source) },
  };
}

/** Clears the mileage, and returns to its step, if it was not entered in `unit`. */
export const applyDistanceUnit = (
  draft: StoredDraft,
  unit: DistanceUnit,
): VehicleDraft =>
  draft.distanceUnit === unit
    ? draft
    : {
        ...draft,
        step: Math.min(draft.step, stepHolding('mileage')),
        values: { ...draft.values, mileage: '' },
      };

/** Stable across restarts, so a retry after a lost response creates no duplicate. */
export const deriveIdempotencyKey = (draftId: string, vehicle: NewVehicle) =>
  bytesToHex(sha256(utf8ToBytes(JSON.stringify([draftId, vehicle]))));

/** Suggestions only where the VIN leaves a question, so that those stand out. */
export function specChoices(lookup: VinLookup, trim: string): SpecChoices {
  const specs = settledSpecs(lookup, trim);
  const settled = SPEC_KEYS.filter(key => specs[key] !== null);
  return {
    ...Object.fromEntries(settled.map(key => [key, []])),
    ...openChoices(lookup, trim),
  };
}

/** An answer without options erases nothing that was entered while offline. */
export const answeredValues = (
  lookup: VinLookup,
  current: VehicleFormValues,
) =>
  lookup.options.length > 0
    ? settledValues(lookup)
    : { make: current.make || (lookup.make ?? '') };

/** Picking an option replaces what others prefilled, not what the user entered. */
export function pickedValues(
  { model, trim, specs: picked }: VinOption,
  options: VinOption[],
  { specs: current, trim: typedTrim }: VehicleFormValues,
) {
  const prefills = options.map(option => specsToForm(option.specs));
  const specs = specsToForm(picked);
  for (const key of SPEC_KEYS) {
    if (
      current[key] &&
      prefills.every(prefill => prefill[key] !== current[key])
    ) {
      specs[key] = current[key];
    }
  }
  return { model, trim: trim || typedTrim, specs };
}
