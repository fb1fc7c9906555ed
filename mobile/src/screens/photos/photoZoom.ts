import type { Point } from '../../components/map/projection';

const MAX_SCALE = 6;

export interface PageSize {
  width: number;
  height: number;
}

/** A scale about the centre of the page, followed by an offset of `x` and `y` dp. */
export interface PhotoZoom extends Point {
  scale: number;
}

export const NO_ZOOM: PhotoZoom = { scale: 1, x: 0, y: 0 };

function clampOffset(offset: number, pageLength: number, scale: number): number {
  const maxOffset = (pageLength * (scale - 1)) / 2;
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** Moves the photo by `delta`, but no further than its edges. */
export function panPhoto({ scale, x, y }: PhotoZoom, delta: Point, size: PageSize): PhotoZoom {
  return {
    scale,
    x: clampOffset(x + delta.x, size.width, scale),
    y: clampOffset(y + delta.y, size.height, scale),
  };
}

/** The part of the photo under the page point `focus` stays where it is. */
export function scalePhoto(
  zoom: PhotoZoom,
  factor: number,
  focus: Point,
  size: PageSize,
): PhotoZoom {
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const growth = scale / zoom.scale - 1;
  const delta = {
    x: (size.width / 2 + zoom.x - focus.x) * growth,
    y: (size.height / 2 + zoom.y - focus.y) * growth,
  };
  return panPhoto({ ...zoom, scale }, delta, size);
}
