import { canDeleteRecord, type Project } from '@swardline/core';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { useToast } from '../../components/ToastProvider';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useCurrentUser, useSyncActions, type DeletedParent } from '../../store';

interface DeletedParentCardProps {
  project: Project;
  parent: DeletedParent;
}

export function DeletedParentCard({ project, parent }: DeletedParentCardProps) {
  const { restoreDeletedParent, dismissDeletedParent } = useSyncActions();
  const { runAction, isBusy, errorMessage } = useAsyncAction();
  const showToast = useToast();
  const canRestore = canDeleteRecord(useCurrentUser(), parent.kind);
  const childNoun = parent.kind === 'meter' ? 'readings' : 'photos';

  async function restoreParent() {
    await restoreDeletedParent(project.id, parent);
    showToast(`${parent.name} restored`);
  }

  return (
    <Card title={`${parent.name} was deleted`}>
      <AppText variant="detail">
        Someone deleted it from {project.name} before your {childNoun} arrived. They are kept, but
        hidden until {canRestore ? 'you restore' : 'a manager restores'} it.
      </AppText>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <ButtonRow>
        <Button
          variant="secondary"
          label="Dismiss"
          accessibilityLabel={`Dismiss notice about ${parent.name}`}
          disabled={isBusy}
          onPress={() => runAction(() => dismissDeletedParent(project.id, parent))}
        />
        {canRestore && (
          <Button
            label="Restore"
            accessibilityLabel={`Restore ${parent.name}`}
            disabled={isBusy}
            onPress={() => runAction(restoreParent)}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
