import { expect, test } from 'vitest';
import { encodeSheet, getTableRange } from './encodeSheet';

const textColumn = { label: 'Notes', type: 'text', getValue: (row) => row };

test.each([
  [26, 'A1:Z1'],
  [27, 'A1:AA1'],
  [53, 'A1:BA1'],
])('a header of %d columns has the range %s', (columnCount, expectedRange) => {
  expect(getTableRange({ rows: [], columns: Array(columnCount).fill(textColumn) })).toBe(
    expectedRange,
  );
});

test('text that resembles an encoded character is escaped', () => {
  const sheetXml = [...encodeSheet({ rows: ['_x0041_'], columns: [textColumn] })].join('');
  expect(sheetXml).toContain('>_x005F_x0041_<');
});
