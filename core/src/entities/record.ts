import type { z } from 'zod';
import { areaSchema, type Area } from './area';
import { assetSchema, type Asset } from './asset';
import { maintenanceEventSchema, type MaintenanceEvent } from './maintenance';
import { meterSchema, type Meter } from './meter';
import { photoSchema, type Photo } from './photo';
import { readingSchema, type Reading } from './reading';

/** The synced record kinds in push order: every parent kind precedes its child kinds. */
export const RECORD_KINDS = ['asset', 'area', 'meter', 'reading', 'maintenance', 'photo'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export interface RecordByKind {
  asset: Asset;
  area: Area;
  meter: Meter;
  reading: Reading;
  maintenance: MaintenanceEvent;
  photo: Photo;
}
export type SyncRecord = RecordByKind[RecordKind];

/** A record tagged with its kind. Checking `kind` narrows `record`. */
export type TaggedRecord = {
  [Kind in RecordKind]: { kind: Kind; record: RecordByKind[Kind] };
}[RecordKind];

export const RECORD_SCHEMAS: { [Kind in RecordKind]: z.ZodType<RecordByKind[Kind]> } = {
  asset: assetSchema,
  area: areaSchema,
  meter: meterSchema,
  reading: readingSchema,
  maintenance: maintenanceEventSchema,
  photo: photoSchema,
};

export interface RecordRef {
  kind: RecordKind;
  id: string;
}

function createOptionalRef(kind: RecordKind, id: string | null): RecordRef | null {
  return id === null ? null : { kind, id };
}

/** Returns the record that must exist in the same project before this one can be stored. */
export function getParentRef({ kind, record }: TaggedRecord): RecordRef | null {
  switch (kind) {
    case 'asset':
    case 'area':
      return null;
    case 'meter':
    case 'maintenance':
      return createOptionalRef('asset', record.assetId);
    case 'reading':
      return { kind: 'meter', id: record.meterId };
    case 'photo':
      return (
        createOptionalRef('asset', record.assetId) ?? createOptionalRef('reading', record.readingId)
      );
  }
}
