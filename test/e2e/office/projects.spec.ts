import { clickButton, expect, expectToast, fillFields, getHeading, test } from './officeFixtures';

test('a new project joins its customer, whatever the case of the name', async ({
  openOffice,
  firm,
}) => {
  const page = await openOffice('projects');

  await clickButton(page, 'New project');
  await fillFields(page, { 'Project name': 'West Annex', Customer: ' oak creek partners ' });
  await clickButton(page, 'Save project');

  const customer = page.getByRole('region', { name: 'Oak Creek Partners', exact: true });
  await expect(customer.getByRole('link')).toHaveText([firm.project.name, 'West Annex']);
});

test('editing a project saves its water district and time zone', async ({ openOffice, firm }) => {
  const page = await openOffice('projects');

  await clickButton(page, `Edit ${firm.project.name}`);
  await page.getByLabel('Water district').fill('Tucson Water');
  await page.getByLabel('Time zone').selectOption('America/Phoenix');
  await clickButton(page, 'Save project');

  await expectToast(page, 'Project saved');
  expect(await firm.manager.api.listProjects()).toMatchObject([
    { waterDistrict: 'Tucson Water', timeZone: 'America/Phoenix' },
  ]);
});

test('a double click on Save creates one project', async ({ openOffice, firm }) => {
  const page = await openOffice('projects');
  await clickButton(page, 'New project');
  await fillFields(page, { 'Project name': 'West Annex', Customer: 'Acme' });

  await page.getByRole('button', { name: 'Save project' }).dblclick();

  await expectToast(page, 'Project saved');
  expect(await firm.manager.api.listProjects()).toHaveLength(2);
});

test('pressing Escape repeatedly never discards typed text', async ({ openOffice }) => {
  const page = await openOffice('projects');
  await clickButton(page, 'New project');
  await fillFields(page, { 'Project name': 'West Annex' });

  for (const isQuestionExpected of [true, false, true, false]) {
    await page.keyboard.press('Escape');
    await expect(getHeading(page, 'Discard your changes?')).toBeVisible({
      visible: isQuestionExpected,
    });
  }

  await expect(page.getByRole('textbox', { name: 'Project name' })).toHaveValue('West Annex');
});

test('a failed load recovers with Retry', async ({ openOffice, firm, urls }) => {
  const page = await openOffice('projects');
  await page.route(`${urls.serverUrl}/projects`, (route) => route.abort());
  await page.reload();
  await expect(getHeading(page, 'Could not load projects')).toBeVisible();

  await page.unrouteAll();
  await clickButton(page, 'Retry');

  await expect(page.getByRole('link', { name: firm.project.name })).toBeVisible();
});

test('an unknown project shows the not-found page', async ({ openOffice }) => {
  const page = await openOffice(`projects/${crypto.randomUUID()}/map`);

  await expect(getHeading(page, 'There is nothing at this address')).toBeVisible();
});

test('a page whose script cannot be fetched says so beside the side bar', async ({
  openProjectPage,
}) => {
  const page = await openProjectPage('export');
  await expect(getHeading(page, 'Export')).toBeVisible();

  await page.context().setOffline(true);
  await page.getByRole('link', { name: 'Meters' }).click();

  await expect(getHeading(page, 'This page could not be opened')).toBeVisible();
  await expect(page.getByRole('navigation')).toBeVisible();
});
