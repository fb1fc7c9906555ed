import { pushRecords } from '../../../dev/seed/pushRecords';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { getMapMarker, tapMapMarker } from '../support/map';
import {
  getButton,
  getText,
  getTextbox,
  restartApp,
  tapButton,
  tapDialogButton,
} from '../support/phone';
import { expectServerRecords, openAsset, seedAssets, syncProject } from './assetSteps';

test('a deleted asset leaves the map and stays gone after sync', async ({ phone, firm }) => {
  await seedAssets(firm, [{ label: 'T-0041' }]);
  await syncProject(phone);
  await tapMapMarker(phone, 'Tree T-0041');
  await tapButton(phone, 'Delete');
  await tapDialogButton(phone, 'Delete');
  await expect(getMapMarker(phone, 'My position')).toBeVisible();
  await expect(getMapMarker(phone, 'Tree T-0041')).toBeHidden();

  await syncProject(phone);
  await restartApp(phone, firm.project);
  await expect(getMapMarker(phone, 'My position')).toBeVisible();
  await expect(getMapMarker(phone, 'Tree T-0041')).toBeHidden();
  await expectServerRecords(firm, 'asset', [{ deleted: true }]);
});

test('cancelling the confirmation keeps the asset', async ({ phone }) => {
  await tapButton(phone, 'Drop');
  await tapButton(phone, 'Save');
  await tapButton(phone, 'Delete');
  await tapDialogButton(phone, 'Cancel');
  await tapButton(phone, 'Back');

  await expect(getMapMarker(phone, 'Tree T-0001')).toBeVisible();
});

test('shows the id and the attributes', async ({ phone, firm }) => {
  const attributes = { dbhCm: 45.72, risk: 'high', recommendedWork: 'prune' };
  const [assetId] = await seedAssets(firm, [{ label: 'T-0041', attributes }]);
  await syncProject(phone);
  await openAsset(phone, 'T-0041');

  for (const text of [assetId, '18 in', 'High risk', 'Prune']) {
    await expect(getText(phone, text)).toBeVisible();
  }
  await expectAccessible(phone);
});

test('lists the maintenance history, newest first', async ({ phone, firm }) => {
  const [assetId] = await seedAssets(firm, [{ label: 'T-0041' }]);
  await pushRecords(firm.manager.api, firm.project.id, 'maintenance', [
    { assetId, date: '2024-02-10', action: 'Crown raised' },
    { assetId, date: '2025-03-01', action: 'Crown thinned' },
  ]);
  await syncProject(phone);
  await openAsset(phone, 'T-0041');

  await expect(getText(phone, /^Crown/)).toHaveText(['Crown thinned', 'Crown raised']);
});

test('a meter asset opens its meter', async ({ phone, firm }) => {
  const [assetId] = await seedAssets(firm, [{ type: 'meter', label: 'M-0001' }]);
  await pushRecords(firm.manager.api, firm.project.id, 'meter', [
    { assetId, label: 'North lawn', unit: 'hcf', multiplier: 1 },
  ]);
  await syncProject(phone);
  await openAsset(phone, 'M-0001');
  await tapButton(phone, 'Readings and budget');

  await expect(getButton(phone, 'New reading')).toBeVisible();
});

test('a meter asset without a meter offers to add one', async ({ phone, firm }) => {
  await seedAssets(firm, [{ type: 'meter', label: 'M-0001' }]);
  await syncProject(phone);
  await openAsset(phone, 'M-0001');
  await tapButton(phone, 'Set up readings');

  await expect(getTextbox(phone, 'Multiplier')).toBeVisible();
});
