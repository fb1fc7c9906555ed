import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createIndex,
  createSquareArea,
  createTreeEntry,
  VIEWPORT,
} from '../../../../../test/support/mapScene';
import { createScreenProjection, doBoundsIntersect } from '../projection';
import { getAssetMarkers } from './assetMarkers';
import { getLabelBounds, layOutLabels } from './labels';
import { findTopmostArea } from './visibleAreas';

function getLabels({ entries = [], areas = [], zoom = VIEWPORT.zoom }) {
  const viewport = { ...VIEWPORT, zoom };
  return layOutLabels(getAssetMarkers(createIndex(entries), viewport), areas, viewport);
}

test.each([
  [18, []],
  [19, ['T-1']],
])('at zoom %i the asset labels are %j', (zoom, expectedTexts) => {
  const labels = getLabels({ entries: [createTreeEntry('T-1', 180, 200)], zoom });
  expect(labels.map((label) => label.text)).toEqual(expectedTexts);
});

test('labels never overlap', () => {
  const { project } = createScreenProjection(VIEWPORT);
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(200), fc.nat(200)), { minLength: 10 }), (points) => {
      const entries = points.map(([x, y], index) => createTreeEntry(`T-000${index}`, x, y));
      const labels = getLabels({ entries, areas: [createSquareArea('Lawn', 0, 0, 200)] });
      const boxes = labels.map((label) => getLabelBounds(label, project(label.position)));
      for (const box of boxes)
        expect(boxes.filter((other) => doBoundsIntersect(box, other))).toEqual([box]);
    }),
  );
});

test('an area is named only when the name fits inside it', () => {
  const areas = [
    createSquareArea('North lawn', 0, 0, 150),
    createSquareArea('South lawn', 0, 300, 40),
  ];
  expect(getLabels({ areas }).map((label) => label.text)).toEqual(['North lawn']);
});

test("an area's name avoids an area inside it", () => {
  const areas = [createSquareArea('Lawn', 0, 0, 300), createSquareArea('Bed', 100, 100, 100)];
  const namesUnderLabels = getLabels({ areas }).map(
    (label) => findTopmostArea(areas, label.position).name,
  );
  expect(namesUnderLabels).toEqual(['Lawn', 'Bed']);
});

test('a long label is truncated', () => {
  const [label] = getLabels({ entries: [createTreeEntry('x'.repeat(200), 180, 200)] });
  expect(label.text).toBe(`${'x'.repeat(23)}…`);
});
