import { ASSET_TYPE_INFO, assetTypeColors, mapColors, type AssetType } from '@swardline/core';
import type { AssetMarker, SymbolMarker } from '../../device/mapPort';

// PlainMap draws pins from these values, and dev/generatePinImages.ts renders GoogleMap's from them.

export const ASSET_PIN_DIAMETERS_DP = { small: 16, large: 30 } as const;
export const GLYPH_SIZE_RATIO = 0.62;
export const UNSYNCED_DOT_RATIO = 0.45;

export type PinVariant =
  Pick<AssetMarker, 'kind' | 'assetType' | 'size' | 'isUnsynced'> | Pick<SymbolMarker, 'kind'>;

/** Lengths are in dp. */
interface PinAppearance {
  diameter: number;
  fillColor: string;
  outlineColor: string;
  outlineWidth: number;
  glyph?: (typeof ASSET_TYPE_INFO)[AssetType]['glyph'] | 'crosshairs-gps';
  hasUnsyncedDot?: boolean;
}

const SOLID_STYLE = { fillColor: mapColors.selection, outlineColor: mapColors.pinOutline };
const HOLLOW_STYLE = { fillColor: mapColors.pinOutline, outlineColor: mapColors.label };

export const SYMBOL_APPEARANCES: Record<SymbolMarker['kind'], PinAppearance> = {
  midpoint: { ...HOLLOW_STYLE, diameter: 10, outlineWidth: 1 },
  vertex: { ...HOLLOW_STYLE, diameter: 16, outlineWidth: 3 },
  selectedVertex: { ...SOLID_STYLE, diameter: 26, outlineWidth: 3 },
  target: { ...SOLID_STYLE, diameter: 36, outlineWidth: 3, glyph: 'crosshairs-gps' },
  user: { ...SOLID_STYLE, fillColor: mapColors.userPosition, diameter: 20, outlineWidth: 3 },
};

export function getPinAppearance(variant: PinVariant): PinAppearance {
  if (variant.kind !== 'asset') return SYMBOL_APPEARANCES[variant.kind];
  return {
    diameter: ASSET_PIN_DIAMETERS_DP[variant.size],
    fillColor: assetTypeColors[variant.assetType],
    outlineColor: mapColors.pinOutline,
    outlineWidth: variant.size === 'large' ? 2 : 1,
    glyph: ASSET_TYPE_INFO[variant.assetType].glyph,
    hasUnsyncedDot: variant.isUnsynced,
  };
}

/** Equal names mean an equal appearance. */
export function getPinName(variant: PinVariant): string {
  if (variant.kind !== 'asset') return variant.kind;
  return `${variant.assetType}_${variant.size}${variant.isUnsynced ? '_unsynced' : ''}`;
}
