import type { ExportFormat } from '@swardline/core';
import { formatISO } from 'date-fns/formatISO';
import { IoDownloadOutline } from 'react-icons/io5';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailList } from '../../components/DetailList';
import { ErrorNotice } from '../../components/Notice';
import { api } from '../../data/api';
import { saveFile } from '../../data/saveFile';
import { useAction } from '../../data/useAction';
import { useProject } from '../projects/ProjectLayout';
import { ProjectPage } from '../projects/ProjectPage';

const EXPORT_FORMATS = {
  xlsx: {
    title: 'Spreadsheet',
    description: 'An .xlsx workbook for Excel, Numbers or Google Sheets.',
    buttonLabel: 'Download spreadsheet',
    extension: 'xlsx',
    rows: [
      { label: 'Sheets', value: 'Trees, other assets, areas, readings and maintenance' },
      { label: 'Units', value: 'Metric and imperial, side by side' },
    ],
  },
  shapefile: {
    title: 'Shapefile',
    description: 'A zip file for QGIS, ArcGIS or a city’s GIS department.',
    buttonLabel: 'Download Shapefile',
    extension: 'zip',
    rows: [
      { label: 'Layers', value: 'Trees, other assets and areas, in WGS 84' },
      { label: 'Units', value: 'Metric and imperial. A text file in the zip explains each field.' },
    ],
  },
};

function ExportCard({ format }: { format: ExportFormat }) {
  const project = useProject();
  const { title, description, buttonLabel, extension, rows } = EXPORT_FORMATS[format];
  const exportAction = useAction({
    async run() {
      const date = formatISO(new Date(), { representation: 'date' });
      saveFile(
        await api.downloadExport(project.id, format),
        `${project.name} ${date}.${extension}`,
      );
    },
    successMessage: `${title} downloaded`,
  });

  return (
    <Card
      title={title}
      description={description}
      actions={
        <Button
          label={buttonLabel}
          icon={IoDownloadOutline}
          isBusy={exportAction.isPending}
          onClick={() => exportAction.mutate()}
        />
      }
    >
      <ErrorNotice error={exportAction.error} />
      <DetailList rows={rows} />
    </Card>
  );
}

export function ExportPage() {
  return (
    <ProjectPage title="Export">
      <ExportCard format="xlsx" />
      <ExportCard format="shapefile" />
    </ProjectPage>
  );
}
