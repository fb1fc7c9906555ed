import type { LatLng } from '../entities';
import { convertToRadians, normalizeSignedDeg } from './angles';

const WGS84_SEMI_MAJOR_AXIS_M = 6_378_137;
const WGS84_ECCENTRICITY_SQUARED = 0.006_694_379_990_14;

/** Meters east (`x`) and north (`y`) of a projection's origin. */
export interface LocalPoint {
  x: number;
  y: number;
}

export interface LocalProjection {
  project(position: LatLng): LocalPoint;
  unproject(point: LocalPoint): LatLng;
}

/** An equirectangular projection with true scale at `origin`, continuous across longitude 180. */
export function createLocalProjection(origin: LatLng): LocalProjection {
  const latRad = convertToRadians(origin.lat);
  const curvatureTerm = 1 - WGS84_ECCENTRICITY_SQUARED * Math.sin(latRad) ** 2;
  const normalRadiusM = WGS84_SEMI_MAJOR_AXIS_M / Math.sqrt(curvatureTerm);
  const meridianRadiusM = (normalRadiusM * (1 - WGS84_ECCENTRICITY_SQUARED)) / curvatureTerm;
  const metersPerLngDeg = convertToRadians(1) * normalRadiusM * Math.cos(latRad);
  const metersPerLatDeg = convertToRadians(1) * meridianRadiusM;

  return {
    project: ({ lat, lng }) => ({
      x: normalizeSignedDeg(lng - origin.lng) * metersPerLngDeg,
      y: (lat - origin.lat) * metersPerLatDeg,
    }),
    unproject: ({ x, y }) => ({
      lat: origin.lat + y / metersPerLatDeg,
      lng: normalizeSignedDeg(origin.lng + x / metersPerLngDeg),
    }),
  };
}
