import type { FirmUser } from '@swardline/core';
import { useQuery } from '@tanstack/react-query';
import { IoAddOutline } from 'react-icons/io5';
import { useNavigate } from 'react-router';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmProvider';
import { ErrorNotice } from '../../components/Notice';
import { QueryResult } from '../../components/QueryResult';
import { api } from '../../data/api';
import { useAction } from '../../data/useAction';
import { useSignedInManager } from '../account/session';
import { useProject } from '../projects/ProjectLayout';
import { ProjectPage } from '../projects/ProjectPage';
import { InviteButton } from './InviteButton';
import { getMembersQuery, TEAM_QUERY_KEYS, usersQuery } from './teamQueries';
import { UserTable } from './UserTable';

function NonMemberTable({ members }: { members: FirmUser[] }) {
  const project = useProject();
  const query = useQuery(usersQuery);
  const addAction = useAction({
    run: (userId: string) => api.addMember(project.id, userId),
    staleKeys: TEAM_QUERY_KEYS,
    successMessage: 'Added to the project',
  });
  const candidates = query.data?.filter(
    (user) => user.status !== 'deactivated' && !members.some(({ id }) => id === user.id),
  );
  if (!candidates?.length) return <ErrorNotice error={query.error} />;

  return (
    <>
      <h2>Others in your firm</h2>
      <ErrorNotice error={addAction.error} />
      <UserTable
        label="Others in your firm"
        users={candidates}
        renderActions={(user) => (
          <Button
            variant="text"
            label="Add to project"
            icon={IoAddOutline}
            isBusy={addAction.isPending && addAction.variables === user.id}
            onClick={() => addAction.mutate(user.id)}
          />
        )}
      />
    </>
  );
}

export function MembersPage() {
  const project = useProject();
  const manager = useSignedInManager();
  const confirm = useConfirm();
  const navigate = useNavigate();
  const query = useQuery(getMembersQuery(project.id));
  const removeAction = useAction({
    async run(userId: string) {
      await api.removeMember(project.id, userId);
      if (userId === manager?.id) await navigate('/projects');
    },
    staleKeys: TEAM_QUERY_KEYS,
    successMessage: 'Removed from the project',
  });

  async function removeMember(member: FirmUser) {
    const isConfirmed = await confirm({
      title: `Remove ${member.displayName}?`,
      message:
        member.id === manager?.id
          ? 'You will lose access to this project until one of its managers adds you again.'
          : 'The project will leave their phone. Work that they have not synced stays there until you add them again.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removeAction.mutate(member.id);
  }

  return (
    <ProjectPage title="Members" actions={<InviteButton projectId={project.id} />}>
      <ErrorNotice error={removeAction.error} />
      <QueryResult query={query} subject="members">
        {(members) => (
          <>
            <h2>On this project</h2>
            <UserTable
              label="On this project"
              users={members}
              renderActions={(member) => (
                <Button variant="text" label="Remove" onClick={() => removeMember(member)} />
              )}
            />
            <NonMemberTable members={members} />
          </>
        )}
      </QueryResult>
    </ProjectPage>
  );
}
