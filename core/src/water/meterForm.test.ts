import { describe, expect, test } from 'vitest';
import { createMeter } from '../../../test/support/waterFixtures';
import { getBudgetPage, getLastYearBudgets, getRepeatedBudgets } from './budgets';
import { describeScaleChanges, getMeterFormValues, meterFormSchema } from './meterForm';

const CURRENT_MONTH = '2026-06';

function parseForm(values, meter = createMeter()) {
  return meterFormSchema.safeParse({ ...getMeterFormValues(meter, CURRENT_MONTH), ...values });
}

describe('meter form schema', () => {
  test('keeps a zero budget and drops a blank one', () => {
    expect(parseForm({ budgets: { '2026-07': ' ', '2026-08': '0' } }).data.budgets).toEqual([
      { month: '2026-08', volume: 0 },
    ]);
  });

  test.each(['gallons', 'cubic_feet'])('reads the comma of 30,000 %s as thousands', (unit) => {
    expect(parseForm({ unit, budgets: { '2026-06': '30,000' } }).data.budgets).toEqual([
      { month: '2026-06', volume: 30_000 },
    ]);
  });

  test('keeps budgets that are older than the editable months', () => {
    const budgets = [{ month: '2015-01', volume: 12.5 }];
    expect(parseForm({}, createMeter({ budgets })).data.budgets).toEqual(budgets);
  });

  test.each([
    [{ label: ' ' }, ['label']],
    [{ multiplier: '' }, ['multiplier']],
    [{ multiplier: '0' }, ['multiplier']],
    [{ budgets: { '2026-06': '-1' } }, ['budgets', '2026-06']],
    [{ unit: 'm3', budgets: { '2026-06': '30,000' } }, ['budgets', '2026-06']],
  ])('rejects %j at its field', (values, path) => {
    expect(parseForm(values).error.issues).toMatchObject([{ path }]);
  });
});

describe('budget helpers', () => {
  const page = getBudgetPage(CURRENT_MONTH, 0);

  test('repeats a budget through the last month of the page', () => {
    expect(getRepeatedBudgets({ '2027-03': '40' }, page, '2027-03')).toEqual({
      '2027-04': '40',
      '2027-05': '40',
    });
  });

  test('copies only the months that had a budget last year', () => {
    expect(getLastYearBudgets({ '2025-06': '40', '2025-07': '', '2026-01': '0' }, page)).toEqual({
      '2026-06': '40',
      '2027-01': '0',
    });
  });
});

describe('describeScaleChanges', () => {
  test.each([
    [{ unit: 'gallons', multiplier: '1.0' }, null],
    [{ unit: 'hcf', multiplier: '1' }, expect.stringContaining('100 gal becomes 100 HCF')],
    [{ unit: 'gallons', multiplier: '10' }, expect.stringContaining('100 gal becomes 1,000 gal')],
  ])('describes the effect of %j', (values, expected) => {
    expect(describeScaleChanges(createMeter(), values)).toEqual(expected);
  });
});
