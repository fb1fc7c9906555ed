import { queryOptions } from '@tanstack/react-query';
import { api } from '../../data/api';

export function getDocumentsQuery(projectId: string) {
  return queryOptions({
    queryKey: ['documents', projectId],
    queryFn: () => api.listDocuments(projectId),
  });
}
