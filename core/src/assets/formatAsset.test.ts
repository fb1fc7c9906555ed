import { expect, test } from 'vitest';
import { getAssetName, getAttributeRows, getRatings } from './formatAsset';

function getRowTexts(type, attributes) {
  return getAttributeRows({ type, attributes }, 'imperial').map((row) => row.text);
}

test.each([
  ['a pipe size', 'valve', { sizeCm: 3.175 }, '1.25 in'],
  ['a diameter', 'tree', { dbhCm: 45 }, '17.7 in'],
  ['stems', 'tree', { stemsCm: [7.62, 10.16] }, '3 in, 4 in'],
  ['a choice', 'light', { serviceState: 'needs_repair' }, 'Needs repair'],
  ['a date', 'backflow_device', { lastTestDate: '2026-03-01' }, '1 Mar 2026'],
  ['a count of zero', 'irrigation_controller', { stationCount: 0 }, '0'],
])('formats %s', (_description, type, attributes, expectedText) => {
  expect(getRowTexts(type, attributes)).toEqual([expectedText]);
});

test('omits unrecorded attributes and the species id', () => {
  expect(getRowTexts('tree', { dbhCm: null, speciesRefId: 'quercus' })).toEqual([]);
});

test('gives each recorded rating a label and a tone', () => {
  expect(getRatings({ condition: null, risk: 'high' })).toEqual([
    { label: 'High risk', tone: 'danger' },
  ]);
});

test('names an unlabelled asset by its type', () => {
  expect(getAssetName({ type: 'shrub_bed', label: '' })).toBe('Shrub bed');
});
