export type * from './device';
export * from './DeviceProvider';
export * from './keepChosen';
export * from './links';
export type * from './photos';
export * from './pixels';
export type * from './secureStorage';
export type * from './views';
