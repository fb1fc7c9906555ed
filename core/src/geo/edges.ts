import type { LatLng } from '../entities';
import { normalizeSignedDeg } from './angles';
import { getDistanceM } from './greatCircle';
import { createLocalProjection } from './localProjection';
import { MIN_VERTEX_COUNT } from './measureArea';
import { getSegmentDistanceM } from './planar';
import { getRingElement } from './ring';

export type Edge = readonly [start: LatLng, end: LatLng];

/** Includes the closing edge once there are enough `vertices` for a shape. */
export function getEdges(vertices: readonly LatLng[]): Edge[] {
  const starts = vertices.length < MIN_VERTEX_COUNT ? vertices.slice(0, -1) : vertices;
  return starts.map((start, index) => [start, getRingElement(vertices, index + 1)]);
}

export function getEdgeMidpoint([start, end]: Edge): LatLng {
  return {
    lat: (start.lat + end.lat) / 2,
    lng: normalizeSignedDeg(start.lng + normalizeSignedDeg(end.lng - start.lng) / 2),
  };
}

/** Returns the total edge length, also for `vertices` that `measureArea` rejects. */
export function getOutlineLengthM(vertices: readonly LatLng[]): number {
  return getEdges(vertices).reduce((sumM, [start, end]) => sumM + getDistanceM(start, end), 0);
}

/** Returns -1 when `vertices` has no edge. */
export function findNearestEdgeIndex(vertices: readonly LatLng[], position: LatLng): number {
  const { project } = createLocalProjection(position);
  const distancesM = getEdges(vertices).map(([start, end]) =>
    getSegmentDistanceM({ start: project(start), end: project(end) }, { x: 0, y: 0 }),
  );
  return distancesM.indexOf(Math.min(...distancesM));
}
