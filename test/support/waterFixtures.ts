import { meterSchema, readingSchema } from '@swardline/core';
import { randomUUID } from 'node:crypto';

export const TIME_ZONE = 'America/Los_Angeles';

const METER_ID = randomUUID();
const RECORD_FIELDS = { projectId: randomUUID(), updatedAt: '2026-06-01T00:00:00.000Z' };

/** Returns 9 am in TIME_ZONE on `dayOfJune` 2026. Day 0 is 31 May, and a fraction adds hours. */
export function getJuneTimestamp(dayOfJune) {
  return new Date(Date.UTC(2026, 5, 0, 16) + dayOfJune * 86_400_000).toISOString();
}

export function createMeter(overrides = {}) {
  return meterSchema.parse({
    ...RECORD_FIELDS,
    id: METER_ID,
    label: 'North lawn',
    unit: 'gallons',
    multiplier: 1,
    budgets: [{ month: '2026-06', volume: 30_000 }],
    ...overrides,
  });
}

export function createReading(dayOfJune, value, overrides = {}) {
  return readingSchema.parse({
    ...RECORD_FIELDS,
    id: randomUUID(),
    meterId: METER_ID,
    value,
    readAt: getJuneTimestamp(dayOfJune),
    ...overrides,
  });
}

/** Each row holds the arguments of `createReading`. */
export function createReadings(...rows) {
  return rows.map((row) => createReading(...row));
}
