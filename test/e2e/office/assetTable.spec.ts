import {
  clickButton,
  clickCenterFeature,
  expect,
  getHeading,
  getRow,
  OAK,
  SITE,
  test,
} from './officeFixtures';

const ASSETS = [
  { ...SITE, type: 'bench', label: 'B-1', placeMethod: 'tap' },
  { ...OAK, label: 'T-10', attributes: { speciesName: 'Pinus canariensis', dbhCm: 100 } },
  { ...OAK, label: 'T-9' },
];

function getRowLabels(page) {
  return page.getByRole('cell').getByRole('button');
}

test('trees come first, in natural label order', async ({ openProjectPage, records }) => {
  await records.add('asset', ASSETS);

  const page = await openProjectPage('map');

  await expect(getRowLabels(page)).toHaveText(['T-9', 'T-10', 'B-1']);
});

test('a second click on a heading sorts in descending order', async ({
  openProjectPage,
  records,
}) => {
  await records.add('asset', ASSETS);
  const page = await openProjectPage('map');

  await clickButton(page, 'DBH');
  await clickButton(page, 'DBH');

  await expect(getRowLabels(page)).toHaveText(['T-10', 'T-9', 'B-1']);
});

test('search matches a common name', async ({ openProjectPage, records }) => {
  await records.add('asset', ASSETS);
  const page = await openProjectPage('map');

  await page.getByRole('searchbox').fill('live oak');

  await expect(getRowLabels(page)).toHaveText(['T-9']);
});

test('closing an asset returns the keyboard focus to its row', async ({
  openProjectPage,
  records,
}) => {
  await records.add('asset', ASSETS);
  const page = await openProjectPage('map');
  const rowButton = page.getByRole('button', { name: 'T-10' });

  await rowButton.press('Enter');
  await page.getByRole('button', { name: 'Back' }).press('Enter');

  await expect(rowButton).toBeFocused();
});

test('Enter on the focused map opens the pin at its center', async ({
  openProjectPage,
  records,
}) => {
  await records.add('asset', [OAK]);
  const page = await openProjectPage('map');
  await page.locator('canvas').first().waitFor();

  await page.getByRole('application').press('Enter');

  await expect(getHeading(page, 'T-0001')).toBeVisible();
});

test('the choice of units survives a reload', async ({ openProjectPage, records }) => {
  await records.add('asset', [OAK]);
  const page = await openProjectPage('map');
  await expect(getRow(page, 'T-0001')).toContainText('18 in');

  await page.getByLabel('Metric').check();
  await page.reload();

  await expect(getRow(page, 'T-0001')).toContainText('45.7 cm');
});

test('a click on pins at one position lists them', async ({ openProjectPage, records }) => {
  await records.add('asset', ASSETS);
  const page = await openProjectPage('map');

  await clickCenterFeature(page);
  await clickButton(
    getRow(page.getByRole('dialog', { name: '3 assets at this point' }), 'T-10'),
    'Open',
  );

  await expect(getHeading(page, 'T-10')).toBeVisible();
});

test.describe('a project of several pages', () => {
  test.beforeEach(async ({ records }) => {
    await records.add(
      'asset',
      Array.from({ length: 2500 }, (_item, index) => ({ ...OAK, label: `T-${index + 1}` })),
    );
  });

  test('is usable before its second page arrives', async ({ openProjectPage }) => {
    const page = await openProjectPage('export');
    await page.route(/sync\/pull.*since=/, () => {});

    await page.getByRole('link', { name: 'Map' }).click();
    await expect(page.getByText('Loading more…')).toBeVisible();
    await clickButton(page, 'T-1');

    await expect(getHeading(page, 'T-1')).toBeVisible();
  });

  test('scrolls to its last row with few rows mounted', async ({ openProjectPage }) => {
    const page = await openProjectPage('map');
    await expect(page.getByText('2,500 assets')).toBeVisible();

    await getRowLabels(page).first().hover();
    await page.mouse.wheel(0, 200_000);

    await expect(getRow(page, 'T-2500')).toBeInViewport();
    await expect(page.getByRole('columnheader', { name: 'Asset' })).toBeInViewport();
    expect(await page.getByRole('row').count()).toBeLessThan(50);
  });
});
