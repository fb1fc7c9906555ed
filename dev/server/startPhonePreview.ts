import { setTimeout } from 'node:timers/promises';
import { runExpo } from '../runExpo';

const POLL_INTERVAL_MS = 250;

function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

/** Metro builds on the first request, which would otherwise leave the first page load blank. */
async function prebuildBundle(pageUrl: string): Promise<void> {
  const html = await (await fetch(pageUrl)).text();
  const scriptPath = html.match(/<script src="([^"]+)"/)?.[1];
  if (scriptPath) await (await fetch(new URL(scriptPath, pageUrl))).arrayBuffer();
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
  // The browser reports a build error when it requests the same bundle.
  void Promise.allSettled([prebuildBundle(url)]);
  return url;
}
