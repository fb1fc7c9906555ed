import { expect, test } from 'vitest';
import { applyPullPage, EMPTY_RECORDS } from './projectRecords';

const SERVER_TIME = '2026-06-01T16:00:00.000Z';
const ASSET = { id: 'asset-1', deleted: false };

function applyPage(records, assets, pageFields = {}, nowMs = Date.parse(SERVER_TIME)) {
  const changes = assets.map((record) => ({ kind: 'asset', record }));
  const page = {
    changes,
    cursor: SERVER_TIME,
    more: false,
    serverTime: SERVER_TIME,
    epoch: 'first',
  };
  return applyPullPage(records, { ...page, ...pageFields }, nowMs);
}

const loadedRecords = applyPage(EMPTY_RECORDS, [ASSET]);

test('a tombstone leaves the items but can still be found by id', () => {
  const tombstone = { ...ASSET, deleted: true };
  const { asset } = applyPage(loadedRecords, [tombstone]);
  expect(asset).toEqual({ items: [], byId: new Map([[ASSET.id, tombstone]]) });
});

test('a page without changes preserves the identity of the items', () => {
  expect(applyPage(loadedRecords, []).asset.items).toBe(loadedRecords.asset.items);
});

test('a later pull of several pages leaves the records complete', () => {
  expect(applyPage(loadedRecords, [], { more: true }).isComplete).toBe(true);
});

test('a new epoch discards the records and the cursor', () => {
  expect(applyPage(loadedRecords, [], { epoch: 'second' })).toEqual(EMPTY_RECORDS);
});

test('the clock offset corrects a slow browser clock', () => {
  const browserTimeMs = Date.parse(SERVER_TIME) - 60_000;
  expect(applyPage(loadedRecords, [], {}, browserTimeMs).clockOffsetMs).toBe(60_000);
});
