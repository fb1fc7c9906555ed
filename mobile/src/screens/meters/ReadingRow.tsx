import {
  formatDialValue,
  formatIntervalUsage,
  formatProjectDateTime,
  getAuthorName,
  getHistoryEntry,
  type MeterSummary,
  type Reading,
} from '@swardline/core';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { StatusPill } from '../../components/StatusPill';
import { Touchable } from '../../components/Touchable';
import { useLocalValue, useProject, useSettings } from '../../store';
import { colors, iconSizes, spacing } from '../../theme';
import { defineReadingDraft } from './readingDraft';

interface ReadingRowProps {
  summary: MeterSummary;
  reading: Reading;
  onPress: () => void;
}

export function ReadingRow({ summary: { meter, readings }, reading, onPress }: ReadingRowProps) {
  const project = useProject();
  const { unitSystem } = useSettings();
  const draft = useLocalValue(defineReadingDraft(reading.id));
  const { interval, note } = getHistoryEntry(readings, readings.indexOf(reading), meter.multiplier);
  const timeText = useMemo(
    () => formatProjectDateTime(reading.readAt, project.timeZone),
    [reading.readAt, project.timeZone],
  );

  return (
    <Card>
      <Touchable onPress={onPress} style={styles.content}>
        <View style={styles.row}>
          <AppText variant="bodyStrong" isNumeric style={styles.value}>
            {formatDialValue(reading.value)}
          </AppText>
          <Icon name="create-outline" size={iconSizes.inline} color={colors.primaryDark} />
          <AppText variant="label" color={colors.primaryDark}>
            Correct
          </AppText>
        </View>
        <AppText variant="detail" color={colors.text}>
          {formatIntervalUsage(interval, meter.unit, unitSystem)}
        </AppText>
        <AppText variant="detail">
          {timeText} · {getAuthorName(project, reading.createdBy)}
        </AppText>
        {note && <StatusPill label={note.label} tone={note.tone} />}
        {draft && <StatusPill label="Unsaved correction" tone="warning" icon="create-outline" />}
      </Touchable>
      <PhotoStrip parentId={reading.id} />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { flex: 1 },
});
