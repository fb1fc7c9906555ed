import {
  getDistanceM,
  MIN_TOUCH_TARGET,
  type Area,
  type Asset,
  type LatLng,
} from '@swardline/core';
import { MAX_ZOOM, type MapMarker, type MapViewport } from '../../../device/mapPort';
import { DETAIL_ZOOM, fitViewport } from '../camera';
import { ASSET_PIN_DIAMETERS_DP } from '../pinAppearance';
import { createScreenProjection, getMetersPerDp, getPointDistance } from '../projection';
import type { AssetIndex } from './AssetIndex';
import type { AssetMarkers, Cluster } from './assetMarkers';
import { findTopmostArea } from './visibleAreas';

/** Pins whose centres are closer than this fraction of a diameter cannot be tapped apart. */
const OVERLAP_RATIO = 0.6;

export type PressTarget =
  | { kind: 'asset'; asset: Asset }
  | { kind: 'assets'; assets: Asset[] }
  | { kind: 'area'; area: Area }
  | { kind: 'viewport'; viewport: MapViewport };

/** Returns the markers within `radiusDp` of `position`, nearest first. */
export function findNearbyMarkers<Marker extends MapMarker>(
  markers: readonly Marker[],
  position: LatLng,
  viewport: MapViewport,
  radiusDp = MIN_TOUCH_TARGET / 2,
): Marker[] {
  const { project } = createScreenProjection(viewport);
  const point = project(position);
  return markers
    .map((marker) => ({ marker, distanceDp: getPointDistance(project(marker.position), point) }))
    .filter(({ distanceDp }) => distanceDp <= radiusDp)
    .sort((a, b) => a.distanceDp - b.distanceDp)
    .map(({ marker }) => marker);
}

/** A cluster zooms to its assets, or lists them when they coincide or the map is already close. */
function getClusterTarget(cluster: Cluster, index: AssetIndex, viewport: MapViewport): PressTarget {
  const assets = cluster.cellBounds
    .flatMap((bounds) => index.findPoints(bounds))
    .map((point) => point.entry.record);
  const pinRadiusM =
    (getMetersPerDp({ ...viewport, zoom: MAX_ZOOM }) * ASSET_PIN_DIAMETERS_DP.large) / 2;
  const canSeparate =
    viewport.zoom < DETAIL_ZOOM &&
    assets.some((asset) => getDistanceM(asset, cluster.position) > pinRadiusM);
  if (!canSeparate) return { kind: 'assets', assets };

  const fittedViewport = fitViewport(viewport, assets, MAX_ZOOM);
  const zoom = Math.min(MAX_ZOOM, Math.max(fittedViewport.zoom, viewport.zoom + 1));
  return { kind: 'viewport', viewport: { ...fittedViewport, zoom } };
}

export function findPressTarget(
  position: LatLng,
  scene: AssetMarkers & { visibleAreas: readonly Area[] },
  index: AssetIndex,
  viewport: MapViewport,
): PressTarget | null {
  const [marker] = findNearbyMarkers([...scene.pins, ...scene.clusters], position, viewport);
  if (marker?.kind === 'cluster') return getClusterTarget(marker, index, viewport);
  if (marker) {
    const radiusDp = ASSET_PIN_DIAMETERS_DP[marker.size] * OVERLAP_RATIO;
    const pins = findNearbyMarkers(scene.pins, marker.position, viewport, radiusDp);
    if (pins.length === 1) return { kind: 'asset', asset: marker.asset };
    return { kind: 'assets', assets: pins.map((pin) => pin.asset) };
  }
  const area = findTopmostArea(scene.visibleAreas, position);
  return area ? { kind: 'area', area } : null;
}
