export function convertToRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function convertToDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Wraps `angleDeg` to the range [0, 360). */
export function normalizeBearingDeg(angleDeg: number): number {
  return angleDeg >= 0 ? angleDeg % 360 : ((angleDeg % 360) + 360) % 360;
}

/** Wraps a longitude, or a difference of two angles, to the range [-180, 180). */
export function normalizeSignedDeg(angleDeg: number): number {
  return angleDeg - 360 * Math.round(angleDeg / 360);
}
