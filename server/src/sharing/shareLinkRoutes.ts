import {
  canManageShareLinks,
  shareLinkListSchema,
  shareLinkSchema,
  type ShareLink,
} from '@swardline/core';
import type { Selectable } from 'kysely';
import { createToken } from '../accounts/tokens';
import type { RoutePlugin } from '../context';
import type { Tables } from '../db/tables';
import { createNotFoundError } from '../http/HttpError';
import { idParamsSchema, NO_CONTENT_RESPONSE } from '../http/schemas';
import {
  assertPermission,
  authorizeProject,
  selectVisibleProjects,
} from '../projects/authorization';

export const shareLinkRoutes: RoutePlugin = async (app, { db, clock, publicUrl }) => {
  function convertToShareLink(row: Selectable<Tables['shareLinks']>): ShareLink {
    return {
      ...row,
      url: `${publicUrl}/s/${row.token}`,
      createdAt: row.createdAt.toISOString(),
      revokedAt: row.revokedAt?.toISOString() ?? null,
    };
  }

  app.get(
    '/projects/:id/share-links',
    {
      schema: {
        summary: "List a project's share links, newest first",
        params: idParamsSchema,
        response: { 200: shareLinkListSchema },
      },
    },
    async ({ user, params }) => {
      await authorizeProject(db, user, params.id, canManageShareLinks);
      const rows = await db
        .selectFrom('shareLinks')
        .selectAll()
        .where('projectId', '=', params.id)
        .orderBy('createdAt', 'desc')
        .execute();
      return { shareLinks: rows.map(convertToShareLink) };
    },
  );

  app.post(
    '/projects/:id/share-links',
    {
      schema: {
        summary: 'Create a share link',
        params: idParamsSchema,
        response: { 200: shareLinkSchema },
      },
    },
    async ({ user, params }) => {
      await authorizeProject(db, user, params.id, canManageShareLinks);
      const row = await db
        .insertInto('shareLinks')
        .values({ projectId: params.id, token: createToken(), createdAt: clock.now() })
        .returningAll()
        .executeTakeFirstOrThrow();
      return convertToShareLink(row);
    },
  );

  app.delete(
    '/share-links/:id',
    {
      schema: {
        summary: 'Revoke a share link',
        params: idParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ user, params }, reply) => {
      const { id } = await selectVisibleProjects(db, user)
        .innerJoin('shareLinks', 'shareLinks.projectId', 'projects.id')
        .select('shareLinks.id')
        .where('shareLinks.id', '=', params.id)
        .executeTakeFirstOrThrow(() => createNotFoundError('share link'));
      assertPermission(user, canManageShareLinks);
      await db
        .updateTable('shareLinks')
        .set({ revokedAt: clock.now() })
        .where('id', '=', id)
        .where('revokedAt', 'is', null)
        .execute();
      return reply.status(204).send();
    },
  );
};
