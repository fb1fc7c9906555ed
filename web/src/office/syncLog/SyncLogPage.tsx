import { getAuthorName, RECORD_KIND_LABELS, type SyncLogEntry } from '@swardline/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { IoGitCompareOutline } from 'react-icons/io5';
import { Button } from '../../components/Button';
import { DataTable, type Column } from '../../components/DataTable';
import { DateTime } from '../../components/DateTime';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { QueryResult } from '../../components/QueryResult';
import { api } from '../../data/api';
import { useProject } from '../projects/ProjectLayout';
import { ProjectPage } from '../projects/ProjectPage';
import { ConflictDialog, getEntryName } from './ConflictDialog';

const EXPLANATION =
  'When two people change the same record before syncing, the newer version is kept and the other is listed here.';

export function SyncLogPage() {
  const project = useProject();
  const query = useQuery({
    queryKey: ['syncLog', project.id],
    queryFn: () => api.listSyncLog(project.id),
  });
  const [openEntry, setOpenEntry] = useState<SyncLogEntry | null>(null);

  const columns: Column<SyncLogEntry>[] = [
    {
      header: 'Record',
      renderCell: (entry) => (
        <>
          <strong>{getEntryName(entry)}</strong>
          <small>{RECORD_KIND_LABELS[entry.kind]}</small>
        </>
      ),
    },
    {
      header: 'Replaced version by',
      renderCell: (entry) => getAuthorName(project, entry.loserUserId),
    },
    {
      header: 'Kept version by',
      renderCell: (entry) => getAuthorName(project, entry.winnerUserId),
    },
    { header: 'When', renderCell: (entry) => <DateTime timestamp={entry.loggedAt} /> },
  ];

  return (
    <ProjectPage title="Sync log">
      <QueryResult query={query} subject="the sync log">
        {(entries) =>
          entries.length === 0 ? (
            <EmptyState icon={IoGitCompareOutline} title="No conflicts" hint={EXPLANATION} />
          ) : (
            <>
              <Notice tone="info" message={EXPLANATION} />
              <DataTable
                label="Sync log"
                columns={columns}
                rows={entries}
                getRowKey={(entry) => entry.id}
                renderActions={(entry) => (
                  <Button variant="text" label="Compare" onClick={() => setOpenEntry(entry)} />
                )}
              />
            </>
          )
        }
      </QueryResult>
      {openEntry && <ConflictDialog entry={openEntry} onClose={() => setOpenEntry(null)} />}
    </ProjectPage>
  );
}
