import type { VehicleSummary } from '@lotlight/domain/vehicle';
import { useNavigation } from '@react-navigation/native';
import { commonText } from '../constants/text/common';
import { inventoryText } from '../constants/text/vehicles';
import { choose } from '../stores/dialog';
import { usePermission } from './usePermission';
import { useFindByVin } from './useVehicles';

/** Returns a lookup that calls `onFound`, or offers the wizard for an unknown VIN. */
export function useScannedVin(onFound: (vehicle: VehicleSummary) => void) {
  const navigation = useNavigation();
  const findByVin = useFindByVin();
  const canAdd = usePermission('editVehicles');

  async function offerWizard(vin: string) {
    const accepted = await choose({
      title: inventoryText.unknownVinTitle,
      message: inventoryText.unknownVin(vin),
      choices: canAdd ? [{ value: true, label: inventoryText.addScanned }] : [],
      cancelLabel: commonText.close,
    });
    if (accepted) {
      navigation.navigate('AddVehicle', { vin });
    }
  }

  return async function lookUpVin(vin: string) {
    let vehicle;
    try {
      vehicle = await findByVin(vin);
    } catch {
      // The list searches for the same VIN, and shows its own result or error.
      return;
    }
    // A slow response must not interrupt another screen.
    if (!navigation.isFocused()) {
      return;
    }
    if (vehicle) {
      onFound(vehicle);
    } else {
      await offerWizard(vin);
    }
  };
}
