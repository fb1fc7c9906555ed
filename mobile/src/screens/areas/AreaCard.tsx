import { LANDSCAPE_TYPE_LABELS, type Area } from '@swardline/core';
import { ListCard } from '../../components/ListCard';
import { StatusPill } from '../../components/StatusPill';
import { useRecordSyncState, useSettings } from '../../store';
import { AreaOutline } from './AreaOutline';
import { formatAreaSize } from './formatAreaSize';

const SYNC_PILLS = {
  pending: { label: 'Not synced', tone: 'warning', icon: 'cloud-upload-outline' },
  failed: { label: 'Sync failed', tone: 'danger', icon: 'alert-circle-outline' },
} as const;

/** A list row, or without `onPress` the identity block of the detail screen. */
export function AreaCard({ area, onPress }: { area: Area; onPress?: () => void }) {
  const { unitSystem } = useSettings();
  const syncState = useRecordSyncState('area', area.id);
  return (
    <ListCard
      icon={<AreaOutline vertices={area.vertices} colorHex={area.colorHex} />}
      title={area.name}
      lines={[
        LANDSCAPE_TYPE_LABELS[area.landscapeType],
        onPress ? formatAreaSize(area.areaM2, unitSystem) : '',
      ]}
      pills={syncState !== 'synced' && <StatusPill {...SYNC_PILLS[syncState]} />}
      onPress={onPress}
    />
  );
}
