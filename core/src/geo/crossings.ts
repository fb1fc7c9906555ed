import RBush, { type BBox } from 'rbush';
import type { LocalPoint } from './localProjection';
import { findIntersection, type Segment } from './planar';
import { getRingElement } from './ring';

/** Bounds the work on a scribble, whose crossing count is quadratic in its vertex count. */
const MAX_CROSSING_COUNT = 500;

/** Edge `index` runs from vertex `index` to the next vertex of the ring. */
interface IndexedEdge extends Segment, BBox {
  index: number;
}

export interface Crossing {
  firstEdgeIndex: number;
  /** Always greater than `firstEdgeIndex`. */
  secondEdgeIndex: number;
  point: LocalPoint;
}

function createEdges(ring: readonly LocalPoint[]): IndexedEdge[] {
  return ring.map((start, index) => {
    const end = getRingElement(ring, index + 1);
    return {
      index,
      start,
      end,
      minX: Math.min(start.x, end.x),
      minY: Math.min(start.y, end.y),
      maxX: Math.max(start.x, end.x),
      maxY: Math.max(start.y, end.y),
    };
  });
}

/** Finds the non-adjacent edges that cross or touch. Consecutive points of `ring` must differ. */
export function findCrossings(ring: readonly LocalPoint[]): Crossing[] {
  const edges = createEdges(ring);
  const edgeTree = new RBush<IndexedEdge>().load(edges);
  const crossings: Crossing[] = [];

  for (const edge of edges) {
    for (const other of edgeTree.search(edge)) {
      const indexGap = other.index - edge.index;
      if (indexGap <= 1 || indexGap === edges.length - 1) continue;
      const point = findIntersection(edge, other);
      if (!point) continue;
      crossings.push({ firstEdgeIndex: edge.index, secondEdgeIndex: other.index, point });
      if (crossings.length === MAX_CROSSING_COUNT) return crossings;
    }
  }
  return crossings;
}
