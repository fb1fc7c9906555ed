import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useProjectSummary } from '../../store';
import { colors } from '../../theme';
import { MAX_BAR_FONT_SCALE } from './ToolButton';

const LINKS = [
  { route: 'AssetList', label: 'Assets', icon: 'list-outline' },
  { route: 'AreaList', label: 'Areas', icon: 'shapes-outline' },
  { route: 'Meters', label: 'Meters', icon: 'speedometer-outline' },
  { route: 'Documents', label: 'Documents', icon: 'document-text-outline' },
  { route: 'ProjectSync', label: 'Sync', icon: 'sync-outline' },
] as const;

export function ProjectLinks() {
  const navigation = useNavigation();
  const { project, unsyncedCount } = useProjectSummary();
  return (
    <View style={styles.row}>
      {LINKS.map(({ route, label, icon }) => {
        const hasBadge = route === 'ProjectSync' && unsyncedCount > 0;
        return (
          <Touchable
            key={route}
            aria-label={hasBadge ? `${label}, ${unsyncedCount} unsynced` : label}
            onPress={() => navigation.navigate(route, { projectId: project.id })}
            style={styles.link}
          >
            <Icon name={icon} size={20} color={colors.textMuted} />
            <AppText
              variant="caption"
              color={colors.textMuted}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {hasBadge ? `${label} (${unsyncedCount})` : label}{' '}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderTopWidth: 2,
    borderTopColor: colors.outline,
    backgroundColor: colors.card,
  },
  link: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
