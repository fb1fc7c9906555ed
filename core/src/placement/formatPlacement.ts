import type { LatLng, Placement } from '../entities';
import { formatLength, formatNumber, type UnitSystem } from '../units';
import { formatAccuracy } from './fixQuality';

/** Six decimals resolve about 0.1 m. */
export function formatPosition({ lat, lng }: LatLng): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}

export function describePlaceMethod(placement: Placement, unitSystem: UnitSystem): string {
  const { placeMethod, throwBearingDeg, throwDistanceM } = placement;
  if (placeMethod === 'tap') return 'Placed by tap';
  if (placeMethod === 'drop') return 'GPS drop';
  if (throwBearingDeg === null || throwDistanceM === null) return 'Throw';
  return `Throw of ${formatLength(throwDistanceM, 'm', unitSystem, 1)} at ${formatNumber(throwBearingDeg, 1)}°`;
}

/** Returns the method with its accuracy, such as "GPS drop, ±4 m". A tap has no accuracy. */
export function describePlacement(placement: Placement, unitSystem: UnitSystem): string {
  const method = describePlaceMethod(placement, unitSystem);
  if (placement.placeMethod === 'tap') return method;
  return `${method}, ${formatAccuracy(placement.accuracyM, unitSystem)}`;
}
