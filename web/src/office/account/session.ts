import { canUseOffice, type LoginRequest, type User } from '@swardline/core';
import { useSyncExternalStore } from 'react';
import { api, storedSession } from '../../data/api';
import { UserFacingError } from '../../getErrorMessage';

export function useSignedInManager(): User | null {
  const session = useSyncExternalStore(storedSession.subscribe, storedSession.get);
  return session && canUseOffice(session.user) ? session.user : null;
}

export async function signInManager(credentials: LoginRequest): Promise<void> {
  const { user } = await api.login(credentials);
  if (canUseOffice(user)) return;
  await api.logout();
  throw new UserFacingError(
    'The office is for managers. Use the Swardline phone app with this email and password.',
  );
}
