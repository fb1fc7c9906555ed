export * from './angles';
export * from './edges';
export * from './greatCircle';
export * from './isClockwise';
export * from './isPointInPolygon';
export * from './localProjection';
export * from './measureArea';
export * from './throwPoint';
