import { ScannerCamera, type ScannerCameraProps } from './ScannerCamera';

interface VinScannerProps extends ScannerCameraProps {
  visible: boolean;
}

/** Neither the camera nor the barcode reader loads until this is visible. */
export function VinScanner({ visible, ...handlers }: VinScannerProps) {
  return visible ? <ScannerCamera {...handlers} /> : null;
}
