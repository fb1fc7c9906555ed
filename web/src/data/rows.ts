import { foldText, matchesQuery } from '@swardline/core';

export type SortValue = string | number | null | undefined;
export type SortDirection = 'ascending' | 'descending';

const PADDED_DIGIT_COUNT = 16;

/** Comparing precomputed keys is several times faster than a numeric Intl.Collator. */
function createSortKey(value: string | number): string | number {
  if (typeof value === 'number') return value;
  return foldText(value)
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(PADDED_DIGIT_COUNT, '0'));
}

/** Sorts in natural order ("T-9" before "T-10"). Blank values come last in both directions. */
export function sortRows<Row>(
  rows: readonly Row[],
  getValue: (row: Row) => SortValue,
  direction: SortDirection = 'ascending',
): Row[] {
  const entries: { row: Row; key: string | number }[] = [];
  const blankRows: Row[] = [];
  for (const row of rows) {
    const value = getValue(row) ?? '';
    if (value === '') blankRows.push(row);
    else entries.push({ row, key: createSortKey(value) });
  }
  const sign = direction === 'ascending' ? 1 : -1;
  entries.sort((first, second) => {
    if (first.key === second.key) return 0;
    return first.key < second.key ? -sign : sign;
  });
  return entries.map((entry) => entry.row).concat(blankRows);
}

export function filterRows<Row>(
  rows: readonly Row[],
  searchText: string,
  getTexts: (row: Row) => string[],
): readonly Row[] {
  if (searchText === '') return rows;
  return rows.filter((row) => matchesQuery(getTexts(row).join(' '), searchText));
}
