import {
  describePlacement,
  formatDateTime,
  formatPosition,
  getAuthorName,
  type Asset,
} from '@swardline/core';
import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { useProject, useSettings } from '../../../store';

export function RecordCard({ asset }: { asset: Asset }) {
  const project = useProject();
  const { unitSystem } = useSettings();
  return (
    <Card title="Record">
      <DetailRow label="Position" value={formatPosition(asset)} />
      <DetailRow label="Placement" value={describePlacement(asset, unitSystem)} />
      <DetailRow label="Added by" value={getAuthorName(project, asset.createdBy)} />
      <DetailRow label="Last changed" value={formatDateTime(new Date(asset.updatedAt))} />
      <DetailRow label="ID" value={asset.id} />
    </Card>
  );
}
