import { randomUUID } from 'node:crypto';
import { createEditStamp } from '@swardline/core';
import type { Database } from '@swardline/server/db/database';
import { createRandom } from '../../dev/random';
import { createSimulatedFirm } from './createSimulatedFirm';
import { EditHistory } from './EditHistory';
import { startFaultProxy } from './faultProxy';
import { SimulatedPhone } from './SimulatedPhone';

const ROUND_COUNT = 40;
const REMOVE_MEMBER_PROBABILITY = 0.05;
const ADD_MEMBER_PROBABILITY = 0.3;

/** The server rejects a field worker's edit of a deleted meter until a manager restores it. */
async function restoreDeletedMeters({ api, user }, history: EditHistory) {
  for (const { kind, record: tombstone } of (await api.pullChanges()).changes) {
    if (kind !== 'meter' || !tombstone.deleted) continue;
    const updatedAt = createEditStamp(Date.now(), tombstone.updatedAt);
    const record = history.markRecord(kind, { ...tombstone, updatedAt });
    const change = { kind, record, baseUpdatedAt: tombstone.updatedAt, editId: randomUUID() };
    const writer = { userId: user.id, name: 'office' };
    await history.trackEdit({ kind, record, writer, openedVersion: tombstone }, () =>
      api.pushChanges({ deviceId: 'office', changes: [change] }),
    );
  }
}

/** Returns the records that each user has on each phone after one more sync. */
async function syncAllCopies(phones: SimulatedPhone[]) {
  const copies = [];
  for (const phone of phones) {
    for (const account of phone.usedAccounts) copies.push(await phone.syncAccount(account));
  }
  return copies;
}

/** Runs three phones of a new firm under faults, then lets them settle. */
export async function runSimulation(seed: number, db: Database, serverUrls: string[]) {
  const random = createRandom(seed);
  const forkRandom = () => createRandom(random.nextInt(0, 2 ** 31));
  const { office, accounts, projectIds } = await createSimulatedFirm(db, serverUrls[0]);
  const [projectId] = projectIds;
  const history = new EditHistory();
  const proxy = await startFaultProxy(serverUrls, forkRandom());
  const environment = { db, baseUrl: proxy.url, accounts, projectIds, history };
  const phones = accounts.map((account) => new SimulatedPhone(environment, account, forkRandom()));

  try {
    await Promise.all(phones.map((phone, index) => phone.syncAccount(accounts[index])));
    proxy.enableFaults();
    for (let round = 0; round < ROUND_COUNT; round++) {
      await Promise.all(phones.map((phone) => phone.runRandomStep()));
      const { user } = random.pickItem(accounts);
      if (random.nextBoolean(REMOVE_MEMBER_PROBABILITY)) {
        await office.api.removeMember(projectId, user.id);
      } else if (random.nextBoolean(ADD_MEMBER_PROBABILITY)) {
        await office.api.addMember(projectId, user.id);
      }
    }

    proxy.disableFaults();
    await Promise.all(phones.map((phone) => phone.stopApp()));
    for (const { user } of accounts) await office.api.addMember(projectId, user.id);
    let copies = await syncAllCopies(phones);
    if (copies.flat().some((entry) => entry.failureReason)) {
      await restoreDeletedMeters(office, history);
      await syncAllCopies(phones);
    }
    copies = await syncAllCopies(phones);

    const { changes: serverRecords } = await office.api.pullChanges();
    const logs = await Promise.all(projectIds.map((id) => office.api.listSyncLog(id)));
    return { history, copies, serverRecords, log: logs.flat() };
  } finally {
    await Promise.all(phones.map((phone) => phone.stopApp()));
    await proxy.stop();
  }
}
