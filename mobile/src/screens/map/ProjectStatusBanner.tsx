import { DownloadStatus } from '../../components/DownloadStatus';
import { Notice } from '../../components/Notice';
import { useProjectSummary, useRecordChunks, useRecords } from '../../store';

/** Explains an empty or incomplete map. Renders nothing otherwise. */
export function ProjectStatusBanner() {
  const { project, isReadyOffline } = useProjectSummary();
  const hasAssets = useRecordChunks('asset').some((chunk) => chunk.length > 0);
  const hasAreas = useRecords('area').length > 0;

  if (!isReadyOffline) return <DownloadStatus projectId={project.id} />;
  if (hasAssets || hasAreas) return null;
  return (
    <Notice
      tone="info"
      message="Nothing mapped yet. Stand at an asset and press Drop, or use Tap-and-map."
    />
  );
}
