import { convertToDegrees, normalizeBearingDeg } from '../geo';

/** Device axes: x points right, y to the top edge, z out of the screen. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export interface CompassSample {
  magneticFieldUt: Vector3;
  /** In g. A phone at rest face up reads z = +1 on every platform. */
  acceleration: Vector3;
  timestampMs: number;
}

export function getMagnitude({ x, y, z }: Vector3): number {
  return Math.hypot(x, y, z);
}

function normalizeVector(vector: Vector3): Vector3 {
  const magnitude = getMagnitude(vector);
  return { x: vector.x / magnitude, y: vector.y / magnitude, z: vector.z / magnitude };
}

function getCrossProduct(a: Vector3, b: Vector3): Vector3 {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

/**
 * Returns the tilt-compensated magnetic heading of the phone's top edge when it is within 45° of
 * flat, and of its back otherwise. Returns null when either sensor vector is zero or not finite.
 */
export function getMagneticHeadingDeg(sample: CompassSample): number | null {
  const up = normalizeVector(sample.acceleration);
  const east = normalizeVector(getCrossProduct(sample.magneticFieldUt, up));
  const north = getCrossProduct(up, east);
  const isFlat = up.z >= Math.SQRT1_2;
  const headingRad = isFlat ? Math.atan2(east.y, north.y) : Math.atan2(-east.z, -north.z);
  return Number.isNaN(headingRad) ? null : normalizeBearingDeg(convertToDegrees(headingRad));
}
