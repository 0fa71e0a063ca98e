import { vehicleText } from '../constants/text/vehicles';
import type { DealershipFormat } from './dealershipFormat';

/** A `priceCents` of 0 means that the vehicle has not been priced. */
export const formatAskingPrice = (
  priceCents: number,
  format: DealershipFormat,
) => (priceCents === 0 ? vehicleText.noPrice : format.money(priceCents));
