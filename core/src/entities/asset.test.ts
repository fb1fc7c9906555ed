import { expect, test } from 'vitest';
import { assetSchema } from './asset';

const minimalTree = {
  id: '3f0c8a52-6f0b-4c7e-9d57-0c1d2e3f4a5b',
  projectId: '9a1b2c3d-4e5f-4a6b-8c7d-0e1f2a3b4c5d',
  updatedAt: '2026-06-01T16:00:00.000Z',
  type: 'tree',
  lat: 33.68,
  lng: -117.82,
  placeMethod: 'tap',
};

function parseTree(overrides) {
  return assetSchema.safeParse({ ...minimalTree, ...overrides });
}

test('unmeasured tree attributes default to null', () => {
  expect(parseTree({}).data.attributes).toMatchObject({ dbhCm: null, condition: null });
});

test('preserves an attribute that this version does not define', () => {
  expect(parseTree({ attributes: { tagColour: 'blue' } }).data.attributes.tagColour).toBe('blue');
});

test('normalizes updatedAt to UTC milliseconds', () => {
  expect(parseTree({ updatedAt: '2026-06-01T09:00:00-07:00' }).data.updatedAt).toBe(
    '2026-06-01T16:00:00.000Z',
  );
});

test('normalizes ids to lower case', () => {
  expect(parseTree({ id: minimalTree.id.toUpperCase() }).data.id).toBe(minimalTree.id);
});

test('accepts text outside the Basic Multilingual Plane', () => {
  expect(parseTree({ notes: '\u{1F333}' }).success).toBe(true);
});

test.each([
  ['a NUL in notes', { notes: 'a\0b' }],
  ['an unpaired surrogate in label', { label: '\ud83c' }],
  ['a NUL in an attribute key', { attributes: { 'a\0': 1 } }],
  ['a latitude above 90', { lat: 91 }],
  ['a diameter of zero', { attributes: { dbhCm: 0 } }],
  ['an unknown condition', { attributes: { condition: 'great' } }],
  ['an unparsable updatedAt', { updatedAt: 'yesterday' }],
  ['year zero in updatedAt', { updatedAt: '0000-01-01T00:00:00.000Z' }],
])('rejects %s', (_description, overrides) => {
  expect(parseTree(overrides).success).toBe(false);
});
