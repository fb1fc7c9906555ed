import { TabScreen } from '../../components/TabScreen';
import { useProjectSummaries } from '../../store';
import { SyncQueue } from './SyncQueue';

export function SyncScreen() {
  const summaries = useProjectSummaries();
  return (
    <TabScreen title="Sync status">
      <SyncQueue summaries={summaries} />
    </TabScreen>
  );
}
