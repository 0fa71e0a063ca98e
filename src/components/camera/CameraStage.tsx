import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { Suspense, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { cameraText } from '../../constants/text/camera';
import { commonText } from '../../constants/text/common';
import { colors, radii } from '../../constants/theme';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import {
  useDevice,
  type CameraHandle,
  type ViewfinderProps,
} from '../../services/device';
import { FullScreen } from '../FullScreen';
import { IconButton } from '../IconButton';
import { StateMessage } from '../StateMessage';

interface CameraStageProps {
  purpose: ViewfinderProps['purpose'];
  /** The running camera, which the stage reports through `onCamera`. */
  camera: CameraHandle | null;
  onCamera: (camera: CameraHandle | null) => void;
  onClose: () => void;
  /** Lies on the picture. */
  overlay?: ReactNode;
  /** The controls under the picture. */
  children: ReactNode;
}

/** A full-screen camera with its torch, or the reason why there is none. */
export function CameraStage({
  purpose,
  camera,
  onCamera,
  onClose,
  overlay,
  children,
}: CameraStageProps) {
  const device = useDevice();
  const access = useCameraAccess();
  const [torch, setTorch] = useState(false);
  const [unavailable, setUnavailable] = useState(false);
  const words = cameraText[purpose];

  useEffect(() => Keyboard.dismiss(), []);

  const handleUnavailable = () => {
    onCamera(null);
    setUnavailable(true);
  };

  const denial = access === 'denied' && {
    title: cameraText.deniedTitle,
    message: words.denied,
    action: {
      label: cameraText.openSettings,
      onPress: device.links.openSettings,
    },
  };
  const fault = unavailable && {
    title: cameraText.unavailableTitle,
    message: words.unavailable,
    action: { label: commonText.retry, onPress: () => setUnavailable(false) },
  };
  const obstacle = denial || fault;

  const torchSwitch = camera?.hasTorch && (
    <IconButton
      role="switch"
      aria-checked={torch}
      icon={Flashlight}
      label={cameraText.torch}
      variant={torch ? 'accent' : 'raised'}
      onPress={() => setTorch(!torch)}
    />
  );

  return (
    <FullScreen title={words.title} action={torchSwitch} onClose={onClose}>
      {obstacle ? (
        <ScrollView contentContainerStyle={styles.obstacle}>
          <StateMessage icon={CameraOff} tone="amber" {...obstacle} />
        </ScrollView>
      ) : (
        <>
          <View style={styles.picture}>
            {access === 'granted' && (
              <Suspense>
                <device.camera.Viewfinder
                  purpose={purpose}
                  torch={torch}
                  onReady={onCamera}
                  onUnavailable={handleUnavailable}
                  style={StyleSheet.absoluteFill}
                />
              </Suspense>
            )}
            {overlay}
          </View>
          {children}
        </>
      )}
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  obstacle: { flexGrow: 1 },
  picture: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: colors.sunken,
  },
});
