import { convertToRadians, createLocalProjection, type LatLng } from '@swardline/core';
import { DEMO_SITE_POSITION } from '../phone/simulator/state';

/** Meters east and north of the demo site's center. */
export type SitePoint = readonly [x: number, y: number];

const projection = createLocalProjection(DEMO_SITE_POSITION);

export function getPosition([x, y]: SitePoint): LatLng {
  return projection.unproject({ x, y });
}

export function createLine(
  [startX, startY]: SitePoint,
  [endX, endY]: SitePoint,
  pointCount: number,
): SitePoint[] {
  return Array.from({ length: pointCount }, (_item, index) => {
    const fraction = index / (pointCount - 1);
    return [startX + (endX - startX) * fraction, startY + (endY - startY) * fraction];
  });
}

/** Angles are counterclockwise from east. Both end points are included. */
export function createArc(
  [centerX, centerY]: SitePoint,
  radiusM: number,
  startDeg: number,
  endDeg: number,
  pointCount = 7,
): SitePoint[] {
  return Array.from({ length: pointCount }, (_item, index) => {
    const angle = convertToRadians(startDeg + ((endDeg - startDeg) * index) / (pointCount - 1));
    return [centerX + radiusM * Math.cos(angle), centerY + radiusM * Math.sin(angle)];
  });
}

export function createRectangle([west, south]: SitePoint, [east, north]: SitePoint): SitePoint[] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
}
