import type { RecordKind } from '@swardline/core';
import type { StoragePort } from '../../device/ports';
import { MAX_VALUE_LENGTH } from '../storage/storageFormat';
import type { Chunk, RecordEntry } from './recordEntry';

const MAX_CHUNK_ENTRY_COUNT = 128;
/** A chunk takes no new entries past this JSON length, which leaves room for edits. */
const FULL_CHUNK_LENGTH = 64_000;
/** Bounds how long one parsing step blocks the JavaScript thread. */
const READ_BATCH_KEY_COUNT = 32;

/** One project's records of one kind. Memory changes only after the matching write succeeds. */
export class ChunkTable<Kind extends RecordKind> {
  chunks: readonly Chunk<Kind>[] = [];
  private readonly chunkIndexById = new Map<string, number>();
  /** Chunks whose stored value still has entries that an interrupted split copied elsewhere. */
  private readonly staleChunkIndexes = new Set<number>();

  constructor(
    private readonly storage: StoragePort,
    private readonly keyPrefix: string,
  ) {}

  async loadChunks(allKeys: readonly string[]): Promise<void> {
    const keys = allKeys.filter((key) => key.startsWith(this.keyPrefix));
    const storedChunks: (Chunk<Kind> | undefined)[] = [];
    for (let start = 0; start < keys.length; start += READ_BATCH_KEY_COUNT) {
      const pairs = await this.storage.multiGet(keys.slice(start, start + READ_BATCH_KEY_COUNT));
      for (const [key, text] of pairs) {
        if (text === null) throw new Error(`Storage lists key ${key} but returned no value`);
        storedChunks[Number(key.slice(this.keyPrefix.length))] = JSON.parse(text);
      }
    }

    // Of two copies of an entry, the one in the later chunk is current.
    storedChunks.forEach((chunk = [], index) => this.indexChunk(index, chunk));
    this.chunks = Array.from(storedChunks, (chunk = [], index) => {
      const entries = chunk.filter((entry) => this.chunkIndexById.get(entry.record.id) === index);
      if (entries.length < chunk.length) this.staleChunkIndexes.add(index);
      return entries;
    });
  }

  getEntry(id: string): RecordEntry<Kind> | undefined {
    const index = this.chunkIndexById.get(id);
    if (index === undefined) return undefined;
    return this.getChunk(index).find((entry) => entry.record.id === id);
  }

  /** Inserts or replaces `entries`, whose ids must be distinct. Each entry commits atomically. */
  async putEntries(entries: Chunk<Kind>): Promise<void> {
    const newEntries = entries.filter((entry) => !this.chunkIndexById.has(entry.record.id));
    await this.replaceEntries(entries);
    if (newEntries.length > 0) await this.appendEntries(newEntries);
  }

  async removeEntries(ids: ReadonlySet<string>): Promise<void> {
    // Stale copies go first, or they would become current at the next load.
    for (const index of this.staleChunkIndexes) await this.writeChunk(index, this.getChunk(index));
    for (const index of this.getChunkIndexes(ids)) {
      const keptEntries = this.getChunk(index).filter((entry) => !ids.has(entry.record.id));
      await this.writeChunk(index, keptEntries);
    }
  }

  private async replaceEntries(entries: Chunk<Kind>): Promise<void> {
    const entryById = new Map(entries.map((entry) => [entry.record.id, entry]));
    for (const index of this.getChunkIndexes(entryById.keys())) {
      const chunk = this.getChunk(index).map((entry) => entryById.get(entry.record.id) ?? entry);
      const text = JSON.stringify(chunk);
      if (text.length <= MAX_VALUE_LENGTH || chunk.length === 1) {
        await this.writeChunk(index, chunk, text);
      } else {
        await this.splitChunk(index);
        await this.replaceEntries(chunk.filter((entry) => entryById.has(entry.record.id)));
      }
    }
  }

  private async appendEntries(entries: Chunk<Kind>): Promise<void> {
    let index = Math.max(this.chunks.length - 1, 0);
    let chunk = [...this.getChunk(index)];
    let chunkLength = JSON.stringify(chunk).length;
    for (const entry of entries) {
      const entryLength = JSON.stringify(entry).length;
      const isFull =
        chunk.length >= MAX_CHUNK_ENTRY_COUNT || chunkLength + entryLength > FULL_CHUNK_LENGTH;
      if (isFull && chunk.length > 0) {
        if (chunk.length > this.getChunk(index).length) await this.writeChunk(index, chunk);
        index += 1;
        chunk = [];
        chunkLength = 0;
      }
      chunk.push(entry);
      chunkLength += entryLength;
    }
    await this.writeChunk(index, chunk);
  }

  /** Moves the second half of chunk `index` to a new last chunk. */
  private async splitChunk(index: number): Promise<void> {
    const chunk = this.getChunk(index);
    const keptEntries = chunk.slice(0, Math.floor(chunk.length / 2));
    await this.writeChunk(this.chunks.length, chunk.slice(keptEntries.length));
    this.setChunk(index, keptEntries);
    this.staleChunkIndexes.add(index);
    await this.writeChunk(index, keptEntries);
  }

  private async writeChunk(index: number, chunk: Chunk<Kind>, text = JSON.stringify(chunk)) {
    const key = `${this.keyPrefix}${index}`;
    if (chunk.length === 0) await this.storage.removeItem(key);
    else await this.storage.setItem(key, text);
    this.staleChunkIndexes.delete(index);
    this.setChunk(index, chunk);
  }

  private setChunk(index: number, chunk: Chunk<Kind>): void {
    for (const { record } of this.getChunk(index)) {
      if (this.chunkIndexById.get(record.id) === index) this.chunkIndexById.delete(record.id);
    }
    this.indexChunk(index, chunk);
    const chunks = [...this.chunks];
    chunks[index] = chunk;
    this.chunks = chunks;
  }

  private indexChunk(index: number, chunk: Chunk<Kind>): void {
    for (const { record } of chunk) this.chunkIndexById.set(record.id, index);
  }

  private getChunk(index: number): Chunk<Kind> {
    return this.chunks[index] ?? [];
  }

  private getChunkIndexes(ids: Iterable<string>): Set<number> {
    return new Set([...ids].flatMap((id) => this.chunkIndexById.get(id) ?? []));
  }
}
