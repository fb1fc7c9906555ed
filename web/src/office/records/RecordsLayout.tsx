import { useQuery } from '@tanstack/react-query';
import { createContext } from 'react';
import { Outlet } from 'react-router';
import { Notice } from '../../components/Notice';
import { QueryResult } from '../../components/QueryResult';
import { getErrorMessage } from '../../getErrorMessage';
import { useRequiredContext } from '../../useRequiredContext';
import { useProject } from '../projects/ProjectLayout';
import type { ProjectRecords } from './projectRecords';
import styles from './RecordsLayout.module.css';
import { getRecordsQuery } from './recordsQuery';

const RecordsContext = createContext<ProjectRecords | null>(null);

/** Renders its child routes once the first page of the project's records has arrived. */
export function RecordsLayout() {
  const query = useQuery(getRecordsQuery(useProject().id));

  return (
    <QueryResult query={query} subject="the project">
      {(records) => (
        <RecordsContext value={records}>
          {query.error && (
            <div className={styles.banner}>
              <Notice
                tone="warning"
                message={`This page may be out of date. ${getErrorMessage(query.error)}`}
              />
            </div>
          )}
          <Outlet />
        </RecordsContext>
      )}
    </QueryResult>
  );
}

export function useRecords(): ProjectRecords {
  return useRequiredContext(RecordsContext, 'RecordsLayout');
}
