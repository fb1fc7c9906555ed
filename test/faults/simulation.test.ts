import { isUnsent } from '@swardline/mobile/src/store/records/recordEntry';
import { afterAll, beforeAll, test } from 'vitest';
import { startServerProcess } from '../support/serverProcess';
import { createTestStorage } from '../support/testStorage';
import { runSimulation } from './runSimulation';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 10);
const SEEDS = Array.from({ length: SEED_COUNT }, (_item, index) => FIRST_SEED + index);

const totals = { savedEditCount: 0, logEntryCount: 0 };
let storage;
let servers = [];

function indexRecords(entries) {
  return Object.fromEntries(entries.map(({ record }) => [record.id, record]));
}

beforeAll(async () => {
  storage = await createTestStorage();
  // Every app launch downloads this table, which has no part in syncing records.
  await storage.db.deleteFrom('species').execute();
  servers = await Promise.all([startServerProcess(storage), startServerProcess(storage)]);
});

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await storage.destroy();
  console.info(`${SEED_COUNT} seeds:`, totals);
});

test.concurrent.for(SEEDS)(
  'no saved edit is lost under the faults of seed %i',
  async (seed, { expect }) => {
    const serverUrls = servers.map(({ url }) => url);
    const { history, copies, serverRecords, log } = await runSimulation(
      seed,
      storage.db,
      serverUrls,
    );
    totals.savedEditCount += history.edits.filter(({ isSaved }) => isSaved).length;
    totals.logEntryCount += log.length;

    for (const entries of copies) {
      expect(entries.filter(isUnsent)).toEqual([]);
      expect(indexRecords(entries)).toEqual(indexRecords(serverRecords));
      expect(entries).toHaveLength(serverRecords.length);
    }
    expect(history.findLostEdits(serverRecords, log)).toEqual([]);
    expect(history.findFalseConflicts(log)).toEqual([]);
    expect(history.findMisattributedRecords(serverRecords)).toEqual([]);
  },
);
