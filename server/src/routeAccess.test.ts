import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createJpeg } from '../../test/fakes/createJpeg';
import { injectRequest, test } from '../../test/support/serverFixtures';
import { createStamp, createTreeChange, pushAs } from '../../test/support/testChanges';
import { createUniqueEmail, TEST_PROJECT } from '../../test/support/testFirm';

const PDF = new File(['%PDF'], 'plan.pdf');
const OK = '2xx';

const PUBLIC = { signedOut: OK, otherFirm: OK, nonMember: OK, worker: OK, manager: OK };
const ANY_USER = { ...PUBLIC, signedOut: 401 };
const ANY_MANAGER = { ...ANY_USER, worker: 403 };
const FIRM_MANAGER = { ...ANY_MANAGER, otherFirm: 404 };
const MEMBER = { ...ANY_USER, otherFirm: 404, nonMember: 404 };
const MEMBER_MANAGER = { ...MEMBER, worker: 403 };
/** The rows send a wrong link token, for which no sign-in is a substitute. */
const LINK_HOLDER = { signedOut: 410, otherFirm: 410, nonMember: 410, worker: 410, manager: 410 };

/** Each row is the route, the status for each caller, and a function that gives body and query. */
const ROUTES = [
  ['GET /health', PUBLIC],
  ['GET /map-config', PUBLIC],
  ['GET /shared/:token', PUBLIC],
  ['POST /auth/login', PUBLIC, ({ colleague }) => ({ body: colleague.credentials })],
  ['POST /auth/refresh', PUBLIC, ({ colleague }) => ({ body: colleague.session })],
  ['POST /auth/logout', PUBLIC, ({ colleague }) => ({ body: colleague.session })],
  ['POST /auth/forgot-password', PUBLIC, () => ({ body: { email: createUniqueEmail() } })],
  ['POST /auth/check-password-link', LINK_HOLDER, () => ({ body: { token: 'wrong' } })],
  [
    'POST /auth/set-password',
    LINK_HOLDER,
    ({ colleague }) => ({ body: { ...colleague.credentials, token: 'wrong' } }),
  ],
  ['GET /me', ANY_USER],
  ['GET /species', ANY_USER],
  ['GET /users', ANY_MANAGER],
  ['POST /users', ANY_MANAGER, () => ({ body: createInvite() })],
  ['PATCH /users/:id', FIRM_MANAGER, () => ({ body: { active: false } })],
  ['POST /users/:id/resend-invite', FIRM_MANAGER],
  ['GET /projects', ANY_USER],
  ['POST /projects', ANY_MANAGER, () => ({ body: TEST_PROJECT })],
  ['PUT /projects/:id', MEMBER_MANAGER, () => ({ body: TEST_PROJECT })],
  ['GET /projects/:id/members', MEMBER_MANAGER],
  ['PUT /projects/:id/members/:userId', MEMBER_MANAGER],
  ['DELETE /projects/:id/members/:userId', MEMBER_MANAGER],
  ['GET /projects/:id/export', MEMBER_MANAGER, () => ({ query: { format: 'shapefile' } })],
  // A push checks access for each change, which pushValidation.test.ts covers.
  ['POST /sync/push', ANY_USER, () => ({ body: { changes: [] } })],
  ['GET /sync/pull', MEMBER, ({ projectId }) => ({ query: { projectId } })],
  ['GET /projects/:id/sync-log', MEMBER],
  ['POST /photos', MEMBER, ({ photo, jpeg }) => ({ body: createForm({ ...photo, file: jpeg }) })],
  ['GET /photos/:id/file', MEMBER],
  ['GET /documents', MEMBER, ({ projectId }) => ({ query: { projectId } })],
  ['GET /documents/:id/file', MEMBER],
  [
    'POST /projects/:id/documents',
    MEMBER_MANAGER,
    () => ({ body: createForm({ file: PDF, title: 'Plan' }) }),
  ],
  ['DELETE /documents/:id', MEMBER_MANAGER],
  ['GET /projects/:id/share-links', MEMBER_MANAGER],
  ['POST /projects/:id/share-links', MEMBER_MANAGER],
  ['DELETE /share-links/:id', MEMBER_MANAGER],
];

function createInvite() {
  return { email: createUniqueEmail(), displayName: 'Ana Lee', role: 'field' };
}

function createForm(fields) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  return form;
}

/** Creates one of everything that a route can name. */
async function createResources({ manager, project, addUser }) {
  const { api } = manager;
  const tree = createTreeChange(project);
  const photo = { id: randomUUID(), assetId: tree.record.id, takenAt: createStamp(0) };
  const jpeg = new Blob([await createJpeg()]);
  await pushAs(manager, tree);
  await api.uploadPhoto(photo, jpeg);
  const invitee = await api.inviteUser(createInvite());
  const document = await api.uploadDocument(project.id, { title: 'Plan' }, PDF);
  const link = await api.createShareLink(project.id);

  function fillPath(pattern) {
    return pattern
      .replace('/projects/:id', `/projects/${project.id}`)
      .replace('/users/:id', `/users/${invitee.id}`)
      .replace('/photos/:id', `/photos/${photo.id}`)
      .replace('/documents/:id', `/documents/${document.id}`)
      .replace('/share-links/:id', `/share-links/${link.id}`)
      .replace(':userId', invitee.id)
      .replace(':token', link.token);
  }
  return { projectId: project.id, colleague: await addUser(), photo, jpeg, fillPath };
}

test('every route has a row', ({ server }) => {
  const routes = server.routes.filter((route) => !route.startsWith('HEAD '));
  expect(routes.sort()).toEqual(ROUTES.map(([route]) => route).sort());
});

describe.each(ROUTES)('%s', (route, expectedStatuses, createOptions) => {
  test('admits only the callers in its row', async ({ server, firm, otherFirm, worker }) => {
    const resources = await createResources(firm);
    const [method, pattern] = route.split(' ');
    const callers = {
      signedOut: null,
      otherFirm: otherFirm.manager,
      nonMember: await firm.addUser({ role: 'manager', projectIds: [] }),
      worker,
      manager: firm.manager,
    };

    const statuses = {};
    for (const [name, account] of Object.entries(callers)) {
      const options = { method, url: resources.fillPath(pattern), ...createOptions?.(resources) };
      const { statusCode } = await injectRequest(server, account, options);
      statuses[name] = statusCode < 300 ? OK : statusCode;
    }

    expect(statuses).toEqual(expectedStatuses);
  });
});
