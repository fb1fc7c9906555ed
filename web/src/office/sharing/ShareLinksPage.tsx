import type { ShareLink } from '@swardline/core';
import { useQuery } from '@tanstack/react-query';
import { IoAddOutline, IoCopyOutline, IoLinkOutline } from 'react-icons/io5';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmProvider';
import { DataTable, type Column } from '../../components/DataTable';
import { DateTime } from '../../components/DateTime';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice, Notice } from '../../components/Notice';
import { QueryResult } from '../../components/QueryResult';
import { StatusPill } from '../../components/StatusPill';
import { api } from '../../data/api';
import { useAction } from '../../data/useAction';
import { UserFacingError } from '../../getErrorMessage';
import { useProject } from '../projects/ProjectLayout';
import { ProjectPage } from '../projects/ProjectPage';

const COLUMNS: Column<ShareLink>[] = [
  {
    header: 'Link',
    renderCell: ({ url, revokedAt }) =>
      revokedAt ? (
        <small>{url}</small>
      ) : (
        <a href={url} target="_blank" rel="noreferrer">
          {url}
        </a>
      ),
  },
  { header: 'Created', renderCell: ({ createdAt }) => <DateTime timestamp={createdAt} /> },
  {
    header: 'Status',
    renderCell: ({ revokedAt }) =>
      revokedAt ? (
        <StatusPill tone="neutral" label="Revoked" />
      ) : (
        <StatusPill tone="success" label="Active" />
      ),
  },
];

async function copyToClipboard(text: string): Promise<void> {
  try {
    await navigator.clipboard.writeText(text);
  } catch {
    throw new UserFacingError(
      'Your browser did not allow copying. Right-click the link to copy it.',
    );
  }
}

export function ShareLinksPage() {
  const project = useProject();
  const confirm = useConfirm();
  const queryKey = ['shareLinks', project.id];
  const query = useQuery({ queryKey, queryFn: () => api.listShareLinks(project.id) });
  const createAction = useAction({
    run: () => api.createShareLink(project.id),
    staleKeys: [queryKey],
    successMessage: 'Link created',
  });
  const revokeAction = useAction({
    run: api.revokeShareLink,
    staleKeys: [queryKey],
    successMessage: 'Link revoked',
  });
  const copyAction = useAction({ run: copyToClipboard, successMessage: 'Link copied' });

  async function revokeLink(link: ShareLink) {
    const isConfirmed = await confirm({
      title: 'Revoke this link?',
      message: 'It will stop working for everyone who has it. This cannot be undone.',
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (isConfirmed) revokeAction.mutate(link.id);
  }

  function renderActions(link: ShareLink) {
    if (link.revokedAt) return null;
    return (
      <>
        <Button
          variant="text"
          label="Copy"
          icon={IoCopyOutline}
          onClick={() => copyAction.mutate(link.url)}
        />
        <Button variant="text" label="Revoke" onClick={() => revokeLink(link)} />
      </>
    );
  }

  return (
    <ProjectPage
      title="Share links"
      actions={
        <Button
          label="Create link"
          icon={IoAddOutline}
          isBusy={createAction.isPending}
          onClick={() => createAction.mutate()}
        />
      }
    >
      <Notice
        tone="info"
        message="Anyone with a link can see this project’s map and asset table. Notes, photos, documents, readings and people stay private."
      />
      <ErrorNotice error={createAction.error ?? revokeAction.error ?? copyAction.error} />
      <QueryResult query={query} subject="share links">
        {(links) =>
          links.length === 0 ? (
            <EmptyState
              icon={IoLinkOutline}
              title="No share links yet"
              hint="Create a link to show your work to a customer. They need no account."
            />
          ) : (
            <DataTable
              label="Share links"
              columns={COLUMNS}
              rows={links}
              getRowKey={({ id }) => id}
              renderActions={renderActions}
            />
          )
        }
      </QueryResult>
    </ProjectPage>
  );
}
