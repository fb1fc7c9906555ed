import geographicLib from 'geographiclib-geodesic';
import type { LatLng } from '../entities';
import { findCrossings } from './crossings';
import { projectPositions, type LocalPoint } from './localProjection';
import { getLineOffsetM, getPlanarDistanceM } from './planar';
import { getRingElement } from './ring';

export const MIN_VERTEX_COUNT = 3;
const COLLINEAR_TOLERANCE_M = 0.005;

export type AreaMeasurement =
  | { ok: true; areaM2: number; perimeterM: number }
  | { ok: false; reason: 'too_few_vertices' | 'no_area' }
  /** Edge `index` runs from `vertices[index]` to the next vertex, or to the first from the last. */
  | { ok: false; reason: 'edges_cross'; edgeIndexes: number[] };

export const SHAPE_ERROR_MESSAGES = {
  too_few_vertices: 'A shape needs 3 or more vertices',
  no_area: 'These vertices are in a line; move one to make an area',
  edges_cross: 'Edges cross; adjust vertices',
} as const;

export interface RingPoint extends LocalPoint {
  vertexIndex: number;
}

/** Projects `vertices` and omits the start vertex of every zero-length edge. */
export function createRing(vertices: readonly LatLng[]): RingPoint[] {
  return projectPositions(vertices)
    .map(({ x, y }, vertexIndex) => ({ x, y, vertexIndex }))
    .filter((point, index, points) => {
      const nextPoint = getRingElement(points, index + 1);
      return point.x !== nextPoint.x || point.y !== nextPoint.y;
    });
}

function isCollinear(ring: readonly LocalPoint[]): boolean {
  const start = getRingElement(ring, 0);
  const distancesM = ring.map((point) => getPlanarDistanceM(start, point));
  const end = getRingElement(ring, distancesM.indexOf(Math.max(...distancesM)));
  return ring.every(
    (point) => Math.abs(getLineOffsetM({ start, end }, point)) < COLLINEAR_TOLERANCE_M,
  );
}

export function measureArea(vertices: readonly LatLng[]): AreaMeasurement {
  const ring = createRing(vertices);
  if (ring.length < MIN_VERTEX_COUNT) return { ok: false, reason: 'too_few_vertices' };
  if (isCollinear(ring)) return { ok: false, reason: 'no_area' };

  const edgeIndexes = findCrossings(ring)
    .flatMap((crossing) => [crossing.firstEdgeIndex, crossing.secondEdgeIndex])
    .map((ringIndex) => getRingElement(ring, ringIndex).vertexIndex)
    .sort((first, second) => first - second);
  if (edgeIndexes.length > 0) {
    return { ok: false, reason: 'edges_cross', edgeIndexes: [...new Set(edgeIndexes)] };
  }

  const polygon = geographicLib.Geodesic.WGS84.Polygon(false);
  for (const { lat, lng } of vertices) polygon.AddPoint(lat, lng);
  const { area: signedAreaM2 = NaN, perimeter } = polygon.Compute(false, true);
  return { ok: true, areaM2: Math.abs(signedAreaM2), perimeterM: perimeter };
}
