import type { ReactNode } from 'react';
import { ErrorState, LoadingState } from './EmptyState';

interface QueryResultProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  /** What is loaded, in lower case: "documents". */
  subject: string;
  children: (data: Data) => ReactNode;
}

/** Renders the loading or error state of `query` until it has data. */
export function QueryResult<Data>({ query, subject, children }: QueryResultProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error) {
    return (
      <ErrorState title={`Could not load ${subject}`} error={query.error} onRetry={query.refetch} />
    );
  }
  return <LoadingState label={`Loading ${subject}…`} />;
}
