import { expect, test } from '../support/fixtures';
import { tapButton } from '../support/phone';

test('the GPS runs once on the map and stops when the project is closed', async ({ phone }) => {
  const getWatchCount = () => phone.evaluate(() => window.simulator.getUsage().gpsWatchCount);
  await expect.poll(getWatchCount).toBe(1);
  await tapButton(phone, 'Back');
  await expect.poll(getWatchCount).toBe(0);
});
