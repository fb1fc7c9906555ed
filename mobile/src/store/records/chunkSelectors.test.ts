import { expect, test } from 'vitest';
import { getChildIds, getLiveChunks, getLiveRecords } from './chunkSelectors';

function createEntry(id, meterId, deleted = false) {
  return { kind: 'reading', record: { id, meterId, deleted } };
}

const FIRST_CHUNK = [createEntry('a', 'north'), createEntry('b', 'south', true)];
const SECOND_CHUNK = [createEntry('c', 'north')];

test('the live records omit tombstones', () => {
  expect(getLiveRecords([FIRST_CHUNK, SECOND_CHUNK]).map(({ id }) => id)).toEqual(['a', 'c']);
});

test('a live chunk keeps its identity when another chunk is added', () => {
  expect(getLiveChunks([FIRST_CHUNK, SECOND_CHUNK])[0]).toBe(getLiveChunks([FIRST_CHUNK])[0]);
});

test("a parent's children are found across chunks", () => {
  expect(getChildIds([FIRST_CHUNK, SECOND_CHUNK], 'north')).toEqual(['a', 'c']);
});
