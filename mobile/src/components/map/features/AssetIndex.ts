import type { LatLng } from '@swardline/core';
import RBush, { type BBox } from 'rbush';
import type { Chunk, RecordEntry } from '../../../store';
import { getBoundsCorners, projectToWorld, type Point } from '../projection';

/** An asset in world coordinates. It is its own zero-size bounding box. */
export interface AssetPoint extends BBox {
  entry: RecordEntry<'asset'>;
}

/** A square of the world grid. At `level` n its side is 2⁻ⁿ world units. */
export interface Cell {
  key: string;
  bounds: BBox;
  count: number;
  /** The sum of the assets' world coordinates, from which the centroid is derived. */
  sum: Point;
}

function createAssetPoint(entry: RecordEntry<'asset'>): AssetPoint {
  const { x, y } = projectToWorld(entry.record);
  return { minX: x, minY: y, maxX: x, maxY: y, entry };
}

export function getCellKey(level: number, { minX, minY }: BBox): string {
  return `${level}/${Math.floor(minX * 2 ** level)}/${Math.floor(minY * 2 ** level)}`;
}

function addPointToCell(cell: Cell, point: AssetPoint, sign: 1 | -1) {
  cell.count += sign;
  cell.sum.x += sign * point.minX;
  cell.sum.y += sign * point.minY;
}

function getDifference<Item>(items: readonly Item[], excludedItems: readonly Item[]): Item[] {
  const excludedSet = new Set(excludedItems);
  return items.filter((item) => !excludedSet.has(item));
}

/** An R-tree of assets, with grid cell totals that are computed on first use and then maintained. */
export class AssetIndex {
  private readonly tree = new RBush<AssetPoint>();
  private readonly cellsByKey = new Map<string, Cell>();
  private readonly cachedLevels = new Set<number>();
  private chunks: readonly Chunk<'asset'>[] = [];
  assetCount = 0;

  /** Reads only the chunks whose identity has changed since the previous call. */
  applyChunks(chunks: readonly Chunk<'asset'>[]): this {
    if (chunks === this.chunks) return this;
    const addedChunks = getDifference(chunks, this.chunks);
    if (addedChunks.length === chunks.length) this.clearIndex();

    const previousEntries = getDifference(this.chunks, chunks).flat();
    const nextEntries = addedChunks.flat();
    const removedPoints = getDifference(previousEntries, nextEntries).map(createAssetPoint);
    const addedPoints = getDifference(nextEntries, previousEntries).map(createAssetPoint);
    for (const point of removedPoints) this.tree.remove(point, (a, b) => a.entry === b.entry);
    this.tree.load(addedPoints);
    this.updateTotals(removedPoints, -1);
    this.updateTotals(addedPoints, 1);
    this.chunks = chunks;
    return this;
  }

  /** The maximum edges are exclusive, so that adjacent cells share no point. */
  findPoints(bounds: BBox): AssetPoint[] {
    return this.tree
      .search(bounds)
      .filter((point) => point.minX < bounds.maxX && point.minY < bounds.maxY);
  }

  /** Returns the non-empty cells that intersect `bounds`, from north-west to south-east. */
  findCells(bounds: BBox, level: number): Cell[] {
    const size = 2 ** -level;
    const cells: Cell[] = [];
    for (let minY = Math.floor(bounds.minY / size) * size; minY < bounds.maxY; minY += size) {
      for (let minX = Math.floor(bounds.minX / size) * size; minX < bounds.maxX; minX += size) {
        cells.push(this.getCell(level, { minX, minY, maxX: minX + size, maxY: minY + size }));
      }
    }
    return cells.filter((cell) => cell.count > 0);
  }

  /** Returns two opposite corners of the assets' bounding box, or none without assets. */
  getCorners(): LatLng[] {
    return this.assetCount === 0 ? [] : getBoundsCorners(this.tree.toJSON());
  }

  private getCell(level: number, bounds: BBox): Cell {
    const key = getCellKey(level, bounds);
    const cachedCell = this.cellsByKey.get(key);
    if (cachedCell) return cachedCell;

    const cell = { key, bounds, count: 0, sum: { x: 0, y: 0 } };
    for (const point of this.findPoints(bounds)) addPointToCell(cell, point, 1);
    if (cell.count > 0) this.cellsByKey.set(key, cell);
    this.cachedLevels.add(level);
    return cell;
  }

  private updateTotals(points: readonly AssetPoint[], sign: 1 | -1) {
    this.assetCount += sign * points.length;
    for (const level of this.cachedLevels) {
      for (const point of points) {
        const cell = this.cellsByKey.get(getCellKey(level, point));
        if (cell) addPointToCell(cell, point, sign);
      }
    }
  }

  private clearIndex() {
    this.tree.clear();
    this.cellsByKey.clear();
    this.cachedLevels.clear();
    this.chunks = [];
    this.assetCount = 0;
  }
}

const sharedIndex = new AssetIndex();

/** One project is open at a time, so its map screens share an index instead of each building one. */
export function getAssetIndex(chunks: readonly Chunk<'asset'>[]): AssetIndex {
  return sharedIndex.applyChunks(chunks);
}
