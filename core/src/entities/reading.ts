import { z } from 'zod';
import { idSchema, recordFields, timestampSchema } from './fields';
import { MAX_METER_VALUE } from './meter';

export const BUDGET_STATUSES = ['within', 'at_risk', 'over', 'no_budget', 'too_early'] as const;
export type BudgetStatus = (typeof BUDGET_STATUSES)[number];

/** The advice given when the reading was saved. Screens compute the current advice instead. */
export const storedRecommendationSchema = z.object({
  readingId: idSchema.optional(),
  usedToDate: z.number(),
  projected: z.number().nullable(),
  budget: z.number().nullable(),
  status: z.enum(BUDGET_STATUSES),
  adjustPct: z.number(),
  catchUpPct: z.number().nullable().default(null),
});
export type StoredRecommendation = z.infer<typeof storedRecommendationSchema>;

export const readingSchema = z.object({
  ...recordFields,
  meterId: idSchema,
  value: z.number().nonnegative('A reading cannot be negative').max(MAX_METER_VALUE),
  readAt: timestampSchema,
  photoId: idSchema.nullable().default(null),
  /** True after a rollover or replacement: `value` is not comparable with the previous reading. */
  baseline: z.boolean().default(false),
  /** For a baseline, the dial units used since the previous reading, or null when unknown. */
  carryOver: z.number().nonnegative().max(MAX_METER_VALUE).nullable().default(null),
  recommendation: storedRecommendationSchema.nullable().default(null),
});
export type Reading = z.infer<typeof readingSchema>;
