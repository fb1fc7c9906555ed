import { useRef, useState } from 'react';
import { getErrorMessage } from '../store';

/** Runs one action at a time, so that a double tap acts once, and holds a failure's message. */
export function useAsyncAction() {
  const isRunningRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAction(action: () => Promise<unknown>) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    setErrorMessage(null);
    try {
      await action();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return { runAction, isBusy, errorMessage };
}
