export * from './editStamp';
export * from './recordDifferences';
export * from './recordName';
