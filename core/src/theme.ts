/** Design tokens for the phone, the office and the share viewer. LOOK.md describes their use. */

export const colors = {
  primary: '#1E7B22',
  primaryDark: '#16601A',
  primaryTint: '#E4F2E0',
  secondary: '#84593B',
  secondaryDark: '#66432B',
  secondaryTint: '#F4ECE5',
  page: '#F7FAF6',
  card: '#FFFFFF',
  outline: '#D7E8D1',
  /** Input borders: 3:1 against `card` and `page`. */
  inputOutline: '#789274',
  text: '#1B3A1D',
  textMuted: '#4A5C4A',
  placeholder: '#657565',
  onPrimary: '#FFFFFF',
  danger: '#991B1B',
  shadow: 'rgba(22, 96, 26, 0.12)',
  shadowStrong: 'rgba(16, 40, 18, 0.24)',
  scrim: 'rgba(14, 28, 15, 0.6)',
  viewerBackground: '#0E1C0F',
} as const;

/** Foreground and background pairs with a contrast of at least 4.5:1. */
export const tones = {
  primary: { foreground: colors.primaryDark, background: colors.primaryTint },
  secondary: { foreground: colors.secondaryDark, background: colors.secondaryTint },
  success: { foreground: '#065F46', background: '#D1FAE5' },
  warning: { foreground: '#92400E', background: '#FEF3C7' },
  danger: { foreground: colors.danger, background: '#FEE2E2' },
  info: { foreground: '#1E40AF', background: '#DBEAFE' },
  neutral: { foreground: colors.textMuted, background: '#EBF0EA' },
} as const;
export type Tone = keyof typeof tones;

export const gradients = {
  primary: [colors.primary, colors.primaryDark],
  secondary: [colors.secondary, colors.secondaryDark],
  water: ['#2563EB', tones.info.foreground],
  topBar: [colors.card, colors.page],
  signIn: [colors.secondaryTint, colors.card, colors.primaryTint],
} as const;

export const mapColors = {
  base: '#EEF2E8',
  grid: '#DAE2D3',
  pinOutline: '#FFFFFF',
  label: colors.text,
  labelHalo: '#FFFFFF',
  cluster: colors.primaryDark,
  selection: '#C2410C',
  userPosition: '#1D4ED8',
  unsynced: '#F59E0B',
  invalidEdge: '#DC2626',
} as const;

/** Pin colours by asset type. Each has a contrast of at least 4.5:1 with the white glyph. */
export const assetTypeColors = {
  tree: colors.primary,
  shrub_bed: '#A21C6B',
  irrigation_controller: '#6D28D9',
  valve: '#0E7490',
  backflow_device: '#B91C1C',
  meter: tones.info.foreground,
  light: '#A16207',
  bench: colors.secondary,
  other: '#475569',
} as const;

/** The colours that a user can give an area, keyed by their displayed name. */
export const areaColors = {
  Green: '#43A047',
  Olive: '#8A9A2B',
  Teal: '#14907F',
  Blue: '#2F7BD9',
  Purple: '#8E57C9',
  Red: '#D9483B',
  Orange: '#E58A1F',
  Brown: '#9A6B45',
  Grey: '#7B8794',
} as const;

/** The default area colour for each landscape type. */
export const landscapeTypeColors = {
  turf: areaColors.Green,
  shrub: areaColors.Teal,
  native: areaColors.Olive,
  hardscape: areaColors.Grey,
  other: areaColors.Brown,
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radii = { sm: 8, md: 12, lg: 16, full: 999 } as const;
export const fontSizes = { title: 28, heading: 20, body: 16, label: 14, caption: 12 } as const;
export const iconSizes = { inline: 16, bar: 24, emptyState: 64 } as const;
export const MIN_TOUCH_TARGET = 48;

/** Swardline's mark as one filled SVG path: three grass blades over a dimension line. */
export const brandMark = {
  size: 64,
  path: [
    'M29 42C27 30 29.5 19 37 10C35 21 35 31 35.5 42Z',
    'M21.5 42C21 34 18.5 27.5 13 22C21.5 25.5 26 32 27 42Z',
    'M37.5 42C38.5 32 43 24.5 52 20C46 26.5 43.5 33.5 43 42Z',
    'M13 43H16V46H48V43H51V52H48V49H16V52H13Z',
  ].join(''),
} as const;

/** Appends an alpha channel to `colorHex` (#RRGGBB). `opacity` ranges from 0 to 1. */
export function applyOpacity(colorHex: string, opacity: number): string {
  return (
    colorHex +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
