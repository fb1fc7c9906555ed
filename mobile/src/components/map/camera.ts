import type { LatLng } from '@swardline/core';
import {
  MAX_ZOOM,
  MIN_ZOOM,
  type MapCamera,
  type MapSize,
  type MapViewport,
} from '../../device/mapPort';
import {
  createScreenProjection,
  getPointDistance,
  getPositionBounds,
  projectToWorld,
  unprojectFromWorld,
  type Point,
} from './projection';

/** About 0.25 m a dp: neighbouring trees are far enough apart for large pins and labels. */
export const DETAIL_ZOOM = 19;

/** Keeps framed positions clear of the screen edges and of the controls at the top and bottom. */
const HORIZONTAL_PADDING_DP = 24;
const VERTICAL_PADDING_DP = 72;

function clampZoom(zoom: number): number {
  return Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));
}

function getPaddedSize({ width, height }: MapSize): MapSize {
  return {
    width: Math.max(width - 2 * HORIZONTAL_PADDING_DP, width / 2),
    height: Math.max(height - 2 * VERTICAL_PADDING_DP, height / 2),
  };
}

/** Moves the map's content by `offset` dp. */
export function panViewport(viewport: MapViewport, offset: Point): MapViewport {
  const center = createScreenProjection(viewport).unproject({
    x: viewport.width / 2 - offset.x,
    y: viewport.height / 2 - offset.y,
  });
  return { ...viewport, center };
}

/** The position under the screen point `focus` stays where it is. */
export function zoomViewport(
  viewport: MapViewport,
  zoomDelta: number,
  focus: Point = { x: viewport.width / 2, y: viewport.height / 2 },
): MapViewport {
  const zoom = clampZoom(viewport.zoom + zoomDelta);
  const growth = 2 ** (zoom - viewport.zoom) - 1;
  return panViewport(
    { ...viewport, zoom },
    { x: (viewport.width / 2 - focus.x) * growth, y: (viewport.height / 2 - focus.y) * growth },
  );
}

/** Frames `positions`, which must not be empty. */
export function fitViewport(
  size: MapSize,
  positions: readonly LatLng[],
  maxZoom: number,
): MapViewport {
  const { minX, minY, maxX, maxY } = getPositionBounds(positions);
  const { width, height } = getPaddedSize(size);
  const zoom = Math.log2(Math.min(width / (maxX - minX), height / (maxY - minY)));
  return {
    ...size,
    center: unprojectFromWorld({ x: (minX + maxX) / 2, y: (minY + maxY) / 2 }),
    zoom: clampZoom(Math.min(zoom, maxZoom)),
  };
}

export function arePositionsFramed(viewport: MapViewport, positions: readonly LatLng[]): boolean {
  const projection = createScreenProjection(viewport);
  const { width, height } = getPaddedSize(viewport);
  // The extra dp absorbs rounding, because fitViewport puts positions exactly on the edge.
  return positions.every((position) => {
    const { x, y } = projection.project(position);
    return (
      Math.abs(x - viewport.width / 2) <= width / 2 + 1 &&
      Math.abs(y - viewport.height / 2) <= height / 2 + 1
    );
  });
}

/** Tolerates the rounding of a native map, which stores its zoom in single precision. */
export function areCamerasEqual(a: MapCamera, b: MapCamera): boolean {
  const offsetDp =
    getPointDistance(projectToWorld(a.center), projectToWorld(b.center)) * 2 ** a.zoom;
  return offsetDp < 1 && Math.abs(a.zoom - b.zoom) < 0.001;
}
