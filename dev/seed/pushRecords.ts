import { randomUUID } from 'node:crypto';
import {
  LIMITS,
  RECORD_SCHEMAS,
  type ApiClient,
  type PushChange,
  type RecordKind,
} from '@swardline/core';

/** Pushes each of `fieldSets` as a new record, and returns the ids in the same order. */
export async function pushRecords(
  api: ApiClient,
  projectId: string,
  kind: RecordKind,
  fieldSets: readonly object[],
): Promise<string[]> {
  const updatedAt = new Date().toISOString();
  const changes = fieldSets.map((fields) => ({
    kind,
    record: RECORD_SCHEMAS[kind].parse({ id: randomUUID(), projectId, updatedAt, ...fields }),
    baseUpdatedAt: null,
  })) as PushChange[];
  for (let offset = 0; offset < changes.length; offset += LIMITS.pushChangeCount) {
    const { results } = await api.pushChanges({
      changes: changes.slice(offset, offset + LIMITS.pushChangeCount),
    });
    const failure = results.find(({ status }) => status !== 'accepted');
    if (failure)
      throw new Error(`The server did not accept a new ${kind}: ${JSON.stringify(failure)}`);
  }
  return changes.map(({ record }) => record.id);
}
