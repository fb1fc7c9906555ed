import { weakMapMemoize } from '@reduxjs/toolkit';
import { isPointInPolygon, type Area, type LatLng } from '@swardline/core';
import { OVERSCAN_DP, type MapViewport } from '../../../device/mapPort';
import {
  doBoundsIntersect,
  getBoundsCorners,
  getPositionBounds,
  getViewportBounds,
} from '../projection';

/** Beyond this, the smallest areas in view are omitted until the user zooms in. */
const MAX_AREA_COUNT = 500;

const getAreaBounds = weakMapMemoize((area: Area) => getPositionBounds(area.vertices));

export function getAreaCorners(area: Area): LatLng[] {
  return getBoundsCorners(getAreaBounds(area));
}

/** Returns the largest area first, so that an area inside another is drawn on top of it. */
export function getVisibleAreas(areas: readonly Area[], viewport: MapViewport): Area[] {
  const bounds = getViewportBounds(viewport, OVERSCAN_DP);
  return areas
    .filter((area) => doBoundsIntersect(getAreaBounds(area), bounds))
    .sort((a, b) => b.areaM2 - a.areaM2)
    .slice(0, MAX_AREA_COUNT);
}

export function findTopmostArea(visibleAreas: readonly Area[], position: LatLng): Area | undefined {
  const bounds = getPositionBounds([position]);
  return visibleAreas.findLast(
    (area) =>
      doBoundsIntersect(getAreaBounds(area), bounds) && isPointInPolygon(position, area.vertices),
  );
}
