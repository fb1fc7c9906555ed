import { IoUnlinkOutline } from 'react-icons/io5';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Notice } from '../components/Notice';
import { QueryResult } from '../components/QueryResult';
import { UnitSwitch } from '../components/UnitSwitch';
import { getErrorMessage } from '../getErrorMessage';
import { BRAND_MARK_URL } from '../styles/brandMarkUrl';
import { SharedInventory } from './SharedInventory';
import styles from './ShareViewer.module.css';
import { isRevokedError, useIsRevoked } from './useIsRevoked';
import { useSharedProject } from './useSharedProject';

export function ShareViewer({ token }: { token: string }) {
  const query = useSharedProject(token);
  const isRevoked = useIsRevoked(token) || isRevokedError(query.error);
  const project = isRevoked ? undefined : query.data?.project;

  return (
    <div className={styles.viewer}>
      {project && <title>{`${project.name} · Swardline`}</title>}
      <header className={styles.header}>
        <img src={BRAND_MARK_URL} alt="" width={40} height={40} />
        <div className={styles.heading}>
          <h1>{project?.name ?? 'Swardline'}</h1>
          {project && <small>{project.customerName} · Shared from Swardline</small>}
        </div>
        {project && <UnitSwitch />}
      </header>
      <main className={styles.main}>
        {project && query.error && (
          <Notice
            tone="warning"
            message={`Some assets are missing. ${getErrorMessage(query.error)}`}
          >
            <Button variant="secondary" label="Retry" onClick={() => query.fetchNextPage()} />
          </Notice>
        )}
        {isRevoked ? (
          <EmptyState
            icon={IoUnlinkOutline}
            title="Link revoked"
            hint="Ask the person who sent it for a new one."
          />
        ) : (
          <QueryResult query={query} subject="the project">
            {(sharedProject) => <SharedInventory {...sharedProject} />}
          </QueryResult>
        )}
      </main>
    </div>
  );
}
