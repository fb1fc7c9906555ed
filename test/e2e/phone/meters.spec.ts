import { DEMO_SITE_POSITION } from '../../../dev/phone/simulator/state';
import { pushRecords } from '../../../dev/seed/pushRecords';
import { expectAccessible } from '../support/accessibility';
import { expect } from '../support/fixtures';
import { tapMapMarker } from '../support/map';
import {
  getButton,
  getHeading,
  getText,
  getTextbox,
  tapButton,
  tapDialogButton,
} from '../support/phone';
import { getReadingInput, submitReading, test } from './meterSteps';

const OVER_BUDGET_READINGS = { 1: 0, 8: 9600 };

async function openMeterForm(phone) {
  await tapButton(phone, /^North lawn/);
  await tapButton(phone, 'Edit meter');
  await expect(getHeading(phone, 'Edit meter')).toBeVisible();
}

test('the first reading of a new meter is a baseline', async ({ openMeters }) => {
  const phone = await openMeters([]);
  await expect(getText(phone, 'No meters yet')).toBeVisible();
  await tapButton(phone, 'Add meter');
  await getTextbox(phone, 'Label').fill('Pool lawn');
  await getTextbox(phone, 'Jun 2026 (gal)').fill('30000');
  await tapButton(phone, 'Save meter');
  await tapButton(phone, 'New reading');
  await submitReading(phone, '100000');

  await expect(getHeading(phone, 'Baseline saved. Read again in a few days.')).toBeVisible();
});

test('lists meters worst first, with the status of this month only', async ({ openMeters }) => {
  const phone = await openMeters([
    { label: 'Zone A', readings: { 1: 0, 9.9: 5000 } },
    { label: 'Zone B', readings: { [-20]: 0, [-5]: 90_000 } },
    { label: 'Zone C', readings: OVER_BUDGET_READINGS },
  ]);

  await expect(getButton(phone, /^Zone/)).toHaveText([
    /Zone C9,600 · 2 days agoOver$/,
    /Zone B.*No reading this month$/,
    /Zone A.*Within.*Read today$/,
  ]);
  await expectAccessible(phone);
});

test('a round takes two taps a meter, in the order of the previous round', async ({
  openMeters,
}) => {
  const route = ['Gate', 'Clubhouse', 'Pool'];
  const phone = await openMeters(
    route.map((label, index) => ({ label, readings: { [3 + index / 100]: 0 } })),
  );

  for (const label of route) {
    await tapButton(phone, /^(Start round|Next meter)$/);
    await expect(getHeading(phone, label)).toBeVisible();
    await expect(getReadingInput(phone)).toBeFocused();
    await phone.keyboard.type('5600');
    await tapButton(phone, 'Save reading');
  }
  await tapButton(phone, 'All meters');

  await expect(getText(phone, '3 of 3')).toBeVisible();
  await expect(getText(phone, 'Unsaved reading')).toBeHidden();
});

test('the history shows the use, author and leak note of an interval', async ({ openMeters }) => {
  const phone = await openMeters([{ readings: { 1: 0, 14: 8400, 21: 18_900 } }], { dayOfJune: 22 });
  await tapButton(phone, /^North lawn/);

  await expect(getButton(phone, /^18,900/)).toContainText(
    /1,500 gal a day.*Morgan Reyes.*Check for a leak/,
  );
  await expectAccessible(phone);
});

test('setting a budget from the card turns it into advice', async ({ openMeters }) => {
  const phone = await openMeters([{ budget: null, readings: OVER_BUDGET_READINGS }]);
  await tapButton(phone, /^North lawn/);
  await expect(getHeading(phone, 'No budget set')).toBeVisible();
  await tapButton(phone, 'Set a budget');
  await getTextbox(phone, 'Jun 2026').fill('30000');
  await tapButton(phone, 'Save meter');

  await expect(getHeading(phone, 'Reduce station run times by 17%')).toBeVisible();
});

test.describe('meter form', () => {
  test('links a map asset, which then opens the meter', async ({ openMeters, firm }) => {
    await pushRecords(firm.manager.api, firm.project.id, 'asset', [
      { ...DEMO_SITE_POSITION, type: 'meter', label: 'M-0001', placeMethod: 'tap' },
    ]);
    const phone = await openMeters([{ readings: OVER_BUDGET_READINGS }]);
    await openMeterForm(phone);
    await phone.getByRole('radio', { name: 'M-0001' }).tap();
    await tapButton(phone, 'Save meter');
    await tapButton(phone, 'Show on map');
    await tapMapMarker(phone, /M-0001/);
    await tapButton(phone, 'Readings and budget');

    await expect(getHeading(phone, 'Reduce station run times by 17%')).toBeVisible();
  });

  test('repeats a budget for the next months', async ({ openMeters }) => {
    const phone = await openMeters([{ budget: 30_000 }]);
    await openMeterForm(phone);
    await tapButton(phone, 'Same for the next months');

    await expect(getTextbox(phone, 'May 2027')).toHaveValue('30000');
    await expectAccessible(phone);
  });

  test("copies last year's budgets", async ({ openMeters }) => {
    const phone = await openMeters([{ budgets: [{ month: '2025-08', volume: 41_000 }] }]);
    await openMeterForm(phone);
    await tapButton(phone, 'Copy last year');

    await expect(getTextbox(phone, 'Aug 2026')).toHaveValue('41000');
  });

  test('says what a new multiplier does to past readings', async ({ openMeters }) => {
    const phone = await openMeters([{ readings: OVER_BUDGET_READINGS }]);
    await openMeterForm(phone);
    await getTextbox(phone, 'Multiplier').fill('10');

    await expect(getText(phone, '100 gal becomes 1,000 gal')).toBeVisible();
  });

  test('offers a field worker no way to delete', async ({ openMeters }) => {
    const phone = await openMeters([{}]);
    await openMeterForm(phone);

    await expect(getButton(phone, 'Delete meter')).toBeHidden();
  });

  test('lets a manager delete the meter', async ({ openMeters, firm }) => {
    const phone = await openMeters([{}], { account: firm.manager });
    await openMeterForm(phone);
    await tapButton(phone, 'Delete meter');
    await tapDialogButton(phone, 'Delete');

    await expect(getText(phone, 'No meters yet')).toBeVisible();
  });
});
