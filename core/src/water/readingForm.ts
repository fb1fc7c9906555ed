import { z } from 'zod';
import {
  MAX_METER_VALUE,
  storedRecommendationSchema,
  timestampSchema,
  type DialChange,
  type Reading,
  type StoredRecommendation,
} from '../entities';
import { formatNumberInput, numberTextSchema } from '../units';
import { getCarryOver, getDialChange } from './carryOver';
import { findNeighbors, type DialReading } from './intervals';
import type { ReadingContext } from './checkReading';
import { recommend } from './recommend';
import { formatDialValue, TYPED_DECIMAL_COUNT } from './volume';

/** The fields of a reading that its form produces. */
export type ReadingEntry = Pick<
  Reading,
  'value' | 'readAt' | 'baseline' | 'carryOver' | 'dialChange'
>;

const dialValueSchema = z
  .number('Enter the number on the dial')
  .nonnegative('A reading cannot be negative')
  .max(MAX_METER_VALUE, 'This reading has too many digits');

/** The form's state as typed, which is also its draft. */
export const readingFormValuesSchema = z.object({
  value: z.string(),
  readAt: timestampSchema,
  /** False while `readAt` is the time at which `value` was typed. */
  isTimeChosen: z.boolean(),
  isReplacement: z.boolean(),
  oldFinalValue: z.string(),
  newStartValue: z.string(),
});
type ReadingFormValues = z.infer<typeof readingFormValuesSchema>;

const readingFieldsSchema = readingFormValuesSchema.extend({
  value: numberTextSchema.pipe(dialValueSchema),
  oldFinalValue: numberTextSchema.pipe(dialValueSchema.nullable()),
  newStartValue: numberTextSchema.pipe(dialValueSchema.nullable()),
});
type ReadingFields = z.output<typeof readingFieldsSchema>;

export function createEmptyReadingValues(nowMs: number): ReadingFormValues {
  return {
    value: '',
    readAt: new Date(nowMs).toISOString(),
    isTimeChosen: false,
    isReplacement: false,
    oldFinalValue: '',
    newStartValue: '',
  };
}

export function getReadingFormValues(
  reading: Reading,
  otherReadings: readonly DialReading[],
): ReadingFormValues {
  const { previous } = findNeighbors(otherReadings, reading);
  const dialChange = previous && getDialChange(previous.value, reading);
  return {
    value: formatNumberInput(reading.value, TYPED_DECIMAL_COUNT),
    readAt: reading.readAt,
    isTimeChosen: true,
    isReplacement: dialChange?.kind === 'replacement',
    oldFinalValue: formatNumberInput(dialChange?.oldFinalValue ?? null, TYPED_DECIMAL_COUNT),
    newStartValue: formatNumberInput(dialChange?.newStartValue ?? null, TYPED_DECIMAL_COUNT),
  };
}

function applyDialChange(entry: ReadingEntry, dialChange: DialChange): ReadingEntry {
  const carryOver = getCarryOver(dialChange.previousValue, entry.value, dialChange);
  return { ...entry, baseline: true, carryOver, dialChange };
}

export function applyRollover(entry: ReadingEntry, previousValue: number): ReadingEntry {
  return applyDialChange(entry, {
    kind: 'rollover',
    previousValue,
    oldFinalValue: null,
    newStartValue: null,
  });
}

function findReplacementError(
  { value, oldFinalValue, newStartValue }: ReadingFields,
  previousValue: number,
): { path: [keyof ReadingFields]; message: string } | null {
  if (oldFinalValue === null && newStartValue === null) return null;
  if (oldFinalValue === null || newStartValue === null) {
    const blankField = oldFinalValue === null ? 'oldFinalValue' : 'newStartValue';
    return { path: [blankField], message: 'Enter both numbers, or leave both blank' };
  }
  if (oldFinalValue < previousValue) {
    const message = `This is lower than the previous reading, ${formatDialValue(previousValue)}`;
    return { path: ['oldFinalValue'], message };
  }
  if (newStartValue > value) {
    const message = `This is higher than the new reading, ${formatDialValue(value)}`;
    return { path: ['newStartValue'], message };
  }
  return null;
}

/** `otherReadings` are the meter's readings in order, without the one being corrected. */
export function createReadingFormSchema(
  otherReadings: readonly DialReading[],
  getNowMs: () => number,
) {
  return readingFieldsSchema.transform((fields, context): ReadingEntry => {
    const { value, oldFinalValue, newStartValue } = fields;
    const now = new Date(getNowMs()).toISOString();
    // A sync can correct the clock backwards between typing and saving.
    const readAt = fields.isTimeChosen || fields.readAt < now ? fields.readAt : now;
    if (readAt > now) {
      context.addIssue({
        code: 'custom',
        path: ['readAt'],
        message: 'The date cannot be in the future',
      });
    }

    const entry = { value, readAt, baseline: false, carryOver: null, dialChange: null };
    const { previous } = findNeighbors(otherReadings, entry);
    if (!fields.isReplacement || !previous) return entry;

    const error = findReplacementError(fields, previous.value);
    if (error) context.addIssue({ code: 'custom', ...error });
    return applyDialChange(entry, {
      kind: 'replacement',
      previousValue: previous.value,
      oldFinalValue,
      newStartValue,
    });
  });
}

/** Returns the recommendation to store with `entry`. It ignores the readings after `entry`. */
export function createStoredRecommendation(
  readingId: string,
  entry: ReadingEntry,
  { meter, otherReadings, timeZone }: ReadingContext,
): StoredRecommendation {
  const earlierReadings = otherReadings.filter((reading) => reading.readAt <= entry.readAt);
  const recommendation = recommend(meter, [...earlierReadings, entry], timeZone);
  return storedRecommendationSchema.parse({ ...recommendation, readingId });
}
