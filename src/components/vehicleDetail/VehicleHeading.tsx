import { vehicleTitle, type VehicleSummary } from '@lotlight/domain/vehicle';
import { StyleSheet, View } from 'react-native';
import { vehicleText } from '../../constants/text/vehicles';
import { space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../AppText';
import { VehiclePrice } from '../vehicles/VehiclePrice';
import { VehicleStatusBadge } from '../vehicles/VehicleStatusBadge';

export interface VehicleHeadingProps {
  vehicle: VehicleSummary;
  removed: boolean;
}

export function VehicleHeading({ vehicle, removed }: VehicleHeadingProps) {
  const { date, money } = useFormat();
  const { soldAt, soldPriceCents, priceCents } = vehicle;
  const wasListedOtherwise = priceCents > 0 && priceCents !== soldPriceCents;
  return (
    <View style={styles.heading}>
      <AppText selectable variant="mono" color="accent">
        {vehicleText.stock(vehicle.stockNumber)}
      </AppText>
      <AppText variant="headline">{vehicleTitle(vehicle)}</AppText>
      {vehicle.trim ? (
        <AppText color="textSecondary">{vehicle.trim}</AppText>
      ) : null}
      <View style={styles.deal}>
        <VehiclePrice vehicle={vehicle} variant="figure" />
        <VehicleStatusBadge status={removed ? 'removed' : vehicle.status} />
      </View>
      {soldAt && (
        <AppText variant="caption" color="textSecondary">
          {vehicleText.sale(date(soldAt))}
          {wasListedOtherwise &&
            ` · ${vehicleText.listedAt(money(priceCents))}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xxs },
  deal: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    marginTop: space.sm,
  },
});
