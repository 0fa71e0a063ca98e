import { todayIn } from '@lotlight/domain/calendar';
import type { VehicleSummary } from '@lotlight/domain/vehicle';
import { daysOnLot } from '@lotlight/domain/vehicleAge';
import { useMembership } from './useMembership';

export function useDaysOnLot(vehicle: VehicleSummary) {
  const { timeZone } = useMembership().dealership;
  return daysOnLot(vehicle, todayIn(timeZone), timeZone);
}
