import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createLocationStore } from './locationStore';

const FIX = { lat: 1, lng: 2, accuracyM: 4, timestampMs: 1000 };

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function createSubscribedStore(access = 'granted') {
  const device = { access, watchListeners: [], setForeground: null };
  const store = createLocationStore({
    location: {
      getAccess: async () => device.access,
      watchFixes(listener) {
        device.watchListeners.push(listener);
        return () => device.watchListeners.pop();
      },
    },
    appState: {
      watchForeground(listener) {
        device.setForeground = listener;
        return () => {};
      },
    },
  });
  const unsubscribe = store.subscribeToFix(() => {});
  await vi.advanceTimersByTimeAsync(0);
  return { device, store, unsubscribe };
}

test('subscribers share one GPS watch', async () => {
  const { device, store } = await createSubscribedStore();
  store.subscribeToFix(() => {});
  expect(device.watchListeners).toHaveLength(1);
});

test('the watch stops with the last subscriber', async () => {
  const { device, unsubscribe } = await createSubscribedStore();
  unsubscribe();
  expect(device.watchListeners).toHaveLength(0);
  expect(vi.getTimerCount()).toBe(0);
});

test('the watch runs only in the foreground', async () => {
  const { device } = await createSubscribedStore();
  device.setForeground(false);
  expect(device.watchListeners).toHaveLength(0);
  device.setForeground(true);
  expect(device.watchListeners).toHaveLength(1);
});

test('the watch starts when the user returns from granting access', async () => {
  const { device } = await createSubscribedStore('denied');
  expect(device.watchListeners).toHaveLength(0);
  device.access = 'granted';
  device.setForeground(true);
  await vi.advanceTimersByTimeAsync(0);
  expect(device.watchListeners).toHaveLength(1);
});

test('switching location off without leaving the app clears the fix', async () => {
  const { device, store } = await createSubscribedStore();
  device.watchListeners.forEach((listener) => listener(FIX));
  expect(store.getFix()).toEqual(FIX);
  device.access = 'disabled';
  await vi.advanceTimersToNextTimerAsync();
  expect(store.getFix()).toBeNull();
});
