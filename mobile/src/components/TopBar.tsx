import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, gradients, MIN_TOUCH_TARGET, spacing } from '../theme';
import { AppText } from './AppText';
import { BrandMark } from './BrandMark';
import { MAX_FONT_SCALES, MaxFontScaleContext } from './fontScale';
import { IconButton } from './IconButton';

export interface TopBarProps {
  title: string;
  subtitle?: string;
  /** A root screen shows the mark instead of the back arrow. */
  isRoot?: boolean;
  /** Content of the trailing edge. */
  actions?: ReactNode;
}

export function TopBar({ title, subtitle, isRoot, actions }: TopBarProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={gradients.topBar}
      style={[styles.bar, isRoot && styles.rootBar, { paddingTop: insets.top + spacing.xs }]}
    >
      {isRoot ? (
        <BrandMark size={40} />
      ) : (
        <IconButton icon="arrow-back-outline" label="Back" onPress={navigation.goBack} />
      )}
      <MaxFontScaleContext value={MAX_FONT_SCALES.topBar}>
        <View style={styles.titles}>
          <AppText role="heading" variant="heading" numberOfLines={1}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="detail" numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions}
      </MaxFontScaleContext>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: colors.outline,
  },
  rootBar: { gap: spacing.md, paddingHorizontal: spacing.lg },
  titles: {
    flex: 1,
    paddingRight: spacing.xs,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
  },
});
