import { createVehicle } from '../vehicleChange';

export const CLOCK = {
  now: '2026-03-10T03:30:00.000Z',
  timeZone: 'America/Chicago',
};

export const makeCar = (fields = {}) =>
  createVehicle(
    {
      year: 2016,
      make: 'Honda',
      model: 'CR-V',
      priceCents: 2_000_000,
      mileage: 48_208,
      ...fields,
    },
    {
      id: fields.id ?? 'car',
      dealershipId: 'lot',
      createdBy: null,
      stockNumber: 'A1001',
    },
    CLOCK,
  ).vehicle;
