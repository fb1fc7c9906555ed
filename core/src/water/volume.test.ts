import { expect, test } from 'vitest';
import { convertVolume, describeDialScale, formatVolumeWithConversion } from './volume';

test.each([
  ['cubic_feet', 100],
  ['gallons', 748.05],
  ['m3', 2.83],
])('converts 1 HCF to %s', (unit, expected) => {
  expect(convertVolume(1, 'hcf', unit)).toBeCloseTo(expected, 2);
});

test.each([
  [16, 'hcf', 'imperial', '16 HCF (11,969 gal)'],
  [12_000, 'gallons', 'metric', '12,000 gal (45.4 m³)'],
  [12_000, 'gallons', 'imperial', '12,000 gal'],
  [1.256, 'm3', 'metric', '1.26 m³'],
])('formats %d %s for a user of %s units', (volume, unit, unitSystem, expected) => {
  expect(formatVolumeWithConversion(volume, unit, unitSystem)).toBe(expected);
});

test('a dial with a multiplier is typed as shown', () => {
  expect(describeDialScale({ unit: 'gallons', multiplier: 10 })).toBe(
    'Type it as shown, without multiplying. 1 on the dial is 10 gal.',
  );
});
