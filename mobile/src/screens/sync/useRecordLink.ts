import { useNavigation } from '@react-navigation/native';
import type { TaggedRecord } from '@swardline/core';

/** Returns a function that opens the screen where the record can be changed, if there is one. */
export function useRecordLink({ kind, record }: TaggedRecord): (() => void) | undefined {
  const { navigate } = useNavigation();
  const { id, projectId } = record;
  if (record.deleted) return undefined;
  switch (kind) {
    case 'asset':
      return () => navigate('AssetDetail', { projectId, assetId: id });
    case 'area':
      return () => navigate('AreaDetail', { projectId, areaId: id });
    case 'meter':
      return () => navigate('MeterDetail', { projectId, meterId: id });
    case 'reading':
      return () => navigate('ReadingForm', { projectId, meterId: record.meterId, readingId: id });
    case 'maintenance':
      return () => navigate('AssetDetail', { projectId, assetId: record.assetId });
    case 'photo':
      return () => navigate('PhotoViewer', { projectId, photoId: id });
  }
}
