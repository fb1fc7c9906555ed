import { DEMO_SITE_POSITION } from '../../../dev/phone/simulator/state';
import { expect, test } from '../support/fixtures';
import { getMapMarker } from '../support/map';
import { getText, setSimulator, tapButton } from '../support/phone';
import { dropTree } from './assetSteps';
import { getPositionEast, matchPosition, saveAndExpectAsset } from './mapSteps';

test('one tap on Drop opens the form with the accuracy and stores the fix', async ({
  phone,
  firm,
}) => {
  await dropTree(phone);

  await expect(getText(phone, 'Accuracy ±13 ft')).toBeVisible();
  await expect(getText(phone, 'Low accuracy')).toBeHidden();
  await saveAndExpectAsset(phone, firm, {
    ...DEMO_SITE_POSITION,
    placeMethod: 'drop',
    accuracyM: 4,
  });
});

test('Drop warns of accuracy above 15 m', async ({ phone }) => {
  await setSimulator(phone, { accuracyM: 16 });
  await dropTree(phone);

  await expect(getText(phone, 'Low accuracy')).toBeVisible();
});

test('Drop waits while the fix is stale, then uses the next fresh one', async ({ phone, firm }) => {
  await setSimulator(phone, { gps: 'stale' });
  await tapButton(phone, 'Drop');
  await expect(getText(phone, 'Waiting for a fresh GPS fix')).toBeVisible();

  await setSimulator(phone, { gps: 'live', position: getPositionEast(30) });

  await saveAndExpectAsset(phone, firm, matchPosition(getPositionEast(30)));
});

test('a waiting Drop is cancelled when the app leaves the foreground', async ({ phone }) => {
  await setSimulator(phone, { gps: 'stale' });
  await tapButton(phone, 'Drop');

  await setSimulator(phone, { isForeground: false });

  await expect(phone.getByText('Waiting for a fresh GPS fix')).toHaveCount(0);
});

test('walking away before Save keeps the dropped position', async ({ phone, firm }) => {
  await dropTree(phone);
  await setSimulator(phone, { position: getPositionEast(20) });

  await saveAndExpectAsset(phone, firm, DEMO_SITE_POSITION);
});

test('a pin dropped out of view is brought into view', async ({ phone }) => {
  await tapButton(phone, 'Find me');
  await setSimulator(phone, { position: getPositionEast(500) });
  await dropTree(phone);
  await tapButton(phone, 'Save and next');

  await expect(getMapMarker(phone, 'Tree T-0001')).toBeInViewport();
});

test('Improve replaces a poor drop with the mean of better fixes', async ({ phone, firm }) => {
  await setSimulator(phone, { accuracyM: 25 });
  await dropTree(phone);
  await setSimulator(phone, { accuracyM: 5, position: getPositionEast(9) });

  await tapButton(phone, 'Improve');

  await expect(getText(phone, 'Averaged 10 GPS fixes')).toBeVisible({ timeout: 60_000 });
  await saveAndExpectAsset(phone, firm, { ...matchPosition(getPositionEast(9)), accuracyM: 5 });
});

test('walking 10 m stops Improve and the pin does not follow', async ({ phone, firm }) => {
  await dropTree(phone);
  await tapButton(phone, 'Improve');
  await expect(getText(phone, 'Stand still')).toBeVisible();

  await phone.evaluate((position) => window.simulator.walkRoute([position]), getPositionEast(10));

  await expect(getText(phone, 'You moved away')).toBeVisible();
  await saveAndExpectAsset(phone, firm, DEMO_SITE_POSITION);
});
