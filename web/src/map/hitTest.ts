import type { Area, Asset } from '@swardline/core';
import { distance, type Coordinate } from 'ol/coordinate';
import { boundingExtent, buffer } from 'ol/extent';
import type Feature from 'ol/Feature';
import VectorLayer from 'ol/layer/Vector';
import type OlMap from 'ol/Map';
import { sortRows } from '../data/rows';

const HIT_RADIUS_PX = 20;

/** Searches by geometry. The map's own hit detection redraws and reads pixels at each pointer move. */
function getNearbyFeatures(map: OlMap, coordinate: Coordinate, propertyName: string): Feature[] {
  const radius = HIT_RADIUS_PX * (map.getView().getResolution() ?? 0);
  const extent = buffer(boundingExtent([coordinate]), radius);
  return map
    .getAllLayers()
    .flatMap((layer): Feature[] =>
      layer instanceof VectorLayer ? layer.getSource().getFeaturesInExtent(extent) : [],
    )
    .filter((feature) => feature.get(propertyName));
}

/** Returns the assets of the pin or cluster at `coordinate`. */
export function findAssetsAt(map: OlMap, coordinate: Coordinate): Asset[] | undefined {
  const [nearestFeature] = sortRows(getNearbyFeatures(map, coordinate, 'assets'), (feature) => {
    const center = feature.getGeometry()?.getClosestPoint(coordinate);
    return center && distance(center, coordinate);
  });
  return nearestFeature?.get('assets');
}

/** Returns the smallest area at `coordinate`, so that a bed inside a lawn can be selected. */
export function findAreaAt(map: OlMap, coordinate: Coordinate): Area | undefined {
  const areas: Area[] = getNearbyFeatures(map, coordinate, 'area')
    .filter((feature) => feature.getGeometry()?.intersectsCoordinate(coordinate))
    .map((feature) => feature.get('area'));
  return sortRows(areas, (area) => area.areaM2)[0];
}
