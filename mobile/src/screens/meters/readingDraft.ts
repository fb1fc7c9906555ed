import { readingFormValuesSchema, readingSchema } from '@swardline/core';
import { z } from 'zod';

const readingDraftSchema = z.object({
  values: readingFormValuesSchema,
  /** The reading as it was when its correction began. Null for a new reading. */
  openedVersion: readingSchema.nullable(),
});

/** `draftId` is the id of the reading being corrected, or the meter's id for a new reading. */
export function defineReadingDraft(draftId: string) {
  return { key: `readingDraft:${draftId}`, schema: readingDraftSchema };
}
