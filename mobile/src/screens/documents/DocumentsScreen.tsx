import { matchesQuery } from '@swardline/core';
import { useState } from 'react';
import { EmptyState, ErrorState, LoadingState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenContent';
import { SearchBox } from '../../components/SearchBox';
import { useSyncRefresh } from '../../components/useSyncRefresh';
import { useDocuments, useProject, useSyncStatus } from '../../store';
import { DocumentRow } from './DocumentRow';

function DocumentList() {
  const documents = useDocuments();
  const { isOnline, isRunning } = useSyncStatus();
  const refreshProps = useSyncRefresh();
  const [query, setQuery] = useState('');

  if (documents === null) {
    if (isRunning) return <LoadingState label="Loading documents" />;
    return (
      <ErrorState
        title="Documents have not synced yet"
        hint="The list downloads when you have a signal."
        onRetry={refreshProps.onRefresh}
      />
    );
  }

  const hasDocuments = documents.length > 0;
  return (
    <ScreenList
      {...refreshProps}
      data={documents.filter(({ title }) => matchesQuery(title, query))}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <DocumentRow document={item} />}
      ListHeaderComponent={
        hasDocuments ? (
          <>
            {!isOnline && (
              <Notice tone="info" message="You are offline. Downloaded documents still open." />
            )}
            <SearchBox label="Search documents" value={query} onChangeText={setQuery} />
          </>
        ) : null
      }
      ListEmptyComponent={
        hasDocuments ? (
          <EmptyState
            icon="search-outline"
            title="No matching documents"
            hint="Try part of the title."
          />
        ) : (
          <EmptyState
            icon="documents-outline"
            title="No documents yet"
            hint="Plans and schedules that your office uploads appear here."
          />
        )
      }
    />
  );
}

export function DocumentsScreen() {
  const project = useProject();
  return (
    <Screen title="Documents" subtitle={project.name}>
      <DocumentList />
    </Screen>
  );
}
