import { useEffect, useEffectEvent, useState } from 'react';
import type { CameraHandle } from '../services/device';
import { pause } from '../utils/pause';

/** A VIN's Code 39 is about 300 thin bars long, and each needs two pixels. */
const FRAME_EDGE = 1920;
const REST_MS = 120;
const PATIENCE_MS = 8000;

async function readFrame(camera: CameraHandle) {
  const { readVin } = await import('../services/barcode/readVin');
  return readVin(await camera.grabFrame(FRAME_EDGE));
}

/** Reads frames until one holds a VIN, and says when that is taking long. */
export function useVinScan(
  camera: CameraHandle | null,
  onScanned: (vin: string) => void,
) {
  const [struggling, setStruggling] = useState(false);
  const handleScanned = useEffectEvent(onScanned);

  useEffect(() => {
    if (!camera) {
      return;
    }
    let scanning = true;
    const patience = setTimeout(() => setStruggling(true), PATIENCE_MS);
    const scan = async () => {
      while (scanning) {
        // A camera refuses frames while it focuses or is interrupted.
        const vin = await readFrame(camera).catch(() => null);
        if (vin && scanning) {
          return handleScanned(vin);
        }
        await pause(REST_MS);
      }
    };
    void scan();
    return () => {
      scanning = false;
      clearTimeout(patience);
    };
  }, [camera]);

  return { struggling };
}
