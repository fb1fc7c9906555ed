import { formatCount } from '@swardline/core';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmProvider';
import { Notice } from '../../components/Notice';
import { StatusPill } from '../../components/StatusPill';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useSyncActions, type UnsentItem } from '../../store';
import { tones } from '../../theme';
import { RecordHeader } from './RecordHeader';
import { useRecordLink } from './useRecordLink';

const PILLS_BY_STATE = {
  pending: { label: 'Pending', tone: 'neutral' },
  waiting: { label: 'Waiting', tone: 'warning' },
  failed: { label: 'Failed', tone: 'danger' },
} as const;

function describeDiscard({ entry, dependentCount }: UnsentItem): string {
  if (entry.edit?.serverRecord) return 'Your change is lost, and the office’s version comes back.';
  const dependents =
    dependentCount > 0 ? `, with ${formatCount(dependentCount, 'attached item')}` : '';
  return `It never reached the office, so it is deleted for good${dependents}.`;
}

interface UnsentItemCardProps {
  item: UnsentItem;
  /** Shown when the list mixes projects. */
  projectName?: string;
  isProjectRemoved: boolean;
}

export function UnsentItemCard({ item, projectName, isProjectRemoved }: UnsentItemCardProps) {
  const { retryItem, discardItem, shareUnsentPhoto } = useSyncActions();
  const { runAction, isBusy, errorMessage } = useAsyncAction();
  const requestConfirmation = useConfirm();
  const openRecord = useRecordLink(item.entry);
  const pill = PILLS_BY_STATE[item.state];
  const isFailed = item.state === 'failed';
  const hasActions = isFailed || isProjectRemoved;

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: `Discard ${item.name}?`,
      message: describeDiscard(item),
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed) await runAction(() => discardItem(item));
  }

  function getButtonProps(label: string) {
    return { label, accessibilityLabel: `${label} ${item.name}`, disabled: isBusy };
  }

  return (
    <Card onPress={hasActions ? undefined : openRecord}>
      <RecordHeader
        taggedRecord={item.entry}
        title={item.entry.record.deleted ? `${item.name} (deleted)` : item.name}
        timestamp={item.entry.record.updatedAt}
        parentName={projectName}
        pill={<StatusPill {...pill} />}
      />
      {item.reason !== null && (
        <AppText variant="detail" color={tones[pill.tone].foreground}>
          {item.reason}
        </AppText>
      )}
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      {hasActions && (
        <ButtonRow>
          <Button {...getButtonProps('Discard')} variant="danger" onPress={confirmDiscard} />
          {openRecord && (
            <Button {...getButtonProps('Open')} variant="secondary" onPress={openRecord} />
          )}
          {isFailed && (
            <Button
              {...getButtonProps('Retry')}
              variant="secondary"
              onPress={() => runAction(() => retryItem(item))}
            />
          )}
          {isProjectRemoved && item.entry.upload && (
            <Button
              {...getButtonProps('Share')}
              variant="secondary"
              onPress={() => runAction(() => shareUnsentPhoto(item.id))}
            />
          )}
        </ButtonRow>
      )}
    </Card>
  );
}
