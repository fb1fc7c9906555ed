import { buffer } from 'node:stream/consumers';
import {
  LIMITS,
  photoFieldsSchema,
  photoFileQuerySchema,
  photoUploadResponseSchema,
} from '@swardline/core';
import type { RoutePlugin } from '../context';
import { idParamsSchema } from '../http/schemas';
import { getPhotoFileKey, savePhoto } from './photos';
import { readUpload } from './readUpload';
import { MEDIA_ROUTE_OPTIONS, sendMediaFile } from './sendMediaFile';

export const photoRoutes: RoutePlugin = async (app, context) => {
  app.post(
    '/photos',
    {
      schema: {
        summary: 'Upload a photo and create its record',
        response: { 200: photoUploadResponseSchema },
      },
    },
    async (request) => {
      const upload = await readUpload(request, LIMITS.photoBytes, buffer);
      const fields = photoFieldsSchema.parse(upload.fields);
      return { remoteKey: await savePhoto(context, request.user, fields, upload.file) };
    },
  );

  app.get(
    '/photos/:id/file',
    {
      ...MEDIA_ROUTE_OPTIONS,
      schema: {
        summary: 'Download a photo or its thumbnail as JPEG',
        params: idParamsSchema,
        querystring: photoFileQuerySchema,
      },
    },
    async ({ user, params, query }, reply) => {
      const key = await getPhotoFileKey(context.db, user, params.id, query.size);
      await sendMediaFile(reply, context.media, key, { 'content-type': 'image/jpeg' });
    },
  );
};
