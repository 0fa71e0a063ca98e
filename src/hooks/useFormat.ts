import type { Dealership } from '@lotlight/domain/account';
import {
  dealershipFormat,
  type DealershipFormat,
} from '../utils/dealershipFormat';
import { useMembership } from './useMembership';

// Shared by every row, because Intl formatters are slow to build.
const formats = new WeakMap<Dealership, DealershipFormat>();

export function useFormat() {
  const { dealership } = useMembership();
  const format = formats.get(dealership) ?? dealershipFormat(dealership);
  formats.set(dealership, format);
  return format;
}
