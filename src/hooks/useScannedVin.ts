import type { VehicleSummary } from '@lotlight/domain/vehicle';
import { useNavigation } from '@react-navigation/native';
import { commonText } from '../constants/text/common';
import { inventoryText } from '../constants/text/vehicles';
import { choose } from '../stores/dialog';
import { usePermission } from './usePermission';
import { useFindByVin } from './useVehicles';

interface ScanOutcomes {
  onFound: (vehicle: VehicleSummary) => void;
  /** The server could not say. The VIN is handed back, so the scan is not lost. */
  onUnanswered: (vin: string) => void;
}

/** A car in stock opens; a new one offers the wizard to those who may add it. */
export function useScannedVin({ onFound, onUnanswered }: ScanOutcomes) {
  const navigation = useNavigation();
  const findByVin = useFindByVin();
  const canAdd = usePermission('editVehicles');

  async function offerToAdd(vin: string) {
    const wanted = await choose({
      title: inventoryText.unknownVinTitle,
      message: inventoryText.unknownVin(vin),
      choices: canAdd ? [{ value: true, label: inventoryText.addScanned }] : [],
      cancelLabel: commonText.close,
    });
    if (wanted) {
      navigation.navigate('AddVehicle', { vin });
    }
  }

  return (vin: string) =>
    findByVin(vin).then(
      vehicle => (vehicle ? onFound(vehicle) : offerToAdd(vin)),
      () => onUnanswered(vin),
    );
}
