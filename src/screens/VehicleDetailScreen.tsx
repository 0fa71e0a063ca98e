import { StyleSheet, View } from 'react-native';
import { Screen } from '../components/Screen';
import { VehicleDetail } from '../components/vehicleDetail/VehicleDetail';
import { sizes } from '../constants/theme';
import type { ScreenProps } from '../types/navigation';

export function VehicleDetailScreen({ route }: ScreenProps<'VehicleDetail'>) {
  const { vehicleId } = route.params;
  return (
    <Screen back overlay>
      <View style={styles.column}>
        <VehicleDetail key={vehicleId} vehicleId={vehicleId} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.tablet,
    alignSelf: 'center',
  },
});
