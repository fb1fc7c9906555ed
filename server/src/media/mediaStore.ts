import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';

/** Keys are relative paths that the server generates. They never hold a client's text. */
export interface MediaStore {
  /** The file becomes visible under `key` only when it is complete and durable. */
  writeFile(key: string, content: Buffer | AsyncIterable<Buffer>): Promise<void>;
  openFile(key: string): Promise<{ stream: Readable; sizeBytes: number }>;
  deleteFile(key: string): Promise<void>;
}

export function createMediaStore(mediaDirectory: string): MediaStore {
  return {
    async writeFile(key, content) {
      const path = join(mediaDirectory, key);
      const temporaryPath = `${path}.${randomUUID()}.tmp`;
      await mkdir(dirname(path), { recursive: true });
      try {
        await writeFile(temporaryPath, content, { flush: true });
        await rename(temporaryPath, path);
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },

    async openFile(key) {
      const file = await open(join(mediaDirectory, key));
      const { size } = await file.stat();
      return { stream: file.createReadStream(), sizeBytes: size };
    },

    deleteFile: (key) => rm(join(mediaDirectory, key), { force: true }),
  };
}
