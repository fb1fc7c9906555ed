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

/** Stores one writer's versions, each under its own sync time. Call it inside runWithFirmLock. */
export async function saveVersions(
  transaction: Database,
  firmId: string,
  versions: StoredVersion[],
  now: Date,
): Promise<void> {
  const writer = versions[0]?.writer;
  if (!writer) {
    return;
  }
  const startTimeUs = await reserveSyncTimes(transaction, firmId, versions.length, now);
  // JSON text holds no raw newline. An array parameter would escape and unescape every quote.
  const jsonLines = versions.map(({ record }) => JSON.stringify(record)).join('\n');
  const { numAffectedRows } = await sql`
    insert into records
      (id, project_id, kind, deleted, edit_id, record_json, sync_time_us, user_id, device_id)
    select id, project_id, kind, deleted, edit_id, record_json,
      ${startTimeUs}::bigint + position, ${writer.userId}::uuid, ${writer.deviceId}::text
    from unnest(
      ${versions.map(({ record }) => record.id)}::uuid[],
      ${versions.map(({ record }) => record.projectId)}::uuid[],
      ${versions.map(({ kind }) => kind)}::text[],
      ${versions.map(({ record }) => record.deleted)}::boolean[],
      ${versions.map(({ editId }) => editId)}::text[],
      string_to_array(${jsonLines}, chr(10))
    ) with ordinality as version (id, project_id, kind, deleted, edit_id, record_json, position)
    on conflict (id) do update set
      deleted = excluded.deleted,
      edit_id = excluded.edit_id,
      record_json = excluded.record_json,
      sync_time_us = excluded.sync_time_us,
      user_id = excluded.user_id,
      device_id = excluded.device_id
    where records.project_id = excluded.project_id
  `.execute(transaction);
  // The firm lock does not exclude another firm that inserts the same id at the same time.
  if (Number(numAffectedRows) !== versions.length) {
    throw new Error(`Expected to write ${versions.length} records, but wrote ${numAffectedRows}`);
  }
}
