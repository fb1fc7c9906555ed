import {
  LIMITS,
  pullQuerySchema,
  pullResponseSchema,
  pushEnvelopeSchema,
  pushResponseSchema,
  syncLogPageSchema,
  syncLogQuerySchema,
  type PullQuery,
} from '@swardline/core';
import type { RoutePlugin } from '../context';
import { idParamsSchema } from '../http/schemas';
import { authorizeProject } from '../projects/authorization';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { getSyncLogPage } from './syncLog';

export const syncRoutes: RoutePlugin = async (app, context) => {
  app.post(
    '/sync/push',
    {
      bodyLimit: LIMITS.jsonBodyBytes,
      schema: {
        summary: 'Apply an ordered batch of changes',
        body: pushEnvelopeSchema,
        response: { 200: pushResponseSchema },
      },
    },
    ({ user, body }) => pushChanges(context, user, body),
  );

  app.get<{ Querystring: PullQuery; Reply: string }>(
    '/sync/pull',
    {
      schema: {
        summary: 'Get a page of the changes after a cursor',
        querystring: pullQuerySchema,
        response: { 200: pullResponseSchema },
      },
    },
    async ({ user, query }, reply) => {
      const responseJson = await pullChanges(context, user, query);
      return reply.type('application/json').send(responseJson);
    },
  );

  app.get(
    '/projects/:id/sync-log',
    {
      schema: {
        summary: 'Get a page of conflicts, newest first',
        params: idParamsSchema,
        querystring: syncLogQuerySchema,
        response: { 200: syncLogPageSchema },
      },
    },
    async ({ user, params, query }) => {
      await authorizeProject(context.db, user, params.id);
      return getSyncLogPage(context.db, params.id, query.after);
    },
  );
};
