import { vehicleTitle, type VehicleSummary } from '@lotlight/domain/vehicle';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { vehicleText } from '../../constants/text/vehicles';
import { colors, radii, sizes, space } from '../../constants/theme';
import { useDaysOnLot } from '../../hooks/useDaysOnLot';
import { useFormat } from '../../hooks/useFormat';
import { arePropsShallowEqual } from '../../utils/arePropsShallowEqual';
import { AppText } from '../AppText';
import { VehiclePhoto } from '../photos/VehiclePhoto';
import { Touchable } from '../Touchable';
import { VehiclePrice } from './VehiclePrice';
import { VehicleStatusBadge } from './VehicleStatusBadge';

export interface VehicleRowProps {
  vehicle: VehicleSummary;
  /** Without it the row is a plain card. */
  onPress?: (vehicle: VehicleSummary) => void;
  selected?: boolean;
  compact?: boolean;
  removed?: boolean;
}

function Row({
  vehicle,
  onPress,
  selected,
  compact,
  removed,
}: VehicleRowProps) {
  const { distance } = useFormat();
  const days = useDaysOnLot(vehicle);
  const age =
    days === 0 && !vehicle.soldAt
      ? vehicleText.arrivedToday
      : vehicleText.days(days);
  const content = (
    <>
      <View style={compact ? styles.smallPhoto : styles.photo}>
        <VehiclePhoto
          path={vehicle.coverPath}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={styles.words}>
        <View>
          <AppText variant="title" numberOfLines={compact ? 1 : 2}>
            {vehicleTitle(vehicle)}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {[vehicleText.stock(vehicle.stockNumber), vehicle.trim]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
        </View>
        {!compact && (
          <AppText variant="monoSmall" color="textSecondary">
            {`${distance(vehicle.mileage)} · ${age}`}
          </AppText>
        )}
        <View style={styles.deal}>
          <VehiclePrice
            vehicle={vehicle}
            variant={compact ? 'mono' : 'price'}
          />
          <VehicleStatusBadge status={removed ? 'removed' : vehicle.status} />
        </View>
      </View>
    </>
  );
  return onPress ? (
    <Touchable
      testID="vehicle-row"
      accessibilityState={{ selected }}
      onPress={() => onPress(vehicle)}
      style={[styles.row, selected && styles.selected]}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

export const VehicleRow = memo(Row, arePropsShallowEqual);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.row,
    borderWidth: sizes.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.raised },
  photo: { width: sizes.rowPhoto, maxWidth: '36%', minHeight: sizes.rowPhoto },
  smallPhoto: { width: sizes.emblem + 2 * space.row },
  words: {
    flex: 1,
    justifyContent: 'space-between',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.row,
  },
  deal: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    rowGap: space.xs,
  },
});
