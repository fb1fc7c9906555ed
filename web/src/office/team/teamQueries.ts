import { queryOptions } from '@tanstack/react-query';
import { api } from '../../data/api';
import { projectsQuery } from '../projects/projectsQuery';

export const usersQuery = queryOptions({ queryKey: ['users'], queryFn: api.listUsers });

export function getMembersQuery(projectId: string) {
  return queryOptions({
    queryKey: ['users', projectId],
    queryFn: () => api.listMembers(projectId),
  });
}

/** Covers every query that a change to a user or a membership affects. */
export const TEAM_QUERY_KEYS = [usersQuery.queryKey, projectsQuery.queryKey];
