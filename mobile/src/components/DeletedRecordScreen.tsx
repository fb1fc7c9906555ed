import { RECORD_KIND_LABELS, type RecordKind } from '@swardline/core';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export function DeletedRecordScreen({ kind }: { kind: RecordKind }) {
  return (
    <Screen title={RECORD_KIND_LABELS[kind]}>
      <EmptyState
        icon="trash-outline"
        title={`This ${kind} was deleted`}
        hint="Go back to carry on."
      />
    </Screen>
  );
}
