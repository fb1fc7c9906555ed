import type { Conflict, SyncLogPage } from '@swardline/core';
import { sql } from 'kysely';
import type { Database } from '../db/database';

const PAGE_ENTRY_COUNT = 1_000;
const PAGE_BYTES = 2 * 1024 * 1024;

export async function saveConflicts(db: Database, conflicts: Conflict[], now: Date): Promise<void> {
  if (conflicts.length === 0) {
    return;
  }
  const rows = conflicts.map(({ loser, winner, ...conflict }) => ({
    ...conflict,
    projectId: winner.projectId,
    loserJson: JSON.stringify(loser),
    winnerJson: JSON.stringify(winner),
    loggedAt: now,
  }));
  await db.insertInto('syncLog').values(rows).execute();
}

/** Returns entries newest first, starting after the entry whose id is `afterId`. */
export async function getSyncLogPage(
  db: Database,
  projectId: string,
  afterId: string | undefined,
): Promise<SyncLogPage> {
  const entryBytes = sql`(octet_length(loser_json) + octet_length(winner_json))`;
  const candidates = db
    .selectFrom('syncLog')
    .selectAll()
    .select([
      sql<number>`sum(${entryBytes}) over (order by id desc) - ${entryBytes}`.as('precedingBytes'),
      sql<boolean>`lead(id) over (order by id desc) is not null`.as('hasNext'),
    ])
    .where('projectId', '=', projectId)
    .where((builder) => (afterId === undefined ? builder.lit(true) : builder('id', '<', afterId)))
    .orderBy('id', 'desc')
    .limit(PAGE_ENTRY_COUNT);
  const rows = await db
    .selectFrom(candidates.as('candidates'))
    .selectAll()
    .where('precedingBytes', '<', PAGE_BYTES)
    .orderBy('id', 'desc')
    .execute();

  const entries = rows.map((row) => ({
    id: row.id,
    kind: row.kind,
    loser: JSON.parse(row.loserJson),
    winner: JSON.parse(row.winnerJson),
    loserUserId: row.loserUserId,
    winnerUserId: row.winnerUserId,
    loggedAt: row.loggedAt.toISOString(),
  }));
  const lastRow = rows.at(-1);
  return { entries, next: lastRow?.hasNext ? lastRow.id : null };
}
