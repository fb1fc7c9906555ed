import { formatArea, M2_PER_SQUARE_FOOT, type UnitSystem } from '../units';
import { getMeanAccuracyM, type AreaGeometry } from './areaGeometry';
import type { AreaMeasurement } from '../geo/measureArea';
import { getRingWidthM } from '../geo/planar';
import { createRing } from '../geo/ring';
import type { ShapeVertex } from './shapeEditor';

/** GPS error mostly shifts an outline. About this fraction of it widens or narrows the outline. */
const OUTLINE_ERROR_RATIO = 0.3;
const MIN_WIDTH_TO_ACCURACY_RATIO = 2;

type Outline = Pick<AreaGeometry, 'perimeterM' | 'accuracyM'>;

/** Returns the approximate ± of a walked area, or null for a tapped one. */
export function getAreaUncertaintyM2({ perimeterM, accuracyM }: Outline): number | null {
  if (accuracyM === null) return null;
  return perimeterM * accuracyM * OUTLINE_ERROR_RATIO;
}

/** Formats the uncertainty with two significant digits: "± 970 ft²". Null for a tapped area. */
export function formatAreaUncertainty(outline: Outline, unitSystem: UnitSystem): string | null {
  const uncertaintyM2 = getAreaUncertaintyM2(outline);
  if (uncertaintyM2 === null) return null;
  const unitM2 = unitSystem === 'metric' ? 1 : M2_PER_SQUARE_FOOT;
  const roundedM2 = Number((uncertaintyM2 / unitM2).toPrecision(2)) * unitM2;
  return `± ${formatArea(roundedM2, unitSystem)}`;
}

/** `measurement` is the result of `measureArea(vertices)`. */
export function isTooNarrowForGps(
  vertices: readonly ShapeVertex[],
  measurement: AreaMeasurement,
): boolean {
  const accuracyM = getMeanAccuracyM(vertices);
  if (accuracyM === null) return false;
  if (!measurement.ok && measurement.reason !== 'edges_cross') return false;
  // The mean width also detects a curved strip, but is undefined while edges cross.
  const widthM = measurement.ok
    ? (2 * measurement.areaM2) / measurement.perimeterM
    : getRingWidthM(createRing(vertices)) / 2;
  return widthM < accuracyM * MIN_WIDTH_TO_ACCURACY_RATIO;
}
