import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { getCenterPoint, getMapMarker } from '../support/map';
import { getButton, getText, getTextbox, setSimulator, tapButton } from '../support/phone';
import {
  getPositionEast,
  matchPosition,
  saveAndExpectAsset,
  switchToMetric,
  throwPin,
} from './mapSteps';

async function aimPhone(page, headingDeg) {
  await setSimulator(page, { headingDeg });
  await expect(getTextbox(page, 'Bearing')).toHaveValue(String(headingDeg));
}

test('100 m at 90° from 0,0 lands 0.0009° east', async ({ phone, firm }) => {
  await setSimulator(phone, { position: { lat: 0, lng: 0 } });
  await switchToMetric(phone, firm.project);

  await tapButton(phone, 'Throw');
  await getTextbox(phone, 'Bearing').fill('90');
  await throwPin(phone, '100');

  await saveAndExpectAsset(phone, firm, {
    ...matchPosition({ lat: 0, lng: 0.0009 }),
    placeMethod: 'throw',
    throwBearingDeg: 90,
    throwDistanceM: 100,
    accuracyM: 9,
  });
});

for (const orientation of ['flat', 'upright']) {
  test(`Throw follows a phone held ${orientation}, not the direction of travel`, async ({
    phone,
    firm,
  }) => {
    await tapButton(phone, 'Throw');
    await setSimulator(phone, { orientation, route: [getPositionEast(100)] });
    await aimPhone(phone, 200);
    await throwPin(phone, '100');

    await saveAndExpectAsset(phone, firm, { throwBearingDeg: 200, throwDistanceM: 30.48 });
  });
}

test('the landing pin moves with the compass and stays in view', async ({ phone }) => {
  await tapButton(phone, 'Throw');
  await getTextbox(phone, 'Level distance').fill('600');

  await aimPhone(phone, 270);

  await expect(getMapMarker(phone, 'Landing point')).toBeInViewport();
  const landingPoint = await getCenterPoint(getMapMarker(phone, 'Landing point'));
  const userPoint = await getCenterPoint(getMapMarker(phone, 'My position'));
  expect(userPoint.x - landingPoint.x).toBeGreaterThan(100);
});

test('a locked bearing ignores the compass and can be nudged across north', async ({
  phone,
  firm,
}) => {
  await tapButton(phone, 'Throw');
  await aimPhone(phone, 0);
  await phone.getByRole('checkbox', { name: 'Lock' }).tap();
  await setSimulator(phone, { headingDeg: 120 });

  await tapButton(phone, '1° left');
  await throwPin(phone, '50');

  await saveAndExpectAsset(phone, firm, { throwBearingDeg: 359 });
});

for (const compass of ['missing', 'disturbed']) {
  test(`a ${compass} compass asks for a manual bearing`, async ({ phone, firm }) => {
    await setSimulator(phone, { compass });
    await tapButton(phone, 'Throw');
    await expect(getText(phone, 'Type the bearing')).toBeVisible();
    await expect(getTextbox(phone, 'Bearing')).toBeEmpty();

    await getTextbox(phone, 'Bearing').fill('45,5');
    await throwPin(phone, '50');

    await saveAndExpectAsset(phone, firm, { throwBearingDeg: 45.5 });
  });
}

test('Throw waits while the fix is stale', async ({ phone }) => {
  await setSimulator(phone, { gps: 'stale' });
  await tapButton(phone, 'Throw');

  await expect(getText(phone, 'Waiting for a fresh GPS fix')).toBeVisible();
  await expect(getButton(phone, 'Place pin')).toBeDisabled();
});

test('a distance beyond 200 m is refused', async ({ phone }) => {
  await tapButton(phone, 'Throw');
  await throwPin(phone, '700');

  await expect(getText(phone, 'Use 3.3 to 656')).toBeVisible();
});

test('Save and next returns to Throw, unlocked and without the last distance', async ({
  phone,
}) => {
  await tapButton(phone, 'Throw');
  await getTextbox(phone, 'Bearing').fill('90');
  await throwPin(phone, '50');
  await tapButton(phone, 'Save and next');

  await aimPhone(phone, 30);
  await expect(getTextbox(phone, 'Level distance')).toBeEmpty();
});

test('the Throw panel is accessible', async ({ phone }) => {
  await tapButton(phone, 'Throw');
  await aimPhone(phone, 30);
  await expectAccessible(phone);
});
