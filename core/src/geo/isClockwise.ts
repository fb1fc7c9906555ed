import type { LatLng } from '../entities';
import { getSignedAreaM2 } from './planar';
import { createRing } from './ring';

export function isClockwise(vertices: readonly LatLng[]): boolean {
  return getSignedAreaM2(createRing(vertices)) < 0;
}
