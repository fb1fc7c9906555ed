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

const dialValueSchema = z.number().nonnegative('A reading cannot be negative').max(MAX_METER_VALUE);

/** The inputs of a baseline's `carryOver`, kept so that it can follow a changed previous reading. */
const dialChangeSchema = z.object({
  kind: z.enum(['rollover', 'replacement']),
  /** The previous reading's value when the user confirmed the change. */
  previousValue: dialValueSchema,
  oldFinalValue: dialValueSchema.nullable(),
  newStartValue: dialValueSchema.nullable(),
});
export type DialChange = z.infer<typeof dialChangeSchema>;

export const readingSchema = z.object({
  ...recordFields,
  meterId: idSchema,
  value: dialValueSchema,
  readAt: timestampSchema,
  photoId: idSchema.nullable().default(null),
  /** True after a rollover or replacement: `value` is not comparable with the previous reading. */
  baseline: z.boolean().default(false),
  /** For a baseline, the dial units used since the previous reading, or null when unknown. */
  carryOver: dialValueSchema.nullable().default(null),
  /** When set, usage is computed from it and `carryOver` is only the value at the time of saving. */
  dialChange: dialChangeSchema.nullable().default(null),
  recommendation: storedRecommendationSchema.nullable().default(null),
});
export type Reading = z.infer<typeof readingSchema>;
