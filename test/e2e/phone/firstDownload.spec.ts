import { expect, test as baseTest } from '../support/fixtures';
import { getMapMarker } from '../support/map';
import { getText, openProject, setSimulator, signIn, tapButton } from '../support/phone';
import { seedAssets } from './assetSteps';

const PULL_URL = '**/sync/pull*';

const test = baseTest.extend({
  /** Shows the map of a project whose download fails. */
  async phone({ openPhone, firm, fieldWorker }, provide) {
    await seedAssets(firm, [{ label: 'T-0001' }]);
    const page = await openPhone();
    await page.route(PULL_URL, (route) => route.fulfill({ status: 503 }));
    await signIn(page, fieldWorker.credentials);
    await openProject(page, firm.project);
    await provide(page);
  },
});

test('the asset list reports a failed download instead of an empty project', async ({ phone }) => {
  await tapButton(phone, 'Assets');

  await expect(getText(phone, '0 assets')).toBeVisible();
  await expect(getText(phone, 'This project has not finished downloading')).toBeVisible();
  await expect(getText(phone, 'No assets yet')).toBeHidden();
});

test('a project opened offline downloads on reconnect', async ({ phone }) => {
  await setSimulator(phone, { isAirplaneMode: true });
  await expect(getText(phone, 'This project downloads when you are back online')).toBeVisible();

  await phone.unroute(PULL_URL);
  await setSimulator(phone, { isAirplaneMode: false });

  await expect(getMapMarker(phone, 'Tree T-0001')).toBeVisible();
});
