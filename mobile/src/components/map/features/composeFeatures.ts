import { mapColors, type Fix } from '@swardline/core';
import type { MapCircle, MapFeatures, MapMarker, SymbolMarker } from '../../../device/mapPort';
import type { ProjectScene } from '../useProjectScene';

/** What a tool draws on top of the project. */
export interface MapOverlay extends Partial<
  Pick<MapFeatures, 'polygons' | 'polylines' | 'circles'>
> {
  markers?: readonly SymbolMarker[];
}

export function composeFeatures(
  scene: ProjectScene,
  fix: Fix | null,
  { polygons = [], polylines = [], circles = [], markers = [] }: MapOverlay,
): MapFeatures {
  const areaPolygons = scene.visibleAreas.map(({ id, vertices, colorHex }) => ({
    key: id,
    vertices,
    color: colorHex,
  }));
  const userMarkers: MapMarker[] = fix
    ? [{ kind: 'user', key: 'user', position: fix, label: 'My position' }]
    : [];
  const userCircles: MapCircle[] = fix?.accuracyM
    ? [{ key: 'user', center: fix, radiusM: fix.accuracyM, color: mapColors.userPosition }]
    : [];
  return {
    polygons: [...areaPolygons, ...polygons],
    circles: [...userCircles, ...circles],
    polylines,
    labels: scene.labels,
    markers: [...scene.pins, ...scene.clusters, ...userMarkers, ...markers],
  };
}
