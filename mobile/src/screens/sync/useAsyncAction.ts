import { useState } from 'react';
import { getErrorMessage } from '../../store';

/** Tracks one running action, so that a card can disable its buttons and show a failure. */
export function useAsyncAction() {
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAction(action: () => Promise<void>) {
    setIsRunning(true);
    setErrorMessage(null);
    await action().catch((error) => setErrorMessage(getErrorMessage(error)));
    setIsRunning(false);
  }

  return { runAction, isRunning, errorMessage };
}
