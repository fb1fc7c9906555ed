import { expect, test } from '../support/fixtures';
import { tapMapOffset } from '../support/map';
import {
  getButton,
  getText,
  getTextbox,
  openProject,
  openTab,
  restartApp,
  setSimulator,
  signIn,
  tapButton,
  tapDialogButton,
} from '../support/phone';
import { closeAndSaveShape, tapPoints } from './areaSteps';
import { dropTree, expectServerRecords, takePhotos } from './assetSteps';
import { throwPin } from './mapSteps';
import { submitReading } from './meterSteps';
import { addTrees, reconnectOnSyncScreen } from './syncSteps';

async function addTreeByEachMethod(phone) {
  await dropTree(phone);
  await takePhotos(phone, 1);
  await tapButton(phone, 'Save and next');

  await tapButton(phone, 'Tap-and-map');
  await tapMapOffset(phone, { x: 60, y: 0 });
  await tapButton(phone, 'Save and next');

  await tapButton(phone, 'Throw');
  await getTextbox(phone, 'Bearing').fill('270');
  await throwPin(phone, '100');
  await tapButton(phone, 'Save and next');
  await tapButton(phone, /Throw/);
}

async function addArea(phone) {
  await tapButton(phone, 'Measure area');
  await tapPoints(phone, '-20,-20 20,-20 20,20 -20,20');
  await closeAndSaveShape(phone);
  await tapButton(phone, 'Back');
}

async function addMeterWithReading(phone) {
  await tapButton(phone, 'Meters');
  await tapButton(phone, 'Add meter');
  await getTextbox(phone, 'Label').fill('Pool lawn');
  await tapButton(phone, 'Save meter');
  await tapButton(phone, 'New reading');
  await submitReading(phone, '4516');
  await expect(getText(phone, 'No budget set')).toBeVisible();
}

test('offline work of every kind survives a restart and reaches a second phone', async ({
  phone,
  openPhone,
  firm,
}) => {
  await setSimulator(phone, { isAirplaneMode: true });
  await addArea(phone);
  await addTreeByEachMethod(phone);
  await addMeterWithReading(phone);
  await restartApp(phone, firm.project);
  await expect(getButton(phone, 'Sync, 7 unsynced')).toBeVisible();
  await reconnectOnSyncScreen(phone, 'All synced');

  const secondPhone = await openPhone();
  await signIn(secondPhone, firm.manager.credentials);
  await openProject(secondPhone, firm.project);
  await tapButton(secondPhone, 'Areas');
  await expect(getText(secondPhone, 'Area 1')).toBeVisible();
  await tapButton(secondPhone, 'Back');
  await tapButton(secondPhone, 'Meters');
  await expect(getText(secondPhone, '4,516')).toBeVisible();
  await tapButton(secondPhone, 'Back');
  await tapButton(secondPhone, 'Assets');
  await expect(getButton(secondPhone, /^T-000/)).toHaveCount(3);
  await tapButton(secondPhone, /^T-0001/);
  await expect(getButton(secondPhone, 'Photo 1, Uploaded')).toBeVisible();
});

test.describe('signing out with unsynced work', () => {
  test.beforeEach(async ({ phone }) => {
    await setSimulator(phone, { isAirplaneMode: true });
    await addTrees(phone, 1);
    await tapButton(phone, 'Back');
    await openTab(phone, 'Settings');
    await tapButton(phone, 'Sign out');
  });

  test('warns with the number of changes', async ({ phone }) => {
    await expect(phone.getByRole('dialog')).toContainText('Sign out with 1 unsynced change?');
  });

  test('keeps the work for the next sign-in', async ({ phone, firm, fieldWorker }) => {
    await tapDialogButton(phone, 'Sign out');
    await expect(getButton(phone, 'Sign in')).toBeVisible();
    await setSimulator(phone, { isAirplaneMode: false });
    await signIn(phone, fieldWorker.credentials);
    await expectServerRecords(firm, 'asset', [{ label: 'T-0001' }]);
  });
});
