import { readFile } from 'node:fs/promises';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import {
  getButton,
  getText,
  openProject,
  openTab,
  restartApp,
  setSimulator,
  tapButton,
  tapDialogButton,
} from '../support/phone';
import {
  dropTree,
  expectServerRecords,
  openAsset,
  seedAssets,
  syncProject,
  takePhotos,
} from './assetSteps';
import {
  addTrees,
  corruptPushedAssets,
  editAssetInOffice,
  reconnectOnSyncScreen,
  saveNotes,
  visitAsset,
} from './syncSteps';

async function addTreeWithPhotos(page, photoCount) {
  await dropTree(page);
  await tapButton(page, 'Save');
  await takePhotos(page, photoCount);
  await tapButton(page, 'Back');
}

test('a tree with 3 photos shows 4 pending offline, and syncs on reconnect', async ({
  phone,
  firm,
}) => {
  await setSimulator(phone, { isAirplaneMode: true });
  await addTreeWithPhotos(phone, 3);
  await tapButton(phone, 'Back');
  await openTab(phone, 'Sync');
  await expect(getText(phone, '4 pending')).toBeVisible();
  await expect(getText(phone, 'Photo of Tree T-0001')).toHaveCount(3);
  await expectAccessible(phone);

  await setSimulator(phone, { isAirplaneMode: false });
  await expect(getText(phone, 'All synced')).toBeVisible();
  await expectServerRecords(firm, 'photo', Array(3).fill({ remoteKey: expect.any(String) }));
});

test('after an offline start, the queue empties by itself on reconnect', async ({
  phone,
  firm,
}) => {
  await syncProject(phone);
  await setSimulator(phone, { isAirplaneMode: true });
  await restartApp(phone, firm.project);
  await addTreeWithPhotos(phone, 1);
  await reconnectOnSyncScreen(phone, 'All synced');
  await expectServerRecords(firm, 'photo', [{ remoteKey: expect.any(String) }]);
});

test('a Wi-Fi login page keeps the work pending and is named as the cause', async ({ phone }) => {
  await phone.route('**/sync/push', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' }),
  );
  await addTrees(phone, 1);
  await tapButton(phone, /^Sync/);
  await expect(getText(phone, 'If this Wi-Fi has a login page')).toBeVisible();
  await expect(getText(phone, '1 pending')).toBeVisible();
  await expect(getButton(phone, 'Retry all')).toBeVisible();
  await expectAccessible(phone);
});

test('a slow upload shows its progress', async ({ phone }) => {
  await phone.route('**/photos', () => {});
  await setSimulator(phone, { isAirplaneMode: true });
  await addTreeWithPhotos(phone, 2);
  await reconnectOnSyncScreen(phone, '2 pending');
  await expect(getText(phone, 'Uploading photos: 0 of 2')).toBeVisible();
  await expectAccessible(phone);
});

test('one rejected tree of 9 fails alone, with its reason, and stays on the phone', async ({
  phone,
  firm,
}) => {
  await corruptPushedAssets(phone, ({ label }) => label === 'T-0005');
  await setSimulator(phone, { isAirplaneMode: true });
  await addTrees(phone, 9);
  await reconnectOnSyncScreen(phone, '1 failed');
  await expect(getText(phone, 'Tree T-0005')).toBeVisible();
  await expect(getText(phone, /lat.*90/i)).toBeVisible();
  await expectAccessible(phone);
  await expectServerRecords(firm, 'asset', Array(8).fill({ deleted: false }));

  await tapButton(phone, 'Back');
  await tapButton(phone, 'Assets');
  await expect(getButton(phone, /^T-000\d/)).toHaveCount(9);
});

test.describe('a rejected tree with a photo', () => {
  test.beforeEach(async ({ phone }) => {
    await corruptPushedAssets(phone, ({ notes }) => notes === '');
    await setSimulator(phone, { isAirplaneMode: true });
    await addTreeWithPhotos(phone, 1);
    await reconnectOnSyncScreen(phone, '1 failed, 1 waiting');
  });

  for (const buttonName of ['Retry Tree T-0001', 'Retry all']) {
    test(`is sent by ${buttonName}`, async ({ phone, firm }) => {
      await phone.unrouteAll();
      await tapButton(phone, buttonName);
      await expect(getText(phone, 'All synced')).toBeVisible();
      await expectServerRecords(firm, 'photo', [{ deleted: false }]);
    });
  }

  test('is sent once it is opened and corrected', async ({ phone, firm }) => {
    await tapButton(phone, 'Open Tree T-0001');
    await saveNotes(phone, 'Corrected');
    await tapButton(phone, 'Back');
    await expect(getText(phone, 'All synced')).toBeVisible();
    await expectServerRecords(firm, 'asset', [{ notes: 'Corrected' }]);
  });

  test('is discarded with its photo after a warning', async ({ phone, firm }) => {
    await tapButton(phone, 'Discard Tree T-0001');
    await expect(getText(phone, 'deleted for good, with 1 attached item')).toBeVisible();
    await expectAccessible(phone);
    await tapDialogButton(phone, 'Discard');
    await expect(getText(phone, 'All synced')).toBeVisible();
    await expectServerRecords(firm, 'asset', []);
  });

  test('stays failed, with a message, when the disk is too full to retry', async ({ phone }) => {
    await setSimulator(phone, { isDiskFull: true });
    await tapButton(phone, 'Retry Tree T-0001');
    await expect(phone.getByRole('alert')).toContainText('Could not save');
    await expect(getText(phone, '1 failed, 1 waiting')).toBeVisible();
  });
});

test("discarding a rejected edit brings back the office's version", async ({ phone, firm }) => {
  await seedAssets(firm, [{ label: 'T-0001', notes: 'From the office' }]);
  await syncProject(phone);
  await corruptPushedAssets(phone, () => true);
  await visitAsset(phone, 'T-0001', () => saveNotes(phone, 'From the field'));
  await tapButton(phone, /^Sync/);
  await tapButton(phone, 'Discard Tree T-0001');
  await tapDialogButton(phone, 'Discard');
  await tapButton(phone, 'Back');
  await openAsset(phone, 'T-0001');
  await expect(getText(phone, 'From the office')).toBeVisible();
});

test.describe('a worker who is removed with 5 pending items', () => {
  test.beforeEach(async ({ phone, firm, fieldWorker }) => {
    await setSimulator(phone, { isAirplaneMode: true });
    await addTrees(phone, 3);
    await addTreeWithPhotos(phone, 1);
    await firm.manager.api.removeMember(firm.project.id, fieldWorker.user.id);
    await reconnectOnSyncScreen(phone, '5 waiting');
    await expect(getText(phone, `You were removed from ${firm.project.name}`)).toBeVisible();
  });

  async function readSharedFile(page, buttonName) {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      tapButton(page, buttonName),
    ]);
    return readFile(await download.path());
  }

  test('can share the records as a file', async ({ phone }) => {
    await expectAccessible(phone);
    const content = await readSharedFile(phone, 'Share unsent work');
    expect(JSON.parse(content).changes).toHaveLength(5);
  });

  test('can share the photo as a JPEG', async ({ phone }) => {
    const content = await readSharedFile(phone, 'Share Photo of Tree T-0004');
    expect(content.toString('hex', 0, 3)).toBe('ffd8ff');
  });

  test('syncs the work after being added again', async ({ phone, firm, fieldWorker }) => {
    await firm.manager.api.addMember(firm.project.id, fieldWorker.user.id);
    await tapButton(phone, 'Sync now');
    await expect(getText(phone, 'All synced')).toBeVisible();
    await expectServerRecords(firm, 'asset', Array(4).fill({ deleted: false }));
  });
});

test.describe('a tree that the office deleted before its photo arrived', () => {
  test.beforeEach(async ({ phone, firm }) => {
    const [assetId] = await seedAssets(firm, [{ label: 'T-0001' }]);
    await syncProject(phone);
    await setSimulator(phone, { isAirplaneMode: true });
    await visitAsset(phone, 'T-0001', () => takePhotos(phone, 1));
    await editAssetInOffice(firm, assetId, { deleted: true });
    await reconnectOnSyncScreen(phone, 'All synced');
    await expect(getText(phone, 'Tree T-0001 was deleted')).toBeVisible();
  });

  test('can be restored', async ({ phone, firm }) => {
    await expectAccessible(phone);
    await tapButton(phone, 'Restore Tree T-0001');
    await expectServerRecords(firm, 'asset', [{ deleted: false }]);
  });

  test('stays deleted when the notice is dismissed', async ({ phone, firm }) => {
    await tapButton(phone, 'Dismiss notice about Tree T-0001');
    await expect(getText(phone, 'Tree T-0001 was deleted')).toBeHidden();
    await expectServerRecords(firm, 'asset', [{ deleted: true }]);
  });
});

test("a project's Sync status leaves out the work of other projects", async ({
  phone,
  firm,
  fieldWorker,
}) => {
  const otherProject = await firm.manager.api.createProject({
    ...firm.project,
    name: 'Harbor Plaza',
  });
  await firm.manager.api.addMember(otherProject.id, fieldWorker.user.id);
  await syncProject(phone);
  await setSimulator(phone, { isAirplaneMode: true });
  await addTrees(phone, 1);
  await tapButton(phone, 'Back');
  await openProject(phone, otherProject);
  await tapButton(phone, /^Sync/);
  await expect(getText(phone, 'Nothing to send')).toBeVisible();
});
