import { execa } from 'execa';
import getPort from 'get-port';
import { preview } from 'vite';
import { resolveFromRoot } from '../../dev/paths';
import { runExpo } from '../../dev/runExpo';
import { startMailCatcher } from '../../dev/server/startMailCatcher';
import { startServerProcess } from './serverProcess';
import { createTestStorage } from './testStorage';

/** The production server sends no CORS headers, so the phone preview reaches it through a proxy. */
const API_PROXY_PATH = '/api';

export interface StackUrls {
  databaseUrl: string;
  serverUrl: string;
  phoneUrl: string;
  inboxUrl: string;
}

async function servePhonePreview(serverUrl: string) {
  const port = await getPort();
  const server = await preview({
    root: resolveFromRoot('dev'),
    configFile: false,
    logLevel: 'silent',
    preview: {
      host: '127.0.0.1',
      port,
      strictPort: true,
      proxy: {
        [API_PROXY_PATH]: {
          target: serverUrl,
          rewrite: (path) => path.slice(API_PROXY_PATH.length),
        },
      },
    },
  });
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close() };
}

/** Builds and starts the production server and the phone preview, on a throwaway database. */
export async function startBrowserStack() {
  await Promise.all([
    execa('npm', ['run', 'build'], { cwd: resolveFromRoot('.') }),
    runExpo(['export', '--platform', 'web', '--no-minify'], API_PROXY_PATH),
  ]);

  const storage = await createTestStorage();
  const mailCatcher = await startMailCatcher();
  const port = await getPort();
  const settings = {
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SMTP_URL: mailCatcher.smtpUrl,
  };
  const server = await startServerProcess(storage, settings, ['server/dist/main.js']);
  const phonePreview = await servePhonePreview(server.url);

  async function stop() {
    await phonePreview.stop();
    await server.stop();
    await mailCatcher.stop();
    await storage.destroy();
  }

  const urls: StackUrls = {
    databaseUrl: storage.databaseUrl,
    serverUrl: server.url,
    phoneUrl: phonePreview.url,
    inboxUrl: mailCatcher.inboxUrl,
  };
  return { urls, db: storage.db, stop };
}
