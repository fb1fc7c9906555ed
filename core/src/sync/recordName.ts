import { ASSET_TYPE_INFO, type RecordKind, type TaggedRecord } from '../entities';
import { formatDialValue } from '../water';

export const RECORD_KIND_LABELS: Record<RecordKind, string> = {
  asset: 'Asset',
  area: 'Area',
  meter: 'Meter',
  reading: 'Reading',
  maintenance: 'Maintenance',
  photo: 'Photo',
};

/** Returns a name that identifies a record in a list of mixed kinds: "Tree T-0042". */
export function getRecordName({ kind, record }: TaggedRecord): string {
  const kindLabel = RECORD_KIND_LABELS[kind];
  switch (kind) {
    case 'asset':
      return `${ASSET_TYPE_INFO[record.type].label} ${record.label}`.trim();
    case 'area':
      return record.name || kindLabel;
    case 'meter':
      return record.label;
    case 'reading':
      return `${kindLabel} ${formatDialValue(record.value)}`;
    case 'maintenance':
      return record.action;
    case 'photo':
      return kindLabel;
  }
}
