import { vinCheckDigit } from '@lotlight/domain/vin';

export const DURANGO = '1C4RDJDG2KC812376';
export const SCION = 'JTKDE167080224418';

/** A valid VIN from its first eight characters and its year and plant codes. */
export function vinOf(descriptor, yearAndPlant, serial = '100001') {
  const rest = yearAndPlant + serial;
  return descriptor + vinCheckDigit(`${descriptor}0${rest}`) + rest;
}
