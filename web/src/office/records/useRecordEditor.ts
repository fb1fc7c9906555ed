import type { RecordByKind, recordFields, RecordKind } from '@swardline/core';
import { useState } from 'react';
import { v4 as createId } from 'uuid';
import { useProject } from '../projects/ProjectLayout';
import { usePushRecord } from './usePushRecord';

export type EditableFields<Kind extends RecordKind> = Omit<
  RecordByKind[Kind],
  keyof typeof recordFields
>;

/** The saving logic of one form. Pass the current version of `record`, or nothing for a new one. */
export function useRecordEditor<Kind extends RecordKind>(kind: Kind, record?: RecordByKind[Kind]) {
  const project = useProject();
  const pushRecord = usePushRecord();
  const [baseRecord] = useState(record);
  // The id outlives a failed attempt, so saving again after a lost reply creates no duplicate.
  const [id] = useState(() => record?.id ?? createId());

  function saveFields(fields: EditableFields<Kind>): Promise<RecordByKind[Kind]> {
    const commonFields = {
      id,
      projectId: project.id,
      deleted: false,
      createdBy: baseRecord?.createdBy ?? null,
    };
    // The compiler cannot recombine Omit<> of a generic type with the omitted fields.
    const editedRecord = { ...fields, ...commonFields } as RecordByKind[Kind];
    return pushRecord(kind, editedRecord, baseRecord?.updatedAt ?? null);
  }

  return {
    /** The version that the form was opened on. */
    baseRecord,
    /** True once a newer version than `baseRecord` has been pulled. */
    isOutdated: record?.updatedAt !== baseRecord?.updatedAt,
    saveFields,
  };
}
