import { expectAccessible } from '../support/accessibility';
import { clickButton, expect, expectToast, getRow, OAK, test } from './officeFixtures';

test.beforeEach(async ({ records }) => {
  await records.add('asset', [OAK]);
  const [original] = await records.list('asset');
  await records.edit('asset', original, { notes: 'First edit' });
  await records.edit('asset', original, { notes: 'Second edit' });
});

test('an entry shows the fields that differed', async ({ openProjectPage }) => {
  const page = await openProjectPage('sync-log');

  await clickButton(getRow(page, 'Tree T-0001'), 'Compare');

  await expect(page.getByRole('dialog').getByRole('cell')).toHaveText([
    'Notes',
    'First edit',
    'Second edit',
  ]);
  await expectAccessible(page);
});

test('Restore makes the replaced version current', async ({ openProjectPage, records }) => {
  const page = await openProjectPage('sync-log');

  await clickButton(page, 'Compare');
  await clickButton(page, 'Restore replaced version');

  await expectToast(page, 'Version restored');
  expect(await records.list('asset')).toMatchObject([{ notes: 'First edit' }]);
});
