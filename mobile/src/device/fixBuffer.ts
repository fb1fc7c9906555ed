import { fixSchema, TaskQueue, type Fix } from '@swardline/core';
import type { StoragePort } from './ports';

/** One key per minute bounds the size of each write, however long the walk is. */
const BUCKET_DURATION_MS = 60_000;

const bucketSchema = fixSchema.array();

function getKeyPrefix(userId: string): string {
  return `backgroundFixes/${userId}/`;
}

function parseBucket(json: string | null): Fix[] {
  return bucketSchema.parse(JSON.parse(json ?? '[]'));
}

/** Persists background fixes until the app consumes them. Needs no React tree or store. */
export function createFixBuffer(storage: StoragePort) {
  // Append and delete both read, modify and write a bucket, so they must not interleave.
  const queue = new TaskQueue();

  async function readBuckets(userId: string) {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(getKeyPrefix(userId)));
    const entries = await storage.multiGet(keys);
    return entries.map(([key, json]) => ({ key, fixes: parseBucket(json) }));
  }

  function appendFixes(userId: string, fixes: Fix[]): Promise<void> {
    return queue.runTask(async () => {
      const [firstFix] = fixes;
      if (!firstFix) return;
      const key = getKeyPrefix(userId) + Math.floor(firstFix.timestampMs / BUCKET_DURATION_MS);
      const storedFixes = parseBucket(await storage.getItem(key));
      await storage.setItem(key, JSON.stringify([...storedFixes, ...fixes]));
    });
  }

  async function readFixes(userId: string): Promise<Fix[]> {
    const buckets = await queue.runTask(() => readBuckets(userId));
    return buckets.flatMap((bucket) => bucket.fixes);
  }

  function deleteFixes(userId: string, throughTimestampMs: number): Promise<void> {
    return queue.runTask(async () => {
      for (const { key, fixes } of await readBuckets(userId)) {
        const laterFixes = fixes.filter((fix) => fix.timestampMs > throughTimestampMs);
        if (laterFixes.length === 0) {
          await storage.removeItem(key);
        } else if (laterFixes.length < fixes.length) {
          await storage.setItem(key, JSON.stringify(laterFixes));
        }
      }
    });
  }

  return { appendFixes, readFixes, deleteFixes };
}
