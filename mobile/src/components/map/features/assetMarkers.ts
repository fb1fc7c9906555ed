import { ASSET_TYPE_INFO, formatCount, type Asset } from '@swardline/core';
import type { BBox } from 'rbush';
import {
  OVERSCAN_DP,
  type AssetMarker,
  type ClusterMarker,
  type MapViewport,
} from '../../../device/mapPort';
import { isUnsent } from '../../../store/records/recordEntry';
import { DETAIL_ZOOM } from '../camera';
import { getPointDistance, getViewportBounds, unprojectFromWorld, type Point } from '../projection';
import { getCellKey, type AssetIndex, type AssetPoint, type Cell } from './AssetIndex';

/** With the labels, this keeps about 300 native markers mounted at most. */
export const MAX_PIN_COUNT = 250;
const MIN_CELL_SIZE_DP = 56;
const MIN_CLUSTER_SPACING_DP = 44;
/** A project this small has room for large pins at any zoom. */
const MAX_SPARSE_ASSET_COUNT = 20;

/** A cell is crowded when its occupied subcells (8 × 8 of them) average this many assets. */
const CROWDED_SUBCELL_COUNT = 2.5;
const SUBCELL_LEVEL_OFFSET = 3;
const MIN_CROWDED_CELL_COUNT = 5;

export interface AssetPin extends AssetMarker {
  asset: Asset;
}

export interface Cluster extends ClusterMarker {
  cellBounds: BBox[];
}

export interface AssetMarkers {
  pins: AssetPin[];
  clusters: Cluster[];
}

/** Cells grow on a large screen, so that their number stays within the marker limit. */
function getCellLevel({ width, height, zoom }: MapViewport): number {
  const areaDp2 = (width + 2 * OVERSCAN_DP) * (height + 2 * OVERSCAN_DP);
  const cellSizeDp = Math.max(MIN_CELL_SIZE_DP, Math.sqrt(areaDp2 / (MAX_PIN_COUNT / 2)));
  return Math.floor(zoom - Math.log2(cellSizeDp));
}

function getTotalCount(cells: readonly Cell[]): number {
  return cells.reduce((total, cell) => total + cell.count, 0);
}

function getCentroid({ sum, count }: Pick<Cell, 'sum' | 'count'>): Point {
  return { x: sum.x / count, y: sum.y / count };
}

function arePointsCrowded(points: readonly AssetPoint[], level: number): boolean {
  const subcellKeys = new Set(
    points.map((point) => getCellKey(level + SUBCELL_LEVEL_OFFSET, point)),
  );
  return (
    points.length >= Math.max(MIN_CROWDED_CELL_COUNT, subcellKeys.size * CROWDED_SUBCELL_COUNT)
  );
}

function createPin({ entry }: AssetPoint, size: AssetMarker['size']): AssetPin {
  const asset = entry.record;
  const name = `${ASSET_TYPE_INFO[asset.type].label} ${asset.label}`.trim();
  return {
    kind: 'asset',
    key: asset.id,
    position: { lat: asset.lat, lng: asset.lng },
    label: isUnsent(entry) ? `${name}, not synced` : name,
    assetType: asset.type,
    size,
    isUnsynced: isUnsent(entry),
    asset,
  };
}

/** Merges cells whose badges would overlap, as where a grid line crosses a dense group. */
function createClusters(cells: readonly Cell[], zoom: number): Cluster[] {
  const minSpacing = MIN_CLUSTER_SPACING_DP / 2 ** zoom;
  const groups: (Cell & { cellBounds: BBox[] })[] = [];
  for (const cell of cells) {
    const centroid = getCentroid(cell);
    const group = groups.find(
      (other) => getPointDistance(getCentroid(other), centroid) < minSpacing,
    );
    if (group) {
      group.count += cell.count;
      group.sum = { x: group.sum.x + cell.sum.x, y: group.sum.y + cell.sum.y };
      group.cellBounds.push(cell.bounds);
    } else {
      groups.push({ ...cell, cellBounds: [cell.bounds] });
    }
  }
  return groups.map((group) => ({
    kind: 'cluster',
    key: group.key,
    position: unprojectFromWorld(getCentroid(group)),
    label: `Group of ${formatCount(group.count, 'asset')}`,
    count: group.count,
    cellBounds: group.cellBounds,
  }));
}

/** Clusters come from a grid that is fixed to the world, so a pan does not regroup them. */
export function getAssetMarkers(index: AssetIndex, viewport: MapViewport): AssetMarkers {
  const level = getCellLevel(viewport);
  const cells = index.findCells(getViewportBounds(viewport, OVERSCAN_DP), level);
  const isWithinPinLimit = getTotalCount(cells) <= MAX_PIN_COUNT;

  const pinPoints: AssetPoint[] = [];
  const clusteredCells: Cell[] = [];
  for (const cell of cells) {
    const points = isWithinPinLimit || cell.count === 1 ? index.findPoints(cell.bounds) : null;
    if (points && !arePointsCrowded(points, level)) pinPoints.push(...points);
    else clusteredCells.push(cell);
  }

  const isSparse = viewport.zoom >= DETAIL_ZOOM || index.assetCount <= MAX_SPARSE_ASSET_COUNT;
  return {
    // North to south, so that overlapping pins keep their stacking order at every zoom.
    pins: pinPoints
      .sort((a, b) => a.minY - b.minY || a.minX - b.minX)
      .map((point) => createPin(point, isSparse ? 'large' : 'small')),
    clusters: createClusters(clusteredCells, viewport.zoom),
  };
}
