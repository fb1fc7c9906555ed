import { expect, test } from 'vitest';
import { createDropPlacement, createTapPlacement } from '../placement';
import { mergeAssetEdit } from './mergeAssetEdit';

const OPENED = {
  ...createTapPlacement({ lat: 34, lng: -118 }),
  type: 'tree',
  label: 'T-0041',
  notes: '',
  attributes: { speciesName: 'Oak', speciesRefId: null, dbhCm: 30, stemsCm: null, risk: 'low' },
};
const VALVE = { ...OPENED, type: 'valve', attributes: { sizeCm: 5 } };

function changeAttributes(attributes) {
  return { ...OPENED, attributes: { ...OPENED.attributes, ...attributes } };
}

test('keeps both sides’ changes to different fields', () => {
  const edited = { ...changeAttributes({ dbhCm: 35 }), label: 'Gate oak' };
  const current = { ...changeAttributes({ risk: 'high' }), notes: 'Split union' };

  expect(mergeAssetEdit(OPENED, edited, current)).toEqual({
    ...changeAttributes({ dbhCm: 35, risk: 'high' }),
    label: 'Gate oak',
    notes: 'Split union',
  });
});

test.each([
  ['a cleared value', { risk: null }, { risk: 'high' }],
  [
    'a species with its id',
    { speciesName: 'Elm' },
    { speciesName: 'Quercus', speciesRefId: 'quercus' },
  ],
  ['a diameter with its stems', { dbhCm: 35 }, { dbhCm: 50, stemsCm: [30, 40] }],
])('takes %s from the edit when both sides changed it', (_name, editedValues, currentValues) => {
  const edited = changeAttributes(editedValues);

  expect(mergeAssetEdit(OPENED, edited, changeAttributes(currentValues))).toEqual(edited);
});

test('takes the whole placement from an edit that moved the pin', () => {
  const edited = { ...OPENED, lat: 35 };
  const current = { ...OPENED, ...createDropPlacement({ lat: 33, lng: -117, accuracyM: 4 }) };

  expect(mergeAssetEdit(OPENED, edited, current)).toEqual(edited);
});

test('keeps a colleague’s change of type when no attribute was edited', () => {
  expect(mergeAssetEdit(OPENED, { ...OPENED, notes: 'Wet' }, VALVE)).toEqual({
    ...VALVE,
    notes: 'Wet',
  });
});

test('an edited type takes no attributes from the previous type', () => {
  expect(mergeAssetEdit(OPENED, VALVE, changeAttributes({ risk: 'high' }))).toEqual(VALVE);
});
