import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createMeter, createReading, TIME_ZONE } from '../../../test/support/waterFixtures';
import { findNextMeter, summarizeMeters } from './meterSummary';

const TODAY = { month: '2026-06', dayOfMonth: 15 };

/** `valuesByLabel` maps each meter's label to its dial values by day of June. */
function summarizeSite(valuesByLabel) {
  const meters = Object.keys(valuesByLabel).map((label) =>
    createMeter({ id: randomUUID(), label }),
  );
  const readings = meters.flatMap((meter) =>
    Object.entries(valuesByLabel[meter.label]).map(([day, value]) =>
      createReading(Number(day), value, { meterId: meter.id }),
    ),
  );
  return summarizeMeters(meters, readings, TODAY, TIME_ZONE);
}

function listLabels(summaries) {
  return summaries.map((summary) => summary.meter.label);
}

function findNextLabel(valuesByLabel, currentLabel) {
  const summaries = summarizeSite(valuesByLabel);
  const current = summaries.find((summary) => summary.meter.label === currentLabel);
  return findNextMeter(summaries, current?.meter.id)?.label;
}

describe('summarizeMeters', () => {
  test('sorts worst first', () => {
    const summaries = summarizeSite({
      within: { 8: 0, 15: 5600 },
      unread: {},
      withinWithLeak: { 1: 0, 8: 700, 15: 3500 },
      atRisk: { 8: 0, 15: 6650 },
      runningHigh: { 1: 0, 10: 1000, 15: 10_000 },
      over: { 8: 0, 15: 8400 },
      wellOver: { 8: 0, 15: 12_000 },
    });
    expect(listLabels(summaries)).toEqual([
      'wellOver',
      'over',
      'runningHigh',
      'withinWithLeak',
      'atRisk',
      'unread',
      'within',
    ]);
  });

  test('sorts equal meters by the numbers in their labels', () => {
    expect(listLabels(summarizeSite({ M10: {}, M2: {} }))).toEqual(['M2', 'M10']);
  });

  test("does not show last month's status", () => {
    const [summary] = summarizeSite({ A: { [-7]: 0, 0: 50_000 } });
    expect(summary).toMatchObject({ forecast: null, badge: { label: 'No reading this month' } });
  });

  test("marks the meters read since midnight in the project's time zone", () => {
    const summaries = summarizeSite({ lastNight: { 14.6: 0 }, thisMorning: { 14.7: 0 } });
    expect(listLabels(summaries.filter((summary) => summary.isReadToday))).toEqual(['thisMorning']);
  });
});

describe('a repeated summary', () => {
  const meter = createMeter();
  const reading = createReading(15, 0);

  function getSummary(readings, today = TODAY) {
    return summarizeMeters([meter], readings, today, TIME_ZONE)[0];
  }

  test("is reused after another meter's reading", () => {
    const otherReading = createReading(15, 0, { meterId: randomUUID() });
    expect(getSummary([reading])).toBe(getSummary([reading, otherReading]));
  });

  test('follows a corrected reading', () => {
    getSummary([reading]);
    expect(getSummary([{ ...reading, value: 5 }]).readings).toMatchObject([{ value: 5 }]);
  });

  test('follows the date', () => {
    getSummary([reading]);
    expect(getSummary([reading], { ...TODAY, dayOfMonth: 16 }).isReadToday).toBe(false);
  });
});

describe('findNextMeter', () => {
  test('starts where the previous round started', () => {
    expect(findNextLabel({ A: { 8.2: 0 }, B: { 8.1: 0 }, C: {} })).toBe('B');
  });

  test('follows the previous round from the current meter', () => {
    expect(findNextLabel({ A: { 8.1: 0 }, B: { 8.2: 0, 15: 1 }, C: { 8.3: 0 } }, 'B')).toBe('C');
  });

  test('continues after the last meter read today, past one that was skipped', () => {
    expect(findNextLabel({ A: { 8.1: 0 }, B: { 8.2: 0, 15: 1 }, C: { 8.3: 0 } })).toBe('C');
  });

  test('wraps around to the meters that were skipped', () => {
    expect(findNextLabel({ A: { 8.1: 0 }, B: { 8.2: 0, 15: 1 } }, 'B')).toBe('A');
  });

  test('finds none when every meter was read today', () => {
    expect(findNextLabel({ A: { 15: 0 }, B: { 15: 0 } }, 'B')).toBeUndefined();
  });
});
