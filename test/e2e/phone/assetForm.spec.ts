import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import {
  getButton,
  getHeading,
  getRadio,
  getText,
  getTextbox,
  setSimulator,
  tapButton,
  tapDialogButton,
} from '../support/phone';
import {
  dropTree,
  expectServerRecords,
  LIVE_OAK,
  openAsset,
  seedAssets,
  syncProject,
  takePhotos,
} from './assetSteps';

/** Returns a function that resolves to the number of touches since this call. */
async function startTapCounter(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener('pointerdown', () => window.tapCount++, { capture: true });
  });
  return () => page.evaluate(() => window.tapCount);
}

async function tapWithoutScrolling(locator) {
  await expect(locator).toBeInViewport({ ratio: 1 });
  await locator.tap();
}

test('records a repeat tree with a photo in 8 taps and no scrolling', async ({ phone, firm }) => {
  await seedAssets(firm, [{ label: 'T-0041', attributes: LIVE_OAK }]);
  await syncProject(phone);
  const getTapCount = await startTapCounter(phone);

  await tapButton(phone, 'Drop');
  await tapWithoutScrolling(getRadio(phone, 'Coast live oak'));
  await phone.keyboard.type('18\n40\n25\n');
  await tapWithoutScrolling(getRadio(phone, 'Fair'));
  await tapWithoutScrolling(getRadio(phone, 'Low'));
  await tapWithoutScrolling(getButton(phone, /^Camera/));
  await tapButton(phone, 'Shutter');
  await tapButton(phone, 'Done');
  await tapButton(phone, 'Save and next');

  await expect(getButton(phone, 'Drop')).toBeEnabled();
  expect(await getTapCount()).toBe(8);
  const sizes = { dbhCm: 45.72, heightM: 12.192, canopyM: 7.62 };
  await expectServerRecords(firm, 'asset', [
    { label: 'T-0041' },
    { label: 'T-0042', attributes: { ...LIVE_OAK, ...sizes, condition: 'fair', risk: 'low' } },
  ]);
  await expectServerRecords(firm, 'photo', [{ deleted: false }]);
});

test('records a position-only tree in 2 taps', async ({ phone, firm }) => {
  const getTapCount = await startTapCounter(phone);
  await tapButton(phone, 'Drop');
  await tapButton(phone, 'Save and next');

  await expect(getButton(phone, 'Drop')).toBeEnabled();
  expect(await getTapCount()).toBe(2);
  await expectServerRecords(firm, 'asset', [
    { label: 'T-0001', attributes: { dbhCm: null, condition: null, risk: null } },
  ]);
});

test('the next tree is offered the species and inherits no size, rating or photo', async ({
  phone,
}) => {
  await dropTree(phone);
  await tapButton(phone, 'Search species');
  await getTextbox(phone, 'Species name').fill('Unknown conifer');
  await tapButton(phone, /^Use “Unknown conifer”/);
  await getTextbox(phone, 'Trunk diameter').fill('18');
  await getRadio(phone, 'Poor').tap();
  await takePhotos(phone, 1);
  await tapButton(phone, 'Save and next');
  await dropTree(phone);

  await expect(getRadio(phone, 'Unknown conifer')).not.toBeChecked();
  await expect(getTextbox(phone, 'Trunk diameter')).toHaveValue('');
  await expect(getRadio(phone, 'Poor')).not.toBeChecked();
  await expect(getButton(phone, 'Camera, 0 photos')).toBeVisible();
});

test('the next asset keeps the type and advances the label', async ({ phone }) => {
  await dropTree(phone);
  await tapButton(phone, 'Type: Tree');
  await getRadio(phone, 'Valve').tap();
  await tapButton(phone, 'Save and next');
  await tapButton(phone, 'Drop');

  await expect(getHeading(phone, 'New valve')).toBeVisible();
  await expect(getTextbox(phone, 'Label')).toHaveValue('V-0002');
});

test('finds a species offline', async ({ phone }) => {
  await syncProject(phone);
  await setSimulator(phone, { isAirplaneMode: true });
  await dropTree(phone);
  await tapButton(phone, 'Search species');
  await expect(getTextbox(phone, 'Species name')).toBeFocused();
  await phone.keyboard.type('que agr\n');
  await tapButton(phone, 'Save');

  await expect(getText(phone, 'Quercus agrifolia')).toBeVisible();
});

test('a diameter typed with a decimal comma shows as that decimal', async ({ phone }) => {
  await dropTree(phone);
  await getTextbox(phone, 'Trunk diameter').fill('1,5');
  await tapButton(phone, 'Save');

  await expect(getText(phone, /^1\.5 in$/)).toBeVisible();
});

test('a circumference is saved as a diameter', async ({ phone, firm }) => {
  await dropTree(phone);
  await getRadio(phone, 'Circumference').tap();
  await getTextbox(phone, 'Circumference').fill('62.8');
  await expect(getText(phone, 'Diameter: 20 in')).toBeVisible();
  await tapButton(phone, 'Save');

  await expectServerRecords(firm, 'asset', [{ attributes: { dbhCm: 50.8 } }]);
});

test('switching to circumference converts a saved diameter', async ({ phone }) => {
  await dropTree(phone);
  await getTextbox(phone, 'Trunk diameter').fill('20');
  await tapButton(phone, 'Save');
  await tapButton(phone, 'Edit');
  await getRadio(phone, 'Circumference').tap();

  await expect(getTextbox(phone, 'Circumference')).toHaveValue('62.83');
});

test('several stems are kept and combined', async ({ phone, firm }) => {
  await dropTree(phone);
  await getTextbox(phone, 'Trunk diameter').fill('3');
  await tapButton(phone, 'Add stem');
  await expect(getTextbox(phone, 'Stem 2')).toBeFocused();
  await phone.keyboard.type('4');
  await tapButton(phone, 'Save');

  await expectServerRecords(firm, 'asset', [
    { attributes: { dbhCm: 12.7, stemsCm: [7.62, 10.16] } },
  ]);
});

test('an implausible diameter can be corrected before saving', async ({ phone, firm }) => {
  await dropTree(phone);
  await getTextbox(phone, 'Trunk diameter').fill('180');
  await tapButton(phone, 'Save');
  await expect(getText(phone, 'A trunk diameter of 180 in is unusually large.')).toBeVisible();
  await tapDialogButton(phone, 'Correct it');
  await expectServerRecords(firm, 'asset', []);
  await getTextbox(phone, 'Trunk diameter').fill('18');
  await tapButton(phone, 'Save');

  await expectServerRecords(firm, 'asset', [{ attributes: { dbhCm: 45.72 } }]);
});

test('an implausible diameter is saved once confirmed', async ({ phone, firm }) => {
  await dropTree(phone);
  await getTextbox(phone, 'Trunk diameter').fill('180');
  await tapButton(phone, 'Save');
  await tapDialogButton(phone, 'Save anyway');

  await expectServerRecords(firm, 'asset', [{ attributes: { dbhCm: 457.2 } }]);
});

test('an invalid size shows its error and takes the focus', async ({ phone }) => {
  await dropTree(phone);
  await getTextbox(phone, 'Height').fill('0');
  await tapButton(phone, 'Save');

  await expect(getText(phone, 'Enter a size above 0, or leave it blank')).toBeVisible();
  await expect(getTextbox(phone, 'Height')).toBeFocused();
});

test('the focused field stays in view when the keyboard shortens the form', async ({ phone }) => {
  await dropTree(phone);
  await getTextbox(phone, 'Notes').tap();

  await phone.setViewportSize({ width: 360, height: 340 });

  await expect(getTextbox(phone, 'Notes')).toBeInViewport({ ratio: 1 });
});

test('warns of a duplicate label', async ({ phone }) => {
  await dropTree(phone);
  await tapButton(phone, 'Save and next');
  await dropTree(phone);
  await getTextbox(phone, 'Label').fill('t-0001');

  await expect(getText(phone, 'Another asset already has this label.')).toBeVisible();
});

test('saves a backflow device’s serial number and test date', async ({ phone, firm }) => {
  await dropTree(phone);
  await tapButton(phone, 'Type: Tree');
  await getRadio(phone, 'Backflow device').tap();
  await getTextbox(phone, 'Serial number').fill('0042');
  await tapButton(phone, /^Last test date/);
  await phone.getByLabel('Picked date').fill('2025-03-01');
  await tapButton(phone, 'OK');
  await tapButton(phone, 'Save');

  await expectServerRecords(firm, 'asset', [
    { label: 'BF-0001', attributes: { serialNumber: '0042', lastTestDate: '2025-03-01' } },
  ]);
});

test('an edit in inches leaves an untouched metric size exact', async ({ phone, firm }) => {
  await seedAssets(firm, [{ label: 'T-0041', attributes: { dbhCm: 45, tagColor: 'blue' } }]);
  await syncProject(phone);
  await openAsset(phone, 'T-0041');
  await tapButton(phone, 'Edit');
  await getRadio(phone, 'High').tap();
  await tapButton(phone, 'Save');

  await expectServerRecords(firm, 'asset', [
    { attributes: { dbhCm: 45, tagColor: 'blue', risk: 'high' } },
  ]);
});

test('a failed write shows an error and keeps the form', async ({ phone, firm }) => {
  await dropTree(phone);
  await setSimulator(phone, { isDiskFull: true });
  await getTextbox(phone, 'Trunk diameter').fill('18');
  await tapButton(phone, 'Save');
  await expect(phone.getByRole('alert')).toContainText('storage');
  await setSimulator(phone, { isDiskFull: false });
  await tapButton(phone, 'Save');

  await expectServerRecords(firm, 'asset', [{ attributes: { dbhCm: 45.72 } }]);
});

test('a double tap on Save and next saves once and goes back once', async ({ phone, firm }) => {
  await dropTree(phone);
  await getButton(phone, 'Save and next').evaluate((button) => {
    button.click();
    button.click();
  });

  await expectServerRecords(firm, 'asset', [{ label: 'T-0001' }]);
  await expect(getButton(phone, 'Drop')).toBeVisible();
});

test('the form and the species search are accessible', async ({ phone, firm }) => {
  await seedAssets(firm, [{ attributes: LIVE_OAK }]);
  await syncProject(phone);
  await dropTree(phone);
  await expectAccessible(phone);
  await tapButton(phone, 'Search species');
  await getTextbox(phone, 'Species name').fill('oak');
  await expectAccessible(phone);
});
