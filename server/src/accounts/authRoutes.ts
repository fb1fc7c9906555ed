import { loginRequestSchema, refreshRequestSchema, sessionSchema } from '@swardline/core';
import type { RoutePlugin } from '../context';
import { NO_CONTENT_RESPONSE } from '../http/schemas';
import { createSession, deleteSession, refreshSession } from './sessions';
import { verifyCredentials } from './verifyCredentials';

export const authRoutes: RoutePlugin = async (app, { db, clock }) => {
  app.post(
    '/auth/login',
    { schema: { summary: 'Sign in', body: loginRequestSchema, response: { 200: sessionSchema } } },
    async ({ body: { email, password }, ip }) => {
      const now = clock.now();
      const user = await verifyCredentials(db, { email, ipAddress: ip, now }, password);
      return createSession(db, user, now);
    },
  );

  app.post(
    '/auth/refresh',
    {
      schema: {
        summary: 'Get a new access token',
        body: refreshRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body }) => refreshSession(db, body.refreshToken, clock.now()),
  );

  app.post(
    '/auth/logout',
    {
      schema: {
        summary: 'Revoke a refresh token and its access tokens',
        body: refreshRequestSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ body }, reply) => {
      await deleteSession(db, body.refreshToken);
      return reply.status(204).send();
    },
  );
};
