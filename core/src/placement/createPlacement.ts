import type { Fix, LatLng, Placement } from '../entities';
import { throwPoint } from '../geo';

export function createTapPlacement({ lat, lng }: LatLng): Placement {
  return {
    lat,
    lng,
    placeMethod: 'tap',
    accuracyM: null,
    throwBearingDeg: null,
    throwDistanceM: null,
  };
}

export function createDropPlacement(fix: Omit<Fix, 'timestampMs'>): Placement {
  return { ...createTapPlacement(fix), placeMethod: 'drop', accuracyM: fix.accuracyM };
}

export function createThrowPlacement(fix: Fix, bearingDeg: number, distanceM: number): Placement {
  return {
    ...throwPoint(fix, bearingDeg, distanceM),
    placeMethod: 'throw',
    throwBearingDeg: bearingDeg,
    throwDistanceM: distanceM,
  };
}
