import { canManageUsers, idSchema, memberListSchema } from '@swardline/core';
import { getFirmUser, selectFirmUsers } from '../accounts/users';
import type { RoutePlugin } from '../context';
import { idParamsSchema, NO_CONTENT_RESPONSE } from '../http/schemas';
import { authorizeProject } from './authorization';
import { addMember, removeMember } from './members';

const memberParamsSchema = idParamsSchema.extend({ userId: idSchema });

export const memberRoutes: RoutePlugin = async (app, { db }) => {
  app.get(
    '/projects/:id/members',
    {
      schema: {
        summary: "List a project's members",
        params: idParamsSchema,
        response: { 200: memberListSchema },
      },
    },
    async ({ user, params }) => {
      await authorizeProject(db, user, params.id, canManageUsers);
      const members = await selectFirmUsers(db, user.firmId)
        .innerJoin('projectMembers', 'projectMembers.userId', 'users.id')
        .where('projectId', '=', params.id)
        .execute();
      return { members };
    },
  );

  app.put(
    '/projects/:id/members/:userId',
    {
      schema: {
        summary: 'Add a member',
        params: memberParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ user, params }, reply) => {
      await authorizeProject(db, user, params.id, canManageUsers);
      const member = await getFirmUser(db, user.firmId, params.userId);
      await addMember(db, params.id, member.id);
      return reply.status(204).send();
    },
  );

  app.delete(
    '/projects/:id/members/:userId',
    {
      schema: {
        summary: 'Remove a member',
        params: memberParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ user, params }, reply) => {
      const project = await authorizeProject(db, user, params.id, canManageUsers);
      await removeMember(db, project, params.userId);
      return reply.status(204).send();
    },
  );
};
