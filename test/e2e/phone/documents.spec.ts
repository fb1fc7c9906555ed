import { readFile } from 'node:fs/promises';
import { createPdf } from '../../../dev/seed/createPdf';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { getText, restartApp, setSimulator, tapButton } from '../support/phone';

const TITLE = 'Planting plan';

/** Uploads a PDF as the manager, lists it on `phone`, and returns its bytes. */
async function publishDocument(phone, { manager, project }) {
  const file = await createPdf('plan.pdf', [TITLE]);
  await manager.api.uploadDocument(project.id, { title: TITLE, scope: 'project' }, file);
  await restartApp(phone, project);
  await tapButton(phone, 'Documents');
  await expect(getText(phone, TITLE)).toBeVisible();
  return Buffer.from(await file.arrayBuffer());
}

/** The preview's opener passes a file to the browser as a download. */
async function openDocument(phone) {
  const [download] = await Promise.all([
    phone.waitForEvent('download'),
    phone.getByRole('button', { name: TITLE }).tap(),
  ]);
  return readFile(await download.path());
}

test('a project without documents says where they come from', async ({ phone }) => {
  await tapButton(phone, 'Documents');
  await expect(getText(phone, 'that your office uploads appear here')).toBeVisible();
});

test('a document is listed with its type and size', async ({ phone, firm }) => {
  await publishDocument(phone, firm);
  await expect(getText(phone, 'PDF · 1 kB')).toBeVisible();
  await expectAccessible(phone);
});

test('a document that was opened once opens offline after a restart', async ({ phone, firm }) => {
  const expectedBytes = await publishDocument(phone, firm);
  await openDocument(phone);

  await setSimulator(phone, { isAirplaneMode: true });
  await restartApp(phone, firm.project);
  await tapButton(phone, 'Documents');

  expect(await openDocument(phone)).toEqual(expectedBytes);
});

test('opening an uncached document offline shows an error', async ({ phone, firm }) => {
  await publishDocument(phone, firm);
  await setSimulator(phone, { isAirplaneMode: true });
  await phone.getByRole('button', { name: TITLE }).tap();
  await expect(phone.getByRole('alert')).toContainText('Could not download');
});
