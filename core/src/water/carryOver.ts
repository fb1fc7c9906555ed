import type { DialChange } from '../entities';
import { countIntegerDigits, subtractDialValues } from './precision';

/** Returns the dial units from `previousValue` through zero to `value`: 9990 to 12 is 22. */
export function getRolloverUnits(previousValue: number, value: number): number {
  const dialCapacity = 10 ** countIntegerDigits(previousValue);
  return subtractDialValues(dialCapacity + value, previousValue);
}

/**
 * Returns the dial units used between `previousValue` and the baseline `value`, or null when
 * unknown. `previousValue` differs from `dialChange.previousValue` after that reading was corrected
 * or deleted, or after a back-dated reading was inserted.
 */
export function getCarryOver(
  previousValue: number,
  value: number,
  dialChange: DialChange,
): number | null {
  const wasLower = dialChange.kind === 'rollover' || value < dialChange.previousValue;
  // The baseline is no longer the lower reading, so the dial did not change between the two.
  if (wasLower && value >= previousValue) return subtractDialValues(value, previousValue);
  if (dialChange.kind === 'rollover') return getRolloverUnits(previousValue, value);

  const { oldFinalValue, newStartValue } = dialChange;
  if (oldFinalValue === null || newStartValue === null) return null;
  if (oldFinalValue < previousValue) return null;
  return (
    subtractDialValues(oldFinalValue, previousValue) + subtractDialValues(value, newStartValue)
  );
}
