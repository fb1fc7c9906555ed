import {
  getBearingDeg,
  getDestination,
  getDistanceM,
  type Fix,
  type LatLng,
} from '@swardline/core';
import type { Unsubscribe } from '@swardline/mobile/src/device/ports';
import { getState, getTimeMs, updateState } from './store';

const FIX_INTERVAL_MS = 1000;
const STEP_LENGTH_M = 1.2;
const STALE_FIX_AGE_MS = 60_000;
const APPROXIMATE_ACCURACY_M = 2000;

const listeners = new Set<(fix: Fix) => void>();

export function subscribeToFixes(listener: (fix: Fix) => void): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function emitFix() {
  const { position, accuracyM, gps, locationAccess } = getState();
  const hasAccess = locationAccess === 'granted' || locationAccess === 'approximate';
  if (gps === 'paused' || !hasAccess) return;
  const fix = {
    lat: position.lat,
    lng: position.lng,
    accuracyM: locationAccess === 'approximate' ? APPROXIMATE_ACCURACY_M : accuracyM,
    timestampMs: getTimeMs() - (gps === 'stale' ? STALE_FIX_AGE_MS : 0),
  };
  for (const listener of [...listeners]) listener(fix);
}

function advanceAlongRoute() {
  const { position, route } = getState();
  const [waypoint, ...laterWaypoints] = route;
  if (!waypoint) return;
  if (getDistanceM(position, waypoint) <= STEP_LENGTH_M) {
    updateState({ position: waypoint, route: laterWaypoints });
  } else {
    const bearingDeg = getBearingDeg(position, waypoint);
    updateState({ position: getDestination(position, bearingDeg, STEP_LENGTH_M) });
  }
}

export async function walkRoute(waypoints: LatLng[]) {
  updateState({ route: waypoints });
  while (getState().route.length > 0) {
    updateState({ clockOffsetMs: getState().clockOffsetMs + FIX_INTERVAL_MS });
    advanceAlongRoute();
    emitFix();
    restartFixTimer();
    // A device delivers each fix in its own task, so React can render between two fixes.
    await new Promise((resolve) => setTimeout(resolve));
  }
}

let fixTimer: number | undefined;

export function restartFixTimer() {
  window.clearInterval(fixTimer);
  fixTimer = window.setInterval(() => {
    advanceAlongRoute();
    emitFix();
  }, FIX_INTERVAL_MS);
}
