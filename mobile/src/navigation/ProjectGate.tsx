import type { ReactNode } from 'react';
import { ErrorState, LoadingState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { ProjectIdContext, useProjectLoader } from '../store';

/** Loads a project from storage, and renders `children` once its records are readable. */
export function ProjectGate({ projectId, children }: { projectId: string; children: ReactNode }) {
  const { isLoaded, errorMessage, retryLoad } = useProjectLoader(projectId);
  if (isLoaded) return <ProjectIdContext value={projectId}>{children}</ProjectIdContext>;
  return (
    <Screen title="Project">
      {errorMessage ? (
        <ErrorState title="Could not open this project" hint={errorMessage} onRetry={retryLoad} />
      ) : (
        <LoadingState label="Opening project" />
      )}
    </Screen>
  );
}
