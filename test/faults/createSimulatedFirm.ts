import { hash } from '@node-rs/argon2';
import type { Role } from '@swardline/core';
import { createUser } from '@swardline/server/accounts/users';
import type { Database } from '@swardline/server/db/database';
import { addMember } from '@swardline/server/projects/members';
import {
  createTestFirm,
  createUniqueEmail,
  TEST_PASSWORD,
  TEST_PROJECT,
} from '../support/testFirm';

/** At the default cost, verifying passwords would dominate the simulation's run time. */
const LOW_COST_PASSWORD_HASH = await hash(TEST_PASSWORD, { memoryCost: 8, timeCost: 1 });

export type Account = Awaited<ReturnType<typeof createSimulatedFirm>>['accounts'][number];

/** Creates two projects, an office manager who is never removed, and one account for each phone. */
export async function createSimulatedFirm(db: Database, url: string) {
  const { manager: office, project } = await createTestFirm({ db, url });
  const projectIds = [project.id, (await office.api.createProject(TEST_PROJECT)).id];

  async function createAccount(role: Role) {
    const email = createUniqueEmail();
    const user = await createUser(db, {
      firmId: project.firmId,
      email,
      displayName: 'Sam Ortiz',
      role,
    });
    await db
      .updateTable('users')
      .set({ passwordHash: LOW_COST_PASSWORD_HASH })
      .where('id', '=', user.id)
      .execute();
    for (const projectId of projectIds) await addMember(db, projectId, user.id);
    return { user, credentials: { email, password: TEST_PASSWORD } };
  }

  const accounts = await Promise.all(['manager', 'field', 'field'].map(createAccount));
  return { office, projectIds, accounts };
}
