import { expect, test } from 'vitest';
import { createLimitedStorage } from './limitedStorage';

test('rejects a value of more than 2 MB in UTF-8', async () => {
  const storage = createLimitedStorage(new Map());
  await expect(storage.setItem('key', 'é'.repeat(1_100_000))).rejects.toThrow('CursorWindow');
});

test('counts values from an earlier run toward the total', async () => {
  const storage = createLimitedStorage(new Map([['first', '123456']]), 10);
  await expect(storage.setItem('second', '12345')).rejects.toThrow('SQLITE_FULL');
});

test('does not count the value that a write replaces', async () => {
  const storage = createLimitedStorage(new Map([['key', '123456']]), 10);
  await storage.setItem('key', '1234567890');
  expect(await storage.getItem('key')).toBe('1234567890');
});

test('frees the space of a removed value', async () => {
  const storage = createLimitedStorage(new Map([['first', '123456']]), 10);
  await storage.multiRemove(['first']);
  await storage.setItem('second', '12345');
  expect(await storage.getAllKeys()).toEqual(['second']);
});
