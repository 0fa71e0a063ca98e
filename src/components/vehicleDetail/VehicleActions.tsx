import type { VehicleSummary } from '@lotlight/domain/vehicle';
import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { saleText } from '../../constants/text/vehicleForm';
import { vehicleText } from '../../constants/text/vehicles';
import { space } from '../../constants/theme';
import { useRestoreVehicle } from '../../hooks/useVehicles';
import { toast } from '../../utils/toast';
import { Button } from '../Button';
import { SellSheet } from '../vehicles/SellSheet';

export interface VehicleActionsProps {
  vehicle: VehicleSummary;
  removed: boolean;
  compact?: boolean;
  style: StyleProp<ViewStyle>;
}

export function VehicleActions({
  vehicle,
  removed,
  compact,
  style,
}: VehicleActionsProps) {
  const navigation = useNavigation();
  const restore = useRestoreVehicle(vehicle.id);
  const [selling, setSelling] = useState(false);
  const size = { compact, style: !compact && styles.share };

  const handleRestore = async () => {
    if (await restore.submit()) {
      toast.success(vehicleText.restored);
    }
  };

  return (
    <View style={[styles.actions, style]}>
      {removed ? (
        <Button
          {...size}
          icon={ArchiveRestore}
          label={vehicleText.restore}
          onPress={handleRestore}
        />
      ) : (
        <>
          <Button
            {...size}
            variant="secondary"
            icon={Pencil}
            label={vehicleText.edit}
            onPress={() =>
              navigation.navigate('EditVehicle', { vehicleId: vehicle.id })
            }
          />
          {vehicle.status !== 'sold' && (
            <Button
              {...size}
              label={saleText.title}
              onPress={() => setSelling(true)}
            />
          )}
        </>
      )}
      <SellSheet
        visible={selling}
        vehicle={vehicle}
        onClose={() => setSelling(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.row },
  share: { flexGrow: 1 },
});
