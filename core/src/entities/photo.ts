import { z } from 'zod';
import { idSchema, recordFields, shortTextSchema, timestampSchema } from './fields';

/** A photo's parent is either an asset or a meter reading. */
export const photoSchema = z.object({
  ...recordFields,
  assetId: idSchema.nullable().default(null),
  readingId: idSchema.nullable().default(null),
  /** Null until the server has the file. */
  remoteKey: shortTextSchema.nullable().default(null),
  takenAt: timestampSchema,
});
export type Photo = z.infer<typeof photoSchema>;
