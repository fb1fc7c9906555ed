import { expect, test, vi } from 'vitest';
import { z } from 'zod';
import { createLimitedStorage } from '../../../../dev/phone/ports/limitedStorage';
import { ValueStore } from './ValueStore';

const DRAFT = { key: 'draft', schema: z.string() };

async function loadStore(storage) {
  const store = new ValueStore(storage, 'values/');
  await store.loadValues(await storage.getAllKeys());
  return store;
}

async function createStore() {
  const storage = createLimitedStorage(new Map());
  return { storage, store: await loadStore(storage) };
}

test('a value is readable before its write finishes', async () => {
  const { store } = await createStore();
  void store.setValue(DRAFT, 'oak');
  expect(store.getValue(DRAFT)).toBe('oak');
});

test('consecutive changes make one write of the last value', async () => {
  const { storage, store } = await createStore();
  const setItem = vi.spyOn(storage, 'setItem');
  await Promise.all(['o', 'oa', 'oak'].map((text) => store.setValue(DRAFT, text)));
  expect(setItem.mock.calls).toEqual([['values/draft', '"oak"']]);
});

test('a removal during a write is not undone by that write', async () => {
  const { storage, store } = await createStore();
  void store.setValue(DRAFT, 'oak');
  await Promise.resolve();
  await store.setValue(DRAFT, null);
  expect(await storage.getAllKeys()).toEqual([]);
});

test('a failed write rejects, and the next flush repeats it', async () => {
  const { storage, store } = await createStore();
  vi.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await expect(store.setValue(DRAFT, 'oak')).rejects.toThrow('SQLITE_FULL');
  await store.flushValues();
  expect((await loadStore(storage)).getValue(DRAFT)).toBe('oak');
});

test('a stored value that does not match its schema reads as null', async () => {
  const storage = createLimitedStorage(new Map([['values/draft', '42']]));
  expect((await loadStore(storage)).getValue(DRAFT)).toBeNull();
});
