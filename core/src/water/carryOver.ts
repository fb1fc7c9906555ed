import type { DialChange, Reading } from '../entities';
import { countIntegerDigits, subtractDialValues } from './precision';

/** Returns the dial units from `previousValue` through zero to `value`: 9990 to 12 is 22. */
export function getRolloverUnits(previousValue: number, value: number): number {
  const dialCapacity = 10 ** countIntegerDigits(previousValue);
  return subtractDialValues(dialCapacity + value, previousValue);
}

/** True when the baseline `value` was confirmed as a lower reading and no longer is one. */
function isObsoleteChange(previousValue: number, value: number, dialChange: DialChange): boolean {
  const wasLower = dialChange.kind === 'rollover' || value < dialChange.previousValue;
  return wasLower && value >= previousValue;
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
  if (isObsoleteChange(previousValue, value, dialChange)) {
    return subtractDialValues(value, previousValue);
  }
  if (dialChange.kind === 'rollover') return getRolloverUnits(previousValue, value);

  const { oldFinalValue, newStartValue } = dialChange;
  if (oldFinalValue === null || newStartValue === null) return null;
  if (oldFinalValue < previousValue) return null;
  return (
    subtractDialValues(oldFinalValue, previousValue) + subtractDialValues(value, newStartValue)
  );
}

/** The API accepts a baseline without `dialChange`. Returns one that gives the same `carryOver`. */
function inferDialChange(previousValue: number, { value, carryOver }: Reading): DialChange {
  const emptyChange = { previousValue, oldFinalValue: null, newStartValue: null };
  if (carryOver === null) return { ...emptyChange, kind: 'replacement' };
  if (value < previousValue && carryOver === getRolloverUnits(previousValue, value)) {
    return { ...emptyChange, kind: 'rollover' };
  }
  return {
    kind: 'replacement',
    previousValue,
    oldFinalValue: previousValue + Math.max(0, carryOver - value),
    newStartValue: Math.max(0, value - carryOver),
  };
}

/** Returns the rollover or replacement that lies between `previousValue` and `reading`. */
export function getDialChange(previousValue: number, reading: Reading): DialChange | null {
  if (!reading.baseline) return null;
  const dialChange = reading.dialChange ?? inferDialChange(previousValue, reading);
  return isObsoleteChange(previousValue, reading.value, dialChange) ? null : dialChange;
}
