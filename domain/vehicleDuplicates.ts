import { Refusal } from './errors';
import { vehicleTitle, type Vehicle } from './vehicle';

export const ALREADY_STOCKED = 'Already in inventory';

export const duplicateVin = (vehicleId?: string) =>
  new Refusal('duplicate_vin', ALREADY_STOCKED, {
    vehicleId,
    fields: { vin: ALREADY_STOCKED },
  });

export function duplicateStockNumber(
  holder: Pick<Vehicle, 'id' | 'year' | 'make' | 'model'>,
) {
  const message = `The ${vehicleTitle(holder)} has this stock number`;
  return new Refusal('duplicate_stock_number', message, {
    vehicleId: holder.id,
    fields: { stockNumber: message },
  });
}
