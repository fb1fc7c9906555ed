import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { IoCheckmarkCircleOutline } from 'react-icons/io5';
import { useRequiredContext } from '../useRequiredContext';
import styles from './ToastProvider.module.css';

const TOAST_DURATION_MS = 5000;

const ToastContext = createContext<((message: string) => void) | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  // An object, so that repeating a message restarts the timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      <div role="status" className={styles.region}>
        {toast && (
          <p className={styles.toast}>
            <IoCheckmarkCircleOutline aria-hidden size={20} />
            {toast.message}
          </p>
        )}
      </div>
    </ToastContext>
  );
}

/** Returns a function that briefly confirms a success. Errors belong in a Notice. */
export function useToast() {
  return useRequiredContext(ToastContext, 'ToastProvider');
}
