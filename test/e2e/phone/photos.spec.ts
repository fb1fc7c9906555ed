import sharp from 'sharp';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import {
  getButton,
  getHeading,
  getText,
  openProject,
  restartApp,
  setSimulator,
  signIn,
  tapButton,
  tapDialogButton,
} from '../support/phone';
import { dropTree, expectServerRecords, openAsset, syncProject, takePhotos } from './assetSteps';

function createJpeg() {
  const create = { width: 80, height: 60, channels: 3, background: 'green' };
  return sharp({ create }).jpeg().toBuffer();
}

async function pickFiles(page, buffers) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Library');
  const files = buffers.map((buffer, index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await (await fileChooser).setFiles(files);
}

function getThumbnails(page) {
  return getButton(page, /^Photo \d+,/);
}

/** Spreads two fingers from the centre of the screen. Playwright's own touchscreen has only one. */
async function pinchOut(page) {
  const session = await page.context().newCDPSession(page);
  for (const [index, offsetPx] of [30, 45, 60, 80, 100, 120].entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [180 - offsetPx, 180 + offsetPx].map((x, id) => ({ id, x, y: 300 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function getPhotoWidth(page, name) {
  return (await page.getByRole('img', { name }).boundingBox()).width;
}

test.beforeEach(({ phone }) => dropTree(phone));

test('photos taken in a row offline are queued, then uploaded', async ({ phone }) => {
  await setSimulator(phone, { isAirplaneMode: true });
  await takePhotos(phone, 3);
  await tapButton(phone, 'Save');
  await expect(getButton(phone, /, Queued$/)).toHaveCount(3);

  await setSimulator(phone, { isAirplaneMode: false });
  await expect(getButton(phone, /, Uploaded$/)).toHaveCount(3);
});

test('several library photos can be added from the detail screen', async ({ phone, firm }) => {
  await tapButton(phone, 'Save');
  await expect(getButton(phone, 'Edit')).toBeVisible();
  await pickFiles(phone, [await createJpeg(), await createJpeg()]);

  await expectServerRecords(firm, 'photo', [{ deleted: false }, { deleted: false }]);
});

test('an unreadable library file shows an error and the others are added', async ({ phone }) => {
  await pickFiles(phone, [Buffer.from('not an image'), await createJpeg()]);

  await expect(getText(phone, 'The photo could not be saved')).toBeVisible();
  await expect(getThumbnails(phone)).toHaveCount(1);
});

test('an empty file from the camera shows an error and makes no photo', async ({ phone, firm }) => {
  await setSimulator(phone, { isCameraFileEmpty: true });
  await tapButton(phone, 'Take photo');
  await tapButton(phone, 'Shutter');
  await expect(getText(phone, 'The photo could not be saved')).toBeVisible();
  await tapButton(phone, 'Done');
  await tapButton(phone, 'Save and next');
  await syncProject(phone);

  await expectServerRecords(firm, 'photo', []);
});

test('a denied camera hides capture and keeps the library', async ({ phone }) => {
  await setSimulator(phone, { isForeground: false, cameraPermission: 'denied' });
  await setSimulator(phone, { isForeground: true });
  await expect(getButton(phone, /^(Take photo|Camera)/)).toHaveCount(0);

  await pickFiles(phone, [await createJpeg()]);
  await expect(getThumbnails(phone)).toHaveCount(1);
});

test('the camera requests permission on first use', async ({ phone }) => {
  await setSimulator(phone, { cameraPermission: 'undetermined' });
  await tapButton(phone, 'Take photo');

  await expect(getButton(phone, 'Shutter')).toBeEnabled();
  await expectAccessible(phone);
});

test('the viewer opens at the tapped photo and pages', async ({ phone }) => {
  await takePhotos(phone, 3);
  await tapButton(phone, /^Photo 2,/);
  await expect(getHeading(phone, 'Photo 2 of 3')).toBeVisible();
  await tapButton(phone, 'Next photo');

  await expect(getHeading(phone, 'Photo 3 of 3')).toBeVisible();
  await expect(phone.getByRole('img', { name: 'Photo 3' })).toBeInViewport();
  await expectAccessible(phone);
});

test('a pinch zooms the photo until the next one is shown', async ({ phone }) => {
  await takePhotos(phone, 2);
  await tapButton(phone, /^Photo 1,/);
  await expect.poll(() => getPhotoWidth(phone, 'Photo 1')).toBe(360);

  await pinchOut(phone);
  await expect.poll(() => getPhotoWidth(phone, 'Photo 1')).toBeGreaterThan(400);
  await tapButton(phone, 'Next photo');

  await expect.poll(() => getPhotoWidth(phone, 'Photo 2')).toBe(360);
});

test('deleting the only draft photo returns to the form', async ({ phone }) => {
  await takePhotos(phone, 1);
  await tapButton(phone, 'Photo 1, New');
  await tapButton(phone, 'Delete photo');
  await tapDialogButton(phone, 'Delete');

  await expect(getButton(phone, 'Camera, 0 photos')).toBeVisible();
});

test('deleting an uploaded photo reaches the server', async ({ phone, firm }) => {
  await takePhotos(phone, 2);
  await tapButton(phone, 'Save');
  await tapButton(phone, 'Photo 2, Uploaded');
  await tapButton(phone, 'Delete photo');
  await tapDialogButton(phone, 'Delete');

  await expect(getHeading(phone, 'Photo 1 of 1')).toBeVisible();
  await expectServerRecords(firm, 'photo', [{ deleted: false }, { deleted: true }]);
});

test('a failed upload can be retried from the viewer', async ({ phone }) => {
  const json = { code: 'invalid_request', message: 'Not an image' };
  await phone.route('**/photos', (route) => route.fulfill({ status: 400, json }));
  await takePhotos(phone, 1);
  await tapButton(phone, 'Save');
  await tapButton(phone, 'Photo 1, Failed');
  await phone.unroute('**/photos');
  await tapButton(phone, 'Retry');

  await expect(getText(phone, 'Uploaded')).toBeVisible();
});

test('a colleague’s thumbnail stays available offline', async ({ phone, firm, openPhone }) => {
  await takePhotos(phone, 1);
  await tapButton(phone, 'Save');
  await expect(getButton(phone, 'Photo 1, Uploaded')).toBeVisible();
  const otherPhone = await openPhone();
  await signIn(otherPhone, firm.manager.credentials);
  await openProject(otherPhone, firm.project);
  await openAsset(otherPhone, 'T-0001');
  await expect(getThumbnails(otherPhone).locator('img')).toHaveCount(1);

  await setSimulator(otherPhone, { isAirplaneMode: true });
  await restartApp(otherPhone, firm.project);
  await openAsset(otherPhone, 'T-0001');
  await expect(getThumbnails(otherPhone).locator('img')).toHaveCount(1);
});
