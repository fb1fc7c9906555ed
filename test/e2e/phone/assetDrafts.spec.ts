import { getDestination } from '@swardline/core';
import { DEMO_SITE_POSITION } from '../../../dev/phone/simulator/state';
import { expect, test } from '../support/fixtures';
import {
  getButton,
  getRadio,
  getText,
  getTextbox,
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

/** Values are stored in order, so the fields entered before this call are stored when it returns. */
async function takePhotoAndKillApp(page, project) {
  await takePhotos(page, 1);
  await tapButton(page, 'Take photo');
  await expect(getButton(page, 'Shutter')).toBeEnabled();
  await restartApp(page, project);
}

test('a kill with the camera open keeps the pin, fields and photos', async ({ phone, firm }) => {
  await dropTree(phone);
  await getTextbox(phone, 'Trunk diameter').fill('18');
  await getRadio(phone, 'Fair').tap();
  await setSimulator(phone, { position: getDestination(DEMO_SITE_POSITION, 0, 50) });
  await takePhotoAndKillApp(phone, firm.project);
  await tapButton(phone, 'Resume T-0001');
  await tapButton(phone, 'Save');

  await expectServerRecords(firm, 'asset', [
    { ...DEMO_SITE_POSITION, attributes: { dbhCm: 45.72, condition: 'fair' } },
  ]);
  await expectServerRecords(firm, 'photo', [{ deleted: false }]);
});

test('an interrupted edit is resumed as an edit of the same asset', async ({ phone, firm }) => {
  await dropTree(phone);
  await tapButton(phone, 'Save');
  await tapButton(phone, 'Edit');
  await getTextbox(phone, 'Notes').fill('Hanging limb');
  await takePhotoAndKillApp(phone, firm.project);
  await tapButton(phone, 'Resume T-0001');
  await tapButton(phone, 'Save');

  await expectServerRecords(firm, 'asset', [{ notes: 'Hanging limb' }]);
});

test('Improve keeps its result when it completes behind the camera', async ({ phone, firm }) => {
  await dropTree(phone);
  await setSimulator(phone, { accuracyM: 2 });
  await tapButton(phone, 'Improve');
  await tapButton(phone, 'Take photo');
  await expect(phone.getByText(/^Averaged/)).toBeAttached({ timeout: 60_000 });
  await tapButton(phone, 'Done');
  await tapButton(phone, 'Save');

  await expectServerRecords(firm, 'asset', [{ accuracyM: 2 }]);
});

test.describe('an edit form under which the office changes the asset', () => {
  let assetId;

  test.beforeEach(async ({ phone, firm }) => {
    [assetId] = await seedAssets(firm, [{ label: 'T-0041' }]);
    await syncProject(phone);
    await openAsset(phone, 'T-0041');
    await tapButton(phone, 'Edit');
    await getTextbox(phone, 'Label').fill('Gate oak');
  });

  async function pullOfficeChange(page, firm, fields) {
    await seedAssets(firm, [{ id: assetId, ...fields }, { label: 'Gate oak' }]);
    await setSimulator(page, { isForeground: false });
    await setSimulator(page, { isForeground: true });
    // The duplicate warning shows that the pull has arrived.
    await expect(getText(page, 'Another asset already has this label.')).toBeVisible();
  }

  test('keeps the office’s move and rating', async ({ phone, firm }) => {
    const fields = { ...getDestination(DEMO_SITE_POSITION, 0, 50), attributes: { risk: 'high' } };
    await pullOfficeChange(phone, firm, fields);

    await tapButton(phone, 'Save');

    await expectServerRecords(firm, 'asset', [{}, { id: assetId, label: 'Gate oak', ...fields }]);
  });

  test('warns of a deletion, which saving reverses', async ({ phone, firm }) => {
    await pullOfficeChange(phone, firm, { deleted: true });
    await expect(getText(phone, 'Someone deleted this asset')).toBeVisible();

    await tapButton(phone, 'Save');

    await expectServerRecords(firm, 'asset', [
      {},
      { id: assetId, label: 'Gate oak', deleted: false },
    ]);
  });
});

test('a new placement leaves an unfinished draft intact', async ({ phone, firm }) => {
  await dropTree(phone);
  await getTextbox(phone, 'Label').fill('Gate oak');
  await takePhotoAndKillApp(phone, firm.project);
  await dropTree(phone);
  await tapButton(phone, 'Save and next');
  await tapButton(phone, 'Resume Gate oak');

  await expect(getButton(phone, 'Camera, 1 photo')).toBeVisible();
});

test('a draft can be discarded from the map', async ({ phone, firm }) => {
  await dropTree(phone);
  await takePhotoAndKillApp(phone, firm.project);
  await tapButton(phone, 'Discard T-0001');
  await tapDialogButton(phone, 'Discard');

  await expect(getText(phone, 'Unfinished')).toBeHidden();
});

test('leaving a resumed draft asks first', async ({ phone, firm }) => {
  await dropTree(phone);
  await takePhotoAndKillApp(phone, firm.project);
  await tapButton(phone, 'Resume T-0001');
  await tapButton(phone, 'Back');

  await expect(getText(phone, 'Discard your changes?')).toBeVisible();
});

test('Keep editing returns to a changed form', async ({ phone }) => {
  await dropTree(phone);
  await getRadio(phone, 'Fair').tap();
  await tapButton(phone, 'Back');
  await tapDialogButton(phone, 'Keep editing');

  await expect(getRadio(phone, 'Fair')).toBeChecked();
});

test('discarding a form with only a photo leaves no draft', async ({ phone }) => {
  await dropTree(phone);
  await takePhotos(phone, 1);
  await tapButton(phone, 'Back');
  await tapDialogButton(phone, 'Discard');

  await expect(getButton(phone, 'Drop')).toBeVisible();
  await expect(getText(phone, 'Unfinished')).toBeHidden();
});

for (const buttonName of ['Back', 'Save and next']) {
  test(`${buttonName} on an untouched form leaves no draft`, async ({ phone }) => {
    await dropTree(phone);
    await tapButton(phone, buttonName);

    await expect(getButton(phone, 'Drop')).toBeVisible();
    await expect(getText(phone, 'Unfinished')).toBeHidden();
  });
}
