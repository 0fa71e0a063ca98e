import { normalizeVin, VIN_LENGTH } from '@lotlight/domain/vin';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { vinText } from '../../constants/text/wizard';
import { space } from '../../constants/theme';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import type { Identification } from '../../hooks/useVinLookup';
import type { VehicleFormValues } from '../../utils/vehicleForm';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { VinScanner } from '../scanner/VinScanner';
import { VinField } from '../vehicleForm/VinField';
import { DecodedVehicle } from './DecodedVehicle';
import { DuplicateVehicle } from './DuplicateVehicle';
import { ScanCard } from './ScanCard';

export function VinEntry({
  identification,
}: {
  identification: Identification;
}) {
  const { lookup, duplicateId, decode, forget } = identification;
  const [scanning, setScanning] = useState(false);
  const typing = useKeyboardVisible();
  const hasResult = Boolean(lookup ?? duplicateId);

  const handleScan = () => setScanning(true);
  const handleScanned = (vin: string) => {
    setScanning(false);
    decode(vin);
  };

  return (
    <>
      {!hasResult && !typing && <ScanCard onPress={handleScan} />}
      <VinField
        placeholder={vinText.placeholder}
        enterKeyHint="go"
        onChangeText={forget}
        onSubmitEditing={() => decode()}
        trailing={
          hasResult ? (
            <IconButton
              icon={ScanBarcode}
              label={vinText.scan}
              onPress={handleScan}
            />
          ) : (
            <TypedCount />
          )
        }
      />
      {duplicateId ? (
        <DuplicateVehicle vehicleId={duplicateId} />
      ) : (
        lookup && <DecodedVehicle lookup={lookup} onRetry={() => decode()} />
      )}
      <VinScanner
        visible={scanning}
        onScanned={handleScanned}
        onClose={() => setScanning(false)}
      />
    </>
  );
}

function TypedCount() {
  const { length } = normalizeVin(
    useWatch<VehicleFormValues, 'vin'>({ name: 'vin' }),
  );
  return (
    <AppText
      variant="monoSmall"
      color={length === VIN_LENGTH ? 'text' : 'textHint'}
      style={styles.count}
    >
      {`${length}/${VIN_LENGTH}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  count: { marginRight: space.row },
});
