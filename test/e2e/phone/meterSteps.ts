import { expect } from '@playwright/test';
import { pushRecords } from '../../../dev/seed/pushRecords';
import { getJuneTimestamp } from '../../support/waterFixtures';
import { test as baseTest } from '../support/fixtures';
import {
  getHeading,
  getText,
  getTextbox,
  openProject,
  setSimulator,
  signIn,
  tapButton,
  tapDialogButton,
} from '../support/phone';

/** `readings` maps days of June 2026 to dial values. */
async function seedMeter(firm, { readings = {}, budget = 30_000, ...fields }) {
  const { manager, project } = firm;
  const budgets = budget === null ? [] : [{ month: '2026-06', volume: budget }];
  const [meterId] = await pushRecords(manager.api, project.id, 'meter', [
    { label: 'North lawn', unit: 'gallons', multiplier: 1, budgets, ...fields },
  ]);
  const readingFields = Object.entries(readings).map(([day, value]) => ({
    meterId,
    value,
    readAt: getJuneTimestamp(Number(day)),
  }));
  await pushRecords(manager.api, project.id, 'reading', readingFields);
}

export const test = baseTest.extend({
  /**
   * Seeds `meters` and opens their list on a day of June 2026. The phone is offline, because a sync
   * would correct its clock.
   */
  async openMeters({ openPhone, firm, fieldWorker }, provide) {
    await provide(async (meters, { dayOfJune = 10, account = fieldWorker } = {}) => {
      for (const meter of meters) await seedMeter(firm, meter);
      const page = await openPhone();
      await signIn(page, account.credentials);
      await openProject(page, firm.project);
      await tapButton(page, 'Meters');
      await expect(getHeading(page, 'Meters')).toBeVisible();
      await expect(getText(page, 'has not finished downloading')).toBeHidden();
      await tapButton(page, 'Back');

      await setSimulator(page, { isAirplaneMode: true });
      await setSimulator(page, {
        clockOffsetMs: Date.parse(getJuneTimestamp(dayOfJune)) - Date.now(),
      });
      await tapButton(page, 'Meters');
      return page;
    });
  },
});

export function getReadingInput(page) {
  return getTextbox(page, /^Reading/);
}

export async function submitReading(page, valueText) {
  await getReadingInput(page).fill(valueText);
  await tapButton(page, 'Save reading');
}

export async function pickReadingTime(page, localDateTime) {
  await tapButton(page, /^Date and time/);
  await page.getByLabel('Picked date').fill(localDateTime);
  await tapDialogButton(page, 'OK');
}
