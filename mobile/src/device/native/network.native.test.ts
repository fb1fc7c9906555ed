import { expect, jest, test } from '@jest/globals';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { network } from './network';

jest.mock('expo-network');
jest.useFakeTimers();

function startWatch() {
  const states = [];
  network.watchConnectivity((isOnline) => states.push(isOnline));
  const [emitState] = addNetworkStateListener.mock.calls[0];
  return { states, emitState };
}

test('the watch reports the current state and then only changes', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  const { states, emitState } = startWatch();
  await jest.runAllTimersAsync();
  emitState({ isConnected: true });
  emitState({ isConnected: true });
  expect(states).toEqual([false, true]);
});

test('a slow initial query does not replace a newer event', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  const { states, emitState } = startWatch();
  emitState({ isConnected: true });
  await jest.runAllTimersAsync();
  expect(states).toEqual([true]);
});

test('an unknown state counts as online', async () => {
  getNetworkStateAsync.mockRejectedValue(new Error('unavailable'));
  const { states } = startWatch();
  await jest.runAllTimersAsync();
  expect(states).toEqual([true]);
});
