import type { LatLng } from '../entities';
import { getDestination } from './greatCircle';

const THROW_ERROR_RATIO = 0.05;

type MeasuredPosition = LatLng & { accuracyM: number | null };

/** Adds 5% of `distanceM` to the accuracy of `fix`. An unknown (null) accuracy stays unknown. */
export function throwPoint(
  fix: MeasuredPosition,
  bearingDeg: number,
  distanceM: number,
): MeasuredPosition {
  return {
    ...getDestination(fix, bearingDeg, distanceM),
    accuracyM: fix.accuracyM === null ? null : fix.accuracyM + distanceM * THROW_ERROR_RATIO,
  };
}
