import {
  canManageUsers,
  firmUserSchema,
  inviteRequestSchema,
  userListSchema,
  userSchema,
  userUpdateSchema,
} from '@swardline/core';
import type { RoutePlugin } from '../context';
import { idParamsSchema, NO_CONTENT_RESPONSE } from '../http/schemas';
import { assertPermission } from '../projects/authorization';
import { inviteUser, resendInvite } from './invites';
import { setUserActive } from './setUserActive';
import { selectFirmUsers } from './users';

export const userRoutes: RoutePlugin = async (app, context) => {
  const { db } = context;

  app.get(
    '/me',
    { schema: { summary: 'Get the signed-in user', response: { 200: userSchema } } },
    async ({ user }) => user,
  );

  app.get(
    '/users',
    { schema: { summary: "List the firm's users", response: { 200: userListSchema } } },
    async ({ user }) => {
      assertPermission(user, canManageUsers);
      return { users: await selectFirmUsers(db, user.firmId).execute() };
    },
  );

  app.post(
    '/users',
    {
      schema: {
        summary: 'Invite a user by email',
        body: inviteRequestSchema,
        response: { 200: firmUserSchema },
      },
    },
    async ({ user, body }) => {
      assertPermission(user, canManageUsers);
      return inviteUser(context, user, body);
    },
  );

  app.post(
    '/users/:id/resend-invite',
    {
      schema: {
        summary: 'Mail a new invite link',
        params: idParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ user, params }, reply) => {
      assertPermission(user, canManageUsers);
      await resendInvite(context, user, params.id);
      return reply.status(204).send();
    },
  );

  app.patch(
    '/users/:id',
    {
      schema: {
        summary: 'Deactivate or reactivate a user',
        params: idParamsSchema,
        body: userUpdateSchema,
        response: { 200: firmUserSchema },
      },
    },
    async ({ user, params, body }) => {
      assertPermission(user, canManageUsers);
      return setUserActive(db, user, params.id, body.active);
    },
  );
};
