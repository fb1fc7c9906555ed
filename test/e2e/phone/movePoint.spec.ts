import { DEMO_SITE_POSITION } from '../../../dev/phone/simulator/state';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { getMapMarker, tapMapAt } from '../support/map';
import { getButton, getTextbox, setSimulator, tapButton, tapDialogButton } from '../support/phone';
import { dropTree, expectServerRecords, openAsset, seedAssets, syncProject } from './assetSteps';
import { getPositionEast, matchPosition, saveAndExpectAsset, throwPin } from './mapSteps';

const NO_THROW = { throwBearingDeg: null, throwDistanceM: null };

test('Adjust moves the pin of an open form and keeps what was typed', async ({ phone, firm }) => {
  await dropTree(phone);
  await getTextbox(phone, 'Label').fill('Oak 7');

  await tapButton(phone, 'Adjust');
  await tapMapAt(phone, getPositionEast(8));
  await tapButton(phone, 'Use this position');

  await saveAndExpectAsset(phone, firm, {
    ...matchPosition(getPositionEast(8)),
    label: 'Oak 7',
    placeMethod: 'tap',
  });
});

test.describe('Move point of a thrown asset', () => {
  test.beforeEach(async ({ phone, firm }) => {
    const throwFields = {
      placeMethod: 'throw',
      accuracyM: 5,
      throwBearingDeg: 90,
      throwDistanceM: 20,
    };
    await seedAssets(firm, [{ label: 'T-0001', ...getPositionEast(20), ...throwFields }]);
    await syncProject(phone);
    await openAsset(phone, 'T-0001');
    await tapButton(phone, 'Move point');
  });

  test('a tap clears the accuracy and the throw fields', async ({ phone, firm }) => {
    await tapMapAt(phone, getPositionEast(35));
    await tapButton(phone, 'Use this position');

    await expectServerRecords(firm, 'asset', [
      { ...matchPosition(getPositionEast(35)), placeMethod: 'tap', accuracyM: null, ...NO_THROW },
    ]);
  });

  test("Drop takes the fix's accuracy and clears the throw fields", async ({ phone, firm }) => {
    await tapButton(phone, 'Drop');
    await tapButton(phone, 'Use this position');

    await expectServerRecords(firm, 'asset', [
      { ...DEMO_SITE_POSITION, placeMethod: 'drop', accuracyM: 4, ...NO_THROW },
    ]);
  });

  test('Throw replaces the throw fields', async ({ phone, firm }) => {
    await tapButton(phone, 'Throw');
    await getTextbox(phone, 'Bearing').fill('270');
    await throwPin(phone, '100');
    await tapButton(phone, 'Use this position');

    await expectServerRecords(firm, 'asset', [
      { ...matchPosition(getPositionEast(-30.48)), throwBearingDeg: 270, throwDistanceM: 30.48 },
    ]);
  });

  test('leaving with an unconfirmed position asks first', async ({ phone }) => {
    await tapButton(phone, 'Drop');
    await expect(getMapMarker(phone, 'New pin')).toBeVisible();
    await tapButton(phone, 'Back');
    await tapDialogButton(phone, 'Discard');

    await expect(getButton(phone, 'Move point')).toBeVisible();
  });

  test('a failed save is shown and keeps the new pin', async ({ phone }) => {
    await tapButton(phone, 'Drop');
    await setSimulator(phone, { isDiskFull: true });
    await tapButton(phone, 'Use this position');

    await expect(phone.getByRole('alert')).toBeVisible();
    await expect(getMapMarker(phone, 'New pin')).toBeVisible();
  });

  test('is accessible', async ({ phone }) => {
    await expect(getMapMarker(phone, 'Current pin')).toBeVisible();
    await expectAccessible(phone);
  });
});
