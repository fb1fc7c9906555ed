import type { LatLng } from '../entities';
import { createLocalProjection } from './localProjection';
import { getRingElement } from './ring';

/** Applies the even-odd rule to a ray that runs east from `position`. */
export function isPointInPolygon(position: LatLng, vertices: readonly LatLng[]): boolean {
  const { project } = createLocalProjection(getRingElement(vertices, 0));
  const { x, y } = project(position);
  const crossedEdges = vertices.map(project).filter((start, index, ring) => {
    const end = getRingElement(ring, index + 1);
    const spansRay = start.y > y !== end.y > y;
    return spansRay && x < start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x);
  });
  return crossedEdges.length % 2 === 1;
}
