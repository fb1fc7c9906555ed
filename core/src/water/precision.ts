import { roundToDecimals } from '../units';

/** The decimal digits that a double always preserves. */
const SIGNIFICANT_DIGIT_COUNT = 15;
const RELATIVE_TOLERANCE = 1e-12;
const PERCENT_DECIMAL_COUNT = 10;

export function countIntegerDigits(value: number): number {
  return String(Math.trunc(value)).length;
}

/** Subtracts without cancellation error: 4102.1 − 4090.1 is 12, not 12.000000000000455. */
export function subtractDialValues(minuend: number, subtrahend: number): number {
  const decimalCount = SIGNIFICANT_DIGIT_COUNT - countIntegerDigits(Math.max(minuend, subtrahend));
  return roundToDecimals(minuend - subtrahend, Math.max(0, decimalCount));
}

/** Compares non-negative volumes, and treats a floating-point error as equality. */
export function isAtMost(volume: number, limit: number): boolean {
  return volume <= limit * (1 + RELATIVE_TOLERANCE);
}

/** Returns `part` as a percentage of `whole`, without the error that would change its rounding. */
export function getPercentage(part: number, whole: number): number {
  return roundToDecimals((part / whole) * 100, PERCENT_DECIMAL_COUNT);
}
