import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import {
  createAreaInput,
  createMeterInput,
  createTreeInput,
} from '../../../test/fakes/recordInputs';
import { createChange } from '../../../test/support/testChanges';
import { LIMITS } from '../limits';
import { validateRecord } from './validateRecord';

test.each([
  ['Latitude: Use 90 or less', 'asset', createTreeInput({ lat: 91 })],
  ['Longitude: A value is required', 'asset', createTreeInput({ lng: undefined })],
  ['Trunk diameter (cm): Use more than 0', 'asset', createTreeInput({ attributes: { dbhCm: 0 } })],
  ['Risk: Use one of low, moderate, high', 'asset', createTreeInput({ attributes: { risk: 'x' } })],
  ['Label: Use 200 characters or fewer', 'asset', createTreeInput({ label: 'x'.repeat(201) })],
  ['id: Use a UUID', 'asset', createTreeInput({ id: '1' })],
  ['Vertices: Use 3 or more', 'area', { ...createAreaInput(), vertices: [] }],
  [
    'Budget: Use 0 or more',
    'meter',
    { ...createMeterInput(), budgets: [{ month: '2026-06', volume: -1 }] },
  ],
])('explains an invalid record as "%s"', (message, kind, input) => {
  const { record } = createChange({ id: randomUUID() }, kind, input);
  expect(validateRecord(kind, record)).toEqual({ ok: false, message });
});

test('refuses too many vertices without reading them all', () => {
  const area = createAreaInput(LIMITS.areaVertexCount + 1);
  const readLatitude = vi.fn();
  const vertices = [...area.vertices, Object.defineProperty({}, 'lat', { get: readLatitude })];
  const { record } = createChange({ id: randomUUID() }, 'area', { ...area, vertices });

  expect(validateRecord('area', record).message).toBe('Vertices: Use 5000 or fewer');
  expect(readLatitude).not.toHaveBeenCalled();
});
