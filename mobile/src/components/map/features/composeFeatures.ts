import { mapColors, type Fix } from '@swardline/core';
import type {
  MapCircle,
  MapFeatures,
  MapMarker,
  MapViewport,
  SymbolMarker,
} from '../../../device/mapPort';
import type { ProjectScene } from '../useProjectScene';
import { omitCoveredLabels } from './labels';

/** What a tool draws on top of the project. */
export interface MapOverlay extends Partial<
  Pick<MapFeatures, 'polygons' | 'polylines' | 'circles'>
> {
  markers?: readonly SymbolMarker[];
}

export function composeFeatures(
  scene: ProjectScene,
  viewport: MapViewport,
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
    labels: fix ? omitCoveredLabels(scene.labels, fix, viewport) : scene.labels,
    markers: [...scene.pins, ...scene.clusters, ...userMarkers, ...markers],
  };
}
