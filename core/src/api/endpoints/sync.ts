import { z } from 'zod';
import { speciesListSchema } from '../schemas/species';
import {
  pullResponseSchema,
  pushResponseSchema,
  syncLogPageSchema,
  type PullQuery,
  type PushRequest,
  type SyncLogEntry,
} from '../schemas/sync';
import { expectJson, type SendRequest } from '../transport';

/** Validates a page several times faster. Where eval is forbidden, zod uses its normal parser. */
const compiledPullResponseSchema = z.lazy(() => z.compile(pullResponseSchema));

export function createSyncEndpoints(send: SendRequest) {
  function getSyncLogPage(projectId: string, after?: string) {
    return send({
      method: 'GET',
      path: `/projects/${projectId}/sync-log`,
      query: { after },
      parse: expectJson(syncLogPageSchema),
    });
  }

  return {
    pushChanges(body: PushRequest) {
      const schema = pushResponseSchema.refine(
        ({ results }) => results.length === body.changes.length,
        'Expected one result for each change',
      );
      return send({ method: 'POST', path: '/sync/push', body, parse: expectJson(schema) });
    },

    pullChanges: (query: PullQuery = {}) =>
      send({
        method: 'GET',
        path: '/sync/pull',
        query,
        parse: expectJson(compiledPullResponseSchema),
      }),

    /** Returns the whole log, newest first. */
    async listSyncLog(projectId: string): Promise<SyncLogEntry[]> {
      let page = await getSyncLogPage(projectId);
      const entries = [...page.entries];
      while (page.next !== null) {
        page = await getSyncLogPage(projectId, page.next);
        entries.push(...page.entries);
      }
      return entries;
    },

    listSpecies: (searchText?: string) =>
      send({
        method: 'GET',
        path: '/species',
        query: { q: searchText },
        parse: expectJson(speciesListSchema),
      }).then(({ species }) => species),
  };
}
