import { summaryOf } from '@lotlight/domain/vehicleList';
import { useNavigation } from '@react-navigation/native';
import { editText, vehicleFormText } from '../../constants/text/vehicleForm';
import { vinText } from '../../constants/text/wizard';
import { useListedVehicle, useVehicle } from '../../hooks/useVehicles';
import { Notice } from '../Notice';
import { VehicleRow } from '../vehicles/VehicleRow';

export function DuplicateVehicle({ vehicleId }: { vehicleId: string }) {
  const navigation = useNavigation();
  const { data: whole } = useVehicle(vehicleId);
  const listed = useListedVehicle(vehicleId);
  const vehicle = whole ? summaryOf(whole) : listed;
  const handleOpen = () => navigation.navigate('VehicleDetail', { vehicleId });
  return (
    <>
      <Notice
        message={
          whole?.removedAt
            ? vinText.removedDuplicate
            : vehicleFormText.duplicateVin
        }
        action={{ label: editText.openDuplicate, onPress: handleOpen }}
      />
      {vehicle && <VehicleRow vehicle={vehicle} onPress={handleOpen} />}
    </>
  );
}
