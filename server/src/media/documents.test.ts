import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { expect } from 'vitest';
import { injectRequest, test } from '../../../test/support/serverFixtures';
import { TEST_PROJECT } from '../../../test/support/testFirm';

const PDF = new File(['%PDF-1.7 plan'], 'Jardín “A”.pdf', { type: 'application/pdf' });

function uploadDocument(
  { manager, project },
  { scope = 'project', title = 'Plan', file = PDF } = {},
) {
  return manager.api.uploadDocument(project.id, { title, scope }, file);
}

async function listStoredFiles(server, { project }) {
  const paths = await readdir(server.mediaDirectory, { recursive: true });
  return paths.filter((path) => path.startsWith(join('documents', project.firmId, '/')));
}

test('a field worker lists an uploaded document', async ({ firm, worker }) => {
  const document = await uploadDocument(firm);
  expect(document).toMatchObject({ fileName: PDF.name, mimeType: PDF.type, sizeBytes: PDF.size });
  expect(await worker.api.listDocuments()).toEqual([document]);
});

test('a field worker downloads a document with its type', async ({ firm, worker }) => {
  const blob = await worker.api.downloadDocument((await uploadDocument(firm)).id);
  expect([blob.type, await blob.text()]).toEqual([PDF.type, await PDF.text()]);
});

test.for(['text/html', 'image/svg+xml', 'application/xhtml+xml'])(
  'sends %s as a sandboxed binary attachment',
  async (type, { server, firm }) => {
    const { id } = await uploadDocument(firm, { file: new File(['<script/>'], 'page', { type }) });
    const { headers } = await injectRequest(server, firm.manager, { url: `/documents/${id}/file` });
    expect(headers).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': expect.stringMatching(/^attachment/),
      'content-security-policy': expect.stringContaining('sandbox'),
      'x-content-type-options': 'nosniff',
    });
  },
);

test("a project document stays out of the customer's other projects", async ({ firm, manager }) => {
  await uploadDocument(firm);
  const otherProject = await manager.api.createProject(TEST_PROJECT);
  expect(await manager.api.listDocuments(otherProject.id)).toEqual([]);
});

test("a customer document reaches a member of the customer's later project", async ({
  firm,
  manager,
}) => {
  const document = await uploadDocument(firm, { scope: 'customer' });
  const customerName = TEST_PROJECT.customerName.toUpperCase();
  const laterProject = await manager.api.createProject({ ...TEST_PROJECT, customerName });
  const member = await firm.addUser({ projectIds: [laterProject.id] });

  expect(await member.api.listDocuments()).toEqual([{ ...document, projectId: laterProject.id }]);
});

test("a customer document does not reach another firm's customer of that name", async ({
  firm,
  otherFirm,
}) => {
  await uploadDocument(firm, { scope: 'customer' });
  expect(await otherFirm.manager.api.listDocuments()).toEqual([]);
});

test('customer documents follow a corrected customer name', async ({ firm, manager }) => {
  const document = await uploadDocument(firm, { scope: 'customer' });
  await manager.api.updateProject(firm.project.id, { ...TEST_PROJECT, customerName: 'Oak LLC' });
  expect(await manager.api.listDocuments()).toEqual([document]);
});

test('customer documents stay with a customer that loses one of its projects', async ({
  firm,
  manager,
}) => {
  await uploadDocument(firm, { scope: 'customer' });
  const remainingProject = await manager.api.createProject(TEST_PROJECT);
  await manager.api.updateProject(firm.project.id, { ...TEST_PROJECT, customerName: 'Oak LLC' });
  expect(await manager.api.listDocuments()).toMatchObject([{ projectId: remainingProject.id }]);
});

test("a reassigned project keeps its documents from the new customer's projects", async ({
  firm,
  manager,
}) => {
  const otherCustomerProject = { ...TEST_PROJECT, customerName: 'Harbor HOA' };
  await uploadDocument(firm, { scope: 'customer' });
  await manager.api.createProject(otherCustomerProject);

  await manager.api.updateProject(firm.project.id, otherCustomerProject);

  expect(await manager.api.listDocuments()).toMatchObject([
    { projectId: firm.project.id, scope: 'project' },
  ]);
});

test('deleting a document removes its row and its file', async ({ server, firm, manager }) => {
  await manager.api.deleteDocument((await uploadDocument(firm)).id);
  expect(await manager.api.listDocuments()).toEqual([]);
  expect(await listStoredFiles(server, firm)).toEqual([]);
});

test.for([
  ['Enter a title', { title: ' ' }],
  ['This file is empty', { file: new File([], 'empty.pdf') }],
])('an upload refused with "%s" leaves no file', async ([message, options], { server, firm }) => {
  await expect(uploadDocument(firm, options)).rejects.toThrow(message);
  expect(await listStoredFiles(server, firm)).toEqual([]);
});

test('an interrupted upload leaves no file', async ({ server, firm }) => {
  const upload = request(`${server.url}/projects/${firm.project.id}/documents`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${firm.manager.session.accessToken}`,
      'content-type': 'multipart/form-data; boundary=boundary',
    },
  });
  const disconnection = new Promise((resolve) => upload.on('error', resolve));
  upload.write(
    '--boundary\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF',
  );
  await expect.poll(() => listStoredFiles(server, firm), { timeout: 30_000 }).toHaveLength(1);

  upload.destroy();
  await disconnection;

  await expect.poll(() => listStoredFiles(server, firm), { timeout: 30_000 }).toEqual([]);
});

test.for([
  ['JSON', 'application/json', '{}'],
  ['a form without a boundary', 'multipart/form-data', 'text'],
  [
    'a form that ends inside its file',
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ntext',
  ],
])('refuses an upload of %s', async ([, contentType, body], { server, firm }) => {
  const url = `/projects/${firm.project.id}/documents`;
  const response = await injectRequest(server, firm.manager, {
    method: 'POST',
    url,
    headers: { 'content-type': contentType },
    body,
  });
  expect(response.json().code).toBe('invalid_request');
});
