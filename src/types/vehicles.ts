import type {
  VehicleQuery,
  VehicleStatus,
  VehicleSummary,
} from '@lotlight/domain/vehicle';

export type VehicleFilter = Pick<VehicleQuery, 'q' | 'status' | 'age' | 'sort'>;

/** The cars that the device keeps, to answer without waiting for the server. */
export interface Lot {
  cars: VehicleSummary[];
  /** The statuses that have more cars than are kept. */
  cutShort: VehicleStatus[];
}
