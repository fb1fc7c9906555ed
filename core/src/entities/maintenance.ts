import { z } from 'zod';
import { calendarDateSchema, idSchema, notesSchema, recordFields, shortTextSchema } from './fields';

export const maintenanceEventSchema = z.object({
  ...recordFields,
  assetId: idSchema,
  date: calendarDateSchema,
  action: shortTextSchema.min(1, 'Say what was done'),
  by: shortTextSchema.default(''),
  notes: notesSchema.default(''),
});
export type MaintenanceEvent = z.infer<typeof maintenanceEventSchema>;
