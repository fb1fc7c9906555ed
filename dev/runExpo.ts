import { execa } from 'execa';
import { resolveFromRoot } from './paths';

/** Runs Expo's CLI on the phone preview, without network access or an interactive terminal. */
export function runExpo(cliArguments: string[], apiUrl: string) {
  return execa('expo', cliArguments, {
    cwd: resolveFromRoot('dev'),
    preferLocal: true,
    stdin: 'ignore',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      EXPO_PUBLIC_API_URL: apiUrl,
    },
  });
}
