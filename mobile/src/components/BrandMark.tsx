import { brandMark } from '@swardline/core';
import { LinearGradient } from 'expo-linear-gradient';
import Svg, { Path } from 'react-native-svg';
import { colors, gradients } from '../theme';

export function BrandMark({ size }: { size: number }) {
  return (
    <LinearGradient
      aria-hidden
      colors={gradients.primary}
      style={{ width: size, height: size, borderRadius: size / 4 }}
    >
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${brandMark.size} ${brandMark.size}`}
        fill={colors.onPrimary}
      >
        <Path d={brandMark.path} />
      </Svg>
    </LinearGradient>
  );
}
