import fc from 'fast-check';
import { expect, test } from 'vitest';
import areaCases from '../../../test/cases/area.json';
import { createPositions, parseOffsets, parsePositions } from '../../../test/support/simulateWalk';
import { createLocalProjection } from './localProjection';
import { measureArea } from './measureArea';

const validCases = areaCases.filter((areaCase) => areaCase.expect.ok);
const invalidCases = areaCases.filter((areaCase) => !areaCase.expect.ok);

test.each(validCases)('measureArea matches the reference: $name', (areaCase) => {
  expect(measureArea(areaCase.vertices)).toEqual({
    ok: true,
    areaM2: expect.closeTo(areaCase.expect.areaM2, 3),
    perimeterM: expect.closeTo(areaCase.expect.perimeterM, 3),
  });
});

test.each(invalidCases)('measureArea rejects: $name', (areaCase) => {
  expect(measureArea(areaCase.vertices)).toMatchObject(areaCase.expect);
});

const originArbitrary = fc.record({
  lat: fc.integer({ min: -80, max: 80 }),
  lng: fc.oneof(fc.integer({ min: -180, max: 180 }), fc.constant(179.9995)),
});

/** A coarse grid makes repeated vertices, touching edges and collinear shapes common. */
const gridCoordinateArbitrary = fc.integer({ min: 0, max: 5 }).map((step) => step * 20);
const shapeArbitrary = fc
  .tuple(
    originArbitrary,
    fc.array(fc.record({ x: gridCoordinateArbitrary, y: gridCoordinateArbitrary }), {
      minLength: 3,
      maxLength: 7,
    }),
  )
  .map(([origin, points]) => points.map(createLocalProjection(origin).unproject));

function expectSameMeasurement(vertices, reorderedVertices) {
  const expected = measureArea(vertices);
  expect(measureArea(reorderedVertices)).toMatchObject(
    expected.ok
      ? {
          areaM2: expect.closeTo(expected.areaM2, 3),
          perimeterM: expect.closeTo(expected.perimeterM, 6),
        }
      : { reason: expected.reason },
  );
}

test('the start vertex does not change the result', () => {
  fc.assert(
    fc.property(shapeArbitrary, fc.nat(6), (vertices, startIndex) => {
      expectSameMeasurement(vertices, [
        ...vertices.slice(startIndex),
        ...vertices.slice(0, startIndex),
      ]);
    }),
    { numRuns: 2000 },
  );
});

test('the winding does not change the result', () => {
  fc.assert(
    fc.property(shapeArbitrary, (vertices) =>
      expectSameMeasurement(vertices, vertices.toReversed()),
    ),
    { numRuns: 2000 },
  );
});

test('a 100 m square measures 10,000 m² at any latitude, wound either way', () => {
  fc.assert(
    fc.property(originArbitrary, fc.boolean(), (origin, isClockwise) => {
      const { unproject } = createLocalProjection(origin);
      const square = parseOffsets('0,0 100,0 100,100 0,100').map(([x, y]) => unproject({ x, y }));
      expect(measureArea(isClockwise ? square.toReversed() : square).areaM2).toBeCloseTo(10_000, 0);
    }),
  );
});

test('crossing edges are reported by their index in the input, counting repeated vertices', () => {
  expect(measureArea(parsePositions('0,0 0,0 50,50 50,0 0,50')).edgeIndexes).toEqual([1, 3]);
});

test.each([
  ['a vertex on another edge', '0,0 40,0 40,40 20,0 0,40'],
  ['an edge that doubles back', '0,0 60,0 40,0 40,40'],
])('%s counts as a crossing', (_name, pointsText) => {
  expect(measureArea(parsePositions(pointsText)).reason).toBe('edges_cross');
});

test('a circle of 5,000 vertices measures its area', () => {
  const radiusM = 1000;
  const anglesRad = Array.from({ length: 5000 }, (_item, index) => (2 * Math.PI * index) / 5000);
  const circle = createPositions(
    anglesRad.map((angleRad) => [radiusM * Math.cos(angleRad), radiusM * Math.sin(angleRad)]),
  );
  expect(measureArea(circle).areaM2 / (Math.PI * radiusM ** 2)).toBeCloseTo(1, 5);
});
