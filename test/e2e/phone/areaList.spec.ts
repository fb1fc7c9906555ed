import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { tapMapOffset } from '../support/map';
import { getText, getTextbox, restartApp, tapButton, tapDialogButton } from '../support/phone';
import { expectSyncedArea, pullAreas, pushArea, tapPoints } from './areaSteps';

const LAWN = '0,0 30,0 30,20 0,20';

async function openAreaList(phone, firm) {
  await restartApp(phone, firm.project);
  await tapButton(phone, 'Areas');
}

async function openSavedArea(phone, firm, pointsText = LAWN) {
  await pushArea(firm, pointsText);
  await openAreaList(phone, firm);
  await tapButton(phone, /Front lawn/);
}

test('a project without areas says how to measure one', async ({ phone }) => {
  await tapButton(phone, 'Areas');
  await expect(getText(phone, 'No areas yet')).toBeVisible();
});

test('the list totals each landscape type', async ({ phone, firm }) => {
  await pushArea(firm, LAWN);
  await pushArea(firm, '40,0 60,0 60,20 40,20', { name: 'Back lawn' });
  await pushArea(firm, '0,30 10,30 10,40 0,40', { name: 'Entry bed', landscapeType: 'shrub' });
  await openAreaList(phone, firm);
  await expect(getText(phone, /^Turf \(2\)10,764 ft²/)).toBeVisible();
  await expect(getText(phone, /^Shrub \(1\)1,076 ft²/)).toBeVisible();
  await expectAccessible(phone);
});

test('a saved area can be renamed', async ({ phone, firm }) => {
  await openSavedArea(phone, firm);
  await expectAccessible(phone);
  await tapButton(phone, 'Edit');
  await getTextbox(phone, 'Name').fill('Event lawn');
  await tapButton(phone, 'Save');
  await expect.poll(() => pullAreas(firm)).toMatchObject([{ name: 'Event lawn' }]);
});

test('a tap beside a saved shape extends its nearest edge', async ({ phone, firm }) => {
  await openSavedArea(phone, firm);
  await tapButton(phone, 'Edit shape');
  await tapPoints(phone, '40,10');
  await tapButton(phone, 'Save shape');
  await expectSyncedArea(firm, 700, 0.01);
});

test('leaving a changed shape asks for confirmation', async ({ phone, firm }) => {
  await openSavedArea(phone, firm);
  await tapButton(phone, 'Edit shape');
  await tapPoints(phone, '40,10');
  await tapButton(phone, 'Back');
  await expect(getText(phone, 'Discard your changes?')).toBeVisible();
});

test('a shape of 5,000 vertices refuses another', async ({ phone, firm }) => {
  const anglesRad = Array.from({ length: 5000 }, (_item, index) => (2 * Math.PI * index) / 5000);
  const circle = anglesRad.map((angleRad) => [900 * Math.cos(angleRad), 900 * Math.sin(angleRad)]);
  await openSavedArea(phone, firm, circle.join(' '));
  await tapButton(phone, 'Edit shape');
  await tapMapOffset(phone);
  await expect(getText(phone, 'at most 5,000 vertices')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('a deleted area leaves the list and syncs as deleted', async ({ phone, firm }) => {
  await openSavedArea(phone, firm);
  await tapButton(phone, 'Delete');
  await tapDialogButton(phone, 'Delete');
  await expect(getText(phone, 'No areas yet')).toBeVisible();
  await expect.poll(() => pullAreas(firm)).toMatchObject([{ deleted: true }]);
});
