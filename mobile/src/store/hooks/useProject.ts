import type { Project } from '@swardline/core';
import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import type { ProjectStore } from '../ProjectStore';
import { useAppSelector, useUserStore } from '../StoreProvider';
import { getErrorMessage } from '../UserFacingError';

/** Selects the open project. Provide it only while useProjectLoader reports `isLoaded`. */
export const ProjectIdContext = createContext<string | null>(null);

export function useProjectLoader(projectId: string) {
  const userStore = useUserStore();
  const isLoaded = useAppSelector((state) => projectId in state.records);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const loadProject = useCallback(() => {
    if (userStore.openProjectId !== projectId) userStore.sync.requestSync();
    userStore.openProject(projectId).catch((error) => setErrorMessage(getErrorMessage(error)));
  }, [projectId, userStore]);

  useEffect(loadProject, [loadProject]);

  function retryLoad() {
    setErrorMessage(null);
    loadProject();
  }

  return { isLoaded, errorMessage, retryLoad };
}

export function useProjectStore(): ProjectStore {
  const userStore = useUserStore();
  const projectId = useContext(ProjectIdContext);
  if (projectId === null) throw new Error('Project hooks require a ProjectIdContext provider');
  return userStore.getProject(projectId);
}

export function useProject(): Project {
  const project = useProjectStore();
  return useAppSelector(() => project.getState().project);
}
