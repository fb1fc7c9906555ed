import { brandMark } from '@swardline/core';
import { LinearGradient } from 'expo-linear-gradient';
import Svg, { Circle, Path } from 'react-native-svg';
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
        {brandMark.bladePaths.map((path) => (
          <Path key={path} d={path} />
        ))}
        <Path d={brandMark.linePath} stroke={colors.onPrimary} strokeWidth={brandMark.lineWidth} />
        {brandMark.endpoints.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={brandMark.endpointRadius} />
        ))}
      </Svg>
    </LinearGradient>
  );
}
