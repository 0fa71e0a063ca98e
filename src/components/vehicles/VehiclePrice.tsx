import type { VehicleSummary } from '@lotlight/domain/vehicle';
import { vehicleText } from '../../constants/text/vehicles';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../AppText';

export interface VehiclePriceProps {
  vehicle: VehicleSummary;
  variant: 'mono' | 'price' | 'figure';
}

/** What the car sold for or, until then, what is asked. */
export function VehiclePrice({ vehicle, variant }: VehiclePriceProps) {
  const { money } = useFormat();
  const cents = vehicle.soldPriceCents ?? (vehicle.priceCents || null);
  return (
    <AppText variant={variant} color={cents === null ? 'textHint' : 'text'}>
      {cents === null ? vehicleText.noPrice : money(cents)}
    </AppText>
  );
}
