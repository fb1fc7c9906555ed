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

function isWidthTooNarrow(meanWidthM: number, accuracyM: number | null): boolean {
  return accuracyM !== null && meanWidthM < accuracyM * MIN_WIDTH_TO_ACCURACY_RATIO;
}

/** True for a walked strip, straight or curved, that is too narrow for the accuracy of its fixes. */
export function isAreaTooNarrow({
  areaM2,
  perimeterM,
  accuracyM,
}: Outline & Pick<AreaGeometry, 'areaM2'>): boolean {
  return isWidthTooNarrow((2 * areaM2) / perimeterM, accuracyM);
}

/** Also detects a strip whose sides cross. `measurement` is the result of `measureArea(vertices)`. */
export function isShapeTooNarrow(
  vertices: readonly ShapeVertex[],
  measurement: AreaMeasurement,
): boolean {
  const accuracyM = getMeanAccuracyM(vertices);
  if (measurement.ok) return isAreaTooNarrow({ ...measurement, accuracyM });
  if (measurement.reason !== 'edges_cross') return false;
  // The width is 0 at a crossing, so its mean is about half its maximum.
  return isWidthTooNarrow(getRingWidthM(createRing(vertices)) / 2, accuracyM);
}
