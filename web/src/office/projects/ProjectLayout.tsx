import type { Project } from '@swardline/core';
import { useQuery } from '@tanstack/react-query';
import { createContext } from 'react';
import { Outlet, useParams } from 'react-router';
import { QueryResult } from '../../components/QueryResult';
import { useRequiredContext } from '../../useRequiredContext';
import { NotFoundPage } from '../shell/errorPages';
import { projectsQuery } from './projectsQuery';

const ProjectContext = createContext<Project | null>(null);

export function ProjectLayout() {
  const { projectId } = useParams();
  const query = useQuery(projectsQuery);

  return (
    <QueryResult query={query} subject="the project">
      {(projects) => {
        const project = projects.find(({ id }) => id === projectId);
        if (!project) return <NotFoundPage />;
        return (
          <ProjectContext key={project.id} value={project}>
            <Outlet />
          </ProjectContext>
        );
      }}
    </QueryResult>
  );
}

/** Returns the project that the URL names. */
export function useProject(): Project {
  return useRequiredContext(ProjectContext, 'ProjectLayout');
}
