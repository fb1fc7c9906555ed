import {
  applyOpacity,
  fontSizes,
  formatNumber,
  mapColors,
  truncateMapLabel,
  type AssetType,
} from '@swardline/core';
import { Circle, Fill, Icon, Stroke, Style, Text } from 'ol/style';
import { getPinUrl, PIN_SIZE_PX } from './pinImages';

const LABEL_FONT = `600 ${fontSizes.caption}px Inter, sans-serif`;
const AREA_FILL_OPACITY = 0.35;

const pinStyleByType = new Map<AssetType, Style>();

export function getPinStyle(type: AssetType): Style {
  const style =
    pinStyleByType.get(type) ??
    new Style({ image: new Icon({ src: getPinUrl(type), declutterMode: 'obstacle' }) });
  pinStyleByType.set(type, style);
  return style;
}

function createLabelText(text: string, offsetY = 0): Text {
  return new Text({
    text: truncateMapLabel(text),
    offsetY,
    font: LABEL_FONT,
    fill: new Fill({ color: mapColors.label }),
    stroke: new Stroke({ color: mapColors.labelHalo, width: 3 }),
  });
}

export function createPinLabelStyle(label: string): Style {
  return new Style({ text: createLabelText(label, PIN_SIZE_PX - 2) });
}

export const SELECTION_RING_STYLE = new Style({
  image: new Circle({
    radius: PIN_SIZE_PX / 2 + 5,
    fill: new Fill({ color: mapColors.pinOutline }),
    stroke: new Stroke({ color: mapColors.selection, width: 4 }),
  }),
});

export function createClusterStyle(assetCount: number): Style {
  const text = formatNumber(assetCount);
  return new Style({
    image: new Circle({
      radius: 9 + 3 * text.length,
      fill: new Fill({ color: mapColors.cluster }),
      stroke: new Stroke({ color: mapColors.pinOutline, width: 2 }),
      declutterMode: 'obstacle',
    }),
    text: new Text({
      text,
      font: LABEL_FONT,
      fill: new Fill({ color: mapColors.pinOutline }),
      declutterMode: 'none',
    }),
  });
}

export function createAreaStyle(colorHex: string, name = ''): Style {
  return new Style({
    fill: new Fill({ color: applyOpacity(colorHex, AREA_FILL_OPACITY) }),
    stroke: new Stroke({ color: colorHex, width: 1.5 }),
    text: createLabelText(name),
  });
}

/** The pale casing keeps the outline visible on imagery and over other areas. */
export function createOutlineStyles(color: string): Style[] {
  return [
    new Style({ stroke: new Stroke({ color: mapColors.pinOutline, width: 6 }) }),
    new Style({ stroke: new Stroke({ color, width: 3 }) }),
  ];
}
