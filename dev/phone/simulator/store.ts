import type { Unsubscribe } from '@swardline/mobile/src/device/ports';
import {
  DEFAULT_SIMULATOR_STATE,
  SIMULATOR_STORAGE_KEY,
  type DeviceUsage,
  type SimulatorState,
} from './state';

const listeners = new Set<() => void>();

let state: SimulatorState = {
  ...DEFAULT_SIMULATOR_STATE,
  ...JSON.parse(localStorage.getItem(SIMULATOR_STORAGE_KEY) ?? '{}'),
};
let usage: DeviceUsage = { gpsWatchCount: 0, wakeLockCount: 0 };

function notifyListeners() {
  for (const listener of [...listeners]) listener();
}

export function subscribe(listener: () => void): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function getState(): SimulatorState {
  return state;
}

export function updateState(changes: Partial<SimulatorState>) {
  state = { ...state, ...changes };
  localStorage.setItem(SIMULATOR_STORAGE_KEY, JSON.stringify(state));
  notifyListeners();
}

/** Calls `listener` each time the value of `key` changes. */
export function watchStateValue<Key extends keyof SimulatorState>(
  key: Key,
  listener: (value: SimulatorState[Key]) => void,
): Unsubscribe {
  let previousValue = state[key];
  return subscribe(() => {
    if (state[key] === previousValue) return;
    previousValue = state[key];
    listener(previousValue);
  });
}

export function getUsage(): DeviceUsage {
  return usage;
}

export function addUsage(key: keyof DeviceUsage, delta: number) {
  usage = { ...usage, [key]: usage[key] + delta };
  notifyListeners();
}

export function getTimeMs(): number {
  return Date.now() + state.clockOffsetMs;
}

export async function requestPermission<
  Key extends 'locationAccess' | 'backgroundPermission' | 'cameraPermission',
>(key: Key): Promise<SimulatorState[Key]> {
  if (state[key] === 'undetermined') updateState({ [key]: 'granted' });
  return state[key];
}
