import { useNavigation } from '@react-navigation/native';
import { describeLastReading, type MeterSummary } from '@swardline/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { StatusPill } from '../../components/StatusPill';
import { Touchable } from '../../components/Touchable';
import { useLocalValue } from '../../store';
import { colors, radii, spacing } from '../../theme';
import { MeterPills } from './MeterPills';
import { METER_ICON } from './meterStyle';
import { defineReadingDraft } from './readingDraft';

interface MeterRowProps {
  summary: MeterSummary;
  nowMs: number;
}

/** Memoized, because the list stays mounted under each reading of a round. */
export const MeterRow = memo(function MeterRow({ summary, nowMs }: MeterRowProps) {
  const { navigate } = useNavigation();
  const { meter } = summary;
  const params = { projectId: meter.projectId, meterId: meter.id };
  const draft = useLocalValue(defineReadingDraft(meter.id));
  return (
    <Card style={styles.row}>
      <Touchable onPress={() => navigate('MeterDetail', params)} style={styles.content}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {meter.label}
        </AppText>
        <AppText variant="detail">{describeLastReading(summary, nowMs)}</AppText>
        <View style={styles.pills}>
          <MeterPills summary={summary} />
          {draft && <StatusPill label="Unsaved reading" tone="warning" icon="create-outline" />}
        </View>
      </Touchable>
      <Touchable
        aria-label={`Read ${meter.label}`}
        onPress={() => navigate('ReadingForm', params)}
        style={styles.readButton}
      >
        <Icon name={METER_ICON} color={colors.primaryDark} />
        <AppText variant="caption" color={colors.primaryDark}>
          Read
        </AppText>
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, gap: 2 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
  readButton: {
    minWidth: 56,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.primaryTint,
  },
});
