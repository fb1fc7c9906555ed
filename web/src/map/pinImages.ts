import {
  mdiBenchBack,
  mdiFlower,
  mdiGauge,
  mdiLightbulbOn,
  mdiPipe,
  mdiPipeValve,
  mdiShape,
  mdiTimerCog,
  mdiTree,
} from '@mdi/js';
import { ASSET_TYPE_INFO, assetTypeColors, mapColors, type AssetType } from '@swardline/core';

export const PIN_SIZE_PX = 26;

const GLYPH_PATHS = {
  tree: mdiTree,
  flower: mdiFlower,
  'timer-cog': mdiTimerCog,
  'pipe-valve': mdiPipeValve,
  pipe: mdiPipe,
  gauge: mdiGauge,
  'lightbulb-on': mdiLightbulbOn,
  'bench-back': mdiBenchBack,
  shape: mdiShape,
};

export function getPinUrl(type: AssetType): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PIN_SIZE_PX}" height="${PIN_SIZE_PX}" viewBox="-8 -8 40 40">
    <circle cx="12" cy="12" r="18.5" fill="${assetTypeColors[type]}" stroke="${mapColors.pinOutline}" stroke-width="3"/>
    <path d="${GLYPH_PATHS[ASSET_TYPE_INFO[type].glyph]}" fill="${mapColors.pinOutline}"/>
  </svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
