import type { LatLng } from '@swardline/core';
import { boundingExtent, containsExtent } from 'ol/extent';
import type OlMap from 'ol/Map';
import { convertToCoordinate } from './coordinates';

export const MAX_ZOOM = 23;
/** Close enough to tell neighboring trees apart. */
export const SITE_ZOOM = 19;
const MIN_SITE_ZOOM = 17.5;
/** Top, right, bottom and left. The sides clear the map's buttons. */
const FIT_PADDING_PX = [24, 64, 24, 64];

export function getZoom(map: OlMap): number {
  return map.getView().getZoom() ?? 0;
}

export function fitPositions(map: OlMap, positions: readonly LatLng[], maxZoom = SITE_ZOOM): void {
  if (positions.length === 0) return;
  const extent = boundingExtent(positions.map(convertToCoordinate));
  map.getView().fit(extent, { padding: FIT_PADDING_PX, maxZoom });
}

/** Fits `positions`, unless they are already in view at the scale of a site. */
export function revealPositions(map: OlMap, positions: readonly LatLng[]): void {
  const zoom = getZoom(map);
  const extent = boundingExtent(positions.map(convertToCoordinate));
  if (zoom >= MIN_SITE_ZOOM && containsExtent(map.getView().calculateExtent(), extent)) return;
  fitPositions(map, positions, Math.max(zoom, SITE_ZOOM));
}
