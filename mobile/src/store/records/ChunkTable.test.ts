import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { createLimitedStorage } from '../../../../dev/phone/ports/limitedStorage';
import { ChunkTable } from './ChunkTable';

function createEntry(id, notes = '') {
  return { kind: 'asset', record: { id: String(id), notes } };
}

function createEntries(entryCount, notes = '') {
  return Array.from({ length: entryCount }, (_item, index) => createEntry(index, notes));
}

async function loadTable(values) {
  const table = new ChunkTable(createLimitedStorage(values), 'asset/');
  await table.loadChunks([...values.keys()]);
  return table;
}

test('an edit writes one chunk and keeps the identity of the others', async () => {
  const values = new Map();
  const table = await loadTable(values);
  await table.putEntries(createEntries(300));
  const previousChunks = table.chunks;
  const setValue = vi.spyOn(values, 'set');
  await table.putEntries([createEntry(200, 'edited')]);
  expect(setValue).toHaveBeenCalledOnce();
  expect(table.chunks.map((chunk, index) => chunk === previousChunks[index])).toEqual([
    true,
    false,
    true,
  ]);
});

test('a chunk whose entries grow is split into values under 512 kB', async () => {
  const values = new Map();
  const table = await loadTable(values);
  await table.putEntries(createEntries(128));
  await table.putEntries(createEntries(128, '樹'.repeat(10_000)));
  const byteLengths = [...values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteLengths)).toBeLessThan(512_000);
});

test('memory and storage hold exactly the operations that succeeded', async () => {
  const operation = fc.record({
    id: fc.integer({ min: 0, max: 7 }).map(String),
    /** Null removes the entry. */
    notesLength: fc.constantFrom(null, 1, 2, 100_000, 200_000),
    allowedWriteCount: fc.constantFrom(0, 1, 2, 3, Infinity, Infinity),
  });
  const getLengths = (table) =>
    table.chunks
      .flat()
      .map(({ record }) => [record.id, record.notes.length])
      .sort();

  await fc.assert(
    fc.asyncProperty(fc.array(operation, { minLength: 20, maxLength: 40 }), async (operations) => {
      const values = new Map();
      let remainingWriteCount = 0;
      values.set = (key, value) => {
        if (remainingWriteCount === 0) throw new Error('SQLITE_FULL');
        remainingWriteCount -= 1;
        return Map.prototype.set.call(values, key, value);
      };
      let table = await loadTable(values);
      const expectedLengths = new Map();

      for (const { id, notesLength, allowedWriteCount } of operations) {
        remainingWriteCount = allowedWriteCount;
        try {
          if (notesLength === null) {
            await table.removeEntries(new Set([id]));
            expectedLengths.delete(id);
          } else {
            await table.putEntries([createEntry(id, 'x'.repeat(notesLength))]);
            expectedLengths.set(id, notesLength);
          }
        } catch {
          expect(getLengths(table)).toEqual([...expectedLengths].sort());
          table = await loadTable(values);
        }
      }
      expect(getLengths(await loadTable(values))).toEqual([...expectedLengths].sort());
    }),
  );
});
