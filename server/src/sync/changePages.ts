import type { RecordKind } from '@swardline/core';
import { sql } from 'kysely';
import type { Database } from '../db/database';

/** The byte budget follows the count, so a client that halves `limit` also halves large pages. */
const PAGE_BYTES_PER_CHANGE = 1024;
const MIN_PAGE_BYTES = 64 * 1024;

const CHANGE_JSON = sql<string>`concat('{"kind":"', kind, '","record":', record_json, '}')`;
const SYNC_ORDER_WINDOW = sql`(order by sync_time_us rows unbounded preceding)`;
const HAS_NEXT_ROW = sql<boolean>`lead(true, 1, false) over ${SYNC_ORDER_WINDOW}`;
const PRECEDING_BYTES = sql<number>`
  sum(octet_length(record_json)) over ${SYNC_ORDER_WINDOW} - octet_length(record_json)`;

interface PageQuery {
  projectIds: string[];
  afterTimeUs: number;
  limit: number;
  /** Restricts the page to undeleted records of these kinds. */
  liveKinds?: RecordKind[];
}

interface ChangePage {
  /** A JSON array of `{ kind, record }` in sync order. */
  changesJson: string;
  /** The sync time of the last change, or `afterTimeUs` when there is none. */
  lastTimeUs: number;
  more: boolean;
}

/**
 * Selects one row more than `limit`, which shows whether another page follows. With one query for
 * each project, PostgreSQL merges their index scans instead of sorting all their records.
 */
function selectCandidates(db: Database, { projectIds, afterTimeUs, limit, liveKinds }: PageQuery) {
  // With a constant limit and the stale statistics that follow a large import, the planner sorts
  // the whole project for every page. The subquery makes it read the index in order instead.
  const rowLimit = sql<number>`(select ${limit + 1}::integer)`;
  let query = db
    .selectFrom('records')
    .select(['kind', 'recordJson', 'syncTimeUs'])
    .where(sql<boolean>`sync_time_us > ${afterTimeUs}`)
    .orderBy('syncTimeUs')
    .limit(rowLimit);
  if (liveKinds) {
    query = query.where('kind', 'in', liveKinds).where('deleted', '=', false);
  }
  return projectIds
    .map((id) => db.selectFrom(query.where('projectId', '=', id).as('project')).selectAll())
    .reduce((union, projectQuery) => union.unionAll(projectQuery))
    .orderBy('syncTimeUs')
    .limit(rowLimit);
}

/** Reads the records written after `afterTimeUs`. The record that crosses the byte budget is kept. */
export async function readChangePage(db: Database, query: PageQuery): Promise<ChangePage> {
  if (query.projectIds.length === 0) {
    return { changesJson: '[]', lastTimeUs: query.afterTimeUs, more: false };
  }
  const maxBytes = Math.max(MIN_PAGE_BYTES, query.limit * PAGE_BYTES_PER_CHANGE);
  const measured = db
    .selectFrom(selectCandidates(db, query).as('candidates'))
    .selectAll()
    .select([PRECEDING_BYTES.as('precedingBytes'), HAS_NEXT_ROW.as('hasNext')]);
  const rows = await db
    .selectFrom(measured.as('measured'))
    .select([CHANGE_JSON.as('changeJson'), 'syncTimeUs', 'hasNext'])
    .where('precedingBytes', '<', maxBytes)
    .orderBy('syncTimeUs')
    .limit(query.limit)
    .execute();

  const lastRow = rows.at(-1);
  return {
    changesJson: `[${rows.map(({ changeJson }) => changeJson).join(',')}]`,
    lastTimeUs: Number(lastRow?.syncTimeUs ?? query.afterTimeUs),
    more: lastRow?.hasNext ?? false,
  };
}
