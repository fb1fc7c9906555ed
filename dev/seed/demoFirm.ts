import { createApiClient, type ApiClient, type ProjectInput } from '@swardline/core';
import { createFirm } from '@swardline/server/accounts/createFirm';
import { createUser } from '@swardline/server/accounts/users';
import type { Database } from '@swardline/server/db/database';
import { createMemoryTokenStore } from '../memoryTokenStore';
import { DEMO_PASSWORD, DEMO_USERS } from './demoLogins';

export type DemoClients = Record<'manager' | 'arborist' | 'waterManager', ApiClient>;

export async function hasDemoFirm(db: Database): Promise<boolean> {
  const manager = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', DEMO_USERS.manager.email)
    .executeTakeFirst();
  return manager !== undefined;
}

export async function createDemoFirm(db: Database): Promise<void> {
  const { manager, ...fieldWorkers } = DEMO_USERS;
  const { firmId } = await createFirm(db, {
    name: 'Greenbelt Landscape Management',
    manager: { email: manager.email, displayName: manager.displayName, password: DEMO_PASSWORD },
  });
  for (const { email, displayName, role } of Object.values(fieldWorkers)) {
    await createUser(db, { firmId, email, displayName, role, password: DEMO_PASSWORD });
  }
}

export async function signInDemoUsers(baseUrl: string): Promise<DemoClients> {
  async function signIn({ email }: { email: string }) {
    const api = createApiClient({ baseUrl, tokenStore: createMemoryTokenStore() });
    await api.login({ email, password: DEMO_PASSWORD });
    return api;
  }

  return {
    manager: await signIn(DEMO_USERS.manager),
    arborist: await signIn(DEMO_USERS.arborist),
    waterManager: await signIn(DEMO_USERS.waterManager),
  };
}

/** Creates a project with all three users as members, and returns its id. */
export async function createProjectWithMembers(
  { manager, arborist, waterManager }: DemoClients,
  input: ProjectInput,
): Promise<string> {
  const project = await manager.createProject(input);
  for (const api of [arborist, waterManager]) {
    const user = await api.getCurrentUser();
    await manager.addMember(project.id, user.id);
  }
  return project.id;
}
