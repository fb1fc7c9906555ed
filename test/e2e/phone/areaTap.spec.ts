import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { tapMapMarker } from '../support/map';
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
  closeAndSaveShape,
  expectSyncedArea,
  expectVertexCount,
  pullAreas,
  tapPoints,
} from './areaSteps';

const RECTANGLE = '-60,0 0,0 0,40 -60,40';

async function drawShape(phone, pointsText) {
  await tapButton(phone, 'Measure area');
  await tapPoints(phone, pointsText);
}

test('four taps on a 100 m square measure 10,000 m² within 1%', async ({ phone, firm }) => {
  await drawShape(phone, '-70,-35 30,-35 30,65 -70,65');
  await expect(getText(phone, /^2\.4[5-9] acres · Perimeter 1,3[01]\d ft$/)).toBeVisible();
  await closeAndSaveShape(phone);
  await expectSyncedArea(firm, 10_000, 0.01);
});

test('an area is saved with its name, landscape type and colour', async ({ phone, firm }) => {
  await drawShape(phone, RECTANGLE);
  await expectAccessible(phone);
  await tapButton(phone, 'Close shape');
  await getTextbox(phone, 'Name').fill(' Entry bed ');
  await getRadio(phone, 'Shrub').tap();
  await getRadio(phone, 'Purple').tap();
  await expectAccessible(phone);
  await tapButton(phone, 'Save');
  await expect
    .poll(() => pullAreas(firm))
    .toMatchObject([
      { name: 'Entry bed', landscapeType: 'shrub', colorHex: '#8E57C9', method: 'tap' },
    ]);
});

test('Close shape needs three vertices', async ({ phone }) => {
  await drawShape(phone, '-60,0 0,0');
  await expectVertexCount(phone, 2);
  await expect(getButton(phone, 'Close shape')).toBeDisabled();
  await tapPoints(phone, '0,40');
  await expect(getButton(phone, 'Close shape')).toBeEnabled();
});

test('a figure of eight is blocked, and Trim is not offered', async ({ phone }) => {
  await drawShape(phone, '-60,0 0,40 0,0 -60,40');
  await expect(getText(phone, 'Edges cross; adjust vertices')).toBeVisible();
  await expect(getButton(phone, 'Close shape')).toBeDisabled();
  await expect(getButton(phone, 'Trim')).toBeHidden();
});

test('a selected vertex moves to the next tap', async ({ phone, firm }) => {
  await drawShape(phone, RECTANGLE);
  await tapMapMarker(phone, 'Vertex 3');
  await tapPoints(phone, '30,40');
  await closeAndSaveShape(phone);
  await expectSyncedArea(firm, 3000, 0.03);
});

test("an edge's handle inserts a vertex at the next tap", async ({ phone, firm }) => {
  await drawShape(phone, RECTANGLE);
  await tapMapMarker(phone, 'Insert on edge 2');
  await tapPoints(phone, '30,20');
  await closeAndSaveShape(phone);
  await expectSyncedArea(firm, 3000, 0.03);
});

test('deleting a vertex can be undone and redone', async ({ phone }) => {
  await drawShape(phone, RECTANGLE);
  await tapMapMarker(phone, 'Vertex 1');
  await tapButton(phone, 'Delete vertex');
  await expectVertexCount(phone, 3);
  await tapButton(phone, 'Undo');
  await expectVertexCount(phone, 4);
  await tapButton(phone, 'Redo');
  await expectVertexCount(phone, 3);
});

test('a typed name survives a return to the shape', async ({ phone }) => {
  await drawShape(phone, RECTANGLE);
  await tapButton(phone, 'Close shape');
  await getTextbox(phone, 'Name').fill('Entry bed');
  await tapButton(phone, 'Back');
  await tapButton(phone, 'Close shape');
  await expect(getTextbox(phone, 'Name')).toHaveValue('Entry bed');
});

test('a save that fails on a full disk can be repeated', async ({ phone, firm }) => {
  await drawShape(phone, RECTANGLE);
  await tapButton(phone, 'Close shape');
  await setSimulator(phone, { isDiskFull: true });
  await tapButton(phone, 'Save');
  await expect(phone.getByRole('alert')).toBeVisible();
  await setSimulator(phone, { isDiskFull: false });
  await tapButton(phone, 'Save');
  await expectSyncedArea(firm, 2400, 0.03);
});

test('the next area starts empty after a save', async ({ phone }) => {
  await drawShape(phone, RECTANGLE);
  await closeAndSaveShape(phone);
  await tapButton(phone, 'Back');
  await tapButton(phone, 'Measure area');
  await expectVertexCount(phone, 0);
});

test('a draft that survived a kill can be discarded', async ({ phone, firm }) => {
  await drawShape(phone, RECTANGLE);
  await expectVertexCount(phone, 4);
  await restartApp(phone, firm.project);
  await tapButton(phone, 'Discard this area');
  await tapDialogButton(phone, 'Discard');
  await tapButton(phone, 'Measure area');
  await expectVertexCount(phone, 0);
});

test('denied location disables Walk until it is granted in settings', async ({ phone }) => {
  await tapButton(phone, 'Measure area');
  await setSimulator(phone, { locationAccess: 'denied' });
  await expect(getRadio(phone, 'Walk')).toBeDisabled();
  await tapButton(phone, 'Open settings');
  await expect(getRadio(phone, 'Walk')).toBeEnabled();
});
