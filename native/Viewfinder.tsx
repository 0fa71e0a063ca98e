import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { AppState } from 'react-native';
import {
  Camera,
  CommonResolutions,
  getDefaultCameraDevice,
  usePhotoOutput,
  type CameraDevice,
  type CameraPhotoOutput,
  type CameraRef,
} from 'react-native-vision-camera';
import type { CameraHandle, ViewfinderProps } from '../src/services/device';
import { consume, saveAsPhoto, toFrame } from './images';

function watchAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isInForeground = () => AppState.currentState !== 'background';

function createCameraHandle(
  device: CameraDevice,
  output: CameraPhotoOutput,
): CameraHandle {
  const capture = (enableShutterSound: boolean) =>
    consume(output.capturePhoto({ enableShutterSound }, {}), photo =>
      photo.toImageAsync(),
    );
  return {
    hasTorch: device.hasTorch,
    takePhoto: format =>
      consume(capture(true), image => saveAsPhoto(image, format)),
    grabFrame: longEdge =>
      consume(capture(false), image => toFrame(image, longEdge)),
  };
}

export function Viewfinder({
  purpose,
  torch,
  style,
  onReady,
  onUnavailable,
}: ViewfinderProps) {
  const cameraRef = useRef<CameraRef>(null);
  const [device, setDevice] = useState<CameraDevice>();
  const [running, setRunning] = useState(false);
  const inForeground = useSyncExternalStore(watchAppState, isInForeground);
  const output = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });
  const handleNoDevice = useEffectEvent(onUnavailable);

  useEffect(() => {
    getDefaultCameraDevice('back').then(
      found => (found ? setDevice(found) : handleNoDevice()),
      () => handleNoDevice(),
    );
  }, []);

  // Even "off" is an error for a camera that is stopped or has no torch.
  const canSetTorch = running && inForeground && device?.hasTorch;
  useEffect(() => {
    if (canSetTorch) {
      // Not the `torchMode` prop, which reports a failure as a camera error.
      // CameraX rejects every torch request that a later one supersedes.
      cameraRef.current?.controller
        ?.setTorchMode(torch ? 'on' : 'off')
        .catch(() => {});
    }
  }, [canSetTorch, torch]);

  if (!device) {
    return null;
  }

  const handleStarted = () => {
    setRunning(true);
    onReady(createCameraHandle(device, output));
  };

  return (
    <Camera
      ref={cameraRef}
      device={device}
      outputs={[output]}
      isActive={inForeground}
      // Whoever frames a photo must see all of it.
      resizeMode={purpose === 'photos' ? 'contain' : 'cover'}
      // Android's default surface ignores rounded corners and fading.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={handleStarted}
      onStopped={() => setRunning(false)}
      onError={onUnavailable}
      style={style}
    />
  );
}
