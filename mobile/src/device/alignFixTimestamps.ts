import type { Fix } from '@swardline/core';
import type { Ports } from './ports';

/** Allows for delivery jitter. */
const DELAY_TOLERANCE_MS = 1500;
/** A repeated cached fix ages past DELAY_TOLERANCE_MS within this time, and live fixes do not. */
const MIN_STABLE_DURATION_MS = 3000;

type LocationPorts = Pick<Ports, 'location' | 'backgroundLocation'>;

/**
 * Converts fix timestamps to the device clock. Android can stamp fixes with satellite time, so on
 * a phone whose clock is a few seconds fast every fix would look stale. A delay between stamp and
 * delivery that stays constant is that clock difference.
 */
export function alignFixTimestamps({
  location,
  backgroundLocation,
  clock,
}: LocationPorts & Pick<Ports, 'clock'>): LocationPorts {
  let offsetMs = 0;
  let stableDelay: { delayMs: number; startMs: number } | null = null;

  function updateOffset(fix: Fix) {
    const nowMs = clock.getTimeMs();
    const delayMs = nowMs - fix.timestampMs;
    if (!stableDelay || Math.abs(delayMs - stableDelay.delayMs) > DELAY_TOLERANCE_MS) {
      stableDelay = { delayMs, startMs: nowMs };
    }
    const isStable = nowMs - stableDelay.startMs >= MIN_STABLE_DURATION_MS;
    if (isStable && Math.abs(delayMs - offsetMs) > DELAY_TOLERANCE_MS) offsetMs = delayMs;
  }

  function alignFix(fix: Fix): Fix {
    return { ...fix, timestampMs: fix.timestampMs + offsetMs };
  }

  return {
    location: {
      ...location,
      watchFixes: (listener) =>
        location.watchFixes((fix) => {
          updateOffset(fix);
          listener(alignFix(fix));
        }),
    },
    backgroundLocation: {
      ...backgroundLocation,
      readFixes: async (userId) => (await backgroundLocation.readFixes(userId)).map(alignFix),
      deleteFixes: (userId, throughTimestampMs) =>
        backgroundLocation.deleteFixes(userId, throughTimestampMs - offsetMs),
    },
  };
}
