import { colors, fontSizes } from '@swardline/core';
import type { TextStyle, ViewStyle } from 'react-native';

export {
  colors,
  gradients,
  iconSizes,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  tones,
  type Tone,
} from '@swardline/core';

/** Android ignores `fontWeight` for a loaded font, so each weight is its own family. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  title: { fontFamily: fontFamilies.bold, fontSize: fontSizes.title, lineHeight: 34 },
  heading: { fontFamily: fontFamilies.bold, fontSize: fontSizes.heading, lineHeight: 26 },
  body: { fontFamily: fontFamilies.regular, fontSize: fontSizes.body, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: fontSizes.body, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semibold, fontSize: fontSizes.label, lineHeight: 19 },
  detail: {
    fontFamily: fontFamilies.regular,
    fontSize: fontSizes.label,
    lineHeight: 19,
    color: colors.textMuted,
  },
  caption: { fontFamily: fontFamilies.semibold, fontSize: fontSizes.caption, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export const shadows = {
  card: { boxShadow: `0 2px 8px ${colors.shadow}` },
  floating: { boxShadow: `0 2px 10px ${colors.shadowStrong}` },
} as const satisfies Record<string, ViewStyle>;
