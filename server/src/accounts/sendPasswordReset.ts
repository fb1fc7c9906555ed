import type { AppContext } from '../context';
import type { Database } from '../db/database';
import { createPasswordLink, getPasswordLinkUrl, LINK_LIFETIMES } from './passwordLinks';

/** Bounds the mail that an anonymous caller can send to one user. */
export const MAX_OPEN_RESET_LINKS = 5;

async function createResetToken(transaction: Database, email: string, now: Date) {
  const user = await transaction
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .where('active', '=', true)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!user) {
    return null;
  }
  const openLinks = await transaction
    .selectFrom('passwordLinks')
    .select('tokenHash')
    .where('userId', '=', user.id)
    .where('purpose', '=', 'reset')
    .where('expiresAt', '>', now)
    .execute();
  return openLinks.length < MAX_OPEN_RESET_LINKS
    ? createPasswordLink(transaction, user.id, 'reset', now)
    : null;
}

/** Does nothing for an unknown or deactivated email. */
export async function sendPasswordReset(
  { db, clock, mailer, publicUrl }: AppContext,
  email: string,
): Promise<void> {
  const token = await db
    .transaction()
    .execute((transaction) => createResetToken(transaction, email, clock.now()));
  if (token === null) {
    return;
  }
  await mailer.sendMail({
    to: email,
    subject: 'Reset your Swardline password',
    text: [
      'Choose a new Swardline password here:',
      getPasswordLinkUrl(publicUrl, token),
      `The link works once and expires in ${LINK_LIFETIMES.reset.label}.`,
      'If you did not ask for this, ignore this email. Your password stays the same.',
    ].join('\n\n'),
  });
}
