import { z } from 'zod';
import { LIMITS } from '../limits';

/** PostgreSQL rejects NUL and unpaired surrogates. The `u` flag leaves paired surrogates unmatched. */
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;
const UTC_TIMESTAMP_LENGTH = '2000-01-01T00:00:00.000Z'.length;

export const INVALID_TIMESTAMP_MESSAGE =
  'Use an ISO 8601 time with a zone, such as 2026-06-01T16:00:00Z';

export function isStorableText(text: string): boolean {
  return !UNSTORABLE_CHARACTER.test(text);
}

function hasSupportedYear(isoDate: string): boolean {
  return isoDate >= '1900' && isoDate < '9999';
}

function normalizeTimestamp(timestamp: string): string {
  const isNormalized = timestamp.length === UTC_TIMESTAMP_LENGTH && timestamp.endsWith('Z');
  return isNormalized ? timestamp : new Date(timestamp).toISOString();
}

function addTextChecks(schema: z.ZodString, maxLength: number) {
  return schema
    .max(maxLength, `Use ${maxLength} characters or fewer`)
    .refine(isStorableText, 'This text has a hidden character that cannot be saved. Retype it.');
}

export const idSchema = z.guid('Use a UUID').toLowerCase();

/** An ISO 8601 instant, normalized to UTC milliseconds so that string order equals time order. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true, error: INVALID_TIMESTAMP_MESSAGE })
  .refine(hasSupportedYear, { error: 'Check the year', abort: true })
  .overwrite(normalizeTimestamp);

/** A calendar date in YYYY-MM-DD format. */
export const calendarDateSchema = z.iso
  .date('Enter a date')
  .refine(hasSupportedYear, 'Check the year');

/** Single-line text. May be empty. */
export const shortTextSchema = addTextChecks(z.string().trim(), LIMITS.nameLength);

export const notesSchema = addTextChecks(z.string(), LIMITS.notesLength);

/** Truncates an oversized array first, because zod checks every item before the length. */
export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
  maxCount: number,
  minCount = 0,
) {
  return z.preprocess(
    (list: z.input<Item>[]) => (Array.isArray(list) ? list.slice(0, maxCount + 1) : list),
    z.array(itemSchema).min(minCount).max(maxCount),
  );
}

export const latLngSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type LatLng = z.infer<typeof latLngSchema>;

/** The fields common to every synced record. */
export const recordFields = {
  id: idSchema,
  projectId: idSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean().default(false),
  /** The author's user id. The server overwrites any value that a client sends. */
  createdBy: shortTextSchema.nullable().default(null),
};
