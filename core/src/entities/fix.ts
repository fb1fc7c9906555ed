import { z } from 'zod';
import { latLngSchema } from './fields';

/** One GPS position sample. */
export const fixSchema = latLngSchema.extend({
  /** Horizontal accuracy radius, or null when the platform reports none. */
  accuracyM: z.number().positive().nullable(),
  /** Unix time of the sample. */
  timestampMs: z.number(),
});
export type Fix = z.infer<typeof fixSchema>;
