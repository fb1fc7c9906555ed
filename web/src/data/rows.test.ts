import { expect, test } from 'vitest';
import { filterRows, sortRows } from './rows';

const getValue = (value) => value;

test('sortRows compares the numbers within text by value, ignoring case', () => {
  expect(sortRows(['T-10', 't-9', 'T-0011'], getValue)).toEqual(['t-9', 'T-10', 'T-0011']);
});

test('sortRows ignores accents', () => {
  expect(sortRows(['Zoe', 'Álvarez', 'Ana'], getValue)).toEqual(['Álvarez', 'Ana', 'Zoe']);
});

test.each([
  ['ascending', [0, 2, 10, null]],
  ['descending', [10, 2, 0, null]],
])('sortRows puts blank values last in %s order', (direction, expected) => {
  expect(sortRows([null, 10, 0, 2], getValue, direction)).toEqual(expected);
});

test('filterRows matches words across the texts of a row', () => {
  const rows = [
    ['Plaza', 'Acme'],
    ['Plaza', 'Birch'],
  ];
  expect(filterRows(rows, 'birch plaza', getValue)).toEqual([['Plaza', 'Birch']]);
});
