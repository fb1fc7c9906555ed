import { Avatar } from '../../components/Avatar';
import { Screen } from '../../components/Screen';
import { useCurrentUser, useProjectSummaries } from '../../store';
import { SyncQueue } from './SyncQueue';

export function SyncScreen() {
  const user = useCurrentUser();
  const summaries = useProjectSummaries();
  return (
    <Screen isRoot title="Sync status" actions={<Avatar displayName={user.displayName} />}>
      <SyncQueue summaries={summaries} />
    </Screen>
  );
}
