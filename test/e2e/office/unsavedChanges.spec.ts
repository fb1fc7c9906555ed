import {
  clickButton,
  clickDialogButton,
  clickMap,
  expect,
  expectToast,
  fillFields,
  getHeading,
  OAK,
  submitOfficeSignIn,
  test as officeTest,
} from './officeFixtures';

const test = officeTest.extend({
  /** The office with unsaved notes in a tree's form. */
  async assetForm({ openProjectPage, records }, provide) {
    const [assetId] = await records.add('asset', [OAK]);
    const page = await openProjectPage(`map/assets/${assetId}/edit`);
    await fillFields(page, { Notes: 'Cavity at base' });
    await provide(page);
  },

  /** The office with an unsaved label in the meter dialog, and a previous page in its history. */
  async meterDialog({ openProjectPage }, provide) {
    const page = await openProjectPage('export');
    await page.getByRole('link', { name: 'Meters' }).click();
    await clickButton(page, 'Add meter');
    await fillFields(page, { Label: 'North lawn' });
    await provide(page);
  },
});

test('a form can be saved after its session ends and its user signs in again', async ({
  assetForm,
  firm,
  records,
}) => {
  await firm.manager.api.logout();
  await submitOfficeSignIn(assetForm, firm.manager.credentials);
  await clickButton(assetForm, 'Save asset');
  await expectToast(assetForm, 'Asset saved');

  await firm.manager.api.login(firm.manager.credentials);
  expect(await records.list('asset')).toMatchObject([{ ...OAK, notes: 'Cavity at base' }]);
});

test('the map still moves the pin after its user signs in again', async ({ assetForm, firm }) => {
  const positionField = assetForm.getByLabel('Position', { exact: true });
  const initialPosition = await positionField.inputValue();
  await firm.manager.api.logout();
  await submitOfficeSignIn(assetForm, firm.manager.credentials);

  await clickMap(assetForm, [100, 0]);

  await expect(positionField).not.toHaveValue(initialPosition);
});

test('a save that finds the session ended can be repeated after signing in', async ({
  meterDialog,
  firm,
}) => {
  await meterDialog.route(
    '**/sync/push',
    (route) => firm.manager.api.logout().then(() => route.continue()),
    { times: 1 },
  );
  await clickButton(meterDialog, 'Save meter');
  await submitOfficeSignIn(meterDialog, firm.manager.credentials);
  await expect(meterDialog.getByRole('alert')).toContainText('You were signed out');

  await clickButton(meterDialog, 'Save meter');

  await expect(getHeading(meterDialog, 'North lawn')).toBeVisible();
});

test('an ended session hides the page and its title', async ({ assetForm, firm }) => {
  await firm.manager.api.logout();

  await expect(assetForm).toHaveTitle('Sign in · Swardline');
  await expect(assetForm.getByLabel('Notes')).toBeHidden();
});

test('the next user does not get the previous user’s input', async ({ assetForm, firm }) => {
  const otherManager = await firm.addUser({ role: 'manager' });
  await firm.manager.api.logout();

  await submitOfficeSignIn(assetForm, otherManager.credentials);

  await expect(assetForm.getByRole('textbox', { name: 'Notes' })).toHaveValue('');
});

test('signing out with a changed form asks first', async ({ assetForm }) => {
  await clickButton(assetForm, 'Sign out');
  await clickDialogButton(assetForm, 'Keep editing');

  await expect(assetForm.getByRole('textbox', { name: 'Notes' })).toHaveValue('Cavity at base');
});

test('signing out leaves an empty sign-in form', async ({ assetForm }) => {
  await clickButton(assetForm, 'Sign out');
  await clickDialogButton(assetForm, 'Discard');

  await expect(assetForm.getByLabel('Email')).toHaveValue('');
  await expect(assetForm.getByLabel('Notes')).toHaveCount(0);
});

test('the browser’s Back button asks before closing a changed dialog', async ({ meterDialog }) => {
  await meterDialog.evaluate(() => history.back());
  await clickDialogButton(meterDialog, 'Keep editing');

  await expect(meterDialog.getByLabel('Label')).toHaveValue('North lawn');
});

test('a failed save keeps the keyboard focus on its button', async ({ meterDialog }) => {
  const saveButton = meterDialog.getByRole('button', { name: 'Save meter' });
  await meterDialog.route('**/sync/push', async (route) => {
    await expect(saveButton).toBeDisabled();
    await route.abort();
  });

  await saveButton.press('Enter');

  await expect(meterDialog.getByRole('alert')).toContainText('No connection');
  await expect(saveButton).toBeFocused();
});
