import { FailedState } from '../components/FailedState';
import { FormLayout } from '../components/FormLayout';
import { Screen } from '../components/Screen';
import { VehicleSkeleton } from '../components/vehicleDetail/VehicleSkeleton';
import { VehicleEditor } from '../components/vehicleEdit/VehicleEditor';
import { editText } from '../constants/text/vehicleForm';
import { useVehicle } from '../hooks/useVehicles';
import type { ScreenProps } from '../types/navigation';

export function EditVehicleScreen({ route }: ScreenProps<'EditVehicle'>) {
  const { data: vehicle, error, refetch } = useVehicle(route.params.vehicleId);
  return (
    <Screen back title={editText.title}>
      {vehicle && <VehicleEditor key={vehicle.id} vehicle={vehicle} />}
      {!vehicle && error && <FailedState error={error} onRetry={refetch} />}
      {!vehicle && !error && (
        <FormLayout>
          <VehicleSkeleton />
        </FormLayout>
      )}
    </Screen>
  );
}
