import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { cameraText } from '../../constants/text/camera';
import { sizes, space } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useVinScan } from '../../hooks/useVinScan';
import type { CameraHandle } from '../../services/device';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { CameraStage } from '../camera/CameraStage';
import { AimingBox } from './AimingBox';

export interface ScannerCameraProps {
  /** Called once, with a valid VIN. */
  onScanned: (vin: string) => void;
  onClose: () => void;
}

export function ScannerCamera({ onScanned, onClose }: ScannerCameraProps) {
  const [camera, setCamera] = useState<CameraHandle | null>(null);
  const { struggling } = useVinScan(camera, onScanned);
  const advice = struggling ? cameraText.struggling : cameraText.aim;
  useAnnouncement(camera ? advice : undefined);

  return (
    <CameraStage
      purpose="barcodes"
      camera={camera}
      onCamera={setCamera}
      onClose={onClose}
      overlay={<AimingBox />}
    >
      <View style={styles.controls}>
        <AppText
          color={struggling ? 'amber' : 'textSecondary'}
          style={styles.advice}
        >
          {advice}
        </AppText>
        <Button
          variant="secondary"
          icon={Keyboard}
          label={cameraText.typeInstead}
          onPress={onClose}
        />
      </View>
    </CameraStage>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center', gap: space.lg, padding: space.gutter },
  advice: { maxWidth: sizes.dialogWidth, textAlign: 'center' },
});
