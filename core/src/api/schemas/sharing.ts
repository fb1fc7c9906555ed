import { z } from 'zod';
import { areaSchema, assetSchema, projectSchema, shareLinkSchema } from '../../entities';
import { cursorSchema } from './sync';

export const shareLinkListSchema = z.object({ shareLinks: z.array(shareLinkSchema) });

export const sharedQuerySchema = z.object({ after: cursorSchema.optional() });

/**
 * The server omits private fields such as `notes`, so they parse to their defaults.
 * A record that is edited between two requests appears again in a later page.
 */
export const sharedPageSchema = z.object({
  project: projectSchema.pick({ name: true, customerName: true }),
  assets: z.array(assetSchema),
  areas: z.array(areaSchema),
  next: cursorSchema.nullable(),
});
export type SharedPage = z.infer<typeof sharedPageSchema>;

export const mapConfigSchema = z.object({ googleMapsApiKey: z.string().nullable() });
