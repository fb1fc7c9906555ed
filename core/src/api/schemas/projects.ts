import { z } from 'zod';
import { projectSchema, shortTextSchema } from '../../entities';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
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
