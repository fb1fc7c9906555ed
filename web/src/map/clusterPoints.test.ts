import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clusterPoints } from './clusterPoints';

const DISTANCE = 25;

const coordinateArbitrary = fc.integer({ min: -100, max: 100 });
const pointsArbitrary = fc.array(
  fc.record({ x: coordinateArbitrary, y: coordinateArbitrary }).map((item) => ({ ...item, item })),
  { size: 'medium' },
);

function getDistance(first, second) {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

test('every point is in exactly one cluster', () => {
  fc.assert(
    fc.property(pointsArbitrary, (points) => {
      const items = clusterPoints(points, DISTANCE).flatMap((cluster) => cluster.items);
      expect(items).toHaveLength(points.length);
      expect(new Set(items).size).toBe(points.length);
    }),
  );
});

test('every point is within the distance of its cluster', () => {
  fc.assert(
    fc.property(pointsArbitrary, (points) =>
      clusterPoints(points, DISTANCE).every((cluster) =>
        cluster.items.every((item) => getDistance(cluster, item) < DISTANCE),
      ),
    ),
  );
});

test('no two clusters are closer than the distance', () => {
  fc.assert(
    fc.property(pointsArbitrary, (points) =>
      clusterPoints(points, DISTANCE).every((cluster, index, clusters) =>
        clusters.slice(0, index).every((other) => getDistance(cluster, other) > DISTANCE - 1e-9),
      ),
    ),
  );
});
