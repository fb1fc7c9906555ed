import { TaskQueue } from '@swardline/core';
import type { StoragePort } from '../../device/ports';

/** Writes keys in order, and skips a value that was replaced while it waited. */
export class CoalescingWriter {
  private readonly queue = new TaskQueue();
  private readonly unwrittenValues = new Map<string, unknown>();

  constructor(private readonly storage: StoragePort) {}

  /** Resolves once `value` or a later value of `key` is stored as JSON. Null removes `key`. */
  writeValue(key: string, value: unknown): Promise<void> {
    this.unwrittenValues.set(key, value);
    return this.flushKey(key);
  }

  /** Resolves once every value is stored. Repeats the writes that failed. */
  async flushValues(): Promise<void> {
    await Promise.all([...this.unwrittenValues.keys()].map((key) => this.flushKey(key)));
  }

  private flushKey(key: string): Promise<void> {
    return this.queue.runTask(async () => {
      if (!this.unwrittenValues.has(key)) return;
      const value = this.unwrittenValues.get(key);
      if (value === null) await this.storage.removeItem(key);
      else await this.storage.setItem(key, JSON.stringify(value));
      if (this.unwrittenValues.get(key) === value) this.unwrittenValues.delete(key);
    });
  }
}
