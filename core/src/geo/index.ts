export * from './angles';
export * from './greatCircle';
export * from './isPointInPolygon';
export { createLocalProjection, type LocalPoint, type LocalProjection } from './localProjection';
export {
  measureArea,
  MIN_VERTEX_COUNT,
  SHAPE_ERROR_MESSAGES,
  type AreaMeasurement,
} from './measureArea';
export * from './throwPoint';
export * from './areaForm';
export { createAreaGeometry, getShapeVertices, type AreaGeometry } from './areaGeometry';
export * from './areaTotals';
export * from './shapeEditor';
export * from './areaUncertainty';
export * from './edges';
export * from './trimShape';
export * from './walkFilter';
