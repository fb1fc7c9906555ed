import { expect, test } from 'vitest';
import { canRetryAll, describeSyncStatus } from './describeSyncStatus';

const IDLE_STATUS = { isOnline: true, isRunning: false, progress: null, errorMessage: null };
const FAILED_STATUS = { ...IDLE_STATUS, errorMessage: 'No connection' };

test.each([
  ['offline', { ...IDLE_STATUS, isOnline: false }, 'Nothing to send'],
  ['running', { ...IDLE_STATUS, isRunning: true }, 'Syncing'],
  ['failed', FAILED_STATUS, 'Could not sync'],
  ['finished', IDLE_STATUS, 'All synced'],
])('an empty queue has its own title when the sync is %s', (_name, status, expectedTitle) => {
  expect(describeSyncStatus(status, []).title).toBe(expectedTitle);
});

test("one project's empty queue claims nothing about the other projects", () => {
  expect(describeSyncStatus(IDLE_STATUS, [], true).detail).toBe(
    'The office has all your work on this project.',
  );
});

test('pending items can be retried after a failed run', () => {
  expect(canRetryAll(FAILED_STATUS, [{ state: 'pending' }])).toBe(true);
});

test('Retry all is not offered once the next run makes progress', () => {
  const progress = { phase: 'upload', completedCount: 0, totalCount: 2 };
  expect(canRetryAll({ ...FAILED_STATUS, progress }, [{ state: 'pending' }])).toBe(false);
});
