import { getAuthorName, getRecordDifferences, type SyncLogEntry } from '@swardline/core';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useProject, useSettings } from '../../store';
import { radii, spacing, tones } from '../../theme';

/** The fields in which the two versions differ, the losing one on the left. */
export function DifferenceTable({ entry }: { entry: SyncLogEntry }) {
  const project = useProject();
  const { unitSystem } = useSettings();
  const differences = getRecordDifferences(entry, unitSystem);

  return (
    <>
      <View style={styles.row}>
        <View accessible style={styles.column}>
          <AppText variant="label" color={tones.warning.foreground}>
            Replaced
          </AppText>
          <AppText variant="detail">{getAuthorName(project, entry.loserUserId)}</AppText>
        </View>
        <View accessible style={styles.column}>
          <AppText variant="label" color={tones.success.foreground}>
            Kept
          </AppText>
          <AppText variant="detail">{getAuthorName(project, entry.winnerUserId)}</AppText>
        </View>
      </View>
      {differences.map(({ label, loserValue, winnerValue }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${loserValue} was replaced by ${winnerValue}`}
          style={styles.field}
        >
          <AppText variant="caption">{label}</AppText>
          <View style={styles.row}>
            <AppText variant="label" selectable style={[styles.value, styles.loserValue]}>
              {loserValue}
            </AppText>
            <AppText variant="label" selectable style={[styles.value, styles.winnerValue]}>
              {winnerValue}
            </AppText>
          </View>
        </View>
      ))}
      {differences.length === 0 && (
        <AppText variant="detail">Both versions show the same values.</AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
  field: { gap: spacing.xs },
  value: { flex: 1, padding: spacing.sm, borderRadius: radii.sm },
  loserValue: { color: tones.warning.foreground, backgroundColor: tones.warning.background },
  winnerValue: { color: tones.success.foreground, backgroundColor: tones.success.background },
});
