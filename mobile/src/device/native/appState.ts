import { AppState } from 'react-native';
import type { AppStatePort } from '../ports';

export const appState: AppStatePort = {
  watchForeground(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      // iOS reports `inactive` under a system prompt, while the app is still on screen.
      if (status !== 'inactive') listener(status === 'active');
    });
    return () => subscription.remove();
  },
};
