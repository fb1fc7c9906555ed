import { LIMITS, type PullQuery, type PullResponse, type User } from '@swardline/core';
import { sql } from 'kysely';
import type { AppContext } from '../context';
import type { Database } from '../db/database';
import { authorizeProject, listVisibleProjectIds } from '../projects/authorization';
import { readChangePage } from './changePages';
import { formatCursor, parseCursor } from './cursor';

async function countChanges(db: Database, projectIds: string[], afterTimeUs: number) {
  const { count } = await db
    .selectFrom('records')
    .select((builder) => builder.fn.countAll().as('count'))
    .where(sql<boolean>`project_id = any(${projectIds}::uuid[]) and sync_time_us > ${afterTimeUs}`)
    .executeTakeFirstOrThrow();
  return Number(count);
}

/** Returns a PullResponse as JSON text. The stored records are spliced in without being parsed. */
export async function pullChanges(
  { db, clock }: AppContext,
  user: User,
  query: PullQuery,
): Promise<string> {
  const projectIds = query.projectId
    ? [(await authorizeProject(db, user, query.projectId)).id]
    : await listVisibleProjectIds(db, user);
  const { syncTimeUs, epoch } = await db
    .selectFrom(['firmClocks', 'syncEpoch'])
    .select(['syncTimeUs', 'epoch'])
    .where('firmId', '=', user.firmId)
    .executeTakeFirstOrThrow();

  // A cursor ahead of the firm's clock would skip the next writes.
  const afterTimeUs = Math.min(parseCursor(query.since), Number(syncTimeUs));
  const limit = Math.min(query.limit ?? Infinity, LIMITS.pullChangeCount);
  const [page, total] = await Promise.all([
    readChangePage(db, { projectIds, afterTimeUs, limit }),
    query.includeTotal ? countChanges(db, projectIds, afterTimeUs) : undefined,
  ]);

  const metadata: Omit<PullResponse, 'changes'> = {
    cursor: formatCursor(page.lastTimeUs),
    more: page.more,
    total,
    serverTime: clock.now().toISOString(),
    epoch,
  };
  return `{"changes":${page.changesJson},${JSON.stringify(metadata).slice(1)}`;
}
