import type { LatLng } from '../entities';
import { createLocalProjection, type LocalPoint } from './localProjection';

export interface RingPoint extends LocalPoint {
  vertexIndex: number;
}

/** Returns the element at `index` of a closed `ring`. The index wraps in both directions. */
export function getRingElement<Element>(ring: readonly Element[], index: number): Element {
  const element = ring.at(index % ring.length);
  if (element === undefined) throw new RangeError('`ring` must not be empty');
  return element;
}

/** Omits the start point of every zero-length edge. */
export function removeRepeatedPoints(ring: readonly RingPoint[]): RingPoint[] {
  return ring.filter((point, index) => {
    const nextPoint = getRingElement(ring, index + 1);
    return point.x !== nextPoint.x || point.y !== nextPoint.y;
  });
}

/** Projects `vertices` with the first vertex as the origin, without repeated points. */
export function createRing(vertices: readonly LatLng[]): RingPoint[] {
  const [origin] = vertices;
  if (!origin) return [];
  const points = vertices.map(createLocalProjection(origin).project);
  return removeRepeatedPoints(points.map(({ x, y }, vertexIndex) => ({ x, y, vertexIndex })));
}
