import { z } from 'zod';
import { idSchema, shortTextSchema, timestampSchema } from './fields';

export const projectDocumentSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  title: shortTextSchema.min(1, 'Enter a title'),
  /** The uploaded file's name. Viewers on the phone rely on its extension. */
  fileName: shortTextSchema,
  mimeType: shortTextSchema,
  sizeBytes: z.int().nonnegative(),
  remoteKey: shortTextSchema,
  uploadedAt: timestampSchema,
  /** A `customer` document is listed under every project of that customer. */
  scope: z.enum(['project', 'customer']).default('project'),
});
export type ProjectDocument = z.infer<typeof projectDocumentSchema>;

/** Returns the upper-case file extension, or "File" when there is none. */
export function getDocumentTypeLabel({ fileName }: Pick<ProjectDocument, 'fileName'>): string {
  return fileName.match(/.\.([a-z\d]{1,8})$/i)?.[1]?.toUpperCase() ?? 'File';
}
