import type { Generated, GeneratedAlways } from 'kysely';
import type {
  Specs,
  VehicleEvent,
  VehicleStatus,
} from '@lotlight/domain/vehicle';

/** The lists that a car can be in; it is always in exactly one. */
export type Shelf = VehicleStatus | 'removed';

export interface VehicleTables {
  vehicles: {
    id: Generated<string>;
    dealershipId: string;
    vin: string | null;
    chassisNumber: string | null;
    stockNumber: string;
    year: number;
    make: string;
    model: string;
    trim: Generated<string>;
    specs: Specs;
    features: Generated<string[]>;
    priceCents: number;
    mileage: number;
    exteriorColor: Generated<string>;
    interiorColor: Generated<string>;
    description: Generated<string>;
    status: Generated<VehicleStatus>;
    shelf: GeneratedAlways<Shelf>;
    soldPriceCents: number | null;
    soldAt: string | null;
    photoIds: Generated<string[]>;
    inStockOn: string;
    searchText: string;
    createdAt: Generated<string>;
    createdBy: string | null;
    updatedAt: Generated<string>;
    removedAt: string | null;
  };
  vehicleEvents: {
    id: Generated<number>;
    dealershipId: string;
    vehicleId: string;
    type: VehicleEvent['type'];
    fromStatus: VehicleStatus | null;
    toStatus: VehicleStatus | null;
    fromValue: number | null;
    toValue: number | null;
    soldPriceCents: number | null;
    soldAt: string | null;
    fields: Generated<string[]>;
    imported: Generated<boolean>;
    userId: string | null;
    at: Generated<string>;
  };
  stockSeries: {
    dealershipId: string;
    letter: string;
    lastNumber: Generated<number>;
  };
  vehicleMoves: { at: GeneratedAlways<string> };
}
