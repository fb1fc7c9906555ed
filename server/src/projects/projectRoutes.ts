import {
  canManageProjects,
  projectInputSchema,
  projectListSchema,
  projectSchema,
} from '@swardline/core';
import type { RoutePlugin } from '../context';
import { idParamsSchema } from '../http/schemas';
import { assertPermission, authorizeProject } from './authorization';
import { createProject, selectProjects, updateProject } from './projects';

export const projectRoutes: RoutePlugin = async (app, { db, clock }) => {
  app.get(
    '/projects',
    { schema: { summary: "List the caller's projects", response: { 200: projectListSchema } } },
    async ({ user }) => ({ projects: await selectProjects(db, user).execute() }),
  );

  app.post(
    '/projects',
    {
      schema: {
        summary: 'Create a project with the caller as a member',
        body: projectInputSchema,
        response: { 200: projectSchema },
      },
    },
    async ({ user, body }) => {
      assertPermission(user, canManageProjects);
      return createProject(db, user, body, clock.now());
    },
  );

  app.put(
    '/projects/:id',
    {
      schema: {
        summary: 'Edit a project',
        params: idParamsSchema,
        body: projectInputSchema,
        response: { 200: projectSchema },
      },
    },
    async ({ user, params, body }) => {
      await authorizeProject(db, user, params.id, canManageProjects);
      return updateProject(db, user, params.id, body);
    },
  );
};
