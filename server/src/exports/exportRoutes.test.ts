import contentDisposition from 'content-disposition';
import { afterAll, expect, test } from 'vitest';
import { createTestFirm, TEST_PROJECT } from '../../../test/support/testFirm';
import { startTestServer } from '../../../test/support/testServer';

const server = await startTestServer();
const { manager, project } = await createTestFirm(server);
afterAll(() => server.stop());

test('the file is named after the project, without path or quote characters', async () => {
  const { id } = await manager.api.createProject({ ...TEST_PROJECT, name: 'Peña "A/B" 公園' });
  const response = await fetch(`${server.url}/projects/${id}/export?format=xlsx`, {
    headers: { authorization: `Bearer ${manager.session.accessToken}` },
  });
  const { parameters } = contentDisposition.parse(response.headers.get('content-disposition'));
  expect(parameters.filename).toBe('Peña -A-B- 公園.xlsx');
});

test('an unknown format is refused', async () => {
  await expect(manager.api.downloadExport(project.id, 'csv')).rejects.toMatchObject({
    status: 400,
  });
});
