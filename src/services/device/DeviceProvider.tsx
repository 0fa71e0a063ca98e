import type { ReactNode } from 'react';
import { requiredContext } from '../../utils/requiredContext';
import type { Device } from './device';

const [DeviceContext, useDevice] = requiredContext<Device>('device');

export { useDevice };

interface DeviceProviderProps {
  device: Device;
  children: ReactNode;
}

export function DeviceProvider({ device, children }: DeviceProviderProps) {
  return <DeviceContext value={device}>{children}</DeviceContext>;
}
