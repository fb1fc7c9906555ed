import { createMeter, createReading } from '../../support/waterFixtures';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { getButton, getText, setSimulator, tapButton, tapDialogButton } from '../support/phone';
import { expectServerRecords, seedAssets, syncProject } from './assetSteps';
import {
  addTrees,
  editAssetInOffice,
  reconnectOnSyncScreen,
  saveNotes,
  visitAsset,
} from './syncSteps';

const FIELD_NOTES = 'Cavity at the base';
const OFFICE_NOTES = 'Pruned in May';

function getNotesDifference(page) {
  return page.getByRole('group', { name: `Notes: ${FIELD_NOTES} was replaced by ${OFFICE_NOTES}` });
}

test('a log that could not load offline loads on Retry', async ({ phone, firm }) => {
  await setSimulator(phone, { isAirplaneMode: true });
  await tapButton(phone, /^Sync/);
  await tapButton(phone, new RegExp(firm.project.name));
  await expect(getText(phone, 'Could not load the sync log')).toBeVisible();
  await setSimulator(phone, { isAirplaneMode: false });
  await tapButton(phone, 'Retry');
  await expect(getText(phone, 'No conflicts')).toBeVisible();
  await expectAccessible(phone);
});

test('a conflict on a reading names its meter', async ({ phone, firm }) => {
  const projectId = firm.project.id;
  const reading = createReading(1, 4516, { projectId });
  const olderVersion = { ...reading, value: 4561, updatedAt: '2026-05-01T00:00:00.000Z' };
  for (const [kind, record] of [
    ['meter', createMeter({ projectId })],
    ['reading', reading],
    ['reading', olderVersion],
  ]) {
    await firm.manager.api.pushChanges({ changes: [{ kind, record, baseUpdatedAt: null }] });
  }
  await syncProject(phone);
  await tapButton(phone, /^Sync/);
  await tapButton(phone, new RegExp(firm.project.name));

  await expect(getText(phone, 'North lawn')).toBeVisible();
});

test.describe('when one of three changes loses to a newer office edit', () => {
  test.beforeEach(async ({ phone, firm }) => {
    const [assetId] = await seedAssets(firm, [{ label: 'T-0001' }]);
    await syncProject(phone);
    // The offset dates the phone's edit before the office's, whatever the request latency.
    await setSimulator(phone, { isAirplaneMode: true, clockOffsetMs: -60_000 });
    await visitAsset(phone, 'T-0001', () => saveNotes(phone, FIELD_NOTES));
    await addTrees(phone, 2);
    await editAssetInOffice(firm, assetId, { notes: OFFICE_NOTES });
    await reconnectOnSyncScreen(phone, 'All synced');
  });

  test('the other two are stored and the conflict is shown', async ({ phone, firm }) => {
    await expect(getText(phone, 'Newer changes replaced 1 edit of yours')).toBeVisible();
    await expectAccessible(phone);
    await expectServerRecords(firm, 'asset', [
      { notes: OFFICE_NOTES },
      { label: 'T-0002' },
      { label: 'T-0003' },
    ]);
  });

  test('the log shows the field that differed', async ({ phone }) => {
    await tapButton(phone, 'Review in sync log');
    await expect(getNotesDifference(phone)).toBeVisible();
    await expectAccessible(phone);
  });

  test('the log can be read offline', async ({ phone }) => {
    await setSimulator(phone, { isAirplaneMode: true });
    await tapButton(phone, 'Review in sync log');
    await expect(getText(phone, 'This is the copy saved on this phone')).toBeVisible();
    await expect(getNotesDifference(phone)).toBeVisible();
  });

  test('reading the log clears the notice', async ({ phone }) => {
    await tapButton(phone, 'Review in sync log');
    await expect(getNotesDifference(phone)).toBeVisible();
    await tapButton(phone, 'Back');
    await expect(getText(phone, 'All synced')).toBeVisible();
    await expect(getButton(phone, 'Review in sync log')).toBeHidden();
  });

  test('Restore makes the replaced version current', async ({ phone, firm }) => {
    await tapButton(phone, 'Review in sync log');
    await tapButton(phone, 'Restore Tree T-0001');
    await tapDialogButton(phone, 'Restore');
    await expect(getText(phone, 'Restored')).toBeVisible();
    await expectServerRecords(firm, 'asset', [
      { label: 'T-0002' },
      { label: 'T-0003' },
      { notes: FIELD_NOTES },
    ]);
  });
});
