import { mapColors } from '@swardline/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../../theme';
import { Icon } from '../../Icon';
import {
  getPinAppearance,
  getPinName,
  GLYPH_SIZE_RATIO,
  UNSYNCED_DOT_RATIO,
  type PinVariant,
} from '../pinAppearance';

export const Pin = memo(
  function Pin({ variant }: { variant: PinVariant }) {
    const { diameter, fillColor, outlineColor, outlineWidth, glyph, hasUnsyncedDot } =
      getPinAppearance(variant);
    return (
      <View
        style={[
          styles.pin,
          { width: diameter, height: diameter, backgroundColor: fillColor },
          { borderColor: outlineColor, borderWidth: outlineWidth },
        ]}
      >
        {glyph && <Icon name={{ glyph }} size={diameter * GLYPH_SIZE_RATIO} color={outlineColor} />}
        {hasUnsyncedDot && <View style={[styles.dot, { width: diameter * UNSYNCED_DOT_RATIO }]} />}
      </View>
    );
  },
  (previous, next) => getPinName(previous.variant) === getPinName(next.variant),
);

const styles = StyleSheet.create({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    boxShadow: `0 1px 2px ${colors.shadowStrong}`,
  },
  dot: {
    position: 'absolute',
    top: -4,
    right: -4,
    aspectRatio: 1,
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: mapColors.pinOutline,
    backgroundColor: mapColors.unsynced,
  },
});
