import { z } from 'zod';
import { idSchema, projectDocumentSchema, timestampSchema } from '../../entities';

export const photoFieldsSchema = z
  .object({
    id: idSchema,
    assetId: idSchema.nullish(),
    readingId: idSchema.nullish(),
    takenAt: timestampSchema,
  })
  .refine(
    ({ assetId, readingId }) => Boolean(assetId) !== Boolean(readingId),
    'Send exactly one of assetId and readingId',
  );
export type PhotoFields = z.infer<typeof photoFieldsSchema>;

export const photoUploadResponseSchema = z.object({ remoteKey: z.string() });

export const photoFileQuerySchema = z.object({ size: z.enum(['full', 'thumb']).default('full') });
export type PhotoSize = z.infer<typeof photoFileQuerySchema>['size'];

export const documentFieldsSchema = projectDocumentSchema.pick({ title: true, scope: true });
export type DocumentFields = z.infer<typeof documentFieldsSchema>;

export const documentQuerySchema = z.object({ projectId: idSchema.optional() });
export const documentListSchema = z.object({ documents: z.array(projectDocumentSchema) });
