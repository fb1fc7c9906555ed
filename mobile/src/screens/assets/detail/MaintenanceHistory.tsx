import { formatCalendarDate } from '@swardline/core';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useChildRecords } from '../../../store';

export function MaintenanceHistory({ assetId }: { assetId: string }) {
  const events = [...useChildRecords('maintenance', assetId)].sort((first, second) =>
    second.date.localeCompare(first.date),
  );
  return (
    <Card title="Maintenance history">
      {events.length === 0 && (
        <AppText variant="detail">Your office has not recorded any work yet.</AppText>
      )}
      {events.map((event) => (
        <View key={event.id} accessible>
          <AppText variant="bodyStrong">{event.action}</AppText>
          <AppText variant="detail">
            {[formatCalendarDate(event.date), event.by].filter(Boolean).join(' · ')}
          </AppText>
          {event.notes !== '' && <AppText>{event.notes}</AppText>}
        </View>
      ))}
    </Card>
  );
}
