import {
  getParentRef,
  RECORD_KINDS,
  TaskQueue,
  type RecordByKind,
  type RecordKind,
  type TaggedRecord,
} from '@swardline/core';
import { shallowEqual } from 'react-redux';
import { getUnsentEntries } from './records/chunkSelectors';
import { ChunkTable } from './records/ChunkTable';
import { isUnsent, type RecordEntry } from './records/recordEntry';
import { projectStateChanged, type ProjectState } from './slices/projects';
import { chunksChanged, chunksUnloaded } from './slices/records';
import { READ_FAILED_MESSAGE } from './storage/guardStorage';
import { getChunkKeyPrefix, getValueKeyPrefix } from './storage/storageFormat';
import { ValueStore } from './storage/ValueStore';
import { rethrowWithMessage } from './UserFacingError';
import type { UserStore } from './UserStore';

type Tables = { [Kind in RecordKind]: ChunkTable<Kind> };

/** One user's copy of one project. Records load on first use, and writes run one at a time. */
export class ProjectStore {
  readonly values: ValueStore;
  private readonly queue = new TaskQueue();
  private tables: Tables | null = null;

  constructor(
    readonly userStore: UserStore,
    readonly projectId: string,
  ) {
    this.values = new ValueStore(userStore.storage, getValueKeyPrefix(userStore.userId, projectId));
  }

  getState(): ProjectState {
    const state = this.userStore.redux.getState().projects[this.projectId];
    if (!state) throw new Error(`Unknown projectId ${this.projectId}`);
    return state;
  }

  changeState(changes: Partial<ProjectState>): void {
    this.userStore.redux.dispatch(projectStateChanged({ projectId: this.projectId, changes }));
  }

  /** Returns undefined for every id while the project is not loaded. */
  getEntry<Kind extends RecordKind>(kind: Kind, id: string): RecordEntry<Kind> | undefined {
    return this.tables?.[kind].getEntry(id);
  }

  getParentEntry(child: TaggedRecord): RecordEntry | undefined {
    const parentRef = getParentRef(child);
    return parentRef ? this.getEntry(parentRef.kind, parentRef.id) : undefined;
  }

  /** Hides tombstones and the photos of a deleted parent. */
  getVisibleRecord<Kind extends RecordKind>(
    kind: Kind,
    id: string,
  ): RecordByKind[Kind] | undefined {
    const photoEntry = this.getEntry('photo', id);
    if (photoEntry && this.getParentEntry(photoEntry)?.record.deleted) return undefined;
    const record = this.getEntry(kind, id)?.record;
    return record?.deleted ? undefined : record;
  }

  getEntries<Kind extends RecordKind>(kind: Kind): RecordEntry<Kind>[] {
    return this.tables?.[kind].chunks.flatMap((chunk) => chunk) ?? [];
  }

  /** Needs no load: a project with unsent work is always loaded. */
  getUnsentEntries(): readonly RecordEntry[] {
    const chunks = this.userStore.redux.getState().records[this.projectId];
    return chunks ? getUnsentEntries(chunks) : [];
  }

  async loadRecords(): Promise<void> {
    await this.queue.runTask(() => this.loadTables());
  }

  /** Stores the entries that `getUpdates` returns. No other write runs between the call and them. */
  updateEntries<Kind extends RecordKind>(
    kind: Kind,
    getUpdates: () => RecordEntry<Kind>[],
  ): Promise<void> {
    return this.runWrite(async (tables) => {
      const entries = getUpdates();
      if (entries.some(isUnsent)) {
        this.changeState({ mayHaveUnsentWork: true });
        await this.userStore.redux.flushState();
      }
      await tables[kind].putEntries(entries);
    });
  }

  /** Removes the entries that `getRemovals` returns, children first, leaving no tombstones. */
  removeEntries(getRemovals: () => RecordEntry[]): Promise<void> {
    return this.runWrite(async (tables) => {
      const ids = new Set(getRemovals().map((entry) => entry.record.id));
      for (const kind of [...RECORD_KINDS].reverse()) await tables[kind].removeEntries(ids);
    });
  }

  /** Once nothing is unsent, clears `mayHaveUnsentWork` and unloads a project that is not open. */
  releaseRecords(): Promise<void> {
    return this.queue.runTask(() => {
      if (!this.tables || this.getUnsentEntries().length > 0) return;
      this.changeState({ mayHaveUnsentWork: false });
      if (this.userStore.openProjectId === this.projectId) return;
      this.tables = null;
      this.userStore.redux.dispatch(chunksUnloaded(this.projectId));
    });
  }

  async flushWrites(): Promise<void> {
    await this.queue.waitUntilIdle();
    await this.values.flushValues();
  }

  private runWrite(write: (tables: Tables) => Promise<void>): Promise<void> {
    return this.queue.runTask(async () => {
      const tables = await this.loadTables();
      try {
        await write(tables);
      } finally {
        this.publishChunks(tables);
      }
    });
  }

  private async loadTables(): Promise<Tables> {
    if (!this.tables) {
      this.tables = await this.readTables().catch(rethrowWithMessage(READ_FAILED_MESSAGE));
      this.publishChunks(this.tables);
    }
    return this.tables;
  }

  private async readTables(): Promise<Tables> {
    const { storage, userId } = this.userStore;
    const allKeys = await storage.getAllKeys();
    const readTable = async <Kind extends RecordKind>(kind: Kind) => {
      const table = new ChunkTable<Kind>(storage, getChunkKeyPrefix(userId, this.projectId, kind));
      await table.loadChunks(allKeys);
      return table;
    };
    await this.values.loadValues(allKeys);
    await this.userStore.values.loadValues(allKeys);
    return {
      asset: await readTable('asset'),
      area: await readTable('area'),
      meter: await readTable('meter'),
      reading: await readTable('reading'),
      maintenance: await readTable('maintenance'),
      photo: await readTable('photo'),
    };
  }

  private publishChunks(tables: Tables): void {
    const chunks = {
      asset: tables.asset.chunks,
      area: tables.area.chunks,
      meter: tables.meter.chunks,
      reading: tables.reading.chunks,
      maintenance: tables.maintenance.chunks,
      photo: tables.photo.chunks,
    };
    const { redux } = this.userStore;
    if (shallowEqual(redux.getState().records[this.projectId], chunks)) return;
    redux.dispatch(chunksChanged({ projectId: this.projectId, chunks }));
  }
}
