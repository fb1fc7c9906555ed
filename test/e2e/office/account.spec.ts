import { expectAccessible } from '../support/accessibility';
import { waitForMailLink } from '../support/mail';
import {
  clickButton,
  expect,
  fillFields,
  getHeading,
  submitOfficeSignIn,
  test,
} from './officeFixtures';

async function resetPassword(page, inboxUrl, email) {
  await fillFields(page, { Email: email });
  await clickButton(page, 'Send reset link');
  await expect(getHeading(page, 'Check your email')).toBeVisible();
  const link = await waitForMailLink(inboxUrl, email);
  await page.goto(link);
  await fillFields(page, { 'New password': 'valley oak acorn 7' });
  await clickButton(page, 'Save password');
  await expect(getHeading(page, 'Projects')).toBeVisible();
  return link;
}

test('signing in leads to the requested page and survives a reload', async ({ openPage, firm }) => {
  const page = await openPage('/office/team');
  await submitOfficeSignIn(page, firm.manager.credentials);
  await expect(getHeading(page, 'Team')).toBeVisible();

  await page.reload();

  await expect(page).toHaveTitle('Team · Swardline');
});

test('a wrong password is reported accessibly', async ({ openPage, firm }) => {
  const page = await openPage('/office/');

  await submitOfficeSignIn(page, { ...firm.manager.credentials, password: 'not the password' });

  await expect(page.getByRole('alert')).toHaveText('Wrong email or password.');
  await expectAccessible(page);
});

test('a field worker is told to use the phone app', async ({ openPage, fieldWorker }) => {
  const page = await openPage('/office/');

  await submitOfficeSignIn(page, fieldWorker.credentials);

  await expect(page.getByRole('alert')).toContainText('Use the Swardline phone app');
});

test('signing out in one tab signs out the other', async ({ openOffice }) => {
  const firstTab = await openOffice('projects');
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('/office/team');

  await clickButton(secondTab, 'Sign out');

  await expect(getHeading(firstTab, 'Sign in')).toBeVisible();
});

test('a session that the server has ended returns to sign in', async ({ openOffice, firm }) => {
  await firm.manager.api.logout();

  const page = await openOffice('projects');

  await expect(getHeading(page, 'Sign in')).toBeVisible();
});

test('a mailed reset link changes the password', async ({ openPage, urls, firm }) => {
  const { email } = firm.manager.user;
  const page = await openPage('/office/forgot-password');

  await resetPassword(page, urls.inboxUrl, email);

  const session = await firm.manager.api.login({ email, password: 'valley oak acorn 7' });
  expect(session.user.email).toBe(email);
});

test('a used reset link says that it no longer works', async ({ openPage, urls, firm }) => {
  const page = await openPage('/office/forgot-password');
  const link = await resetPassword(page, urls.inboxUrl, firm.manager.user.email);

  await page.goto(link);

  await expect(getHeading(page, 'This link no longer works')).toBeVisible();
});
