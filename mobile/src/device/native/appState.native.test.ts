import { expect, test } from '@jest/globals';
import { AppState } from 'react-native';
import { appState } from './appState';

test.each([
  ['active', [true]],
  ['background', [false]],
  ['inactive', []],
])('the %s status emits %j', (status, expectedValues) => {
  const values = [];
  appState.watchForeground((isForeground) => values.push(isForeground));
  const [, emitStatus] = AppState.addEventListener.mock.calls[0];
  emitStatus(status);
  expect(values).toEqual(expectedValues);
});
