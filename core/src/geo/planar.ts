import type { LocalPoint } from './localProjection';
import { getRingElement } from './ring';

export interface Segment {
  start: LocalPoint;
  end: LocalPoint;
}

/** Absorbs floating-point error, so that the result is independent of the projection's origin. */
const TOUCH_TOLERANCE_M = 1e-6;

export function getPlanarDistanceM(from: LocalPoint, to: LocalPoint): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns the distance from the line through `segment`: positive on its left side. */
function getLineOffsetM({ start, end }: Segment, point: LocalPoint): number {
  const crossProduct =
    (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
  return crossProduct / getPlanarDistanceM(start, end);
}

function interpolatePoint({ start, end }: Segment, fraction: number): LocalPoint {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function getSegmentDistanceM(segment: Segment, point: LocalPoint): number {
  const { start, end } = segment;
  const dotProduct =
    (point.x - start.x) * (end.x - start.x) + (point.y - start.y) * (end.y - start.y);
  if (dotProduct <= 0) return getPlanarDistanceM(start, point);
  const fraction = Math.min(1, dotProduct / getPlanarDistanceM(start, end) ** 2);
  return getPlanarDistanceM(interpolatePoint(segment, fraction), point);
}

function findTouchingEndpoint(segment: Segment, other: Segment): LocalPoint | undefined {
  return [segment.start, segment.end].find(
    (endpoint) => getSegmentDistanceM(other, endpoint) <= TOUCH_TOLERANCE_M,
  );
}

function areOnOppositeSides(firstOffsetM: number, secondOffsetM: number): boolean {
  return (
    Math.min(firstOffsetM, secondOffsetM) < -TOUCH_TOLERANCE_M &&
    Math.max(firstOffsetM, secondOffsetM) > TOUCH_TOLERANCE_M
  );
}

/** Returns a point where two segments of non-zero length cross, touch or overlap. */
export function findIntersection(first: Segment, second: Segment): LocalPoint | undefined {
  const startOffsetM = getLineOffsetM(second, first.start);
  const endOffsetM = getLineOffsetM(second, first.end);
  if (
    areOnOppositeSides(startOffsetM, endOffsetM) &&
    areOnOppositeSides(getLineOffsetM(first, second.start), getLineOffsetM(first, second.end))
  ) {
    return interpolatePoint(first, startOffsetM / (startOffsetM - endOffsetM));
  }
  return findTouchingEndpoint(first, second) ?? findTouchingEndpoint(second, first);
}

/** Positive for a counterclockwise `ring`. */
export function getSignedAreaM2(ring: readonly LocalPoint[]): number {
  const doubledAreaM2 = ring.reduce((sumM2, start, index) => {
    const end = getRingElement(ring, index + 1);
    return sumM2 + start.x * end.y - end.x * start.y;
  }, 0);
  return doubledAreaM2 / 2;
}

function findFarthestPoint(ring: readonly LocalPoint[], from: LocalPoint): LocalPoint {
  const distancesM = ring.map((point) => getPlanarDistanceM(from, point));
  return getRingElement(ring, distancesM.indexOf(Math.max(...distancesM)));
}

/** Returns the extent of `ring` perpendicular to its long axis. */
export function getRingWidthM(ring: readonly LocalPoint[]): number {
  const start = findFarthestPoint(ring, getRingElement(ring, 0));
  const axis = { start, end: findFarthestPoint(ring, start) };
  const offsetsM = ring.map((point) => getLineOffsetM(axis, point));
  return Math.max(...offsetsM) - Math.min(...offsetsM);
}
