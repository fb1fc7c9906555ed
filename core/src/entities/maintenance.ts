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

export const maintenanceFormSchema = maintenanceEventSchema
  .pick({ date: true, action: true, by: true, notes: true })
  .extend({ assetId: z.string().min(1, 'Choose an asset from the list') });
export type MaintenanceFields = z.infer<typeof maintenanceFormSchema>;
