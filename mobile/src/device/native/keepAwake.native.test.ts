import { expect, jest, test } from '@jest/globals';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { keepAwake } from './keepAwake';

jest.mock('expo-keep-awake');

test('releasing one wake lock leaves another active', () => {
  const releaseFirstLock = keepAwake.acquireWakeLock();
  keepAwake.acquireWakeLock();
  releaseFirstLock();
  const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
  expect(deactivateKeepAwake).toHaveBeenCalledWith(firstTag);
  expect(deactivateKeepAwake).not.toHaveBeenCalledWith(secondTag);
});
