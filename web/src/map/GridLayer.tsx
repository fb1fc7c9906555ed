import { mapColors } from '@swardline/core';
import TileLayer from 'ol/layer/Tile';
import ImageTile from 'ol/source/ImageTile';
import { useLayer, Z_INDEXES } from './MapProvider';

const TILE_SIZE_PX = 256;
const CELL_SIZE_PX = 64;

function createGridLayer() {
  const tile = document.createElement('canvas');
  tile.width = TILE_SIZE_PX;
  tile.height = TILE_SIZE_PX;
  const context = tile.getContext('2d');
  if (!context) throw new Error('The browser provides no 2D canvas context');
  context.fillStyle = mapColors.grid;
  for (let offsetPx = CELL_SIZE_PX / 2; offsetPx < TILE_SIZE_PX; offsetPx += CELL_SIZE_PX) {
    context.fillRect(offsetPx, 0, 1, TILE_SIZE_PX);
    context.fillRect(0, offsetPx, TILE_SIZE_PX, 1);
  }
  return new TileLayer({
    zIndex: Z_INDEXES.grid,
    source: new ImageTile({ loader: () => tile, transition: 0 }),
  });
}

/** The blank base. Its grid makes panning and zooming visible where there is no imagery. */
export function GridLayer() {
  useLayer(createGridLayer);
  return null;
}
