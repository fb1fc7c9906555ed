import { getAuthorName, type Asset } from '@swardline/core';
import { DateTime } from '../../components/DateTime';
import { DetailList } from '../../components/DetailList';
import { PanelSection } from '../../inventory/Panel';
import { MaintenanceHistory } from '../maintenance/MaintenanceHistory';
import { PhotoGallery } from '../photos/PhotoGallery';
import { useProject } from '../projects/ProjectLayout';
import { useRecords } from '../records/RecordsLayout';

/** The parts of an asset's panel that a share link never shows. */
export function PrivateAssetDetails({ asset }: { asset: Asset }) {
  const project = useProject();
  const photos = useRecords().photo.items.filter((photo) => photo.assetId === asset.id);

  return (
    <>
      {asset.notes && (
        <PanelSection title="Notes">
          <p>{asset.notes}</p>
        </PanelSection>
      )}
      <PanelSection title="Photos">
        {photos.length > 0 ? (
          <PhotoGallery photos={photos} />
        ) : (
          <small>No photos yet. Crews add them from the phone.</small>
        )}
      </PanelSection>
      <MaintenanceHistory assetId={asset.id} />
      <PanelSection title="Record">
        <DetailList
          rows={[
            { label: 'Added by', value: getAuthorName(project, asset.createdBy) },
            { label: 'Last changed', value: <DateTime timestamp={asset.updatedAt} /> },
            { label: 'ID', value: <small>{asset.id}</small> },
          ]}
        />
      </PanelSection>
    </>
  );
}
