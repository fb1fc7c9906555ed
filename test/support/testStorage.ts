import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openDatabase } from '@swardline/server/db/openDatabase';
import { dropDatabase, ensureDatabase } from '../../dev/postgres';

/** Test files run in parallel, and PostgreSQL allows 100 connections by default. */
const POOL_SIZE = 4;

export type TestStorage = Awaited<ReturnType<typeof createTestStorage>>;

/** Creates a migrated throwaway database and an empty media directory. */
export async function createTestStorage() {
  const databaseName = `swardline_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const db = await openDatabase(databaseUrl, POOL_SIZE);
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'swardline-media-'));

  async function destroy() {
    await db.destroy();
    await dropDatabase(databaseName);
    await rm(mediaDirectory, { recursive: true, force: true });
  }

  return { db, databaseUrl, mediaDirectory, destroy };
}
