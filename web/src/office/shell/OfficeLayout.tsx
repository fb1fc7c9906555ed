import type { User } from '@swardline/core';
import { Activity, useRef, useState } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';
import { ConfirmProvider } from '../../components/ConfirmProvider';
import { NavigationGuardProvider } from '../../components/NavigationGuardProvider';
import { QueryProvider } from '../../data/QueryProvider';
import { useSignedInManager } from '../account/session';
import { SignInPage } from '../account/SignInPage';
import styles from './OfficeLayout.module.css';
import { SideBar } from './SideBar';

function SignedInLayout({ manager }: { manager: User }) {
  const mainRef = useRef<HTMLElement>(null);

  return (
    <QueryProvider>
      <ConfirmProvider>
        <div className={styles.layout}>
          {/* A fragment link would add a history entry that the router cannot block. */}
          <button
            type="button"
            className={styles.skipLink}
            onClick={() => mainRef.current?.focus()}
          >
            Skip to content
          </button>
          <SideBar manager={manager} />
          <main ref={mainRef} tabIndex={-1} className={styles.main}>
            <Outlet />
          </main>
        </div>
        <ScrollRestoration />
      </ConfirmProvider>
    </QueryProvider>
  );
}

/**
 * When the session ends, the page is hidden instead of unmounted, so an open form keeps its input
 * until its user signs in again. The key discards it, and the cache, if anyone else signs in.
 */
export function OfficeLayout() {
  const manager = useSignedInManager();
  const [lastManager, setLastManager] = useState(manager);
  if (manager && manager !== lastManager) setLastManager(manager);

  return (
    <NavigationGuardProvider>
      {!manager && <SignInPage previousEmail={lastManager?.email} />}
      {lastManager && (
        <Activity key={lastManager.id} mode={manager ? 'visible' : 'hidden'}>
          <SignedInLayout manager={lastManager} />
        </Activity>
      )}
    </NavigationGuardProvider>
  );
}
