import {
  forgotPasswordRequestSchema,
  passwordLinkRequestSchema,
  passwordLinkSchema,
  setPasswordRequestSchema,
  userSchema,
} from '@swardline/core';
import type { RoutePlugin } from '../context';
import { NO_CONTENT_RESPONSE } from '../http/schemas';
import { getPasswordLink, setPassword } from './passwordLinks';
import { sendPasswordReset } from './sendPasswordReset';

export const passwordRoutes: RoutePlugin = async (app, context) => {
  const pendingResets = new Set<Promise<void>>();
  app.addHook('onClose', async () => {
    await Promise.all(pendingResets);
  });

  app.post(
    '/auth/forgot-password',
    {
      schema: {
        summary: 'Mail a password reset link',
        body: forgotPasswordRequestSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ body, log }, reply) => {
      // Not awaited: the duration and the outcome would both reveal which emails exist.
      const reset = sendPasswordReset(context, body.email)
        .catch((error: unknown) => log.error(error, 'Failed to send a password reset'))
        .finally(() => pendingResets.delete(reset));
      pendingResets.add(reset);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/check-password-link',
    {
      schema: {
        summary: 'Describe an invite or reset link without using it',
        body: passwordLinkRequestSchema,
        response: { 200: passwordLinkSchema },
      },
    },
    ({ body }) => getPasswordLink(context.db, body.token, context.clock.now()),
  );

  app.post(
    '/auth/set-password',
    {
      schema: {
        summary: 'Accept an invite or complete a password reset',
        body: setPasswordRequestSchema,
        response: { 200: userSchema },
      },
    },
    ({ body }) => setPassword(context, body),
  );
};
