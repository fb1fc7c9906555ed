import {
  formatMonth,
  formatVolume,
  getMonthDayCount,
  getMonthRange,
  getProjectDay,
  shiftMonth,
} from '@swardline/core';
import { millisecondsInDay } from 'date-fns/constants';
import { expectAccessible } from '../support/accessibility';
import {
  clickButton,
  clickDialogButton,
  expect,
  fillFields,
  getHeading,
  getRow,
  test as officeTest,
} from './officeFixtures';

/** Long enough to cover the whole of the previous month on any date. */
const INTERVAL_DAY_COUNT = 65;

const test = officeTest.extend({
  async month({ firm }, provide) {
    await provide(getProjectDay(Date.now(), firm.project.timeZone).month);
  },

  /** The dashboard of a meter that uses 1,200 gallons a day on a budget of 1,000. */
  async dashboard({ openProjectPage, records, month }, provide) {
    const nowMs = Date.now();
    const budgets = [{ month, volume: 1000 * getMonthDayCount(month) }];
    const [meterId] = await records.add('meter', [
      { label: 'North lawn', unit: 'gallons', multiplier: 1, budgets },
    ]);
    await records.add('reading', [
      {
        meterId,
        value: 0,
        readAt: new Date(nowMs - INTERVAL_DAY_COUNT * millisecondsInDay).toISOString(),
      },
      { meterId, value: 1200 * INTERVAL_DAY_COUNT, readAt: new Date(nowMs).toISOString() },
    ]);
    await provide(await openProjectPage('meters'));
  },
});

test('shows the recommendation and the readings of a meter', async ({ dashboard }) => {
  await expect(getHeading(dashboard, 'Reduce station run times by 17%')).toBeVisible();
  await expect(getRow(dashboard, '78,000')).toContainText('1,200 gal a day');
  await expectAccessible(dashboard);
});

test("charts the previous month's share of an interval", async ({ dashboard, firm, month }) => {
  const { startMs, endMs } = getMonthRange(shiftMonth(month, -1), firm.project.timeZone);
  const expectedUsage = (1200 * (endMs - startMs)) / millisecondsInDay;
  await dashboard.locator('path[name="Actual"]').last().hover();

  await expect(dashboard.getByRole('region', { name: 'Actual against budget' })).toContainText(
    formatVolume(expectedUsage, 'gallons'),
  );
});

test('a larger budget changes the recommendation', async ({ dashboard, month }) => {
  await clickButton(dashboard, 'Edit meter and budgets');
  await fillFields(dashboard, { [`${formatMonth(month)} (gal)`]: '50000' });
  await expectAccessible(dashboard);
  await clickDialogButton(dashboard, 'Save meter');

  await expect(getHeading(dashboard, 'Within budget')).toBeVisible();
});

test('adds a meter with the same budget for twelve months', async ({
  dashboard,
  records,
  month,
}) => {
  await clickButton(dashboard, 'Add meter');
  await dashboard.getByLabel('Unit', { exact: true }).selectOption('HCF');
  await fillFields(dashboard, { Label: 'Pool', [`${formatMonth(month)} (HCF)`]: '40,5' });
  await clickDialogButton(dashboard, `Same as ${formatMonth(month)} for the next months`);
  await clickDialogButton(dashboard, 'Save meter');

  await expect(getHeading(dashboard, 'Pool')).toBeVisible();
  expect((await records.list('meter')).at(-1)).toMatchObject({
    unit: 'hcf',
    budgets: Array(12).fill({ volume: 40.5 }),
  });
});

test('deleting a reading removes the advice that rested on it', async ({ dashboard }) => {
  await clickButton(dashboard, 'Delete reading 78,000');
  await clickDialogButton(dashboard, 'Delete');

  await expect(dashboard.getByRole('link', { name: 'North lawn' })).toContainText(
    'No reading this month',
  );
});

test('deletes a meter', async ({ dashboard }) => {
  await clickButton(dashboard, 'Delete meter');
  await clickDialogButton(dashboard, 'Delete');

  await expect(getHeading(dashboard, 'No meters yet')).toBeVisible();
});

test('the form keeps its input when someone else deletes the meter', async ({
  dashboard,
  records,
}) => {
  await clickButton(dashboard, 'Edit meter and budgets');
  await fillFields(dashboard, { Label: 'South lawn' });
  const [meter] = await records.list('meter');
  await records.edit('meter', meter, { deleted: true });

  await expect(dashboard.getByText('Someone changed this while you were editing')).toBeVisible();
  await expect(dashboard.getByLabel('Label', { exact: true })).toHaveValue('South lawn');
});
