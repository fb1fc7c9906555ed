import RBush, { type BBox } from 'rbush';
import type { MapViewport, SymbolMarker } from '../../../device/mapPort';
import { createCenteredBounds, createScreenProjection, doBoundsIntersect } from '../projection';

const MIN_HANDLE_SPACING_DP = 20;
const MAX_HANDLE_COUNT = 100;

/** Omits the handles that are out of view or would overlap. Vertices have priority over midpoints. */
export function getVisibleOverlayMarkers(
  markers: readonly SymbolMarker[],
  viewport: MapViewport,
): SymbolMarker[] {
  const { project } = createScreenProjection(viewport);
  const screenBounds = { minX: 0, minY: 0, maxX: viewport.width, maxY: viewport.height };
  const getBounds = (marker: SymbolMarker) =>
    createCenteredBounds(project(marker.position), MIN_HANDLE_SPACING_DP, MIN_HANDLE_SPACING_DP);

  const visibleMarkers = markers.filter(({ kind }) => kind !== 'vertex' && kind !== 'midpoint');
  const occupiedBounds = new RBush<BBox>().load(visibleMarkers.map(getBounds));
  const vertices = markers.filter(({ kind }) => kind === 'vertex');
  const midpoints = markers.filter(({ kind }) => kind === 'midpoint');
  for (const handle of [...vertices, ...midpoints]) {
    if (visibleMarkers.length >= MAX_HANDLE_COUNT) break;
    const bounds = getBounds(handle);
    if (!doBoundsIntersect(bounds, screenBounds) || occupiedBounds.collides(bounds)) continue;
    occupiedBounds.insert(bounds);
    visibleMarkers.push(handle);
  }
  return visibleMarkers;
}
