import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

/** The largest multiple of its normal size at which text is drawn, by the space available. */
export const MAX_FONT_SCALES = {
  content: 2,
  topBar: 1.4,
  /** Banners and panels that must leave the map in view. */
  map: 1.3,
  /** Four or five labels that share a 360 dp row. */
  toolBar: 1.2,
  thumbnail: 1,
} as const;

export const MaxFontScaleContext = createContext<number>(MAX_FONT_SCALES.content);

/** Returns the scale of the text in this part of the tree, for widths that must grow with it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, useContext(MaxFontScaleContext));
}
