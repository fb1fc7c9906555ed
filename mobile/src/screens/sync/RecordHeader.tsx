import {
  ASSET_TYPE_INFO,
  assetTypeColors,
  formatDateTime,
  type TaggedRecord,
} from '@swardline/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { colors, MIN_TOUCH_TARGET, spacing } from '../../theme';

function getTileProps({ kind, record }: TaggedRecord): { icon: IconName; color: string } {
  switch (kind) {
    case 'asset':
      return { icon: ASSET_TYPE_INFO[record.type], color: assetTypeColors[record.type] };
    case 'area':
      return { icon: { glyph: 'vector-polygon' }, color: record.colorHex };
    case 'meter':
    case 'reading':
      return { icon: ASSET_TYPE_INFO.meter, color: assetTypeColors.meter };
    case 'maintenance':
      return { icon: 'construct-outline', color: colors.secondary };
    case 'photo':
      return { icon: 'image-outline', color: colors.secondary };
  }
}

interface RecordHeaderProps {
  taggedRecord: TaggedRecord;
  title: string;
  timestamp: string;
  /** What the record belongs to. */
  parentName?: string;
  pill?: ReactNode;
}

export function RecordHeader({
  taggedRecord,
  title,
  timestamp,
  parentName,
  pill,
}: RecordHeaderProps) {
  return (
    <View style={styles.row}>
      <IconTile {...getTileProps(taggedRecord)} size={40} />
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="detail">{formatDateTime(new Date(timestamp))}</AppText>
          {parentName ? (
            <AppText variant="detail" numberOfLines={1}>
              {parentName}
            </AppText>
          ) : null}
        </View>
        {pill ? <View>{pill}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: MIN_TOUCH_TARGET },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  text: { flexGrow: 1, flexBasis: 140 },
});
