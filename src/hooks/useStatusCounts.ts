import type { VehicleCounts } from '@lotlight/domain/vehicle';
import type { VehicleFilter } from '../types/vehicles';
import { countLot, lotCovers } from '../utils/lot';
import { useFormat } from './useFormat';
import { useLot, useVehicleCounts } from './useVehicles';

export type StatusCounts = Partial<VehicleCounts & { all: number }>;

/** How many cars each status would list. A count that is not known is left out. */
export function useStatusCounts({ q, age }: VehicleFilter): StatusCounts {
  const today = useFormat().today();
  const { data: lot } = useLot();
  const { data: totals } = useVehicleCounts();
  const served = q?.trim() || age ? undefined : totals;
  const counts =
    lot && lotCovers(lot, { age }) ? countLot(lot, { q, age }, today) : served;
  return {
    ...served,
    ...counts,
    all: counts && counts.available + counts.pending + counts.sold,
  };
}
