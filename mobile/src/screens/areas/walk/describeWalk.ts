import {
  AUTO_DROP_SPACING_M,
  formatLength,
  isAccuracyPoor,
  type Fix,
  type UnitSystem,
} from '@swardline/core';
import type { WalkState } from './WalkRecorder';

const BACKGROUND_MESSAGES = {
  tracking: 'It carries on with the screen off.',
  disabled: 'The screen stays on because Background GPS is off in Settings.',
  denied: 'The screen stays on because background location is denied.',
  failed: 'The screen stays on because background GPS could not start.',
} as const;

/** Says why vertices are or were skipped, or returns null. `freshFix` is null while fixes are stale. */
export function describeWalkProblem(
  { isRecording, skipReason, hasGap }: WalkState,
  freshFix: Fix | null,
): string | null {
  if (!freshFix) return 'Waiting for a fresh GPS fix. Old positions are skipped.';
  if (isAccuracyPoor(freshFix.accuracyM))
    return 'GPS is too poor here, so it is skipped. Move into the open, or use Tap.';
  if (skipReason === 'timeout')
    return 'Paused after a long gap in GPS. Go back to the last vertex and resume.';
  if (isRecording && skipReason === 'jump') return 'GPS jumped, so that position was skipped.';
  if (isRecording && hasGap)
    return 'GPS missed part of the walk, so it is drawn straight. Pause to adjust it.';
  return null;
}

export function describeWalk(
  { isRecording, background }: WalkState,
  unitSystem: UnitSystem,
): string {
  const spacing = formatLength(AUTO_DROP_SPACING_M, 'm', unitSystem);
  if (!isRecording)
    return `Drop a vertex at each corner, or let auto-drop add one every ${spacing} as you walk.`;
  return `Dropping a vertex every ${spacing}. ${background ? BACKGROUND_MESSAGES[background] : ''}`;
}
