export interface Cluster<Item> {
  /** The coordinate of the first item. */
  x: number;
  y: number;
  items: Item[];
}

/** Exceeds the cell count across the world at the maximum zoom, so cell keys are unique. */
const GRID_ROW_COUNT = 2 ** 27;
const NEIGHBOR_KEY_OFFSETS = [0, -1, 1].flatMap((column) =>
  [0, -1, 1].map((row) => column * GRID_ROW_COUNT + row),
);

/**
 * Groups `points` in linear time so that clusters are at least `distance` apart. OpenLayers'
 * Cluster source needs a Feature for every point, and blocks the page at tens of thousands.
 */
export function clusterPoints<Item>(
  points: readonly { x: number; y: number; item: Item }[],
  distance: number,
): Cluster<Item>[] {
  const clusters: Cluster<Item>[] = [];
  const clustersByCell = new Map<number, Cluster<Item>[]>();

  function findCluster(cellKey: number, x: number, y: number) {
    for (const offset of NEIGHBOR_KEY_OFFSETS) {
      const match = clustersByCell
        .get(cellKey + offset)
        ?.find((cluster) => (cluster.x - x) ** 2 + (cluster.y - y) ** 2 < distance ** 2);
      if (match) return match;
    }
    return undefined;
  }

  for (const { x, y, item } of points) {
    const cellKey = Math.floor(x / distance) * GRID_ROW_COUNT + Math.floor(y / distance);
    const nearbyCluster = findCluster(cellKey, x, y);
    if (nearbyCluster) {
      nearbyCluster.items.push(item);
    } else {
      const cluster = { x, y, items: [item] };
      clusters.push(cluster);
      clustersByCell.set(cellKey, [...(clustersByCell.get(cellKey) ?? []), cluster]);
    }
  }
  return clusters;
}
