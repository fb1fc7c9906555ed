import { RECORD_KIND_LABELS } from '@swardline/core';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

export function DeletedRecordScreen({ kind }: { kind: 'meter' | 'reading' }) {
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
