import { describe, expect, test } from 'vitest';
import { getNextLabel, isDuplicateLabel } from './assetLabels';

/** Later labels get a later `updatedAt`. */
function createTrees(...labels) {
  return labels.map((label, index) => ({
    id: label,
    type: 'tree',
    label,
    updatedAt: new Date(index).toISOString(),
  }));
}

describe('getNextLabel', () => {
  test.each([
    ['T-0041', 'T-0042'],
    ['T-9999', 'T-10000'],
    ['99', '100'],
    ['Lot 2 #07', 'Lot 2 #08'],
    ['41b', '42'],
  ])('advances %j to %j', (label, expectedLabel) => {
    expect(getNextLabel(createTrees(label), 'tree')).toBe(expectedLabel);
  });

  test('starts each type at its own prefix', () => {
    expect(getNextLabel(createTrees('T-0041'), 'valve')).toBe('V-0001');
  });

  test('follows the highest label after an edit to an older asset', () => {
    expect(getNextLabel(createTrees('T-0041', 'T-0003'), 'tree')).toBe('T-0042');
  });

  test('follows the most recently used prefix', () => {
    expect(getNextLabel(createTrees('T-0041', 'North-7', 'Gate oak'), 'tree')).toBe('North-8');
  });

  test('continues from previousLabel when a colleague uses a higher range', () => {
    expect(getNextLabel(createTrees('T-0041', 'T-0512'), 'tree', 'T-0041')).toBe('T-0042');
  });

  test('skips labels that are in use', () => {
    expect(getNextLabel(createTrees('t-0042', 'T-0043'), 'tree', 'T-0041')).toBe('T-0044');
  });
});

describe('isDuplicateLabel', () => {
  test('ignores case and outer spaces', () => {
    expect(isDuplicateLabel(createTrees('T-0041'), ' t-0041 ')).toBe(true);
  });

  test('excludes the edited asset', () => {
    expect(isDuplicateLabel(createTrees('T-0041'), 'T-0041', 'T-0041')).toBe(false);
  });

  test('allows several unlabelled assets', () => {
    expect(isDuplicateLabel(createTrees(''), '')).toBe(false);
  });
});
