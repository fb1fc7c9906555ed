export const ASSET_TYPES = [
  'tree',
  'shrub_bed',
  'irrigation_controller',
  'valve',
  'backflow_device',
  'meter',
  'light',
  'bench',
  'other',
] as const;
export type AssetType = (typeof ASSET_TYPES)[number];

interface AssetTypeInfo {
  label: string;
  /** Prefix of the first generated label: "T" gives "T-0001". */
  labelPrefix: string;
  /** A MaterialCommunityIcons glyph name. */
  glyph: string;
}

export const ASSET_TYPE_INFO = {
  tree: { label: 'Tree', labelPrefix: 'T', glyph: 'tree' },
  shrub_bed: { label: 'Shrub bed', labelPrefix: 'SB', glyph: 'flower' },
  irrigation_controller: { label: 'Irrigation controller', labelPrefix: 'C', glyph: 'timer-cog' },
  valve: { label: 'Valve', labelPrefix: 'V', glyph: 'pipe-valve' },
  backflow_device: { label: 'Backflow device', labelPrefix: 'BF', glyph: 'pipe' },
  meter: { label: 'Meter', labelPrefix: 'M', glyph: 'gauge' },
  light: { label: 'Light', labelPrefix: 'L', glyph: 'lightbulb-on' },
  bench: { label: 'Bench', labelPrefix: 'B', glyph: 'bench-back' },
  other: { label: 'Other', labelPrefix: 'A', glyph: 'shape' },
} as const satisfies Record<AssetType, AssetTypeInfo>;
