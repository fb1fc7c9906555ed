import { expectAccessible } from '../support/accessibility';
import { expect } from '../support/fixtures';
import {
  getButton,
  getHeading,
  getText,
  getTextbox,
  restartApp,
  setSimulator,
  tapButton,
  tapDialogButton,
} from '../support/phone';
import { expectServerRecords } from './assetSteps';
import { getReadingInput, pickReadingTime, submitReading, test as meterTest } from './meterSteps';

const REDUCE_BY_17 = 'Reduce station run times by 17%';
const HCF_METER = { unit: 'hcf', budget: 40, readings: { 1: 4500 } };

const test = meterTest.extend({
  async openReadingForm({ openMeters }, provide) {
    await provide(async (meter) => {
      const phone = await openMeters([meter]);
      await tapButton(phone, 'Read North lawn');
      return phone;
    });
  },
});

async function takeDialPhoto(phone) {
  await tapButton(phone, 'Take photo');
  await tapButton(phone, 'Shutter');
  await expect(getButton(phone, 'Photo 1, New')).toBeVisible();
}

test('12,000 of 30,000 gallons used by day 10 advises a cut of 17%', async ({
  openReadingForm,
}) => {
  const phone = await openReadingForm({ readings: { 1: 100_000 } });
  await submitReading(phone, '112000');

  await expect(getHeading(phone, REDUCE_BY_17)).toBeVisible();
  await expect(getText(phone, /^Over$/)).toBeVisible();
  await expectAccessible(phone);
});

test('shows the implied daily use while typing', async ({ openReadingForm }) => {
  const phone = await openReadingForm(HCF_METER);
  await getReadingInput(phone).fill('4518');

  await expect(getText(phone, 'in 9 days, or 2 HCF a day')).toBeVisible();
  await expectAccessible(phone);
});

test('a reading of ten digits is not clipped', async ({ openReadingForm }) => {
  const phone = await openReadingForm({ readings: { 1: 123_456_230.5 } });
  await getReadingInput(phone).fill('123456340.5');

  const clippedWidthPx = await getReadingInput(phone).evaluate(
    (input) => input.scrollWidth - input.clientWidth,
  );
  expect(clippedWidthPx).toBe(0);
});

test('an offline reading syncs with its recommendation and dial photo', async ({
  openReadingForm,
  firm,
}) => {
  const phone = await openReadingForm(HCF_METER);
  await takeDialPhoto(phone);
  await submitReading(phone, '4516');
  await expect(getHeading(phone, REDUCE_BY_17)).toBeVisible();
  await setSimulator(phone, { isAirplaneMode: false });

  await expectServerRecords(firm, 'photo', [{ readingId: expect.any(String) }]);
  await expectServerRecords(firm, 'reading', [
    { value: 4500 },
    { value: 4516, photoId: expect.any(String), recommendation: { status: 'over', adjustPct: 17 } },
  ]);
});

test('a typed reading and its photo survive a kill', async ({ openReadingForm, firm }) => {
  const phone = await openReadingForm(HCF_METER);
  await getReadingInput(phone).fill('4516');
  await takeDialPhoto(phone);

  await restartApp(phone, firm.project);
  await tapButton(phone, 'Meters');
  await expect(getText(phone, 'Unsaved reading')).toBeVisible();
  await tapButton(phone, 'Read North lawn');

  await expect(getReadingInput(phone)).toHaveValue('4516');
  await expect(getButton(phone, 'Photo 1, New')).toBeVisible();
});

test('a correction that a kill interrupted is marked in the history', async ({
  openMeters,
  firm,
}) => {
  const phone = await openMeters([HCF_METER]);
  await tapButton(phone, /^North lawn/);
  await tapButton(phone, /^4,500/);
  await getReadingInput(phone).fill('4501');
  await takeDialPhoto(phone);

  await restartApp(phone, firm.project);
  await tapButton(phone, 'Meters');
  await tapButton(phone, /^North lawn/);
  await expect(getText(phone, 'Unsaved correction')).toBeVisible();
});

test('a failed save keeps the reading for another try', async ({ openReadingForm }) => {
  const phone = await openReadingForm(HCF_METER);
  await setSimulator(phone, { isDiskFull: true });
  await submitReading(phone, '4516');
  await expect(phone.getByRole('alert')).toContainText('storage');

  await setSimulator(phone, { isDiskFull: false });
  await tapButton(phone, 'Save reading');
  await expect(getHeading(phone, REDUCE_BY_17)).toBeVisible();
});

test('a double tap on Save stores one reading', async ({ openReadingForm }) => {
  const phone = await openReadingForm(HCF_METER);
  await getReadingInput(phone).fill('4516');
  await getButton(phone, 'Save reading').evaluate((button) => {
    button.click();
    button.click();
  });
  await tapButton(phone, 'All meters');
  await tapButton(phone, /^North lawn/);

  await expect(getButton(phone, /^4,516/)).toHaveCount(1);
});

test('leaving an unchanged correction asks nothing', async ({ openMeters }) => {
  const phone = await openMeters([HCF_METER]);
  await tapButton(phone, /^North lawn/);
  await tapButton(phone, /^4,500/);
  await expect(getReadingInput(phone)).toHaveValue('4500');
  await tapButton(phone, 'Back');

  await expect(getHeading(phone, 'Meter')).toBeVisible();
});

test('a discarded reading does not come back', async ({ openReadingForm }) => {
  const phone = await openReadingForm(HCF_METER);
  await getReadingInput(phone).fill('4516');
  await tapButton(phone, 'Back');
  await tapDialogButton(phone, 'Discard');
  await tapButton(phone, 'Read North lawn');

  await expect(getReadingInput(phone)).toHaveValue('');
});

test.describe('refuses at the field', () => {
  for (const [description, valueText, message] of [
    ['a negative value', '-5', 'A reading cannot be negative'],
    ['an ambiguous comma', '4,516', 'could mean 4516 or 4.516'],
  ]) {
    test(description, async ({ openReadingForm }) => {
      const phone = await openReadingForm(HCF_METER);
      await submitReading(phone, valueText);
      await expect(phone.getByRole('alert')).toContainText(message);
    });
  }

  test('a future date', async ({ openReadingForm }) => {
    const phone = await openReadingForm(HCF_METER);
    await pickReadingTime(phone, '2026-06-10T18:00');
    await submitReading(phone, '4516');
    await expect(phone.getByRole('alert')).toHaveText('The date cannot be in the future');
  });
});

test.describe('a slipped digit', () => {
  test('is questioned, and correcting it later mends the advice', async ({ openReadingForm }) => {
    const phone = await openReadingForm(HCF_METER);
    await submitReading(phone, '4561');
    await expect(getHeading(phone, 'Is 4,561 right?')).toBeVisible();
    await tapDialogButton(phone, 'Save anyway');
    await expect(getHeading(phone, 'Reduce station run times by 78%')).toBeVisible();

    await tapButton(phone, 'All meters');
    await tapButton(phone, /^North lawn/);
    await tapButton(phone, /^4,561/);
    await submitReading(phone, '4516');
    await expect(getHeading(phone, REDUCE_BY_17)).toBeVisible();
  });

  test('can be retyped at once after Change it', async ({ openReadingForm }) => {
    const phone = await openReadingForm(HCF_METER);
    await submitReading(phone, '4561');
    await tapDialogButton(phone, 'Change it');

    await expect(getReadingInput(phone)).toBeFocused();
  });

  test('stops affecting the advice once its reading is deleted', async ({ openMeters }) => {
    const phone = await openMeters([{ ...HCF_METER, readings: { 1: 4500, 10: 4516, 12: 4591 } }], {
      dayOfJune: 13,
    });
    await tapButton(phone, /^North lawn/);
    await tapButton(phone, /^4,591/);
    await tapButton(phone, 'Delete reading');
    await tapDialogButton(phone, 'Delete');

    await expect(getHeading(phone, REDUCE_BY_17)).toBeVisible();
  });

  test('in a back-dated reading is caught by the later reading', async ({ openReadingForm }) => {
    const phone = await openReadingForm({ ...HCF_METER, readings: { 1: 4500, 8: 4514 } });
    await pickReadingTime(phone, '2026-06-07T09:00');
    await submitReading(phone, '4521');

    await expect(phone.getByRole('dialog')).toContainText(
      'from 4,521 on 7 June to 4,514 on 8 June',
    );
  });
});

test.describe('a lower reading', () => {
  const METER_NEAR_ROLLOVER = { unit: 'hcf', budget: 50, readings: { 1: 9990 } };

  test('asks whether the meter rolled over or was replaced', async ({ openReadingForm }) => {
    const phone = await openReadingForm(METER_NEAR_ROLLOVER);
    await submitReading(phone, '0012');

    await expect(getHeading(phone, 'Meter rollover or replacement?')).toBeVisible();
    await expectAccessible(phone);
  });

  test('counts the wrap of a rollover', async ({ openReadingForm }) => {
    const phone = await openReadingForm(METER_NEAR_ROLLOVER);
    await submitReading(phone, '0012');
    await tapDialogButton(phone, 'Rollover: 22 HCF used');

    await expect(getHeading(phone, 'Reduce station run times by 24%')).toBeVisible();
  });

  test('counts the use on both meters of a replacement', async ({ openReadingForm }) => {
    const phone = await openReadingForm(HCF_METER);
    await submitReading(phone, '7');
    await tapDialogButton(phone, 'Replacement');
    await getTextbox(phone, 'Old meter’s final reading').fill('4510');
    await getTextbox(phone, 'New meter’s start').fill('1');
    await tapButton(phone, 'Save reading');

    await expect(getHeading(phone, REDUCE_BY_17)).toBeVisible();
  });

  test('can be saved after correcting a typo in the previous reading', async ({
    openReadingForm,
  }) => {
    const phone = await openReadingForm({ ...HCF_METER, readings: { 1: 5400 } });
    await submitReading(phone, '4516');
    await tapDialogButton(phone, 'Correct the previous reading');
    await expect(getReadingInput(phone)).toHaveValue('5400');
    await submitReading(phone, '4500');
    await expect(getReadingInput(phone)).toHaveValue('4516');
    await tapButton(phone, 'Save reading');

    await expect(getHeading(phone, REDUCE_BY_17)).toBeVisible();
  });
});
