import type { DistanceUnit } from '@lotlight/domain/account';
import type { VinSpecs } from '@lotlight/domain/vinSpecs';
import type { VehicleFormValues } from '../utils/vehicleForm';

/** What is known of a VIN: first from the device alone, then from the server. */
export interface VinLookup extends VinSpecs {
  vin: string;
  status: 'loading' | 'answered' | 'failed';
}

/** How the vehicle is being identified, or null before that is settled. */
export type IdentitySource = VinLookup | 'manual' | null;

export interface VehicleDraft {
  /** Counted from 0. */
  step: number;
  source: IdentitySource;
  values: VehicleFormValues;
}

export interface StoredDraft extends VehicleDraft {
  /** Random. Seeds the idempotency key of the create request. */
  id: string;
  /** The unit of `values.mileage`. */
  distanceUnit: DistanceUnit;
}
