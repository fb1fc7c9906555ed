import { truncateMapLabel, type Area, type LatLng } from '@swardline/core';
import RBush, { type BBox } from 'rbush';
import type { MapLabel, MapViewport } from '../../../device/mapPort';
import { DETAIL_ZOOM } from '../camera';
import { ASSET_PIN_DIAMETERS_DP, SYMBOL_APPEARANCES } from '../pinAppearance';
import {
  createCenteredBounds,
  createScreenProjection,
  doBoundsContain,
  doBoundsIntersect,
  type Point,
  type ScreenProjection,
} from '../projection';
import type { AssetMarkers } from './assetMarkers';
import { findTopmostArea } from './visibleAreas';

/** The distance from a pin's centre to the top of its label. */
export const ASSET_LABEL_OFFSET_DP = ASSET_PIN_DIAMETERS_DP.large / 2 + 1;

const MAX_LABEL_COUNT = 50;
const LABEL_HEIGHT_DP = 16;
const LABEL_PADDING_DP = 8;
const CLUSTER_DIAMETER_DP = 40;
/** The top and bottom strips of the map, where the controls would cover a label. */
const CONTROL_ROW_HEIGHT_DP = 52;

/** Typical advances of Inter semibold at 12 dp: lowercase and punctuation, then all others. */
const NARROW_CHARACTER_WIDTH_DP = 6.5;
const WIDE_CHARACTER_WIDTH_DP = 8.5;

/** The heights, as fractions of an area's height, at which its name is tried. */
const SCANLINE_FRACTIONS = [0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8];

function estimateLabelWidthDp(text: string): number {
  const wideCount = text.replace(/[a-z .,-]/g, '').length;
  return (
    wideCount * WIDE_CHARACTER_WIDTH_DP +
    (text.length - wideCount) * NARROW_CHARACTER_WIDTH_DP +
    LABEL_PADDING_DP
  );
}

/** Returns the screen bounds of `label`, whose position is at `point`. */
export function getLabelBounds({ kind, text }: MapLabel, { x, y }: Point): BBox {
  const offsetY = kind === 'asset' ? ASSET_LABEL_OFFSET_DP + LABEL_HEIGHT_DP / 2 : 0;
  return createCenteredBounds({ x, y: y + offsetY }, estimateLabelWidthDp(text), LABEL_HEIGHT_DP);
}

/** Returns the midpoints of the spans inside `ring` at height `y` that are at least `minWidth`. */
function findSpanMidpoints(ring: readonly Point[], y: number, minWidth: number): Point[] {
  const crossings: number[] = [];
  ring.forEach((start, index) => {
    const end = ring.at(index - 1);
    if (!end || start.y > y === end.y > y) return;
    crossings.push(start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x));
  });
  return crossings
    .sort((a, b) => a - b)
    .flatMap((startX, index) => {
      const endX = crossings[index + 1] ?? startX;
      return index % 2 === 0 && endX - startX >= minWidth ? { x: (startX + endX) / 2, y } : [];
    });
}

function getAreaLabelCandidates(area: Area, projection: ScreenProjection): MapLabel[] {
  const text = truncateMapLabel(area.name);
  const ring = area.vertices.map(projection.project);
  const minY = Math.min(...ring.map((point) => point.y));
  const height = Math.max(...ring.map((point) => point.y)) - minY;
  if (text === '' || height < LABEL_HEIGHT_DP) return [];

  const labelWidthDp = estimateLabelWidthDp(text);
  return SCANLINE_FRACTIONS.flatMap((fraction) =>
    findSpanMidpoints(ring, minY + fraction * height, labelWidthDp),
  ).map((point) => ({ key: area.id, kind: 'area', text, position: projection.unproject(point) }));
}

/** Returns the labels that cover no pin, cluster or other label. Asset labels have priority. */
export function layOutLabels(
  { pins, clusters }: AssetMarkers,
  visibleAreas: readonly Area[],
  viewport: MapViewport,
): MapLabel[] {
  const projection = createScreenProjection(viewport);
  const screenBounds = {
    minX: 0,
    minY: CONTROL_ROW_HEIGHT_DP,
    maxX: viewport.width,
    maxY: viewport.height - CONTROL_ROW_HEIGHT_DP,
  };
  const occupiedBounds = new RBush<BBox>().load(
    [...pins, ...clusters].map((marker) => {
      const diameter =
        marker.kind === 'asset' ? ASSET_PIN_DIAMETERS_DP[marker.size] : CLUSTER_DIAMETER_DP;
      return createCenteredBounds(projection.project(marker.position), diameter, diameter);
    }),
  );
  const labels: MapLabel[] = [];

  function tryAddLabel(label: MapLabel): boolean {
    const bounds = getLabelBounds(label, projection.project(label.position));
    const hasSpace = doBoundsContain(screenBounds, bounds) && !occupiedBounds.collides(bounds);
    if (!hasSpace || labels.length >= MAX_LABEL_COUNT) return false;
    occupiedBounds.insert(bounds);
    labels.push(label);
    return true;
  }

  if (viewport.zoom >= DETAIL_ZOOM) {
    for (const { key, position, asset } of pins) {
      if (asset.label)
        tryAddLabel({ key, position, kind: 'asset', text: truncateMapLabel(asset.label) });
    }
  }
  for (const area of visibleAreas) {
    for (const label of getAreaLabelCandidates(area, projection)) {
      if (findTopmostArea(visibleAreas, label.position) === area && tryAddLabel(label)) break;
    }
  }
  return labels;
}

/** Omits an area name under the user's marker, which moves too often to be part of the layout. */
export function omitCoveredLabels(
  labels: readonly MapLabel[],
  userPosition: LatLng,
  viewport: MapViewport,
): MapLabel[] {
  const { project } = createScreenProjection(viewport);
  const { diameter } = SYMBOL_APPEARANCES.user;
  const userBounds = createCenteredBounds(project(userPosition), diameter, diameter);
  return labels.filter(
    (label) =>
      label.kind === 'asset' ||
      !doBoundsIntersect(getLabelBounds(label, project(label.position)), userBounds),
  );
}
