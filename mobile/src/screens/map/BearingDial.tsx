import { formatNumber, mapColors } from '@swardline/core';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';
import { colors, fontFamilies } from '../../theme';

const DIAL_SIZE_DP = 96;
const TICK_ANGLES_DEG = Array.from({ length: 24 }, (_, index) => index * 15);
const CARDINAL_POINTS = [
  { letter: 'N', x: 0, y: -31 },
  { letter: 'E', x: 31, y: 0 },
  { letter: 'S', x: 0, y: 31 },
  { letter: 'W', x: -31, y: 0 },
];

/** North is up, as on the map, so the needle is parallel to the throw line. */
export function BearingDial({ bearingDeg }: { bearingDeg: number | null }) {
  const label =
    bearingDeg === null ? 'Compass dial' : `Compass dial at ${formatNumber(bearingDeg)}°`;
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={DIAL_SIZE_DP} height={DIAL_SIZE_DP} viewBox="-48 -48 96 96">
        <Circle r={47} fill={colors.page} stroke={colors.inputOutline} strokeWidth={1.5} />
        {TICK_ANGLES_DEG.map((angleDeg) => (
          <Line
            key={angleDeg}
            y1={-47}
            y2={angleDeg % 45 === 0 ? -40 : -43}
            stroke={colors.inputOutline}
            transform={`rotate(${angleDeg})`}
          />
        ))}
        <G fill={colors.text} fontFamily={fontFamilies.bold} fontSize={12} textAnchor="middle">
          {CARDINAL_POINTS.map(({ letter, x, y }) => (
            <Text key={letter} x={x} y={y} dy={4.5}>
              {letter}
            </Text>
          ))}
        </G>
        {bearingDeg !== null && (
          <G fill={mapColors.selection} transform={`rotate(${bearingDeg})`}>
            <Path d="M0 -23L11 15L0 8L-11 15Z" />
            <Circle cy={-43} r={4} />
          </G>
        )}
      </Svg>
    </View>
  );
}
