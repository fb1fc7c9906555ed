import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { colors, radii, spacing, tones } from '../theme';
import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Projects: 'map-outline',
  Sync: 'sync-outline',
  Settings: 'settings-outline',
};

/** Replaces the default tab bar, whose fixed height clips large text. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? colors.primaryDark : colors.textMuted;
        const badge = descriptors[route.key]?.options.tabBarBadge;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={badge ? `${route.name}, ${badge} unsynced` : route.name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View style={[styles.icon, isSelected && styles.selectedIcon]}>
              <Icon name={TAB_ICONS[route.name as keyof TabParamList]} color={color} />
              {badge ? (
                <View style={styles.badge}>
                  <AppText variant="caption" color={colors.onPrimary} allowFontScaling={false}>
                    {badge}
                  </AppText>
                </View>
              ) : null}
            </View>
            <AppText variant="caption" color={color}>
              {route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: 2,
    borderTopColor: colors.outline,
  },
  tab: { flex: 1, alignItems: 'center', paddingVertical: 6 },
  icon: { width: 72, alignItems: 'center', paddingVertical: 2, borderRadius: radii.lg },
  selectedIcon: { backgroundColor: colors.primaryTint },
  badge: {
    position: 'absolute',
    top: -2,
    left: 38,
    paddingHorizontal: spacing.xs,
    minWidth: 16,
    alignItems: 'center',
    borderRadius: radii.sm,
    backgroundColor: tones.warning.foreground,
  },
});
