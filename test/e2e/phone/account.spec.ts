import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import {
  getButton,
  getText,
  openTab,
  setSimulator,
  signIn,
  submitSignIn,
  tapButton,
  tapDialogButton,
} from '../support/phone';

test.describe('Sign in', () => {
  test('a wrong password shows an error', async ({ openPhone, fieldWorker }) => {
    const phone = await openPhone();
    await submitSignIn(phone, { ...fieldWorker.credentials, password: 'incorrect' });
    await expect(phone.getByRole('alert')).toContainText(/email or password/i);
    await expectAccessible(phone);
  });

  test('the first sign-in needs a connection', async ({ openPhone, fieldWorker }) => {
    const phone = await openPhone({ isAirplaneMode: true });
    await submitSignIn(phone, fieldWorker.credentials);
    await expect(phone.getByRole('alert')).toHaveText('Connect once to sign in');
  });

  test('the email address ignores case and surrounding spaces', async ({
    openPhone,
    fieldWorker,
    firm,
  }) => {
    const phone = await openPhone();
    const { email, password } = fieldWorker.credentials;
    await submitSignIn(phone, { email: ` ${email.toUpperCase()} `, password });
    await expect(getText(phone, firm.project.name)).toBeVisible();
  });

  test('the session survives an offline restart', async ({ openPhone, fieldWorker, firm }) => {
    const phone = await openPhone();
    await signIn(phone, fieldWorker.credentials);
    await expect(getText(phone, 'Ready offline')).toHaveText('Ready offline');
    await setSimulator(phone, { isAirplaneMode: true });
    await phone.reload();
    await expect(getText(phone, firm.project.name)).toBeVisible();
  });
});

test.describe('Projects', () => {
  test('a user with no projects is told to ask the office', async ({ openPhone, firm }) => {
    const nonMember = await firm.addUser({ projectIds: [] });
    const phone = await openPhone();
    await signIn(phone, nonMember.credentials);
    await expect(getText(phone, 'No projects yet. Ask your office to add you.')).toBeVisible();
  });

  test('a project shows its customer, last sync and offline readiness', async ({
    openPhone,
    fieldWorker,
    firm,
  }) => {
    const phone = await openPhone();
    await signIn(phone, fieldWorker.credentials);
    await expect(phone.getByRole('button', { name: firm.project.name })).toHaveAccessibleName(
      'Oak Creek Campus Oak Creek Partners Synced just now Ready offline',
    );
    await expectAccessible(phone);
  });

  test('search matches the customer name', async ({ openPhone, firm }) => {
    await firm.manager.api.createProject({
      ...firm.project,
      name: 'Harbor Park',
      customerName: 'Peña Homes',
    });
    const phone = await openPhone();
    await signIn(phone, firm.manager.credentials);
    await phone.getByRole('textbox', { name: 'Search projects' }).fill(' PENA');
    await expect(getText(phone, 'Harbor Park')).toBeVisible();
    await expect(getText(phone, firm.project.name)).toBeHidden();
  });
});

test.describe('Settings', () => {
  let phone;

  test.beforeEach(async ({ openPhone, fieldWorker }) => {
    phone = await openPhone();
    await signIn(phone, fieldWorker.credentials);
    await openTab(phone, 'Settings');
  });

  test('the unit system survives a restart', async () => {
    await phone.getByRole('radio', { name: 'Metric' }).tap();
    await expectAccessible(phone);
    await phone.reload();
    await openTab(phone, 'Settings');
    await expect(phone.getByRole('radio', { name: 'Metric' })).toBeChecked();
  });

  test('background GPS without permission says that the screen must stay on', async () => {
    await setSimulator(phone, { backgroundPermission: 'denied' });
    await phone.getByRole('switch', { name: 'Background GPS' }).tap();
    await expect(getText(phone, 'auto-drop works only with the screen on')).toBeVisible();
  });

  test("the next user does not see the previous user's projects", async ({ firm }) => {
    const nextUser = await firm.addUser({ projectIds: [] });
    await tapButton(phone, 'Sign out');
    await tapDialogButton(phone, 'Sign out');
    await expect(getButton(phone, 'Sign in')).toBeVisible();
    await signIn(phone, nextUser.credentials);
    await expect(getText(phone, 'No projects yet')).toBeVisible();
  });
});
