import {
  isStorableText,
  sharedPageSchema,
  sharedQuerySchema,
  type TaggedRecord,
} from '@swardline/core';
import { z } from 'zod';
import type { RoutePlugin } from '../context';
import type { Database } from '../db/database';
import { HttpError } from '../http/HttpError';
import { readChangePage } from '../sync/changePages';
import { formatCursor, parseCursor } from '../sync/cursor';
import { convertToSharedAsset, sharedAreaSchema, sharedAssetSchema } from './sharedRecords';

const PAGE_RECORD_COUNT = 2_000;

const tokenParamsSchema = z.object({ token: z.string().refine(isStorableText) });

const responseSchema = sharedPageSchema.extend({
  assets: z.array(sharedAssetSchema),
  areas: z.array(sharedAreaSchema),
});

/** An unknown token gets the same answer as a revoked one. */
function getSharedProject(db: Database, token: string) {
  return db
    .selectFrom('shareLinks')
    .innerJoin('projects', 'projects.id', 'shareLinks.projectId')
    .select(['projects.id', 'name', 'customerName'])
    .where('token', '=', token)
    .where('revokedAt', 'is', null)
    .executeTakeFirstOrThrow(() => new HttpError('link_revoked', 'Link revoked'));
}

export const sharedPageRoutes: RoutePlugin = async (app, { db }) => {
  app.get(
    '/shared/:token',
    {
      schema: {
        summary: "Get a page of a shared project's assets and areas",
        params: tokenParamsSchema,
        querystring: sharedQuerySchema,
        response: { 200: responseSchema },
      },
    },
    async ({ params, query }) => {
      const { id, ...project } = await getSharedProject(db, params.token);
      const page = await readChangePage(db, {
        projectIds: [id],
        afterTimeUs: parseCursor(query.after),
        limit: PAGE_RECORD_COUNT,
        liveKinds: ['asset', 'area'],
      });
      const changes: TaggedRecord[] = JSON.parse(page.changesJson);
      return {
        project,
        assets: changes
          .filter((change) => change.kind === 'asset')
          .map(({ record }) => convertToSharedAsset(record)),
        areas: changes
          .filter((change) => change.kind === 'area')
          .map(({ record }) => sharedAreaSchema.parse(record)),
        next: page.more ? formatCursor(page.lastTimeUs) : null,
      };
    },
  );
};
