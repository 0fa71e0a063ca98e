import type { Generated } from 'kysely';
import type {
  Specs,
  VehicleEvent,
  VehicleStatus,
} from '@lotlight/domain/vehicle';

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
}
