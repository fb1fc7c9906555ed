import { mapConfigSchema } from '@swardline/core';
import { z } from 'zod';
import type { RoutePlugin } from '../context';
import { HttpError } from './HttpError';

export const systemRoutes: RoutePlugin = async (app, { db, googleMapsApiKey }) => {
  app.get(
    '/health',
    {
      schema: {
        summary: 'Check that the database is migrated and answers',
        response: { 200: z.object({ status: z.string() }) },
      },
    },
    async () => {
      try {
        await db.selectFrom('syncEpoch').select('epoch').executeTakeFirstOrThrow();
      } catch (cause) {
        throw new HttpError('unavailable', 'The database is not available.', { cause });
      }
      return { status: 'ok' };
    },
  );

  app.get(
    '/map-config',
    {
      schema: {
        summary: 'Get the browser key for satellite imagery',
        response: { 200: mapConfigSchema },
      },
    },
    async () => ({ googleMapsApiKey: googleMapsApiKey ?? null }),
  );
};
