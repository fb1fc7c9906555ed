import { createUniqueEmail } from '../../support/testFirm';
import { waitForMailLink } from '../support/mail';
import {
  clickButton,
  clickDialogButton,
  expect,
  expectToast,
  fillFields,
  getRow,
  test,
} from './officeFixtures';

test('resending an invite mails a new link', async ({ openOffice, firm, urls }) => {
  const email = createUniqueEmail();
  await firm.manager.api.inviteUser({
    email,
    displayName: 'Ana Soto',
    role: 'field',
    projectIds: [],
  });
  const firstLink = await waitForMailLink(urls.inboxUrl, email);
  const page = await openOffice('team');

  await clickButton(getRow(page, 'Ana Soto'), 'Resend invite');

  await expectToast(page, 'Invite sent again');
  expect(await waitForMailLink(urls.inboxUrl, email)).not.toBe(firstLink);
});

test('a mail failure is shown and the invite form keeps its text', async ({ openOffice }) => {
  const page = await openOffice('team');
  await expect(page.getByRole('table')).toBeVisible();
  const json = { code: 'mail_failed', message: 'The email could not be sent.' };
  await page.route('**/users', (route) => route.fulfill({ status: 502, json }), { times: 1 });

  await clickButton(page, 'Invite');
  await fillFields(page, { Name: 'Ana Soto', Email: 'ana@example.com' });
  await clickButton(page, 'Send invite');

  await expect(page.getByRole('alert')).toHaveText(json.message);
  await expect(page.getByLabel('Email')).toHaveValue('ana@example.com');
});

test('a deactivated worker can no longer sign in', async ({ openOffice, fieldWorker }) => {
  const page = await openOffice('team');
  const row = getRow(page, fieldWorker.user.email);

  await clickButton(row, 'Deactivate');
  await clickDialogButton(page, 'Deactivate');

  await expect(row).toContainText('Deactivated');
  await expect(fieldWorker.api.login(fieldWorker.credentials)).rejects.toMatchObject({
    status: 401,
  });
});

test('adding a member gives them the project', async ({ openProjectPage, firm }) => {
  const worker = await firm.addUser({ projectIds: [] });
  const page = await openProjectPage('members');

  await clickButton(getRow(page, worker.user.email), 'Add to project');

  await expect(page.getByRole('table', { name: 'On this project' })).toContainText(
    worker.user.email,
  );
  expect(await worker.api.listProjects()).toMatchObject([{ id: firm.project.id }]);
});

test('removing a member takes the project from them', async ({ openProjectPage, fieldWorker }) => {
  const page = await openProjectPage('members');

  await clickButton(getRow(page, fieldWorker.user.email), 'Remove');
  await clickDialogButton(page, 'Remove');

  await expectToast(page, 'Removed from the project');
  expect(await fieldWorker.api.listProjects()).toEqual([]);
});

test('the last manager cannot leave a project', async ({ openProjectPage }) => {
  const page = await openProjectPage('members');

  await clickButton(page, 'Remove');
  await clickDialogButton(page, 'Remove');

  await expect(page.getByRole('alert')).toContainText('at least one active manager');
});
