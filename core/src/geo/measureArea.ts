import type { LatLng } from '../entities';
import { findCrossings } from './crossings';
import { measureGeodesicPolygon } from './geodesicPolygon';
import { getRingWidthM } from './planar';
import { createRing, getRingElement } from './ring';

export const MIN_VERTEX_COUNT = 3;
const MIN_WIDTH_M = 0.01;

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

export function measureArea(vertices: readonly LatLng[]): AreaMeasurement {
  const ring = createRing(vertices);
  if (ring.length < MIN_VERTEX_COUNT) return { ok: false, reason: 'too_few_vertices' };
  if (getRingWidthM(ring) < MIN_WIDTH_M) return { ok: false, reason: 'no_area' };

  const edgeIndexes = findCrossings(ring)
    .flatMap((crossing) => [crossing.firstEdgeIndex, crossing.secondEdgeIndex])
    .map((ringIndex) => getRingElement(ring, ringIndex).vertexIndex)
    .sort((first, second) => first - second);
  if (edgeIndexes.length > 0) {
    return { ok: false, reason: 'edges_cross', edgeIndexes: [...new Set(edgeIndexes)] };
  }
  return { ok: true, ...measureGeodesicPolygon(vertices) };
}
