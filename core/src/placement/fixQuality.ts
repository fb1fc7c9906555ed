import type { Fix } from '../entities';
import { formatLength, type UnitSystem } from '../units';

export const MAX_FIX_AGE_MS = 5000;
export const POOR_ACCURACY_M = 15;

export function isFixFresh(fix: Fix, nowMs: number): boolean {
  return nowMs - fix.timestampMs <= MAX_FIX_AGE_MS;
}

/** Unknown accuracy counts as poor. */
export function isAccuracyPoor(accuracyM: number | null): boolean {
  return accuracyM === null || accuracyM > POOR_ACCURACY_M;
}

export function formatAccuracy(accuracyM: number | null, unitSystem: UnitSystem): string {
  if (accuracyM === null) return 'accuracy unknown';
  return `±${formatLength(accuracyM, 'm', unitSystem, accuracyM < 1 ? 2 : 0)}`;
}
