import type { LatLng } from '@swardline/core';
import type { Coordinate } from 'ol/coordinate';
import { fromLonLat, toLonLat } from 'ol/proj';

export function convertToCoordinate({ lat, lng }: LatLng): Coordinate {
  return fromLonLat([lng, lat]);
}

export function convertToPosition(coordinate: Coordinate): LatLng {
  const [lng = 0, lat = 0] = toLonLat(coordinate);
  return { lat, lng };
}

/** OpenLayers requires a ring to end with its first coordinate. */
export function convertToRing(vertices: readonly LatLng[]): Coordinate[] {
  return [...vertices, ...vertices.slice(0, 1)].map(convertToCoordinate);
}
