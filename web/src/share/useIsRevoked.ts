import { hasApiErrorCode } from '@swardline/core';
import { useQuery } from '@tanstack/react-query';
import { api } from '../data/api';

export function isRevokedError(error: unknown): boolean {
  return hasApiErrorCode(error, 'link_revoked');
}

/** Checks `token` whenever the tab is shown, by requesting the empty page that starts now. */
export function useIsRevoked(token: string): boolean {
  const { error } = useQuery({
    queryKey: ['shareLinkStatus', token],
    queryFn: () => api.getSharedPage(token, new Date().toISOString()),
    enabled: (query) => !isRevokedError(query.state.error),
  });
  return isRevokedError(error);
}
