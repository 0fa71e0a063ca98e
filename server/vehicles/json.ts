import { photoPath } from '@lotlight/domain/photo';
import type { Vehicle, VehicleSummary } from '@lotlight/domain/vehicle';
import { isoText, jsonObject, type Fields } from '../db/json';

const pathText = (car: string, photoId: string) =>
  `'${photoPath(`' || ${car}.id || '`, '')}' || ${photoId}`;

const listedFields = (car: string) => ({
  id: `${car}.id`,
  vin: `${car}.vin`,
  stockNumber: `${car}.stock_number`,
  year: `${car}.year`,
  make: `${car}.make`,
  model: `${car}.model`,
  trim: `${car}.trim`,
  priceCents: `${car}.price_cents`,
  mileage: `${car}.mileage`,
  exteriorColor: `${car}.exterior_color`,
  status: `${car}.status`,
  soldPriceCents: `${car}.sold_price_cents`,
  soldAt: isoText(`${car}.sold_at`),
  inStockOn: `${car}.in_stock_on`,
  createdAt: isoText(`${car}.created_at`),
  searchText: `${car}.search_text`,
});

/** `car` names the vehicles table in the query. */
export const vehicleFields = (car: string): Fields<Vehicle> => ({
  ...listedFields(car),
  dealershipId: `${car}.dealership_id`,
  chassisNumber: `${car}.chassis_number`,
  specs: `${car}.specs`,
  features: `${car}.features`,
  interiorColor: `${car}.interior_color`,
  description: `${car}.description`,
  photoPaths: `array(select ${pathText(car, 'photo')} from unnest(${car}.photo_ids) photo)`,
  createdBy: `${car}.created_by`,
  updatedAt: isoText(`${car}.updated_at`),
  removedAt: isoText(`${car}.removed_at`),
});

export const vehicleSummaryJson = (car: string) =>
  jsonObject<VehicleSummary>({
    ...listedFields(car),
    coverPath: pathText(car, `${car}.photo_ids[1]`),
  });
