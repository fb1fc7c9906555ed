import { getDestination } from '@swardline/core';
import { DEMO_SITE_POSITION } from '../../../dev/phone/simulator/state';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { getMapMarker } from '../support/map';
import { getRadio, getText, getTextbox, setSimulator, tapButton } from '../support/phone';
import { LIVE_OAK, seedAssets, syncProject } from './assetSteps';

const valvePosition = getDestination(DEMO_SITE_POSITION, 180, 3219);

function getRowLabels(page) {
  return page.getByRole('button').getByText(/^[TV]-\d$/);
}

test.beforeEach(async ({ phone, firm }) => {
  await seedAssets(firm, [
    { label: 'V-1', type: 'valve', ...valvePosition },
    {
      label: 'T-1',
      attributes: { ...LIVE_OAK, risk: 'high' },
      ...getDestination(DEMO_SITE_POSITION, 45, 30.48),
    },
    {
      label: 'T-2',
      attributes: { condition: 'poor' },
      ...getDestination(DEMO_SITE_POSITION, 270, 6.1),
    },
  ]);
  await syncProject(phone);
  await tapButton(phone, 'Assets');
});

test('lists the nearest asset first, with distance and direction', async ({ phone }) => {
  await expect(getRowLabels(phone)).toHaveText(['T-2', 'T-1', 'V-1']);
  await expect(getText(phone, /(ft|mi) [NESW]+$/)).toHaveText(['20 ft W', '100 ft NE', '2 mi S']);
  await expectAccessible(phone);
});

test('keeps its order as the user moves, until asked to sort again', async ({ phone }) => {
  await expect(getText(phone, '20 ft W')).toBeVisible();
  await setSimulator(phone, { position: valvePosition });
  await expect(getText(phone, /^Here$/)).toBeVisible();
  await expect(getRowLabels(phone)).toHaveText(['T-2', 'T-1', 'V-1']);

  await tapButton(phone, 'Sort from here');
  await expect(getRowLabels(phone)).toHaveText(['V-1', 'T-2', 'T-1']);
});

test('finds a tree by its common name', async ({ phone }) => {
  await getTextbox(phone, 'Search by label or species').fill('live oak');
  await expect(getRowLabels(phone)).toHaveText(['T-1']);
});

for (const [filterName, optionName, expectedLabel] of [
  ['Type', 'Valve', 'V-1'],
  ['Condition', 'Poor', 'T-2'],
  ['Risk', 'High', 'T-1'],
]) {
  test(`filters by ${filterName.toLowerCase()}`, async ({ phone }) => {
    await phone.getByRole('checkbox', { name: filterName }).tap();
    await getRadio(phone, optionName).tap();
    await expect(getRowLabels(phone)).toHaveText([expectedLabel]);
  });
}

test('offers to show all when nothing matches', async ({ phone }) => {
  await getTextbox(phone, 'Search by label or species').fill('maple');
  await tapButton(phone, 'Show all');
  await expect(getRowLabels(phone)).toHaveCount(3);
});

test('shows a distant asset on the map', async ({ phone }) => {
  await tapButton(phone, /show V-1 on map$/);
  await expect(getMapMarker(phone, 'Valve V-1')).toBeInViewport();
  await expect(getMapMarker(phone, 'My position')).not.toBeInViewport();
});
