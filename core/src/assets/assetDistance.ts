import type { LatLng } from '../entities';
import { createLocalProjection, getBearingDeg, getDistanceM } from '../geo';
import { formatLength, formatNumber, type UnitSystem } from '../units';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const LONG_DISTANCE_UNITS = {
  metric: { symbol: 'km', sizeM: 1000 },
  imperial: { symbol: 'mi', sizeM: 1609.344 },
};

/** Uses planar distances, because a geodesic for each of 50,000 positions is too slow. */
export function sortByDistance<Item extends LatLng>(
  items: readonly Item[],
  origin: LatLng,
): Item[] {
  const { project } = createLocalProjection(origin);
  // Each key packs a distance in cm above an index, so the sort needs no comparator calls.
  const sortKeys = Float64Array.from(items, (item, index) => {
    const { x, y } = project(item);
    return Math.round(Math.hypot(x, y) * 100) * items.length + index;
  }).sort();
  return Array.from(sortKeys, (sortKey) => items[sortKey % items.length]).filter(
    (item) => item !== undefined,
  );
}

/** Formats the distance and direction from `origin` to `target`: "35 m NE". */
export function formatRelativePosition(
  origin: LatLng,
  target: LatLng,
  unitSystem: UnitSystem,
): string {
  const distanceM = getDistanceM(origin, target);
  if (distanceM < 1) return 'Here';
  const { symbol, sizeM } = LONG_DISTANCE_UNITS[unitSystem];
  const distanceText =
    distanceM < sizeM
      ? formatLength(distanceM, 'm', unitSystem)
      : `${formatNumber(distanceM / sizeM, 1)} ${symbol}`;
  const pointIndex = Math.round((getBearingDeg(origin, target) / 360) * COMPASS_POINTS.length);
  return `${distanceText} ${COMPASS_POINTS[pointIndex % COMPASS_POINTS.length]}`;
}
