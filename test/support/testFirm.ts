import { randomUUID } from 'node:crypto';
import { createApiClient, type ProjectInput, type Role, type User } from '@swardline/core';
import { createFirm } from '@swardline/server/accounts/createFirm';
import { createUser } from '@swardline/server/accounts/users';
import type { Database } from '@swardline/server/db/database';
import { addMember } from '@swardline/server/projects/members';
import { createMemoryTokenStore } from '../../dev/memoryTokenStore';

export const TEST_PASSWORD = 'coast live oak 42';

export const TEST_PROJECT: ProjectInput = {
  name: 'Oak Creek Campus',
  customerName: 'Oak Creek Partners',
  waterDistrict: 'Irvine Ranch',
  timeZone: 'America/Los_Angeles',
};

interface Server {
  db: Database;
  url: string;
}

interface UserOptions {
  role?: Role;
  displayName?: string;
  /** Defaults to the firm's first project. */
  projectIds?: string[];
}

export type TestFirm = Awaited<ReturnType<typeof createTestFirm>>;

export function createUniqueEmail(): string {
  return `user-${randomUUID().slice(0, 13)}@example.com`;
}

async function signIn(server: Server, user: User) {
  const credentials = { email: user.email, password: TEST_PASSWORD };
  const api = createApiClient({ baseUrl: server.url, tokenStore: createMemoryTokenStore() });
  return { user, credentials, api, session: await api.login(credentials) };
}

/** Creates a firm with a signed-in manager and one empty project. */
export async function createTestFirm(server: Server) {
  const firstUser = await createFirm(server.db, {
    name: 'Greenbelt Landscapes',
    manager: { email: createUniqueEmail(), displayName: 'Morgan Reyes', password: TEST_PASSWORD },
  });
  const manager = await signIn(server, firstUser);
  const project = await manager.api.createProject(TEST_PROJECT);

  /** Adds a signed-in user. */
  async function addUser({
    role = 'field',
    displayName = 'Sam Ortiz',
    projectIds = [project.id],
  }: UserOptions = {}) {
    const user = await createUser(server.db, {
      firmId: firstUser.firmId,
      email: createUniqueEmail(),
      displayName,
      role,
      password: TEST_PASSWORD,
    });
    await Promise.all(projectIds.map((projectId) => addMember(server.db, projectId, user.id)));
    return signIn(server, user);
  }

  return { manager, project, addUser };
}
