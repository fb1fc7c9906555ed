import { weakMapMemoize } from '@reduxjs/toolkit';
import { getParentRef, RECORD_KINDS, type RecordByKind, type RecordKind } from '@swardline/core';
import type { ProjectChunks } from '../slices/records';
import { isUnsent, type Chunk, type RecordEntry } from './recordEntry';

// Each result is memoized by chunk identity, so a save rescans only the chunk that it changed.

const omitTombstones = weakMapMemoize(<Kind extends RecordKind>(chunk: Chunk<Kind>): Chunk<Kind> =>
  chunk.filter((entry) => !entry.record.deleted),
);

const getChunkRecords = weakMapMemoize(
  <Kind extends RecordKind>(chunk: Chunk<Kind>): RecordByKind[Kind][] =>
    omitTombstones(chunk).map((entry) => entry.record),
);

const filterUnsent = weakMapMemoize((chunk: Chunk): Chunk => chunk.filter(isUnsent));

const groupIdsByParent = weakMapMemoize((chunk: Chunk) => {
  const idsByParentId = new Map<string, string[]>();
  for (const entry of chunk) {
    const parentId = getParentRef(entry)?.id;
    if (parentId === undefined) continue;
    idsByParentId.set(parentId, [...(idsByParentId.get(parentId) ?? []), entry.record.id]);
  }
  return idsByParentId;
});

export const getLiveChunks = weakMapMemoize(
  <Kind extends RecordKind>(chunks: readonly Chunk<Kind>[]): readonly Chunk<Kind>[] =>
    chunks.map((chunk) => omitTombstones(chunk)),
);

export const getLiveRecords = weakMapMemoize(
  <Kind extends RecordKind>(chunks: readonly Chunk<Kind>[]): readonly RecordByKind[Kind][] => {
    const records: RecordByKind[Kind][] = [];
    // concat copies whole arrays, while flatMap visits every element.
    return records.concat(...chunks.map((chunk) => getChunkRecords(chunk)));
  },
);

/** Includes the ids of tombstones. */
export function getChildIds(chunks: readonly Chunk[], parentId: string): string[] {
  return chunks.flatMap((chunk) => groupIdsByParent(chunk).get(parentId) ?? []);
}

/** Returns the queue in push order: by kind, then in the order queued. */
export const getUnsentEntries = weakMapMemoize(
  (projectChunks: ProjectChunks): readonly RecordEntry[] =>
    RECORD_KINDS.flatMap((kind) =>
      projectChunks[kind]
        .flatMap((chunk) => filterUnsent(chunk))
        .sort((a, b) => (a.edit?.sequenceNumber ?? 0) - (b.edit?.sequenceNumber ?? 0)),
    ),
);
