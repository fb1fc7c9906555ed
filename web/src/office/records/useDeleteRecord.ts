import { getRecordName, RECORD_KIND_LABELS, type TaggedRecord } from '@swardline/core';
import { useMutation } from '@tanstack/react-query';
import { useConfirm } from '../../components/ConfirmProvider';
import { useToast } from '../../components/ToastProvider';
import { usePushRecord } from './usePushRecord';

/** A mutation that asks, then deletes a record. Show its `error` with ErrorNotice. */
export function useDeleteRecord(onDeleted?: () => unknown) {
  const confirm = useConfirm();
  const showToast = useToast();
  const pushRecord = usePushRecord();

  return useMutation({
    async mutationFn(taggedRecord: TaggedRecord) {
      const { kind, record } = taggedRecord;
      const isConfirmed = await confirm({
        title: `Delete “${getRecordName(taggedRecord)}”?`,
        message: 'It will be removed from the office, and from every phone at its next sync.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await pushRecord(kind, { ...record, deleted: true }, record.updatedAt);
      showToast(`${RECORD_KIND_LABELS[kind]} deleted`);
      onDeleted?.();
    },
  });
}
