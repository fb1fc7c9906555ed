import { IoAlertCircleOutline, IoCompassOutline, IoRefreshOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';

export function NotFoundPage() {
  return (
    <Page title="Not found">
      <EmptyState
        icon={IoCompassOutline}
        title="There is nothing at this address"
        hint="Check the link. If it leads to a project, ask one of its managers to add you."
      >
        <Link to="/projects">Go to your projects</Link>
      </EmptyState>
    </Page>
  );
}

/** Also shown when a page's script cannot be fetched, as happens offline or after a release. */
export function CrashPage() {
  return (
    <EmptyState
      icon={IoAlertCircleOutline}
      title="This page could not be opened"
      hint="Check your connection and reload. Everything that you saved is safe."
    >
      <Button label="Reload" icon={IoRefreshOutline} onClick={() => location.reload()} />
    </EmptyState>
  );
}
