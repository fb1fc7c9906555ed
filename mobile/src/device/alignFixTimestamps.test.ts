import { isFixFresh } from '@swardline/core';
import { expect, test } from 'vitest';
import { createLimitedStorage } from '../../../dev/phone/ports/limitedStorage';
import { alignFixTimestamps } from './alignFixTimestamps';
import { createFixBuffer } from './fixBuffer';

const START_MS = 1_000_000;
const FIX_COUNT = 10;
const END_MS = START_MS + FIX_COUNT * 1000;

function createFix(timestampMs) {
  return { lat: 33.68, lng: -117.82, accuracyM: 4, timestampMs };
}

/** Delivers one fix a second until END_MS, stamped by `getTimestampMs(deviceTimeMs)`. */
function deliverFixes(getTimestampMs) {
  let deviceTimeMs = START_MS;
  let emitFix;
  const fixBuffer = createFixBuffer(createLimitedStorage(new Map()));
  const ports = alignFixTimestamps({
    clock: { getTimeMs: () => deviceTimeMs },
    location: { watchFixes: (listener) => (emitFix = listener) },
    backgroundLocation: fixBuffer,
  });
  const fixes = [];
  ports.location.watchFixes((fix) => fixes.push(fix));
  while (deviceTimeMs < END_MS) {
    deviceTimeMs += 1000;
    emitFix(createFix(getTimestampMs(deviceTimeMs)));
  }
  return { ports, fixes, fixBuffer };
}

test('live fixes become fresh on a phone whose clock is a minute fast', () => {
  const { fixes } = deliverFixes((deviceTimeMs) => deviceTimeMs - 60_000);
  expect(fixes.at(-1).timestampMs).toBe(END_MS);
});

test('live fixes are not in the future on a phone whose clock is a minute slow', () => {
  const { fixes } = deliverFixes((deviceTimeMs) => deviceTimeMs + 60_000);
  expect(fixes.at(-1).timestampMs).toBe(END_MS);
});

test('a repeated cached fix stays stale', () => {
  const { fixes } = deliverFixes(() => START_MS - 60_000);
  expect(isFixFresh(fixes.at(-1), END_MS)).toBe(false);
});

test('ordinary delivery latency leaves timestamps unchanged', () => {
  const { fixes } = deliverFixes((deviceTimeMs) => deviceTimeMs - 300);
  expect(fixes.at(-1).timestampMs).toBe(END_MS - 300);
});

test('background fixes get the same offset as live fixes', async () => {
  const { ports, fixBuffer } = deliverFixes((deviceTimeMs) => deviceTimeMs - 60_000);
  await fixBuffer.appendFixes('user', [createFix(END_MS - 60_000)]);
  expect(await ports.backgroundLocation.readFixes('user')).toEqual([createFix(END_MS)]);
});

test('deleting through a device time keeps later background fixes', async () => {
  const { ports, fixBuffer } = deliverFixes((deviceTimeMs) => deviceTimeMs - 60_000);
  await fixBuffer.appendFixes('user', [createFix(END_MS - 61_000), createFix(END_MS - 60_000)]);
  await ports.backgroundLocation.deleteFixes('user', END_MS - 1000);
  expect(await ports.backgroundLocation.readFixes('user')).toEqual([createFix(END_MS)]);
});
