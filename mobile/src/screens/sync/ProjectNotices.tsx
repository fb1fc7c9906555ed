import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@swardline/core';
import { Notice } from '../../components/Notice';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useSyncActions, type ProjectSummary } from '../../store';
import { DeletedParentCard } from './DeletedParentCard';

/** What happened to a project that the user has to know about or decide on. */
export function ProjectNotices({ summary }: { summary: ProjectSummary }) {
  const { project, isRemoved, newConflictCount, deletedParents } = summary;
  const { navigate } = useNavigation();
  const { shareUnsentWork } = useSyncActions();
  const { runAction, errorMessage } = useAsyncAction();

  return (
    <>
      {isRemoved && (
        <Notice
          tone="warning"
          message={`You were removed from ${project.name}. Your unsent work syncs if the office adds you again. You can also share it: records as one file, photos one by one.`}
          action={{
            label: 'Share unsent work',
            onPress: () => void runAction(() => shareUnsentWork(project.id)),
          }}
        />
      )}
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      {newConflictCount > 0 && (
        <Notice
          tone="warning"
          message={`Newer changes replaced ${formatCount(newConflictCount, 'edit')} of yours in ${project.name}.`}
          action={{
            label: 'Review in sync log',
            onPress: () => navigate('SyncLog', { projectId: project.id }),
          }}
        />
      )}
      {deletedParents.map((parent) => (
        <DeletedParentCard key={parent.id} project={project} parent={parent} />
      ))}
    </>
  );
}
