import { AssetIndex } from '../../mobile/src/components/map/features/AssetIndex';
import { createScreenProjection } from '../../mobile/src/components/map/projection';

export const VIEWPORT = { width: 360, height: 450, center: { lat: 33.68, lng: -117.82 }, zoom: 19 };

/** Returns the position at a screen point of VIEWPORT. */
export function getPositionAt(x, y) {
  return createScreenProjection(VIEWPORT).unproject({ x, y });
}

export function createTreeEntry(label, x, y) {
  return { kind: 'asset', record: { id: label, label, type: 'tree', ...getPositionAt(x, y) } };
}

/** Creates a square planting that is centred on VIEWPORT. */
export function createTreeGrid(count, spacingDp) {
  const columnCount = Math.ceil(Math.sqrt(count));
  const getOffsetDp = (index) => (index - columnCount / 2) * spacingDp;
  return Array.from({ length: count }, (_, index) =>
    createTreeEntry(
      `T-${index}`,
      VIEWPORT.width / 2 + getOffsetDp(index % columnCount),
      VIEWPORT.height / 2 + getOffsetDp(Math.floor(index / columnCount)),
    ),
  );
}

export function createSquareArea(name, x, y, sideDp) {
  const corners = [
    [x, y],
    [x + sideDp, y],
    [x + sideDp, y + sideDp],
    [x, y + sideDp],
  ];
  return {
    id: name,
    name,
    areaM2: sideDp ** 2,
    vertices: corners.map((corner) => getPositionAt(...corner)),
  };
}

export function createIndex(entries) {
  return new AssetIndex().applyChunks([entries]);
}
