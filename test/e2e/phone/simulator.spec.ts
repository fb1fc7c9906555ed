import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { getButton, getText, getTextbox } from '../support/phone';

test("the panel's airplane mode makes the framed app's requests fail", async ({
  openPage,
  urls,
  fieldWorker,
}) => {
  const page = await openPage(urls.phoneUrl);
  await page.getByRole('switch', { name: 'Airplane mode' }).check();
  const app = page.frameLocator('iframe');
  await getTextbox(app, 'Email').fill(fieldWorker.credentials.email);
  await getTextbox(app, 'Password').fill(fieldWorker.credentials.password);
  await getButton(app, 'Sign in').click();
  await expect(getText(app, 'Connect once to sign in')).toBeVisible();
  await expectAccessible(page);
});

test('the simulator state survives a reload', async ({ openPage, urls }) => {
  const page = await openPage(urls.phoneUrl);
  await getTextbox(page, 'Latitude, longitude').fill(' 47.6 -122.3');
  await page.keyboard.press('Enter');
  await expect(getTextbox(page, 'Latitude, longitude')).toHaveValue('47.600000, -122.300000');
  await page.reload();
  await expect(getTextbox(page, 'Latitude, longitude')).toHaveValue('47.600000, -122.300000');
});
