import { expect } from 'vitest';
import { FAULTS } from '../../../test/fakes/interceptableServer';
import { getPushedBatches, test } from '../../../test/fakes/phoneTest';
import { restoreVersion } from '../store/records/editRecords';
import { SYNC_LOG_VALUE } from './syncLog';

const MS_PER_HOUR = 3_600_000;

/** With the clock set back, the edit gets the earliest possible stamp: 1 ms after its base. */
function editWithSlowClock(phone, tree, notes) {
  phone.clockErrorMs = -MS_PER_HOUR;
  return phone.editTree(tree, { notes });
}

async function editAndSync(phone, tree, notes) {
  await phone.editTree(tree, { notes });
  await phone.syncNow();
}

function getLoggedNotes(entries) {
  return entries.map(({ loser, winner }) => ({ loser: loser.notes, winner: winner.notes }));
}

test('one conflict among 300 changes is shown and not sent again', async ({
  phone,
  managerPhone,
  server,
  sharedTree,
}) => {
  await editWithSlowClock(phone, sharedTree, 'older');
  await phone.createTrees(299);
  await editAndSync(managerPhone, sharedTree, 'newer');
  server.requests.length = 0;
  await phone.syncNow();
  await phone.syncNow();

  expect(getPushedBatches(server).flat()).toHaveLength(300);
  expect(server.records.versions.size).toBe(300);
  expect(phone.getRecord('asset', sharedTree.id).notes).toBe('newer');
  expect(phone.project.getState().newConflictCount).toBe(1);
});

test('a lost edit is in the cached log after a restart', async ({
  phone,
  managerPhone,
  sharedTree,
}) => {
  await editWithSlowClock(phone, sharedTree, 'older');
  await editAndSync(managerPhone, sharedTree, 'newer');
  await phone.syncNow();
  await phone.restartApp();
  const entries = phone.project.values.getValue(SYNC_LOG_VALUE);
  expect(getLoggedNotes(entries)).toEqual([{ loser: 'older', winner: 'newer' }]);
});

test('restoring a loser makes it current without a new conflict', async ({
  phone,
  managerPhone,
  server,
  sharedTree,
}) => {
  await editWithSlowClock(phone, sharedTree, 'older');
  await editAndSync(managerPhone, sharedTree, 'newer');
  await phone.syncNow();
  await restoreVersion(phone.project, 'asset', server.records.logEntries[0].loser);
  await phone.syncNow();
  expect(server.records.versions.get(sharedTree.id).record.notes).toBe('older');
  expect(server.records.logEntries).toHaveLength(1);
});

test('a version pulled under an open form is logged when the form is saved', async ({
  phone,
  managerPhone,
  server,
  sharedTree,
}) => {
  await editAndSync(managerPhone, sharedTree, 'pulled');
  await phone.syncNow();
  await editAndSync(phone, sharedTree, 'form');
  expect(getLoggedNotes(server.records.logEntries)).toEqual([{ loser: 'pulled', winner: 'form' }]);
});

test('a form opened on the loser of a tie does not silently replace the winner', async ({
  phone,
  managerPhone,
  server,
  sharedTree,
}) => {
  const openedVersion = await editWithSlowClock(phone, sharedTree, 'tie loser');
  await editWithSlowClock(managerPhone, sharedTree, 'tie winner');
  await managerPhone.syncNow();
  await phone.syncNow();
  await editAndSync(phone, openedVersion, 'form');
  expect(getLoggedNotes(server.records.logEntries)).toContainEqual({
    loser: 'tie winner',
    winner: 'form',
  });
});

test('an edit whose response was lost yields to a later edit of it', async ({
  phone,
  managerPhone,
  server,
  sharedTree,
}) => {
  server.setInterceptor(FAULTS.lostResponse, 'POST /sync/push');
  await editAndSync(phone, sharedTree, 'first');
  server.setInterceptor(FAULTS.none);
  await managerPhone.syncNow();
  await editAndSync(managerPhone, managerPhone.getRecord('asset', sharedTree.id), 'second');
  // The cursor passes the later edit while the first is still pending.
  server.setInterceptor(FAULTS.serverError, 'POST /sync/push');
  await phone.syncNow();
  server.setInterceptor(FAULTS.none);
  await phone.syncNow();
  expect(phone.getRecord('asset', sharedTree.id).notes).toBe('second');
  expect(server.records.logEntries).toEqual([]);
});
