import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import {
  createIndex,
  createTreeEntry,
  createTreeGrid,
  VIEWPORT,
} from '../../../../../test/support/mapScene';
import { getViewportBounds } from '../projection';
import { AssetIndex } from './AssetIndex';

const BOUNDS = getViewportBounds(VIEWPORT, 10);
const CELL_LEVEL = 13;

function describeIndex(index) {
  return {
    assetCount: index.assetCount,
    corners: index.getCorners(),
    ids: index
      .findPoints(BOUNDS)
      .map((point) => point.entry.record.id)
      .sort(),
    cells: index.findCells(BOUNDS, CELL_LEVEL).map(({ key, count }) => ({ key, count })),
  };
}

test('an incrementally updated index equals a rebuilt one', () => {
  const editArbitrary = fc.record({
    chunkIndex: fc.nat(2),
    removedCount: fc.nat(1),
    x: fc.nat(360),
    y: fc.nat(450),
  });
  fc.assert(
    fc.property(fc.array(editArbitrary), (edits) => {
      const index = new AssetIndex();
      let chunks = [createTreeGrid(9, 30), [], []];
      edits.forEach(({ chunkIndex, removedCount, x, y }, editIndex) => {
        const entry = createTreeEntry(`new-${editIndex}`, x, y);
        chunks = chunks.with(chunkIndex, [...chunks[chunkIndex].slice(removedCount), entry]);
        expect(describeIndex(index.applyChunks(chunks))).toEqual(
          describeIndex(createIndex(chunks.flat())),
        );
      });
    }),
  );
});

test('a save reads no unchanged chunk', () => {
  const get = vi.fn(Reflect.get);
  const unchangedChunk = new Proxy(createTreeGrid(100, 10), { get });
  const index = new AssetIndex().applyChunks([unchangedChunk]);
  get.mockClear();

  index.applyChunks([unchangedChunk, [createTreeEntry('new', 0, 0)]]);

  expect(index.assetCount).toBe(101);
  expect(get).not.toHaveBeenCalled();
});

test("another project's chunks replace every asset", () => {
  const index = createIndex(createTreeGrid(100, 10)).applyChunks([
    [createTreeEntry('other', 0, 0)],
  ]);
  expect(describeIndex(index).ids).toEqual(['other']);
});
