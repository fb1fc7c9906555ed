import geographicLib from 'geographiclib-geodesic';
import type { LatLng } from '../entities';
import { convertToRadians, normalizeBearingDeg } from './angles';

const EARTH_RADIUS_M = 6_371_008.8;
const SPHERE = new geographicLib.Geodesic.Geodesic(EARTH_RADIUS_M, 0);

/** Uses the haversine formula, which is fast enough to sort a whole project by distance. */
export function getDistanceM(from: LatLng, to: LatLng): number {
  const latTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const lngTerm = Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  const haversine =
    latTerm + Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat)) * lngTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the initial bearing, clockwise from true north, in the range [0, 360). */
export function getBearingDeg(from: LatLng, to: LatLng): number {
  const { azi1 = NaN } = SPHERE.Inverse(from.lat, from.lng, to.lat, to.lng);
  return normalizeBearingDeg(azi1);
}

export function getDestination(from: LatLng, bearingDeg: number, distanceM: number): LatLng {
  const { lat2 = NaN, lon2 = NaN } = SPHERE.Direct(from.lat, from.lng, bearingDeg, distanceM);
  return { lat: lat2, lng: lon2 };
}
