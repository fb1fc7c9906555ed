import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useProjectSummary } from '../../store';
import { SyncQueue } from './SyncQueue';

export function ProjectSyncScreen({ route }: ScreenProps<'ProjectSync'>) {
  const { projectId } = route.params;
  const summary = useProjectSummary();
  return (
    <Screen title="Sync status" subtitle={summary.project.name}>
      <SyncQueue projectId={projectId} summaries={[summary]} />
    </Screen>
  );
}
