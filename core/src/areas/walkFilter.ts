import type { Fix, LatLng } from '../entities';
import { isAccuracyPoor } from '../placement';
import { getDistanceM } from '../geo/greatCircle';
import type { ShapeVertex } from './shapeEditor';

export const AUTO_DROP_SPACING_M = 5;

/** GPS drift does not cover AUTO_DROP_SPACING_M in this time, and a speed of 0.5 m/s does. */
const MOTION_WINDOW_MS = 10_000;
/** Drift stays within this multiple of the accuracy, so a larger distance is slow motion. */
const MAX_DRIFT_RATIO = 3;

const MAX_SPEED_M_PER_S = 3;
const JUMP_TOLERANCE_M = 6;
/** This many consecutive fixes that agree with each other override the last accepted fix. */
const JUMP_RECOVERY_FIX_COUNT = 5;

/** A straight edge between accepted fixes that are farther apart may cut off a corner. */
const MAX_FIX_SPACING_M = 20;

/** After a longer gap between fixes the user may have left the site. */
const FIX_TIMEOUT_MS = 5 * 60_000;

/** After `timeout` the filter skips every fix, and the walk needs a new filter to continue. */
export type FixSkipReason = 'poor' | 'jump' | 'timeout';

export interface WalkFilter {
  /** A fix whose `timestampMs` is not later than this is stale, and is ignored. */
  lastTimestampMs: number;
  /** The accepted fixes of the last MOTION_WINDOW_MS, oldest first. */
  recentFixes: readonly Fix[];
  /** The consecutive fixes that were skipped as a jump and that agree with each other. */
  jumpFixes: readonly Fix[];
  /** Why the latest fix was skipped, or null when it was accepted. */
  skipReason: FixSkipReason | null;
  /** True once two consecutive accepted fixes were more than MAX_FIX_SPACING_M apart. */
  hasGap: boolean;
}

export function createWalkFilter(lastTimestampMs: number): WalkFilter {
  return { lastTimestampMs, recentFixes: [], jumpFixes: [], skipReason: null, hasGap: false };
}

/** Returns null when the accuracy of `fix` is poor or unknown. */
export function createWalkedVertex({ lat, lng, accuracyM }: Fix): Required<ShapeVertex> | null {
  return accuracyM === null || isAccuracyPoor(accuracyM) ? null : { lat, lng, accuracyM };
}

function isJump(previousFix: Fix | undefined, fix: Fix): boolean {
  if (!previousFix) return false;
  const elapsedS = (fix.timestampMs - previousFix.timestampMs) / 1000;
  return getDistanceM(previousFix, fix) > MAX_SPEED_M_PER_S * elapsedS + JUMP_TOLERANCE_M;
}

function updateFilter(filter: WalkFilter, fix: Fix): WalkFilter {
  const lastTimestampMs = fix.timestampMs;
  if (lastTimestampMs - filter.lastTimestampMs > FIX_TIMEOUT_MS) {
    return { ...filter, skipReason: 'timeout' };
  }
  if (!createWalkedVertex(fix)) return { ...filter, lastTimestampMs, skipReason: 'poor' };

  const previousFix = filter.recentFixes.at(-1);
  const hasGap = filter.hasGap || getDistanceM(previousFix ?? fix, fix) > MAX_FIX_SPACING_M;
  if (!isJump(previousFix, fix)) {
    const recentFixes = [...filter.recentFixes, fix].filter(
      (recentFix) => lastTimestampMs - recentFix.timestampMs <= MOTION_WINDOW_MS,
    );
    return { lastTimestampMs, recentFixes, jumpFixes: [], skipReason: null, hasGap };
  }

  const jumpFixes = isJump(filter.jumpFixes.at(-1), fix) ? [fix] : [...filter.jumpFixes, fix];
  return jumpFixes.length < JUMP_RECOVERY_FIX_COUNT
    ? { ...filter, lastTimestampMs, jumpFixes, skipReason: 'jump' }
    : { lastTimestampMs, recentFixes: jumpFixes, jumpFixes: [], skipReason: null, hasGap };
}

function shouldDropVertex(
  filter: WalkFilter,
  vertex: Required<ShapeVertex>,
  lastVertex: LatLng | undefined,
): boolean {
  if (!lastVertex) return true;
  const isMoving = filter.recentFixes.some(
    (recentFix) => getDistanceM(recentFix, vertex) >= AUTO_DROP_SPACING_M,
  );
  const driftM = isMoving ? 0 : MAX_DRIFT_RATIO * vertex.accuracyM;
  return getDistanceM(lastVertex, vertex) >= AUTO_DROP_SPACING_M + driftM;
}

/** Returns the vertices to add after `lastVertex`. `fixes` may be unordered and may repeat. */
export function filterWalkFixes(
  initialFilter: WalkFilter,
  fixes: readonly Fix[],
  lastVertex: LatLng | undefined,
): { filter: WalkFilter; vertices: ShapeVertex[] } {
  let filter = initialFilter;
  const vertices: ShapeVertex[] = [];
  for (const fix of [...fixes].sort((first, second) => first.timestampMs - second.timestampMs)) {
    if (fix.timestampMs <= filter.lastTimestampMs) continue;
    filter = updateFilter(filter, fix);
    const vertex = filter.skipReason === null ? createWalkedVertex(fix) : null;
    if (vertex && shouldDropVertex(filter, vertex, vertices.at(-1) ?? lastVertex)) {
      vertices.push(vertex);
    }
  }
  return { filter, vertices };
}
