import { expect, test } from 'vitest';
import { formatArea, formatLandArea } from './area';

test.each([
  ['metric', '10,000 m²'],
  ['imperial', '107,639 ft²'],
])('formatArea shows 10,000 m² to a %s user as %s', (unitSystem, expected) => {
  expect(formatArea(10_000, unitSystem)).toBe(expected);
});

test.each([
  ['metric', '1 ha'],
  ['imperial', '2.47 acres'],
])('formatLandArea shows 10,000 m² to a %s user as %s', (unitSystem, expected) => {
  expect(formatLandArea(10_000, unitSystem)).toBe(expected);
});
