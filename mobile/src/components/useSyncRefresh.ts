import { useSyncActions } from '../store';
import { useAsyncAction } from './useAsyncAction';

/** Returns the list props that make pull-to-refresh run a sync. */
export function useSyncRefresh() {
  const { syncNow } = useSyncActions();
  const { runAction, isBusy } = useAsyncAction();
  return { refreshing: isBusy, onRefresh: () => void runAction(syncNow) };
}
