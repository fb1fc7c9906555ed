import { expect, vi } from 'vitest';
import { getLinkToken, test } from '../../../test/support/serverFixtures';
import { createUniqueEmail, TEST_PASSWORD } from '../../../test/support/testFirm';
import { LINK_LIFETIMES } from './passwordLinks';

function createInvite(project) {
  return {
    email: createUniqueEmail(),
    displayName: 'Ana Lee',
    role: 'field',
    projectIds: [project.id],
  };
}

async function sendInvite(server, { manager, project }) {
  const invitee = await manager.api.inviteUser(createInvite(project));
  return { invitee, token: getLinkToken(server.sentMail.at(-1)) };
}

function acceptInvite({ manager }, token) {
  return manager.api.setPassword({ token, password: TEST_PASSWORD });
}

function failNextMail(server) {
  vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('550 No such mailbox'));
}

test('an invited worker sets a password and sees the project', async ({ server, firm }) => {
  const { invitee, token } = await sendInvite(server, firm);
  const { api } = firm.manager;

  await acceptInvite(firm, token);
  await api.login({ email: invitee.email, password: TEST_PASSWORD });

  expect(await api.listProjects()).toMatchObject([{ id: firm.project.id }]);
});

test('checking a link does not use it', async ({ server, firm, manager }) => {
  const { invitee, token } = await sendInvite(server, firm);
  expect(await manager.api.checkPasswordLink(token)).toMatchObject({ purpose: 'invite' });
  expect(await acceptInvite(firm, token)).toMatchObject({ id: invitee.id });
});

test('a link works once, even when it is used twice at the same time', async ({ server, firm }) => {
  const { token } = await sendInvite(server, firm);
  const outcomes = await Promise.allSettled([acceptInvite(firm, token), acceptInvite(firm, token)]);
  expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['link_expired']);
});

test('an invite expires', async ({ server, firm }) => {
  const { token } = await sendInvite(server, firm);
  server.clock.advance(LINK_LIFETIMES.invite.durationMs);
  await expect(acceptInvite(firm, token)).rejects.toMatchObject({ code: 'link_expired' });
});

test('refuses a short password', async ({ server, firm, manager }) => {
  const { token } = await sendInvite(server, firm);
  await expect(manager.api.setPassword({ token, password: 'oak' })).rejects.toThrow(
    '10 characters',
  );
});

test('resending replaces the earlier link', async ({ server, firm, manager }) => {
  const { invitee, token } = await sendInvite(server, firm);

  await manager.api.resendInvite(invitee.id);

  await expect(acceptInvite(firm, token)).rejects.toMatchObject({ code: 'link_expired' });
  expect(await acceptInvite(firm, getLinkToken(server.sentMail.at(-1)))).toMatchObject({
    id: invitee.id,
  });
});

test('a failed resend keeps the earlier link', async ({ server, firm, manager }) => {
  const { invitee, token } = await sendInvite(server, firm);
  failNextMail(server);

  await expect(manager.api.resendInvite(invitee.id)).rejects.toMatchObject({ code: 'mail_failed' });

  expect(await acceptInvite(firm, token)).toMatchObject({ id: invitee.id });
});

test('an invite whose mail failed can be sent again', async ({ server, project, manager }) => {
  const invite = createInvite(project);
  failNextMail(server);

  await expect(manager.api.inviteUser(invite)).rejects.toMatchObject({ code: 'mail_failed' });

  expect(await manager.api.inviteUser(invite)).toMatchObject({ status: 'invited' });
});

test('does not resend to a user who has a password', async ({ manager, worker }) => {
  await expect(manager.api.resendInvite(worker.user.id)).rejects.toMatchObject({
    code: 'not_invited',
  });
});

test('refuses an email that is in use, whatever its case', async ({ project, manager, worker }) => {
  const invite = { ...createInvite(project), email: worker.user.email.toUpperCase() };
  await expect(manager.api.inviteUser(invite)).rejects.toMatchObject({ code: 'email_in_use' });
});

test("an invite to another firm's project creates no user", async ({ manager, otherFirm }) => {
  await expect(manager.api.inviteUser(createInvite(otherFirm.project))).rejects.toMatchObject({
    code: 'not_found',
  });
  expect(await manager.api.listUsers()).toMatchObject([manager.user]);
});

test('deactivating an invited user cancels the link', async ({ server, firm, manager }) => {
  const { invitee, token } = await sendInvite(server, firm);
  await manager.api.setUserActive(invitee.id, false);
  await expect(acceptInvite(firm, token)).rejects.toMatchObject({ code: 'link_expired' });
});
