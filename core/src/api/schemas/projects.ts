import { z } from 'zod';
import { projectSchema, shortTextSchema } from '../../entities';

function isTimeZone(timeZone: string): boolean {
  try {
    // Newer engines also accept a bare offset such as +05:00, which a phone may not.
    return /^[A-Z]/.test(new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

export const projectListSchema = z.object({ projects: z.array(projectSchema) });

export const projectInputSchema = projectSchema
  .pick({ name: true, customerName: true, waterDistrict: true })
  .extend({
    timeZone: shortTextSchema.refine(isTimeZone, 'Choose a time zone, such as America/Los_Angeles'),
  });
export type ProjectInput = z.infer<typeof projectInputSchema>;

export const exportQuerySchema = z.object({ format: z.enum(['shapefile', 'xlsx']) });
export type ExportFormat = z.infer<typeof exportQuerySchema>['format'];
