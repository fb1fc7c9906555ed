import { formatFileSize, getDocumentTypeLabel, type ProjectDocument } from '@swardline/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import {
  IoCloudUploadOutline,
  IoDocumentTextOutline,
  IoDownloadOutline,
  IoTrashOutline,
} from 'react-icons/io5';
import { Button, IconButton } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmProvider';
import { DataTable, type Column } from '../../components/DataTable';
import { DateTime } from '../../components/DateTime';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/Notice';
import { QueryResult } from '../../components/QueryResult';
import { StatusPill } from '../../components/StatusPill';
import { api } from '../../data/api';
import { saveFile } from '../../data/saveFile';
import { useAction } from '../../data/useAction';
import { useProject } from '../projects/ProjectLayout';
import { ProjectPage } from '../projects/ProjectPage';
import { getDocumentsQuery } from './documentsQuery';
import { UploadDialog } from './UploadDialog';

const SCOPE_PILLS = {
  project: { label: 'This project', tone: 'primary' },
  customer: { label: 'Whole customer', tone: 'secondary' },
} as const;

const COLUMNS: Column<ProjectDocument>[] = [
  {
    header: 'Title',
    renderCell: ({ title, fileName }) => (
      <>
        <strong>{title}</strong>
        <small>{fileName}</small>
      </>
    ),
  },
  { header: 'Type', renderCell: getDocumentTypeLabel },
  { header: 'Size', isNumeric: true, renderCell: ({ sizeBytes }) => formatFileSize(sizeBytes) },
  { header: 'Shared with', renderCell: ({ scope }) => <StatusPill {...SCOPE_PILLS[scope]} /> },
  { header: 'Uploaded', renderCell: ({ uploadedAt }) => <DateTime timestamp={uploadedAt} /> },
];

export function DocumentsPage() {
  const project = useProject();
  const confirm = useConfirm();
  const [isUploadOpen, setIsUploadOpen] = useState(false);
  const documentsQuery = getDocumentsQuery(project.id);
  const query = useQuery(documentsQuery);
  const downloadAction = useAction({
    run: async ({ id, fileName }: ProjectDocument) =>
      saveFile(await api.downloadDocument(id), fileName),
    successMessage: 'Document downloaded',
  });
  const deleteAction = useAction({
    run: api.deleteDocument,
    staleKeys: [documentsQuery.queryKey],
    successMessage: 'Document deleted',
  });

  async function deleteDocument({ id, title, scope }: ProjectDocument) {
    const source =
      scope === 'customer' ? `every project of ${project.customerName}` : 'this project';
    const isConfirmed = await confirm({
      title: `Delete “${title}”?`,
      message: `It will be removed from ${source}, and from phones at their next sync.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteAction.mutate(id);
  }

  function renderActions(document: ProjectDocument) {
    return (
      <>
        <IconButton
          label={`Download ${document.title}`}
          icon={IoDownloadOutline}
          disabled={downloadAction.isPending}
          onClick={() => downloadAction.mutate(document)}
        />
        <IconButton
          label={`Delete ${document.title}`}
          icon={IoTrashOutline}
          onClick={() => deleteDocument(document)}
        />
      </>
    );
  }

  return (
    <ProjectPage
      title="Documents"
      actions={
        <Button
          label="Upload document"
          icon={IoCloudUploadOutline}
          onClick={() => setIsUploadOpen(true)}
        />
      }
    >
      <ErrorNotice error={deleteAction.error ?? downloadAction.error} />
      <QueryResult query={query} subject="documents">
        {(documents) =>
          documents.length === 0 ? (
            <EmptyState
              icon={IoDocumentTextOutline}
              title="No documents yet"
              hint="Upload irrigation plans, contracts or reports. Crews can open them in the field, even offline."
            />
          ) : (
            <DataTable
              label="Documents"
              columns={COLUMNS}
              rows={documents}
              getRowKey={({ id }) => id}
              renderActions={renderActions}
            />
          )
        }
      </QueryResult>
      {isUploadOpen && <UploadDialog onClose={() => setIsUploadOpen(false)} />}
    </ProjectPage>
  );
}
