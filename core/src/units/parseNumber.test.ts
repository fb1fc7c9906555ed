import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatNumber, formatNumberInput } from './formatNumber';
import { parseNumber } from './parseNumber';

const hundredths = fc.integer({ min: 0, max: 1e11 }).map((count) => count / 100);

describe('parseNumber', () => {
  test.each([
    ['12', 12],
    [' 12.5 ', 12.5],
    ['1,5', 1.5],
    ['.5', 0.5],
    ['5,', 5],
    ['0,125', 0.125],
    ['0012', 12],
    ['4.516', 4.516],
    ['4,5160', 4.516],
    ['4516,125', 4516.125],
    ['4,516.5', 4516.5],
    ['4.516,5', 4516.5],
    ['1,234,567', 1234567],
    ['1.234.567', 1234567],
    ['4 516', 4516],
    ['4\u00a0516,5', 4516.5],
    ['１２', 12],
    ['−3', -3],
  ])('parses %j as %d', (text, value) => {
    expect(parseNumber(text)).toEqual({ ok: true, value });
  });

  test('parses blank text as null', () => {
    expect(parseNumber('  ')).toEqual({ ok: true, value: null });
  });

  test('rejects an ambiguous comma and names both interpretations', () => {
    expect(parseNumber('4,516')).toEqual({
      ok: false,
      message: expect.stringContaining('4516 or 4.516'),
    });
  });

  test.each([
    'abc',
    '12abc',
    '1e3',
    '0x10',
    '1.2.3',
    '1,2,3',
    '12 5',
    '.',
    '-',
    'Infinity',
    '9'.repeat(31),
  ])('rejects %j', (text) => {
    expect(parseNumber(text).ok).toBe(false);
  });

  test('parses a value with two decimals alike with a decimal point or comma', () => {
    fc.assert(
      fc.property(hundredths, fc.constantFrom('.', ','), (value, separator) => {
        const text = formatNumberInput(value).replace('.', separator);
        expect(parseNumber(text)).toEqual({ ok: true, value });
      }),
    );
  });

  test('never parses a displayed number as a different value', () => {
    fc.assert(
      fc.property(hundredths, (value) => {
        const result = parseNumber(formatNumber(value, 2));
        fc.pre(result.ok);
        expect(result.value).toBe(value);
      }),
    );
  });
});
