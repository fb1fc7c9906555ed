import { expect, test } from 'vitest';
import { getPositionAt, VIEWPORT } from '../../../../../test/support/mapScene';
import { getVisibleOverlayMarkers } from './overlayMarkers';

function createHandle(kind, x) {
  return { kind, key: `${kind} ${x}`, position: getPositionAt(x, 100) };
}

test.each([
  ['vertex', 'midpoint'],
  ['selectedVertex', 'vertex'],
])('a %s hides the %s that it overlaps', (expectedKind, hiddenKind) => {
  const handles = [createHandle(hiddenKind, 100), createHandle(expectedKind, 105)];
  expect(getVisibleOverlayMarkers(handles, VIEWPORT)).toMatchObject([{ kind: expectedKind }]);
});

test('5,000 vertices are reduced to spaced ones in view', () => {
  const handles = Array.from({ length: 5000 }, (_, index) => createHandle('vertex', index * 3));
  expect(getVisibleOverlayMarkers(handles, VIEWPORT)).toHaveLength(18);
});
