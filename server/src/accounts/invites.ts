import type { FirmUser, InviteRequest, User } from '@swardline/core';
import type { AppContext } from '../context';
import { HttpError } from '../http/HttpError';
import { authorizeProject } from '../projects/authorization';
import { addMember } from '../projects/members';
import { createPasswordLink, getPasswordLinkUrl, LINK_LIFETIMES } from './passwordLinks';
import { hashText } from './tokens';
import { createUser, getFirmUser } from './users';

async function sendInvite(
  { db, clock, mailer, publicUrl }: AppContext,
  inviter: User,
  invitee: User,
): Promise<void> {
  const firm = await db
    .selectFrom('firms')
    .select('name')
    .where('id', '=', inviter.firmId)
    .executeTakeFirstOrThrow();
  const token = await createPasswordLink(db, invitee.id, 'invite', clock.now());
  const signInTarget =
    invitee.role === 'manager' ? `${publicUrl}/office/` : 'the Swardline phone app';
  try {
    await mailer.sendMail({
      to: invitee.email,
      subject: `Join ${firm.name} on Swardline`,
      text: [
        `Hello ${invitee.displayName},`,
        `${inviter.displayName} has invited you to ${firm.name} on Swardline. Choose your password here:`,
        getPasswordLinkUrl(publicUrl, token),
        `The link works once and expires in ${LINK_LIFETIMES.invite.label}.`,
        `Then sign in to ${signInTarget} as ${invitee.email}.`,
      ].join('\n\n'),
    });
  } catch (cause) {
    const message = `The invite to ${invitee.email} could not be sent. Check the address and try again.`;
    throw new HttpError('mail_failed', message, { cause });
  }
  // Earlier links stay valid until the mail server has accepted their replacement.
  await db
    .deleteFrom('passwordLinks')
    .where('userId', '=', invitee.id)
    .where('tokenHash', '!=', hashText(token))
    .execute();
}

/** Leaves no user behind when the mail fails, so the same request can be sent again. */
export async function inviteUser(
  context: AppContext,
  inviter: User,
  { projectIds, ...details }: InviteRequest,
): Promise<FirmUser> {
  const { db } = context;
  const invitee = await db.transaction().execute(async (transaction) => {
    const user = await createUser(transaction, { ...details, firmId: inviter.firmId });
    for (const projectId of projectIds) {
      await authorizeProject(transaction, inviter, projectId);
      await addMember(transaction, projectId, user.id);
    }
    return user;
  });
  try {
    await sendInvite(context, inviter, invitee);
  } catch (error) {
    await db.deleteFrom('users').where('id', '=', invitee.id).execute();
    throw error;
  }
  return { ...invitee, status: 'invited' };
}

export async function resendInvite(
  context: AppContext,
  inviter: User,
  userId: string,
): Promise<void> {
  const invitee = await getFirmUser(context.db, inviter.firmId, userId);
  if (invitee.status !== 'invited') {
    throw new HttpError('not_invited', `${invitee.displayName} has no open invite.`);
  }
  await sendInvite(context, inviter, invitee);
}
