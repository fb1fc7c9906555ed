import type { Project } from '@swardline/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { IoAddOutline, IoBriefcaseOutline } from 'react-icons/io5';
import { Button } from '../../components/Button';
import { EmptyState, NoMatchesState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { QueryResult } from '../../components/QueryResult';
import { SearchBox } from '../../components/SearchBox';
import { filterRows, sortRows } from '../../data/rows';
import { CustomerSection } from './CustomerSection';
import { ProjectDialog } from './ProjectDialog';
import { projectsQuery } from './projectsQuery';

/** As on the server, names that differ only in case are the same customer. */
function groupByCustomer(projects: readonly Project[]) {
  const groups = new Map<string, { customerName: string; projects: Project[] }>();
  for (const project of sortRows(projects, ({ name }) => name)) {
    const key = project.customerName.toLowerCase();
    const group = groups.get(key) ?? { customerName: project.customerName, projects: [] };
    group.projects.push(project);
    groups.set(key, group);
  }
  return sortRows([...groups.values()], (group) => group.customerName);
}

export function ProjectsPage() {
  const query = useQuery(projectsQuery);
  const [searchText, setSearchText] = useState('');
  const [dialog, setDialog] = useState<{ project?: Project } | null>(null);

  function renderProjects(projects: Project[]) {
    if (projects.length === 0) {
      return (
        <EmptyState
          icon={IoBriefcaseOutline}
          title="No projects yet"
          hint="A project is one property that you manage for a customer. Choose New project to create the first."
        />
      );
    }
    const matches = filterRows(projects, searchText, (project) => [
      project.name,
      project.customerName,
      project.waterDistrict,
    ]);
    return (
      <>
        <SearchBox
          label="Search projects and customers"
          value={searchText}
          onChange={setSearchText}
        />
        {matches.length === 0 && <NoMatchesState />}
        {groupByCustomer(matches).map((group) => (
          <CustomerSection
            key={group.customerName}
            {...group}
            onEdit={(project) => setDialog({ project })}
          />
        ))}
      </>
    );
  }

  return (
    <Page
      title="Projects"
      actions={<Button label="New project" icon={IoAddOutline} onClick={() => setDialog({})} />}
    >
      <QueryResult query={query} subject="projects">
        {renderProjects}
      </QueryResult>
      {dialog && (
        <ProjectDialog
          project={dialog.project}
          customerNames={groupByCustomer(query.data ?? []).map((group) => group.customerName)}
          onClose={() => setDialog(null)}
        />
      )}
    </Page>
  );
}
