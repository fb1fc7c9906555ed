import { expect, test } from '../support/fixtures';
import { tapMapAt, tapMapOffset } from '../support/map';
import { getButton, getHeading, setSimulator, tapButton } from '../support/phone';
import { expectServerRecords, syncProject } from './assetSteps';
import { getPositionEast, matchPosition, saveAndExpectAsset, seedLawn } from './mapSteps';

test('Tap-and-map puts the pin where tapped, inside an area too', async ({ phone, firm }) => {
  await seedLawn(firm);
  await syncProject(phone);

  await tapButton(phone, 'Tap-and-map');
  await tapMapAt(phone, getPositionEast(12));

  await saveAndExpectAsset(phone, firm, {
    ...matchPosition(getPositionEast(12)),
    placeMethod: 'tap',
    accuracyM: null,
  });
});

test('Save and next leaves Tap-and-map active', async ({ phone, firm }) => {
  await tapButton(phone, 'Tap-and-map');
  for (const x of [-60, 60]) {
    await tapMapOffset(phone, { x, y: 0 });
    await tapButton(phone, 'Save and next');
  }

  await expectServerRecords(firm, 'asset', [{ label: 'T-0001' }, { label: 'T-0002' }]);
});

test('Back closes the open tool and stays in the project', async ({ phone }) => {
  await tapButton(phone, 'Tap-and-map');

  await tapButton(phone, 'Back');

  await expect(getButton(phone, 'Assets')).toBeVisible();
});

test('denied location disables Drop and Throw until it is granted in settings', async ({
  phone,
}) => {
  await setSimulator(phone, { locationAccess: 'denied' });
  await expect(getButton(phone, 'Drop')).toBeDisabled();
  await expect(getButton(phone, 'Throw')).toBeDisabled();

  await tapButton(phone, 'Open settings');

  await expect(getButton(phone, 'Drop')).toBeEnabled();
  await expect(getButton(phone, 'Throw')).toBeEnabled();
});

test('Tap-and-map works with location denied', async ({ phone }) => {
  await setSimulator(phone, { locationAccess: 'denied' });
  await expect(getButton(phone, 'Open settings')).toBeVisible();

  await tapButton(phone, 'Tap-and-map');
  await tapMapOffset(phone);

  await expect(getHeading(phone, 'New tree')).toBeVisible();
});
