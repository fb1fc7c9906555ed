import { ApiError } from '@swardline/core';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

function shouldRetry(failureCount: number, error: Error): boolean {
  const isServerAnswer = error instanceof ApiError && error.kind === 'http';
  return failureCount === 0 && !isServerAnswer;
}

function createQueryClient(): QueryClient {
  // The default network mode pauses requests while offline, which would look like endless loading.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: shouldRetry },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Provides a query cache that is discarded when this component unmounts. */
export function QueryProvider({ children }: { children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
