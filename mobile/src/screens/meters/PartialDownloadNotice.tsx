import { Notice } from '../../components/Notice';
import { useProjectSummary } from '../../store';

export function PartialDownloadNotice() {
  const { isReadyOffline } = useProjectSummary();
  if (isReadyOffline) return null;
  return (
    <Notice
      tone="warning"
      message="This project has not finished downloading, so meters and readings may be missing."
    />
  );
}
