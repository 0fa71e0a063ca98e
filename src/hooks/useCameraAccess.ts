import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../services/device';

/** Asks for the camera, and notices when it is allowed in the system settings. */
export function useCameraAccess() {
  const { camera } = useDevice();
  const [access, setAccess] = useState<'asking' | 'granted' | 'denied'>(
    'asking',
  );

  useEffect(() => {
    camera.requestPermission().then(
      granted => setAccess(granted ? 'granted' : 'denied'),
      () => setAccess('denied'),
    );
    const returns = AppState.addEventListener('change', async state => {
      if (state === 'active' && (await camera.hasPermission())) {
        setAccess('granted');
      }
    });
    return () => returns.remove();
  }, [camera]);

  return access;
}
