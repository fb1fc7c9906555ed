import { buffer, text } from 'node:stream/consumers';
import { TEST_PROJECT } from '../../support/testFirm';
import {
  clickButton,
  clickDialogButton,
  expect,
  expectToast,
  getHeading,
  getRow,
  OAK,
  test,
} from './officeFixtures';

async function chooseDocument(page, name, content) {
  await clickButton(page, 'Upload document');
  await page.getByLabel('File').setInputFiles({ name, mimeType: '', buffer: Buffer.from(content) });
}

async function downloadWithButton(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, name)]);
  return download;
}

test('an uploaded document is listed with its title, type and size', async ({
  openProjectPage,
}) => {
  const page = await openProjectPage('documents');

  await chooseDocument(page, 'Valve list v1.2.csv', 'V-1,drip');
  await clickButton(page, 'Upload');

  await expect(getRow(page, 'Valve list v1.2').getByRole('cell')).toContainText([
    'Valve list v1.2',
    'CSV',
    '1 kB',
  ]);
});

test('a customer document reaches the customer’s other project', async ({
  openProjectPage,
  firm,
}) => {
  const otherProject = await firm.manager.api.createProject({
    ...TEST_PROJECT,
    name: 'West Annex',
  });
  const page = await openProjectPage('documents');

  await chooseDocument(page, 'Contract.txt', 'Terms');
  await page.getByLabel('Share with').selectOption('customer');
  await clickButton(page, 'Upload');

  await expectToast(page, 'Document uploaded');
  expect(await firm.manager.api.listDocuments(otherProject.id)).toMatchObject([
    { title: 'Contract' },
  ]);
});

test('an empty file is refused at the field', async ({ openProjectPage }) => {
  const page = await openProjectPage('documents');

  await chooseDocument(page, 'Plan.pdf', '');
  await clickButton(page, 'Upload');

  await expect(page.getByRole('alert')).toHaveText('This file is empty');
});

test('an HTML document is downloaded instead of opened', async ({ openProjectPage }) => {
  const page = await openProjectPage('documents');
  await chooseDocument(page, 'Report.html', '<h1>Report</h1>');
  await clickButton(page, 'Upload');

  const download = await downloadWithButton(page, 'Download Report');

  expect(download.suggestedFilename()).toBe('Report.html');
  expect(await text(await download.createReadStream())).toBe('<h1>Report</h1>');
});

test('a deleted document leaves the list', async ({ openProjectPage }) => {
  const page = await openProjectPage('documents');
  await chooseDocument(page, 'Contract.txt', 'Terms');
  await clickButton(page, 'Upload');

  await clickButton(page, 'Delete Contract');
  await clickDialogButton(page, 'Delete');

  await expect(getHeading(page, 'No documents yet')).toBeVisible();
});

for (const { button, extension, entryName } of [
  { button: 'Download spreadsheet', extension: 'xlsx', entryName: 'xl/workbook.xml' },
  { button: 'Download Shapefile', extension: 'zip', entryName: 'trees.shp' },
]) {
  test(`${button} saves a .${extension} file named after the project`, async ({
    openProjectPage,
    records,
    firm,
  }) => {
    await records.add('asset', [OAK]);
    const page = await openProjectPage('export');

    const download = await downloadWithButton(page, button);

    expect(download.suggestedFilename()).toMatch(
      new RegExp(`^${firm.project.name} [\\d-]+\\.${extension}$`),
    );
    expect((await buffer(await download.createReadStream())).includes(entryName)).toBe(true);
  });
}
