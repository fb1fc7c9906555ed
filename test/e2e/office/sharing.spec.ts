import { expectAccessible } from '../support/accessibility';
import {
  clickButton,
  clickCenterFeature,
  clickDialogButton,
  expect,
  expectToast,
  getHeading,
  getRow,
  OAK,
  test,
} from './officeFixtures';

const PHONE_BROWSER = { viewport: { width: 390, height: 844 }, hasTouch: true };

test('a copied link shows the project to someone with no account', async ({
  openProjectPage,
  openPage,
  records,
  firm,
}) => {
  await records.add('asset', [OAK]);
  const office = await openProjectPage('share-links');
  await office.context().grantPermissions(['clipboard-read', 'clipboard-write']);

  await clickButton(office, 'Create link');
  await clickButton(office, 'Copy');
  await expectToast(office, 'Link copied');
  const viewer = await openPage(await office.evaluate(() => navigator.clipboard.readText()));

  await expect(getHeading(viewer, firm.project.name)).toBeVisible();
  await expect(getRow(viewer, 'T-0001')).toContainText('Quercus agrifolia');
});

test('a revoked link shows "Link revoked"', async ({ openProjectPage, openPage, firm }) => {
  const { url } = await firm.manager.api.createShareLink(firm.project.id);
  const viewer = await openPage(url);
  await expect(getHeading(viewer, firm.project.name)).toBeVisible();
  const office = await openProjectPage('share-links');

  await clickButton(office, 'Revoke');
  await clickDialogButton(office, 'Revoke');
  await expect(getRow(office, url)).toContainText('Revoked');
  await viewer.reload();

  await expect(getHeading(viewer, 'Link revoked')).toBeVisible();
});

test('an open viewer shows "Link revoked" when its tab is shown again', async ({
  openPage,
  firm,
}) => {
  const { id, url } = await firm.manager.api.createShareLink(firm.project.id);
  const viewer = await openPage(url);
  await expect(getHeading(viewer, firm.project.name)).toBeVisible();
  await viewer.waitForLoadState('networkidle');

  await firm.manager.api.revokeShareLink(id);
  await viewer.locator('body').dispatchEvent('visibilitychange');

  await expect(getHeading(viewer, 'Link revoked')).toBeVisible();
});

test('an unknown link shows "Link revoked"', async ({ openPage }) => {
  const viewer = await openPage('/s/unknown');

  await expect(getHeading(viewer, 'Link revoked')).toBeVisible();
});

test('a shared asset shows its attributes, without notes or editing', async ({
  openPage,
  records,
  firm,
}) => {
  await records.add('asset', [{ ...OAK, notes: 'Gate code 4471' }]);
  const viewer = await openPage((await firm.manager.api.createShareLink(firm.project.id)).url);

  await clickCenterFeature(viewer);

  const panel = viewer.getByRole('region', { name: 'T-0001' });
  await expect(panel).toContainText('18 in');
  await expect(panel).not.toContainText('Gate code');
  await expect(panel.getByRole('button')).toHaveAccessibleName('Back');
});

test('the viewer fits a phone screen and is accessible', async ({ openPage, records, firm }) => {
  await records.add('asset', [OAK]);
  const { url } = await firm.manager.api.createShareLink(firm.project.id);

  const viewer = await openPage(url, PHONE_BROWSER);

  await expect(viewer.getByRole('application')).toBeInViewport({ ratio: 1 });
  await expect(getRow(viewer, 'T-0001')).toBeInViewport({ ratio: 1 });
  await expectAccessible(viewer);
});

test('the viewer loads every page of a large project', async ({ openPage, records, firm }) => {
  await records.add('asset', Array(5001).fill(OAK));

  const viewer = await openPage((await firm.manager.api.createShareLink(firm.project.id)).url);

  await expect(viewer.getByText('5,001 assets')).toBeVisible();
});
