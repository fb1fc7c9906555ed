import { Navigate, Outlet, ScrollRestoration, useLocation } from 'react-router';
import { ConfirmProvider } from '../../components/ConfirmProvider';
import { QueryProvider } from '../../data/QueryProvider';
import { useSignedInManager } from '../account/session';
import styles from './OfficeLayout.module.css';
import { SideBar } from './SideBar';

export function OfficeLayout() {
  const manager = useSignedInManager();
  const { pathname } = useLocation();
  if (!manager) return <Navigate to="/sign-in" state={{ returnPath: pathname }} replace />;

  // The key discards one user's cached data when another tab signs in as someone else.
  return (
    <QueryProvider key={manager.id}>
      <ConfirmProvider>
        <div className={styles.layout}>
          <a href="#content" className={styles.skipLink}>
            Skip to content
          </a>
          <SideBar manager={manager} />
          <main id="content" className={styles.main}>
            <Outlet />
          </main>
        </div>
        <ScrollRestoration />
      </ConfirmProvider>
    </QueryProvider>
  );
}
