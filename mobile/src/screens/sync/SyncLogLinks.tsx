import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/ListCard';
import type { ProjectSummary } from '../../store';
import { colors, spacing } from '../../theme';

export function SyncLogLinks({ summaries }: { summaries: readonly ProjectSummary[] }) {
  const { navigate } = useNavigation();
  const memberSummaries = summaries.filter(({ isRemoved }) => !isRemoved);
  if (memberSummaries.length === 0) return null;

  return (
    <View style={styles.section}>
      <View>
        <AppText role="heading" aria-level={2} variant="bodyStrong" color={colors.primaryDark}>
          Sync log
        </AppText>
        <AppText variant="detail">Edits that crossed with someone else’s</AppText>
      </View>
      {memberSummaries.map(({ project }) => (
        <ListCard
          key={project.id}
          icon="git-compare-outline"
          iconColor={colors.secondary}
          title={project.name}
          lines={[project.customerName]}
          onPress={() => navigate('SyncLog', { projectId: project.id })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.sm },
});
