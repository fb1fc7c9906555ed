import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ASSET_TYPES, getAttributeDefinitions } from '../entities';
import { createAssetFormSchema } from './assetFormSchema';
import { createAssetFormValues } from './assetFormValues';

const blankTree = { type: 'tree', label: 'T-0001', notes: '', attributes: {} };

function submitForm({ asset = blankTree, unitSystem = 'metric', attributes = {}, ...changes }) {
  const values = createAssetFormValues(asset, unitSystem);
  return createAssetFormSchema(unitSystem, asset).safeParse({
    ...values,
    ...changes,
    attributes: { ...values.attributes, ...attributes },
  });
}

function getIssues(result) {
  return result.error.issues.map(({ path, message }) => [path.join('.'), message]);
}

test.each(ASSET_TYPES)('a blank %s form stores null for each attribute of the type', (type) => {
  const expectedEntries = getAttributeDefinitions(type).map(({ key }) => [key, null]);
  expect(submitForm({ type }).data.attributes).toEqual(Object.fromEntries(expectedEntries));
});

describe('sizes', () => {
  test('stores imperial input as metric', () => {
    const { data } = submitForm({
      unitSystem: 'imperial',
      attributes: { dbhCm: '18', heightM: '50' },
    });
    expect(data.attributes).toMatchObject({ dbhCm: 45.72, heightM: 15.24 });
  });

  test('shows a stored 18 in as 18', () => {
    const tree = { ...blankTree, attributes: { dbhCm: 45.72 } };
    expect(createAssetFormValues(tree, 'imperial').attributes.dbhCm).toBe('18');
  });

  test('parses a decimal comma', () => {
    expect(submitForm({ attributes: { dbhCm: '1,5' } }).data.attributes.dbhCm).toBe(1.5);
  });

  test('an unchanged size keeps its stored value in either unit system', () => {
    const size = fc.double({ min: 0.001, max: 150, noNaN: true });
    const sizes = fc.record({ dbhCm: size, heightM: size, canopyM: size });
    fc.assert(
      fc.property(sizes, fc.constantFrom('metric', 'imperial'), (attributes, unitSystem) => {
        const { data } = submitForm({ asset: { ...blankTree, attributes }, unitSystem });
        expect(data.attributes).toMatchObject({ ...attributes });
      }),
    );
  });

  test.each([
    ['0', 'Enter a size above 0, or leave it blank'],
    ['-4', 'Enter a size above 0, or leave it blank'],
    ['tall', 'Enter a number, like 12 or 12.5'],
    ['500', 'Height must be under 492 ft'],
  ])('rejects a height of %j ft', (heightM, message) => {
    const result = submitForm({ unitSystem: 'imperial', attributes: { heightM } });
    expect(getIssues(result)).toEqual([['attributes.heightM', message]]);
  });
});

describe('trunk', () => {
  test('a circumference of 62.8 in gives a diameter of 20 in', () => {
    const { data } = submitForm({
      unitSystem: 'imperial',
      isCircumference: true,
      attributes: { dbhCm: '62.8' },
    });
    expect(data.attributes.dbhCm).toBe(50.8);
  });

  test('keeps several stems and combines them as the root of the summed squares', () => {
    const { data } = submitForm({ attributes: { dbhCm: '30' }, extraStems: [{ size: '40' }] });
    expect(data.attributes).toMatchObject({ dbhCm: 50, stemsCm: [30, 40] });
  });

  test('ignores blank stems', () => {
    const { data } = submitForm({ extraStems: [{ size: '40' }, { size: '' }] });
    expect(data.attributes).toMatchObject({ dbhCm: 40, stemsCm: null });
  });

  test('unchanged stems keep their stored values in the other unit system', () => {
    const asset = { ...blankTree, attributes: { dbhCm: 70, stemsCm: [30, 40] } };
    const { data } = submitForm({ asset, unitSystem: 'imperial' });
    expect(data.attributes).toMatchObject(asset.attributes);
  });

  test('reports an invalid stem at its own field', () => {
    const result = submitForm({ extraStems: [{ size: '12' }, { size: '0' }] });
    expect(getIssues(result)).toEqual([['extraStems.1.size', expect.any(String)]]);
  });

  test('rejects stems whose combined diameter exceeds the maximum', () => {
    const result = submitForm({ attributes: { dbhCm: '1400' }, extraStems: [{ size: '1400' }] });
    expect(getIssues(result)).toEqual([['attributes.dbhCm', expect.stringContaining('add up')]]);
  });
});

describe('other attributes', () => {
  test('preserves an attribute that this version does not define', () => {
    const asset = { ...blankTree, attributes: { tagColor: 'blue' } };
    expect(submitForm({ asset }).data.attributes.tagColor).toBe('blue');
  });

  test('a change of type drops the attributes of the previous type', () => {
    const asset = { ...blankTree, attributes: { dbhCm: 50, stemsCm: [30, 40] } };
    const { data } = submitForm({ asset, type: 'bench' });
    expect(data.attributes).toEqual({ material: null, serviceState: null });
  });

  test('ignores invalid input in a field of another type', () => {
    expect(submitForm({ type: 'bench', attributes: { heightM: 'tall' } }).success).toBe(true);
  });

  test('rejects a fractional station count', () => {
    const result = submitForm({
      type: 'irrigation_controller',
      attributes: { stationCount: '2.5' },
    });
    expect(getIssues(result)).toEqual([
      ['attributes.stationCount', 'Enter a whole number from 0 to 999'],
    ]);
  });

  test('trims a serial number and keeps its leading zeros', () => {
    const { data } = submitForm({ type: 'meter', attributes: { serialNumber: ' 0042 ' } });
    expect(data.attributes.serialNumber).toBe('0042');
  });
});
