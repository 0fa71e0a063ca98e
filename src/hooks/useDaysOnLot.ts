import { todayIn } from '@lotlight/domain/calendar';
import type { VehicleSummary } from '@lotlight/domain/vehicle';
import { daysOnLot } from '@lotlight/domain/vehicleAge';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useMembership } from './useMembership';

/** Counted again when the app returns, since a row can stay mounted overnight. */
export function useDaysOnLot(vehicle: VehicleSummary) {
  const { timeZone } = useMembership().dealership;
  const today = useSyncExternalStore(focusManager.subscribe, () =>
    todayIn(timeZone),
  );
  return daysOnLot(vehicle, today, timeZone);
}
