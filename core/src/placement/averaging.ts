import type { Fix, Placement } from '../entities';
import { createLocalProjection, getDistanceM } from '../geo';
import { createDropPlacement } from './createPlacement';
import { POOR_ACCURACY_M } from './fixQuality';

export const AVERAGING_FIX_COUNT = 10;

/** Bounds of the drift that counts as GPS noise. The upper one makes a 10 m walk always count. */
const MIN_DRIFT_TOLERANCE_M = 4;
const MAX_DRIFT_TOLERANCE_M = 8;

/** Samples less accurate than this multiple of the best one are excluded from the mean. */
const MAX_ACCURACY_RATIO = 1.5;

export interface Averaging {
  status: 'collecting' | 'complete' | 'moved';
  /** The placement being improved. */
  placement: Placement;
  fixes: readonly Fix[];
}

export function startAveraging(placement: Placement): Averaging {
  return { status: 'collecting', placement, fixes: [] };
}

function hasUserMoved({ placement, fixes: [firstFix] }: Averaging, fix: Fix): boolean {
  const fixAccuracyM = Math.max(fix.accuracyM ?? POOR_ACCURACY_M, MIN_DRIFT_TOLERANCE_M);
  if (firstFix) return getDistanceM(firstFix, fix) > Math.min(fixAccuracyM, MAX_DRIFT_TOLERANCE_M);
  const combinedAccuracyM = Math.hypot(placement.accuracyM ?? POOR_ACCURACY_M, fixAccuracyM);
  return getDistanceM(placement, fix) > combinedAccuracyM;
}

export function addAveragingFix(averaging: Averaging, fix: Fix): Averaging {
  const isDuplicate = averaging.fixes.some(({ timestampMs }) => timestampMs === fix.timestampMs);
  if (averaging.status !== 'collecting' || isDuplicate) return averaging;
  // The first steps of a walk are within the tolerance, so the collected fixes are discarded too.
  if (hasUserMoved(averaging, fix)) return { ...averaging, status: 'moved', fixes: [] };

  const fixes = [...averaging.fixes, fix];
  const status = fixes.length < AVERAGING_FIX_COUNT ? 'collecting' : 'complete';
  return { ...averaging, status, fixes };
}

/** Errors of consecutive fixes are correlated, so the mean is only as accurate as its best sample. */
export function getAveragedPlacement({ placement, fixes }: Averaging): Placement {
  if (fixes.length === 0) return placement;

  const samples = [placement, ...fixes];
  const bestAccuracyM = Math.min(...samples.map((sample) => sample.accuracyM ?? Infinity));
  const projection = createLocalProjection(placement);
  const points = samples
    .filter((sample) => (sample.accuracyM ?? Infinity) <= bestAccuracyM * MAX_ACCURACY_RATIO)
    .map((sample) => projection.project(sample));
  const meanPosition = projection.unproject({
    x: points.reduce((sum, point) => sum + point.x, 0) / points.length,
    y: points.reduce((sum, point) => sum + point.y, 0) / points.length,
  });
  return createDropPlacement({
    ...meanPosition,
    accuracyM: Number.isFinite(bestAccuracyM) ? bestAccuracyM : null,
  });
}
