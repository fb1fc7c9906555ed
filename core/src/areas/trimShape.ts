import { findCrossings, type Crossing } from '../geo/crossings';
import { createLocalProjection } from '../geo/localProjection';
import { measureArea } from '../geo/measureArea';
import { getPlanarDistanceM, getSignedAreaM2 } from '../geo/planar';
import { createRing, getRingElement, removeRepeatedPoints, type RingPoint } from '../geo/ring';
import type { ShapeVertex } from './shapeEditor';

/** The largest offset between corresponding vertices of two GPS tracks along the same edge. */
const MAX_OVERSHOOT_OFFSET_M = 12;
const MAX_OVERSHOOT_VERTEX_RATIO = 0.4;

/** A loop that exceeds any of these limits is a lobe of a figure of eight. */
const MAX_LOOP_LENGTH_M = 20;
const MAX_LOOP_MEAN_WIDTH_M = 2.2;
const MAX_LOOP_AREA_RATIO = 0.05;

/** The `points` that a crossing separates from the rest of the ring. */
interface Loop {
  crossingPoint: RingPoint;
  points: RingPoint[];
}

/** Removes the walked points that pass the first point and retrace the start of the outline. */
function removeOvershoot(ring: RingPoint[], vertices: readonly ShapeVertex[]): RingPoint[] {
  const minClosingIndex = Math.ceil(ring.length * (1 - MAX_OVERSHOOT_VERTEX_RATIO));
  const startDistancesM = ring
    .slice(minClosingIndex)
    .map((point) => getPlanarDistanceM(getRingElement(ring, 0), point));
  const closingIndex = minClosingIndex + startDistancesM.indexOf(Math.min(...startDistancesM));
  const isOvershoot = ring
    .slice(closingIndex + 1)
    .every(
      (point, index) =>
        vertices[point.vertexIndex]?.accuracyM !== undefined &&
        getPlanarDistanceM(getRingElement(ring, index + 1), point) <= MAX_OVERSHOOT_OFFSET_M,
    );
  return isOvershoot ? removeRepeatedPoints(ring.slice(0, closingIndex + 1)) : ring;
}

function isSmallLoop({ crossingPoint, points }: Loop, ringAreaM2: number): boolean {
  const lengthM = Math.max(...points.map((point) => getPlanarDistanceM(crossingPoint, point)));
  if (lengthM > MAX_LOOP_LENGTH_M) return false;
  const areaM2 = Math.abs(getSignedAreaM2([crossingPoint, ...points]));
  return areaM2 <= lengthM * MAX_LOOP_MEAN_WIDTH_M && areaM2 <= ringAreaM2 * MAX_LOOP_AREA_RATIO;
}

function splitRing(
  ring: RingPoint[],
  { firstEdgeIndex, secondEdgeIndex, point }: Crossing,
): Loop[] {
  return [
    ring.slice(firstEdgeIndex + 1, secondEdgeIndex + 1),
    ring.slice(secondEdgeIndex + 1).concat(ring.slice(0, firstEdgeIndex + 1)),
  ].map((points) => ({
    points,
    crossingPoint: { ...getRingElement(points, 0), x: point.x, y: point.y },
  }));
}

/** Replaces each small loop with its crossing point. Overlapping loops take one pass each. */
function removeSmallLoops(ring: RingPoint[]): RingPoint[] {
  const ringAreaM2 = Math.abs(getSignedAreaM2(ring));
  const replacements = new Map<RingPoint, RingPoint[]>();
  for (const crossing of findCrossings(ring)) {
    const loop = splitRing(ring, crossing).find((side) => isSmallLoop(side, ringAreaM2));
    if (!loop || loop.points.some((point) => replacements.has(point))) continue;
    loop.points.forEach((point, index) => {
      replacements.set(point, index === 0 ? [loop.crossingPoint] : []);
    });
  }
  if (replacements.size === 0) return ring;
  return removeSmallLoops(
    removeRepeatedPoints(ring.flatMap((point) => replacements.get(point) ?? point)),
  );
}

/**
 * Repairs crossing edges that overshoot or GPS jitter caused. Returns null when crossings would
 * remain, as in a figure of eight.
 */
export function trimShape(vertices: readonly ShapeVertex[]): ShapeVertex[] | null {
  const { unproject } = createLocalProjection(getRingElement(vertices, 0));
  const ring = createRing(vertices);
  const originalPoints = new Set(ring);
  const trimmedVertices = removeSmallLoops(removeOvershoot(ring, vertices)).map((point) => {
    const vertex = getRingElement(vertices, point.vertexIndex);
    return originalPoints.has(point) ? vertex : { ...vertex, ...unproject(point) };
  });
  return measureArea(trimmedVertices).ok ? trimmedVertices : null;
}
