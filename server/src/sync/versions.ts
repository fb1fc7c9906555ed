import { RECORD_SCHEMAS, type StoredVersion } from '@swardline/core';
import { sql } from 'kysely';
import type { Database } from '../db/database';

/** Loads by id across all firms. The caller checks each version's project before revealing it. */
export async function loadVersions(
  db: Database,
  ids: string[],
): Promise<Map<string, StoredVersion>> {
  const rows = await db
    .selectFrom('records')
    .select(['id', 'kind', 'userId', 'deviceId', 'editId', 'recordJson'])
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .execute();
  return new Map(
    rows.map(({ id, kind, userId, deviceId, editId, recordJson }) => {
      // Parsing adds the defaults of fields that were introduced after the row was written.
      const record = RECORD_SCHEMAS[kind].parse(JSON.parse(recordJson));
      return [id, { kind, record, writer: { userId, deviceId }, editId } as StoredVersion];
    }),
  );
}

/** Advances the firm's clock by `count` microseconds, and returns the value before that range. */
async function reserveSyncTimes(db: Database, firmId: string, count: number, now: Date) {
  const { syncTimeUs } = await db
    .updateTable('firmClocks')
    .set({ syncTimeUs: sql`greatest(sync_time_us, ${now.getTime() * 1000}) + ${count}` })
    .where('firmId', '=', firmId)
    .returning('syncTimeUs')
    .executeTakeFirstOrThrow();
  return Number(syncTimeUs) - count;
}

/**
 * Stores one writer's versions, each under its own sync time. Call it inside runWithFirmLock.
 * `replacedIds` names those that already have a row, which spares the others the cost of an upsert.
 */
export async function saveVersions(
  transaction: Database,
  firmId: string,
  versions: StoredVersion[],
  replacedIds: string[],
  now: Date,
): Promise<void> {
  const writer = versions[0]?.writer;
  if (!writer) {
    return;
  }
  const startTimeUs = await reserveSyncTimes(transaction, firmId, versions.length, now);
  if (replacedIds.length > 0) {
    await sql`delete from records where id = any(${replacedIds}::uuid[])`.execute(transaction);
  }
  // JSON text holds no raw newline. An array parameter would escape and unescape every quote.
  const jsonLines = versions.map(({ record }) => JSON.stringify(record)).join('\n');
  // In the select list, unlike the from clause, these functions do not materialize their rows.
  await sql`
    insert into records
      (id, project_id, kind, deleted, edit_id, record_json, sync_time_us, user_id, device_id)
    select
      unnest(${versions.map(({ record }) => record.id)}::uuid[]),
      unnest(${versions.map(({ record }) => record.projectId)}::uuid[]),
      unnest(${versions.map(({ kind }) => kind)}::text[]),
      unnest(${versions.map(({ record }) => record.deleted)}::boolean[]),
      unnest(${versions.map(({ editId }) => editId)}::text[]),
      unnest(string_to_array(${jsonLines}, chr(10))),
      generate_series(${startTimeUs + 1}::bigint, ${startTimeUs + versions.length}::bigint),
      ${writer.userId}::uuid,
      ${writer.deviceId}::text
  `.execute(transaction);
}
