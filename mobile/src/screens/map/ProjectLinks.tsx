import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { MAX_FONT_SCALES } from '../../components/fontScale';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useProjectSummary } from '../../store';
import { colors, tones } from '../../theme';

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
        const hasCount = route === 'ProjectSync' && unsyncedCount > 0;
        const color = hasCount ? tones.warning.foreground : colors.textMuted;
        return (
          <Touchable
            key={route}
            aria-label={hasCount ? `${label}, ${unsyncedCount} unsynced` : label}
            onPress={() => navigation.navigate(route, { projectId: project.id })}
            style={styles.link}
          >
            <Icon name={icon} size={20} color={color} />
            <AppText
              variant="caption"
              color={color}
              maxFontSizeMultiplier={MAX_FONT_SCALES.toolBar}
            >
              {hasCount ? `${label} (${unsyncedCount})` : label}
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
