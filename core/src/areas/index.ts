export * from './areaForm';
export * from './areaGeometry';
export * from './areaTotals';
export * from './areaUncertainty';
export * from './shapeEditor';
export * from './trimShape';
export * from './walkFilter';
