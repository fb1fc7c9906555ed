import { formatNumber, type Tone } from '@swardline/core';
import type { IconName } from '../../components/Icon';
import type { SyncProgress, SyncStatus, UnsentItem } from '../../store';

const PROGRESS_LABELS: Record<SyncProgress['phase'], string> = {
  push: 'Sending changes',
  pull: 'Downloading records',
  upload: 'Uploading photos',
};

interface SyncDescription {
  title: string;
  detail: string;
  icon: IconName;
  tone: Tone;
}

export function describeProgress({ phase, completedCount, totalCount }: SyncProgress): string {
  return `${PROGRESS_LABELS[phase]}: ${formatNumber(completedCount)} of ${formatNumber(totalCount)}`;
}

/** Returns text such as "1 failed, 4 pending", or an empty string for an empty queue. */
function describeCounts(items: readonly UnsentItem[]): string {
  return (['failed', 'waiting', 'pending'] as const)
    .map((state) => ({ state, count: items.filter((item) => item.state === state).length }))
    .filter(({ count }) => count > 0)
    .map(({ state, count }) => `${formatNumber(count)} ${state}`)
    .join(', ');
}

/** The last run's error is out of date once the next run makes progress. */
function getCurrentErrorMessage({ isOnline, progress, errorMessage }: SyncStatus): string | null {
  return isOnline && progress === null ? errorMessage : null;
}

export function canRetryAll(status: SyncStatus, items: readonly UnsentItem[]): boolean {
  const hasRunFailed = getCurrentErrorMessage(status) !== null;
  return (hasRunFailed && items.length > 0) || items.some((item) => item.state === 'failed');
}

export function describeSyncStatus(
  status: SyncStatus,
  items: readonly UnsentItem[],
  isProjectScoped: boolean,
): SyncDescription {
  const counts = describeCounts(items);
  const errorMessage = getCurrentErrorMessage(status);
  if (!status.isOnline) {
    return {
      title: counts || 'Nothing to send',
      detail: 'You are offline. Work is saved on this phone and syncs when you reconnect.',
      icon: 'cloud-offline-outline',
      tone: 'neutral',
    };
  }
  if (errorMessage !== null) {
    return {
      title: counts || 'Could not sync',
      detail: errorMessage,
      icon: 'warning-outline',
      tone: 'warning',
    };
  }
  if (items.some((item) => item.state !== 'pending')) {
    return {
      title: counts,
      detail: 'Some work could not be sent. It is still saved on this phone.',
      icon: 'alert-circle-outline',
      tone: 'danger',
    };
  }
  if (status.isRunning || items.length > 0) {
    return {
      title: counts || 'Syncing',
      detail: 'You can keep working while this finishes.',
      icon: 'sync-outline',
      tone: 'info',
    };
  }
  return {
    title: 'All synced',
    detail: `The office has all your work${isProjectScoped ? ' on this project' : ''}.`,
    icon: 'cloud-done-outline',
    tone: 'primary',
  };
}
