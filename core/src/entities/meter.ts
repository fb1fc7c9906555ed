import { z } from 'zod';
import { LIMITS } from '../limits';
import { createListSchema, idSchema, recordFields, shortTextSchema } from './fields';

export const METER_UNITS = ['gallons', 'cubic_feet', 'hcf', 'm3'] as const;
export type MeterUnit = (typeof METER_UNITS)[number];

/** Upper bounds that keep every product of a dial value and a multiplier finite. */
export const MAX_METER_VALUE = 1e12;
export const MAX_METER_MULTIPLIER = 1e6;

export const budgetSchema = z.object({
  month: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Use a month in YYYY-MM form'),
  /** In the meter's unit, after the multiplier. */
  volume: z.number().nonnegative().max(MAX_METER_VALUE),
});
export type Budget = z.infer<typeof budgetSchema>;

function hasUniqueMonths(budgets: Budget[]): boolean {
  return new Set(budgets.map((budget) => budget.month)).size === budgets.length;
}

export const meterSchema = z.object({
  ...recordFields,
  label: shortTextSchema.min(1, 'Enter a label'),
  assetId: idSchema.nullable().default(null),
  unit: z.enum(METER_UNITS),
  multiplier: z.number().positive().max(MAX_METER_MULTIPLIER),
  budgetPeriod: z.literal('monthly').default('monthly'),
  budgets: createListSchema(budgetSchema, LIMITS.budgetMonthCount)
    .refine(hasUniqueMonths, 'A month can have only one budget')
    .default([]),
});
export type Meter = z.infer<typeof meterSchema>;
