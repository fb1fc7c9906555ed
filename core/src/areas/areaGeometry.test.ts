import { expect, test } from 'vitest';
import { parsePositions, parseWalkedVertices } from '../../../test/support/simulateWalk';
import { createAreaGeometry, getShapeVertices } from './areaGeometry';
import { measureArea } from '../geo/measureArea';

const mixedVertices = [...parseWalkedVertices('0,0 30,0'), ...parsePositions('30,20 0,20')];

function measureGeometry(vertices) {
  return createAreaGeometry(vertices, measureArea(vertices));
}

test('a shape of tapped vertices has the tap method and no accuracy', () => {
  expect(measureGeometry(parsePositions('0,0 30,0 30,20'))).toMatchObject({
    method: 'tap',
    accuracyM: null,
  });
});

test('a half-walked shape has the walk method and half the GPS error', () => {
  expect(measureGeometry(mixedVertices)).toMatchObject({ method: 'walk', accuracyM: 1.5 });
});

test('reopening a saved shape and saving it changes nothing', () => {
  const geometry = measureGeometry(mixedVertices);
  expect(measureGeometry(getShapeVertices(geometry))).toEqual(geometry);
});
