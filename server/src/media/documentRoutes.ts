import {
  canManageDocuments,
  documentListSchema,
  documentQuerySchema,
  projectDocumentSchema,
} from '@swardline/core';
import contentDisposition from 'content-disposition';
import type { RoutePlugin } from '../context';
import { idParamsSchema, NO_CONTENT_RESPONSE } from '../http/schemas';
import { assertPermission, authorizeProject } from '../projects/authorization';
import { getDocument, saveDocument, selectDocuments } from './documents';
import { MEDIA_ROUTE_OPTIONS, sendMediaFile } from './sendMediaFile';

/**
 * Types that cannot run script. Any other file is sent as binary data, because the office opens
 * downloads as blob: URLs, which keep the type and our origin but no other response header.
 */
const INERT_MIME_TYPE = /^(application\/pdf|image\/(gif|jpeg|png|webp)|text\/(csv|plain))$/;

export const documentRoutes: RoutePlugin = async (app, context) => {
  const { db, media } = context;

  app.get(
    '/documents',
    {
      schema: {
        summary: 'List documents, newest first',
        querystring: documentQuerySchema,
        response: { 200: documentListSchema },
      },
    },
    async ({ user, query: { projectId } }) => {
      let query = selectDocuments(db, user);
      if (projectId) {
        await authorizeProject(db, user, projectId);
        query = query.where('projects.id', '=', projectId);
      }
      return { documents: await query.execute() };
    },
  );

  app.post(
    '/projects/:id/documents',
    {
      schema: {
        summary: 'Upload a document to a project or to its customer',
        params: idParamsSchema,
        response: { 200: projectDocumentSchema },
      },
    },
    async (request) => {
      const { user, params } = request;
      const project = await authorizeProject(db, user, params.id, canManageDocuments);
      return saveDocument(context, request, project);
    },
  );

  app.get(
    '/documents/:id/file',
    { ...MEDIA_ROUTE_OPTIONS, schema: { summary: 'Download a document', params: idParamsSchema } },
    async ({ user, params }, reply) => {
      const { remoteKey, mimeType, fileName } = await getDocument(db, user, params.id);
      await sendMediaFile(reply, media, remoteKey, {
        'content-type': INERT_MIME_TYPE.test(mimeType) ? mimeType : 'application/octet-stream',
        'content-disposition': contentDisposition(fileName),
      });
    },
  );

  app.delete(
    '/documents/:id',
    {
      schema: {
        summary: 'Delete a document',
        params: idParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ user, params }, reply) => {
      const { id, remoteKey } = await getDocument(db, user, params.id);
      assertPermission(user, canManageDocuments);
      await db.deleteFrom('documents').where('id', '=', id).execute();
      await media.deleteFile(remoteKey);
      return reply.status(204).send();
    },
  );
};
