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
  return items
    .map((item) => {
      const { x, y } = project(item);
      return { item, distanceM: Math.hypot(x, y) };
    })
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ item }) => item);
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
