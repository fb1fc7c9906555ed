import { expect, test } from 'vitest';
import { createLimitedStorage } from '../../../dev/phone/ports/limitedStorage';
import { createFixBuffer } from './fixBuffer';

function createFix(timestampMs) {
  return { lat: 33.6846, lng: -117.8265, accuracyM: 4, timestampMs };
}

function createBuffer(values = new Map()) {
  return createFixBuffer(createLimitedStorage(values));
}

test('fixes survive a restart', async () => {
  const values = new Map();
  await createBuffer(values).appendFixes('ana', [createFix(1000)]);
  expect(await createBuffer(values).readFixes('ana')).toEqual([createFix(1000)]);
});

test("a user cannot read another user's fixes", async () => {
  const buffer = createBuffer();
  await buffer.appendFixes('anabel', [createFix(1000)]);
  expect(await buffer.readFixes('ana')).toEqual([]);
});

test('a fix that arrives during a delete is kept', async () => {
  const buffer = createBuffer();
  await buffer.appendFixes('ana', [createFix(1000), createFix(2000)]);
  await Promise.all([
    buffer.deleteFixes('ana', 1000),
    buffer.appendFixes('ana', [createFix(3000)]),
  ]);
  expect(await buffer.readFixes('ana')).toEqual([createFix(2000), createFix(3000)]);
});

test('deleting every fix leaves no key', async () => {
  const values = new Map();
  const buffer = createBuffer(values);
  await buffer.appendFixes('ana', [createFix(1000)]);
  await buffer.deleteFixes('ana', Infinity);
  expect(values.size).toBe(0);
});

test('an hour of fixes never writes a value of more than 10 kB', async () => {
  const values = new Map();
  const buffer = createBuffer(values);
  for (let second = 0; second < 3600; second += 1) {
    await buffer.appendFixes('ana', [createFix(second * 1000)]);
  }
  expect(Math.max(...[...values.values()].map((value) => value.length))).toBeLessThan(10_000);
});
