import { describe, expect, test } from 'vitest';
import { convertStemText, describeDerivedDiameter, describeImplausibleSizes } from './assetSizes';

function createTree(attributes) {
  return { type: 'tree', label: '', notes: '', attributes };
}

describe('describeImplausibleSizes', () => {
  test('names a diameter of 180 in', () => {
    expect(describeImplausibleSizes(createTree({ dbhCm: 457.2 }), 'imperial')).toBe(
      'A trunk diameter of 180 in is unusually large.',
    );
  });

  test('accepts a large mature tree', () => {
    const tree = createTree({ dbhCm: 180, heightM: 45, canopyM: 30 });
    expect(describeImplausibleSizes(tree, 'metric')).toBeNull();
  });

  test('skips a size that the edited asset already has', () => {
    const tree = createTree({ dbhCm: 457.2 });
    expect(describeImplausibleSizes(tree, 'metric', tree)).toBeNull();
  });
});

describe('describeDerivedDiameter', () => {
  test.each([
    [['62.8'], true, 'Diameter: 20 in'],
    [['3', '4'], false, 'Combined diameter of 2 stems: 5 in'],
    [['18'], false, null],
    [['3', '4', 'x'], false, null],
  ])('stems %j with isCircumference %s give %j', ([dbhCm, ...sizes], isCircumference, expected) => {
    const extraStems = sizes.map((size) => ({ size }));
    const values = { attributes: { dbhCm }, extraStems, isCircumference };
    expect(describeDerivedDiameter(values, 'imperial')).toBe(expected);
  });
});

describe('convertStemText with a stored diameter of 20 in', () => {
  test.each([
    ['20', true, '62.83'],
    ['62.83', false, '20'],
    ['70', true, '70'],
  ])('%j with isCircumference %s gives %j', (text, isCircumference, expectedText) => {
    expect(convertStemText(text, isCircumference, 'imperial', { dbhCm: 50.8 })).toBe(expectedText);
  });
});
