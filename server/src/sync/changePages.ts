import type { RecordByKind, RecordKind } from '@swardline/core';
import { sql } from 'kysely';
import type { Database } from '../db/database';

export const DEFAULT_PAGE_CHANGE_COUNT = 2_000;
/** The byte budget follows the count, so a client that halves `limit` also halves large pages. */
const PAGE_BYTES_PER_CHANGE = 1024;
const MIN_PAGE_BYTES = 64 * 1024;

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

/** Reads the records written after `afterTimeUs`, from one snapshot. */
export async function readChangePage(
  db: Database,
  { projectIds, afterTimeUs, limit, liveKinds }: PageQuery,
): Promise<ChangePage> {
  const maxBytes = Math.max(MIN_PAGE_BYTES, limit * PAGE_BYTES_PER_CHANGE);
  const kindFilter = liveKinds ? sql`and kind = any(${liveKinds}) and not deleted` : sql``;
  const { rows } = await sql<{ changes: string | null; lastTimeUs: string | null; more: boolean }>`
    with candidates as (
      select record.*
      from unnest(${projectIds}::uuid[]) as project (id), lateral (
        select kind, record_json, sync_time_us from records
        where project_id = project.id and sync_time_us > ${afterTimeUs} ${kindFilter}
        order by sync_time_us limit ${limit}
      ) as record
      order by sync_time_us limit ${limit}
    ), measured as (
      select *, sum(octet_length(record_json)) over (order by sync_time_us rows unbounded preceding)
        - octet_length(record_json) as preceding_bytes
      from candidates
    ), page as (
      select
        string_agg('{"kind":"' || kind || '","record":' || record_json || '}', ',' order by sync_time_us) as changes,
        max(sync_time_us) as last_time_us
      from measured where preceding_bytes < ${maxBytes}
    )
    select changes, last_time_us, exists (
      select from records
      where project_id = any(${projectIds}::uuid[]) and sync_time_us > last_time_us ${kindFilter}
    ) as more
    from page
  `.execute(db);
  const [page] = rows;
  return {
    changesJson: `[${page?.changes ?? ''}]`,
    lastTimeUs: Number(page?.lastTimeUs ?? afterTimeUs),
    more: page?.more ?? false,
  };
}

/**
 * Yields a project's undeleted records of one kind, a page at a time. Outside a repeatable read
 * transaction, a record that is edited during the iteration is yielded again.
 */
export async function* readRecordPages<Kind extends RecordKind>(
  db: Database,
  projectId: string,
  kind: Kind,
): AsyncGenerator<RecordByKind[Kind][]> {
  const query = { projectIds: [projectId], limit: DEFAULT_PAGE_CHANGE_COUNT, liveKinds: [kind] };
  let page: ChangePage | undefined;
  do {
    page = await readChangePage(db, { ...query, afterTimeUs: page?.lastTimeUs ?? 0 });
    const changes: { record: RecordByKind[Kind] }[] = JSON.parse(page.changesJson);
    yield changes.map(({ record }) => record);
  } while (page.more);
}
