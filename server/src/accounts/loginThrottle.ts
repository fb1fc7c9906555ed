import type { Database } from '../db/database';
import { HttpError } from '../http/HttpError';
import { hashText } from './tokens';

export const THROTTLE_WINDOW_MINUTES = 15;
/** The lowest limit is for the pair, so that one remote address cannot lock a user out. */
export const MAX_FAILURES = { perEmailAndIp: 10, perEmail: 50, perIp: 500 } as const;

export interface LoginAttempt {
  email: string;
  ipAddress: string;
  now: Date;
}

function getWindowStart(now: Date): Date {
  return new Date(now.getTime() - THROTTLE_WINDOW_MINUTES * 60_000);
}

export async function assertNotThrottled(
  db: Database,
  { email, ipAddress, now }: LoginAttempt,
): Promise<void> {
  const emailHash = hashText(email);
  const failures = await db
    .selectFrom('loginFailures')
    .select(['emailHash', 'ipAddress'])
    .where('failedAt', '>', getWindowStart(now))
    .where((builder) => builder.or({ emailHash, ipAddress }))
    .execute();
  const emailFailures = failures.filter((failure) => failure.emailHash === emailHash);
  const ipFailures = failures.filter((failure) => failure.ipAddress === ipAddress);
  const pairFailures = emailFailures.filter((failure) => failure.ipAddress === ipAddress);
  if (
    pairFailures.length >= MAX_FAILURES.perEmailAndIp ||
    emailFailures.length >= MAX_FAILURES.perEmail ||
    ipFailures.length >= MAX_FAILURES.perIp
  ) {
    throw new HttpError(
      'too_many_attempts',
      `Too many wrong passwords. Try again in ${THROTTLE_WINDOW_MINUTES} minutes.`,
    );
  }
}

export async function recordLoginFailure(
  db: Database,
  { email, ipAddress, now }: LoginAttempt,
): Promise<void> {
  await db
    .insertInto('loginFailures')
    .values({ emailHash: hashText(email), ipAddress, failedAt: now })
    .execute();
  await db.deleteFrom('loginFailures').where('failedAt', '<=', getWindowStart(now)).execute();
}

export async function clearLoginFailures(db: Database, email: string): Promise<void> {
  await db.deleteFrom('loginFailures').where('emailHash', '=', hashText(email)).execute();
}
