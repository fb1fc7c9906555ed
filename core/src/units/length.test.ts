import fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertToDisplayLength, convertToStoredLength, formatLength } from './length';

test('stores 18 in as 45.72 cm', () => {
  expect(convertToStoredLength(18, 'cm', 'imperial')).toBe(45.72);
});

test('an imperial value survives a round trip through metric storage', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e6 }), fc.constantFrom('cm', 'm'), (count, unit) => {
      const storedValue = convertToStoredLength(count / 1000, unit, 'imperial');
      expect(convertToDisplayLength(storedValue, unit, 'imperial')).toBe(count / 1000);
    }),
  );
});

test('formats metres as grouped feet for an imperial user', () => {
  expect(formatLength(400, 'm', 'imperial')).toBe('1,312 ft');
});
