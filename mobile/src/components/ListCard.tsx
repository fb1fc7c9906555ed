import { isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, iconSizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';

interface ListCardProps {
  /** An icon for the gradient tile, or an element that replaces the tile. */
  icon: IconName | ReactElement;
  iconColor?: string;
  title: string;
  /** Secondary lines. Empty strings are skipped. */
  lines: readonly string[];
  /** StatusPill elements, shown under the lines. */
  pills?: ReactNode;
  onPress?: () => void;
}

/** A list row, or without `onPress` the identity block of a detail screen. */
export function ListCard({ icon, iconColor, title, lines, pills, onPress }: ListCardProps) {
  const maxLineCount = onPress ? 2 : undefined;
  return (
    <Card onPress={onPress} style={styles.row}>
      {isValidElement(icon) ? icon : <IconTile icon={icon} color={iconColor} />}
      <View style={styles.content}>
        <AppText variant="bodyStrong" numberOfLines={maxLineCount}>
          {title}
        </AppText>
        {lines.filter(Boolean).map((line, index) => (
          <AppText key={index} variant="detail" numberOfLines={maxLineCount}>
            {line}
          </AppText>
        ))}
        {pills ? <View style={styles.pills}>{pills}</View> : null}
      </View>
      {onPress && (
        <Icon name="chevron-forward-outline" size={iconSizes.inline} color={colors.textMuted} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, gap: 2 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
