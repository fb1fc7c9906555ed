import contentDisposition from 'content-disposition';
import { expect } from 'vitest';
import { injectRequest, test } from '../../../test/support/serverFixtures';
import { TEST_PROJECT } from '../../../test/support/testFirm';

test('the file name is the project name without unsafe characters', async ({ server, manager }) => {
  const { id } = await manager.api.createProject({ ...TEST_PROJECT, name: 'Peña "A/B" 公園' });
  const response = await injectRequest(server, manager, {
    url: `/projects/${id}/export?format=xlsx`,
  });
  const { parameters } = contentDisposition.parse(response.headers['content-disposition']);
  expect(parameters.filename).toBe('Peña -A-B- 公園.xlsx');
});

test('an unknown format is refused', async ({ manager, project }) => {
  await expect(manager.api.downloadExport(project.id, 'csv')).rejects.toMatchObject({
    status: 400,
  });
});
