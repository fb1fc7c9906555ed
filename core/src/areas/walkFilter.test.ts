import { expect, test } from 'vitest';
import { createRandom } from '../../../dev/random';
import {
  createFixes,
  parseOffsets,
  parsePositions,
  sampleRoute,
  simulateWalk,
} from '../../../test/support/simulateWalk';
import { getDistanceM } from '../geo/greatCircle';
import { createWalkFilter, filterWalkFixes } from './walkFilter';

const [ORIGIN] = parsePositions('0,0');
const straightFixes = createFixes(sampleRoute(parseOffsets('0,0 20,0')));

function filterFixes(fixes, startTimestampMs = 0) {
  const { filter, vertices } = filterWalkFixes(
    createWalkFilter(startTimestampMs),
    fixes,
    undefined,
  );
  return {
    skipReason: filter.skipReason,
    distancesM: vertices.map((vertex) => Math.round(getDistanceM(ORIGIN, vertex))),
  };
}

test('a vertex drops at the first fix that is 5 m from the previous vertex', () => {
  expect(filterFixes(straightFixes).distancesM).toEqual([0, 6, 12, 18]);
});

test('unordered and repeated fixes give the same vertices', () => {
  expect(filterFixes([...straightFixes.toReversed(), ...straightFixes]).distancesM).toEqual([
    0, 6, 12, 18,
  ]);
});

test('fixes from before the walk are ignored', () => {
  expect(filterFixes(straightFixes, 10_000).distancesM).toEqual([12, 18]);
});

test('a resumed walk keeps its spacing from the last vertex', () => {
  const { vertices } = filterWalkFixes(createWalkFilter(0), straightFixes.slice(0, 3), ORIGIN);
  expect(vertices).toEqual([]);
});

test.each([16, null])('fixes with an accuracy of %s are skipped as poor', (accuracyM) => {
  const poorFixes = straightFixes.map((fix) => ({ ...fix, accuracyM }));
  expect(filterFixes(poorFixes)).toEqual({ skipReason: 'poor', distancesM: [] });
});

test('a fix 40 m from the previous second is skipped as a jump', () => {
  const fixes = createFixes(parseOffsets('0,0 1,0 41,0'));
  expect(filterFixes(fixes)).toEqual({ skipReason: 'jump', distancesM: [0] });
});

test('the walk continues when the position returns from a jump', () => {
  const fixes = createFixes(parseOffsets('0,0 1,0 2,40 3,40 4,40 6,0'));
  expect(filterFixes(fixes)).toEqual({ skipReason: null, distancesM: [0, 6] });
});

test('the walk continues from a new position that five consecutive fixes confirm', () => {
  const fixes = createFixes(parseOffsets('0,0 100,0 101,0 102,0 103,0 104,0'));
  expect(filterFixes(fixes)).toEqual({ skipReason: null, distancesM: [0, 104] });
});

test('scattered jumps do not confirm each other', () => {
  const fixes = createFixes(parseOffsets('0,0 90,0 0,90 -90,0 0,-90 90,0 0,90'));
  expect(filterFixes(fixes).distancesM).toEqual([0]);
});

test('a cart at 6 m/s is not a jump', () => {
  const fixes = createFixes(sampleRoute(parseOffsets('0,0 20,0'), 6));
  expect(filterFixes(fixes).distancesM).toEqual([0, 6, 12, 18]);
});

test('a walk at 0.2 m/s is recorded with wider spacing', () => {
  const fixes = createFixes(sampleRoute(parseOffsets('0,0 30,0'), 0.2));
  expect(filterFixes(fixes).distancesM).toEqual([0, 14, 28]);
});

test('standing still for five minutes under GPS drift adds no vertex', () => {
  const random = createRandom(1);
  const vertexCounts = Array.from(
    { length: 20 },
    () => simulateWalk(Array(300).fill([0, 0]), random).length,
  );
  expect(vertexCounts).toEqual(Array(20).fill(1));
});

test('fixes after a gap of ten minutes are skipped as a timeout', () => {
  const laterFixes = straightFixes.map((fix) => ({
    ...fix,
    timestampMs: fix.timestampMs + 600_000,
  }));
  expect(filterFixes([straightFixes[0], ...laterFixes])).toEqual({
    skipReason: 'timeout',
    distancesM: [0],
  });
});

test.each([
  [10, false],
  [30, true],
])('%d missing fixes make a gap: %s', (missingFixCount, expected) => {
  const fixes = createFixes(sampleRoute(parseOffsets('0,0 80,0'))).toSpliced(5, missingFixCount);
  expect(filterWalkFixes(createWalkFilter(0), fixes, undefined).filter.hasGap).toBe(expected);
});
