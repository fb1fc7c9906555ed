import {
  convertToDegrees,
  convertToRadians,
  normalizeSignedDeg,
  type LatLng,
} from '@swardline/core';
import type { BBox } from 'rbush';
import type { MapCamera, MapViewport } from '../../device/mapPort';

/** World coordinates are Web Mercator dp at zoom 0, with y increasing southwards. */
const WORLD_SIZE = 256;
const MAX_MERCATOR_LAT = 85.05;
const EQUATOR_LENGTH_M = 40_075_016.686;

export interface Point {
  x: number;
  y: number;
}

export interface ScreenProjection {
  project(position: LatLng): Point;
  unproject(point: Point): LatLng;
}

function clampLat(lat: number): number {
  return Math.min(MAX_MERCATOR_LAT, Math.max(-MAX_MERCATOR_LAT, lat));
}

export function projectToWorld({ lat, lng }: LatLng): Point {
  const mercatorY = Math.asinh(Math.tan(convertToRadians(clampLat(lat))));
  return { x: (0.5 + lng / 360) * WORLD_SIZE, y: (0.5 - mercatorY / (2 * Math.PI)) * WORLD_SIZE };
}

export function unprojectFromWorld({ x, y }: Point): LatLng {
  const mercatorY = (0.5 - y / WORLD_SIZE) * 2 * Math.PI;
  return {
    lat: clampLat(convertToDegrees(Math.atan(Math.sinh(mercatorY)))),
    lng: normalizeSignedDeg((x / WORLD_SIZE - 0.5) * 360),
  };
}

/** Converts between positions and dp from the top-left corner of `viewport`. */
export function createScreenProjection(viewport: MapViewport): ScreenProjection {
  const scale = 2 ** viewport.zoom;
  const { minX, minY } = getViewportBounds(viewport, 0);
  return {
    project(position) {
      const { x, y } = projectToWorld(position);
      return { x: (x - minX) * scale, y: (y - minY) * scale };
    },
    unproject: ({ x, y }) => unprojectFromWorld({ x: minX + x / scale, y: minY + y / scale }),
  };
}

export function getMetersPerDp({ center, zoom }: MapCamera): number {
  return (EQUATOR_LENGTH_M * Math.cos(convertToRadians(center.lat))) / (WORLD_SIZE * 2 ** zoom);
}

export function createCenteredBounds({ x, y }: Point, width: number, height: number): BBox {
  return { minX: x - width / 2, minY: y - height / 2, maxX: x + width / 2, maxY: y + height / 2 };
}

/** Returns the world bounds of `viewport`, extended by `marginDp` on every side. */
export function getViewportBounds(viewport: MapViewport, marginDp: number): BBox {
  const scale = 2 ** viewport.zoom;
  return createCenteredBounds(
    projectToWorld(viewport.center),
    (viewport.width + 2 * marginDp) / scale,
    (viewport.height + 2 * marginDp) / scale,
  );
}

/** Returns the world bounds of `positions`, which must not be empty. */
export function getPositionBounds(positions: readonly LatLng[]): BBox {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const position of positions) {
    const { x, y } = projectToWorld(position);
    bounds.minX = Math.min(bounds.minX, x);
    bounds.minY = Math.min(bounds.minY, y);
    bounds.maxX = Math.max(bounds.maxX, x);
    bounds.maxY = Math.max(bounds.maxY, y);
  }
  return bounds;
}

export function getBoundsCorners({ minX, minY, maxX, maxY }: BBox): LatLng[] {
  return [unprojectFromWorld({ x: minX, y: minY }), unprojectFromWorld({ x: maxX, y: maxY })];
}

export function doBoundsIntersect(a: BBox, b: BBox): boolean {
  return a.minX <= b.maxX && b.minX <= a.maxX && a.minY <= b.maxY && b.minY <= a.maxY;
}

export function doBoundsContain(outer: BBox, inner: BBox): boolean {
  return (
    outer.minX <= inner.minX &&
    inner.maxX <= outer.maxX &&
    outer.minY <= inner.minY &&
    inner.maxY <= outer.maxY
  );
}

export function getPointDistance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}
