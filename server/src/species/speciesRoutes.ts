import { createSpeciesSearch, speciesListSchema, speciesQuerySchema } from '@swardline/core';
import type { RoutePlugin } from '../context';

export const speciesRoutes: RoutePlugin = async (app, { db }) => {
  app.get(
    '/species',
    {
      schema: {
        summary: 'List all species, or the best matches for `q`',
        querystring: speciesQuerySchema,
        response: { 200: speciesListSchema },
      },
    },
    async ({ query }) => {
      const species = await db
        .selectFrom('species')
        .select(['id', 'scientificName', 'commonName'])
        .orderBy('position')
        .execute();
      return { species: query.q ? createSpeciesSearch(species)(query.q) : species };
    },
  );
};
