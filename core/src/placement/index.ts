export * from './averaging';
export * from './compass';
export * from './createPlacement';
export * from './fixQuality';
export * from './formatPlacement';
export * from './magneticHeading';
export * from './throwForm';
