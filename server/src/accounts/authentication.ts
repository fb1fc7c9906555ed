import type { User } from '@swardline/core';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../context';
import { HttpError } from '../http/HttpError';
import { findUserByAccessToken } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on authenticated routes only. */
    user: User;
  }
}

/** Requires a valid access token on every route of `scope`, before the request body is read. */
export function addAuthentication(scope: FastifyInstance, { db, clock }: AppContext): void {
  scope.decorateRequest('user');

  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ accessToken: [] }] };
  });

  scope.addHook('preParsing', async (request) => {
    const accessToken = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const user = accessToken && (await findUserByAccessToken(db, accessToken, clock.now()));
    if (!user) {
      throw new HttpError('unauthorized', 'Sign in to continue.');
    }
    request.user = user;
  });
}
