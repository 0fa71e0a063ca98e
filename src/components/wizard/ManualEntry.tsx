import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { vinText } from '../../constants/text/wizard';
import type { Identification } from '../../hooks/useVinLookup';
import type { VehicleFormValues } from '../../utils/vehicleForm';
import { Button } from '../Button';
import { ChassisField } from '../vehicleForm/ChassisField';
import { IdentityFields } from '../vehicleForm/IdentityFields';
import { VinField } from '../vehicleForm/VinField';
import { DuplicateVehicle } from './DuplicateVehicle';

export function ManualEntry({
  identification,
}: {
  identification: Identification;
}) {
  const { duplicateId, showDuplicate, forget } = identification;
  const { getValues } = useFormContext<VehicleFormValues>();
  const [hasVin] = useState(() => getValues('vin').trim() !== '');
  return (
    <>
      {hasVin && <VinField onChangeText={() => showDuplicate(undefined)} />}
      {duplicateId && <DuplicateVehicle vehicleId={duplicateId} />}
      <IdentityFields />
      {!hasVin && <ChassisField />}
      <Button
        compact
        variant="ghost"
        icon={ScanBarcode}
        label={vinText.useVin}
        onPress={forget}
      />
    </>
  );
}
