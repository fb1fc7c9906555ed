import type { FirmUser } from '@swardline/core';
import { useQuery } from '@tanstack/react-query';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmProvider';
import { ErrorNotice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { QueryResult } from '../../components/QueryResult';
import { api } from '../../data/api';
import { useAction } from '../../data/useAction';
import { useSignedInManager } from '../account/session';
import { InviteButton } from './InviteButton';
import { TEAM_QUERY_KEYS, usersQuery } from './teamQueries';
import { UserTable } from './UserTable';

export function TeamPage() {
  const manager = useSignedInManager();
  const confirm = useConfirm();
  const query = useQuery(usersQuery);
  const resendAction = useAction({ run: api.resendInvite, successMessage: 'Invite sent again' });
  const activationAction = useAction({
    run: (user: FirmUser) => api.setUserActive(user.id, user.status === 'deactivated'),
    staleKeys: TEAM_QUERY_KEYS,
    successMessage: 'Account updated',
  });

  async function deactivateUser(user: FirmUser) {
    const isConfirmed = await confirm({
      title: `Deactivate ${user.displayName}?`,
      message:
        'They will be signed out and cannot sign in again. Their synced work stays, so ask them to sync first.',
      confirmLabel: 'Deactivate',
      isDestructive: true,
    });
    if (isConfirmed) activationAction.mutate(user);
  }

  function renderActions(user: FirmUser) {
    if (user.id === manager?.id) return null;
    if (user.status === 'deactivated') {
      return (
        <Button variant="text" label="Reactivate" onClick={() => activationAction.mutate(user)} />
      );
    }
    return (
      <>
        {user.status === 'invited' && (
          <Button
            variant="text"
            label="Resend invite"
            isBusy={resendAction.isPending && resendAction.variables === user.id}
            onClick={() => resendAction.mutate(user.id)}
          />
        )}
        <Button variant="text" label="Deactivate" onClick={() => deactivateUser(user)} />
      </>
    );
  }

  return (
    <Page title="Team" actions={<InviteButton />}>
      <ErrorNotice error={resendAction.error} />
      <ErrorNotice error={activationAction.error} />
      <QueryResult query={query} subject="the team">
        {(users) => <UserTable label="Team" users={users} renderActions={renderActions} />}
      </QueryResult>
    </Page>
  );
}
