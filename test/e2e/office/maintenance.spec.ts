import {
  clickButton,
  clickDialogButton,
  expect,
  fillFields,
  getHeading,
  getRow,
  OAK,
  test,
} from './officeFixtures';

async function addPrunedOak(records, assetFields = {}) {
  const [assetId] = await records.add('asset', [{ ...OAK, ...assetFields }]);
  await records.add('maintenance', [{ assetId, date: '2025-03-01', action: 'Pruned' }]);
}

test('maintenance added on an asset appears in its history', async ({
  openProjectPage,
  records,
}) => {
  const [assetId] = await records.add('asset', [OAK]);
  const page = await openProjectPage(`map/assets/${assetId}`);

  await clickButton(page, 'Add maintenance');
  await fillFields(page, { 'Work done': 'Crown raised', Date: '2025-03-01', 'Done by': 'Crew 2' });
  await clickButton(page, 'Save');

  await expect(page.getByRole('region', { name: 'Maintenance history' })).toContainText(
    '1 Mar 2025 · Crew 2',
  );
  expect(await records.list('maintenance')).toMatchObject([{ assetId, action: 'Crown raised' }]);
});

test('the project list adds maintenance to an asset found by search', async ({
  openProjectPage,
  records,
}) => {
  await records.add('asset', [OAK, { ...OAK, label: 'T-0042' }]);
  const page = await openProjectPage('maintenance');

  await clickButton(page, 'Add maintenance');
  await fillFields(page, { Asset: '42' });
  await page.keyboard.press('Enter');
  await fillFields(page, { 'Work done': 'Staked' });
  await clickButton(page, 'Save');

  await expect(getRow(page, 'Staked')).toContainText('T-0042');
});

test('an exact label is offered before longer ones that start with it', async ({
  openProjectPage,
  records,
}) => {
  await records.add(
    'asset',
    ['T-10', 'T-11', 'T-1'].map((label) => ({ ...OAK, label })),
  );
  const page = await openProjectPage('maintenance');

  await clickButton(page, 'Add maintenance');
  await fillFields(page, { Asset: 'T-1' });
  await page.keyboard.press('Enter');

  await expect(page.getByRole('combobox', { name: 'Asset' })).toHaveValue('T-1');
});

test('maintenance cannot be saved without an asset', async ({ openProjectPage }) => {
  const page = await openProjectPage('maintenance');

  await clickButton(page, 'Add maintenance');
  await fillFields(page, { Asset: 'T-0099', 'Work done': 'Staked' });
  await clickButton(page, 'Save');

  await expect(page.getByRole('alert')).toHaveText('Choose an asset from the list');
});

test('an event can be edited', async ({ openProjectPage, records }) => {
  await addPrunedOak(records);
  const page = await openProjectPage('maintenance');

  await clickButton(page, 'Edit Pruned');
  await fillFields(page, { Date: '2025-04-15' });
  await clickButton(page, 'Save');

  await expect(getRow(page, 'Pruned')).toContainText('15 Apr 2025');
});

test('an event can be deleted', async ({ openProjectPage, records }) => {
  await addPrunedOak(records);
  const page = await openProjectPage('maintenance');

  await clickButton(page, 'Delete Pruned');
  await clickDialogButton(page, 'Delete');

  await expect(getHeading(page, 'No maintenance yet')).toBeVisible();
});

test('the list omits the events of a deleted asset', async ({ openProjectPage, records }) => {
  await addPrunedOak(records, { deleted: true });

  const page = await openProjectPage('maintenance');

  await expect(getHeading(page, 'No maintenance yet')).toBeVisible();
});
