import { createContext, useLayoutEffect, useState, type ReactNode } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { useRequiredContext } from '../useRequiredContext';
import { ConfirmDialog, DISCARD_CONFIRMATION } from './ConfirmProvider';

const NavigationGuardContext = createContext<((shouldBlock: boolean) => void) | null>(null);

/** Owns the router's only blocker. Keep it outside any Activity, where `useBlocker` leaks one. */
export function NavigationGuardProvider({ children }: { children: ReactNode }) {
  const [shouldBlock, setShouldBlock] = useState(false);
  const blocker = useBlocker(shouldBlock);

  return (
    <NavigationGuardContext value={setShouldBlock}>
      {children}
      {blocker.state === 'blocked' && (
        <ConfirmDialog
          {...DISCARD_CONFIRMATION}
          onAnswer={(isConfirmed) => (isConfirmed ? blocker.proceed() : blocker.reset())}
        />
      )}
    </NavigationGuardContext>
  );
}

/** Asks before a link, Back, a reload or signing out discards a form's changes. */
export function useNavigationGuard({
  isDirty,
  isSubmitting,
}: {
  isDirty: boolean;
  isSubmitting: boolean;
}): void {
  const setShouldBlock = useRequiredContext(NavigationGuardContext, 'NavigationGuardProvider');
  useBeforeUnload((event) => isDirty && event.preventDefault());

  useLayoutEffect(() => {
    // A form may navigate as part of saving.
    setShouldBlock(isDirty && !isSubmitting);
    return () => setShouldBlock(false);
  }, [setShouldBlock, isDirty, isSubmitting]);
}
