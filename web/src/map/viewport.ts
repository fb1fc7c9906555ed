import type { LatLng } from '@swardline/core';
import { boundingExtent, containsExtent } from 'ol/extent';
import type OlMap from 'ol/Map';
import { convertToCoordinate } from './coordinates';

export const MAX_ZOOM = 23;
/** Close enough to tell neighboring trees apart. */
export const SITE_ZOOM = 19;
const MIN_SITE_ZOOM = 16;
const PADDING_PX = 40;

export function getZoom(map: OlMap): number {
  return map.getView().getZoom() ?? 0;
}

export function fitPositions(map: OlMap, positions: readonly LatLng[], maxZoom = SITE_ZOOM): void {
  if (positions.length === 0) return;
  const padding = [PADDING_PX, PADDING_PX, PADDING_PX, PADDING_PX];
  map.getView().fit(boundingExtent(positions.map(convertToCoordinate)), { padding, maxZoom });
}

/** Fits `positions`, unless they are already in view at the scale of a site. */
export function revealPositions(map: OlMap, positions: readonly LatLng[]): void {
  const zoom = getZoom(map);
  const extent = boundingExtent(positions.map(convertToCoordinate));
  if (zoom >= MIN_SITE_ZOOM && containsExtent(map.getView().calculateExtent(), extent)) return;
  fitPositions(map, positions, Math.max(zoom, SITE_ZOOM));
}
