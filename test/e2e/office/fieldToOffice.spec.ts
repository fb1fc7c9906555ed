import { execa } from 'execa';
import { createUniqueEmail, TEST_PASSWORD } from '../../support/testFirm';
import { dropTree, takePhotos } from '../phone/assetSteps';
import { waitForMailLink } from '../support/mail';
import { getText, openProject, setSimulator, signIn, tapButton } from '../support/phone';
import {
  clickButton,
  clickCenterFeature,
  expect,
  fillFields,
  getHeading,
  submitOfficeSignIn,
  test,
} from './officeFixtures';

async function runCreateFirm(databaseUrl, { email, password }) {
  await execa('npm', ['run', 'create-firm', '--', '--name', 'Canopy Care', '--email', email], {
    input: password,
    env: { DATABASE_URL: databaseUrl },
  });
}

async function expectImageLoaded(image) {
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
}

test('photos taken offline are visible in the office after the phone reconnects', async ({
  phone,
  openProjectPage,
}) => {
  await setSimulator(phone, { isAirplaneMode: true });
  await dropTree(phone);
  await takePhotos(phone, 3);
  await tapButton(phone, 'Save');
  await expect(getHeading(phone, 'New tree')).toBeHidden();
  await tapButton(phone, 'Back');
  await tapButton(phone, /^Sync/);
  await expect(getText(phone, '4 pending')).toBeVisible();

  await setSimulator(phone, { isAirplaneMode: false });
  await expect(getText(phone, 'All synced')).toBeVisible();

  const office = await openProjectPage('map');
  await clickButton(office, 'T-0001');
  const thumbnails = office.getByRole('region', { name: 'Photos' }).getByRole('img');
  await expect(thumbnails).toHaveCount(3);
  for (const thumbnail of await thumbnails.all()) await expectImageLoaded(thumbnail);
  await clickButton(office, 'Photo 3');
  await expectImageLoaded(office.getByRole('dialog', { name: 'Photo 3 of 3' }).getByRole('img'));
});

test('a new firm invites a worker, whose first tree reaches the office map', async ({
  openPage,
  openPhone,
  urls,
}) => {
  const manager = { email: createUniqueEmail(), password: TEST_PASSWORD };
  const worker = { email: createUniqueEmail(), password: TEST_PASSWORD };
  await runCreateFirm(urls.databaseUrl, manager);

  const office = await openPage('/office/');
  await submitOfficeSignIn(office, manager);
  await clickButton(office, 'New project');
  await fillFields(office, { 'Project name': 'Civic Center', Customer: 'City of Irvine' });
  await clickButton(office, 'Save project');
  await office.getByRole('link', { name: 'Civic Center' }).click();
  await office.getByRole('link', { name: 'Members' }).click();
  await clickButton(office, 'Invite');
  await fillFields(office, { Name: 'Ana Soto', Email: worker.email });
  await clickButton(office, 'Send invite');
  await office.getByRole('link', { name: 'Map' }).click();

  const invitePage = await openPage(await waitForMailLink(urls.inboxUrl, worker.email));
  await fillFields(invitePage, { 'New password': worker.password });
  await clickButton(invitePage, 'Save password');
  await expect(invitePage.getByText('Open the Swardline phone app')).toBeVisible();

  const phone = await openPhone();
  await signIn(phone, worker);
  await openProject(phone, { name: 'Civic Center' });
  await dropTree(phone);
  await tapButton(phone, 'Save');

  await clickCenterFeature(office);
  await expect(office.getByRole('region', { name: 'T-0001' })).toContainText('Ana Soto');
});
