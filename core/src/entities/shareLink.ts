import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';

export const shareLinkSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  token: z.string(),
  url: z.string(),
  createdAt: timestampSchema,
  revokedAt: timestampSchema.nullable(),
});
export type ShareLink = z.infer<typeof shareLinkSchema>;
