import { expect } from 'vitest';
import { FAULTS } from '../../../test/fakes/interceptableServer';
import { test } from '../../../test/fakes/phoneTest';
import { DOCUMENTS_VALUE, downloadDocument, getDocumentPath } from './documents';

async function addCachedDocument(phone, server) {
  const document = server.media.addDocument(phone.projectId, 'plan.pdf', 'plan content');
  await phone.syncNow();
  await downloadDocument(phone.project, document, () => {});
  return document;
}

test('a downloaded document is listed and available offline', async ({ phone, server }) => {
  await addCachedDocument(phone, server);
  server.setInterceptor(FAULTS.lostRequest);
  await phone.restartApp();
  const [document] = phone.project.values.getValue(DOCUMENTS_VALUE);
  await downloadDocument(phone.project, document, () => {});
  expect(String(phone.files.contents.get(getDocumentPath(phone.project, document)))).toBe(
    'plan content',
  );
});

test('the cached file of a deleted document is removed', async ({ phone, server }) => {
  await addCachedDocument(phone, server);
  server.media.documents = [];
  await phone.launchApp();
  await phone.syncNow();
  expect(phone.files.contents.size).toBe(0);
});

test.for([
  ['Plan #2 (50%).pdf', 'Plan__2__50__.pdf'],
  ['../../photos/a.jpg', '_._.._photos_a.jpg'],
  ['..', '_.'],
  ['', 'document'],
])('the file name "%s" is cached as "%s"', ([fileName, expectedName], { phone }) => {
  const path = getDocumentPath(phone.project, { id: 'id', fileName });
  expect(path.split('/documents/id/')[1]).toBe(expectedName);
});
