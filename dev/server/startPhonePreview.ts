import { setTimeout } from 'node:timers/promises';
import { runExpo } from '../runExpo';

const POLL_INTERVAL_MS = 250;

function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts Metro in a child process that exits with this one, and resolves to the preview's URL. */
export async function startPhonePreview(
  port: number,
  apiUrl: string,
  onFailure: (error: unknown) => void,
): Promise<string> {
  const metro = runExpo(['start', '--web', '--localhost', '--port', String(port)], apiUrl);
  metro.stderr.pipe(process.stderr);
  metro.catch(onFailure);

  const url = `http://localhost:${port}`;
  while (!(await isResponding(url))) await setTimeout(POLL_INTERVAL_MS);
  return url;
}
