import { vehicleTitle } from '@lotlight/domain/vehicle';
import { StyleSheet, View } from 'react-native';
import { leadListText } from '../../constants/text/leads';
import { space } from '../../constants/theme';
import { useVehicle } from '../../hooks/useVehicles';
import { AppText } from '../AppText';
import { AddLeadButton } from './AddLeadButton';

export function VehicleLeadsHeading({ vehicleId }: { vehicleId: string }) {
  const { data: vehicle } = useVehicle(vehicleId);
  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        <AppText variant="kicker">{leadListText.forVehicle}</AppText>
        {vehicle && <AppText variant="title">{vehicleTitle(vehicle)}</AppText>}
      </View>
      <AddLeadButton vehicleId={vehicleId} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: space.xxs },
});
