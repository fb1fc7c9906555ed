// Must precede every module that defines a schema. It makes validating a push several times faster.
import 'zod/compile';
import { access, constants, mkdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { buildApp } from './app';
import { systemClock } from './context';
import { openDatabase } from './db/openDatabase';
import { exitWithError } from './exitWithError';
import { createSmtpMailer } from './mail/mailer';
import { createMediaStore } from './media/mediaStore';
import { loadSettings, serverSettingsSchema } from './settings';

/** The same relative path holds from server/src and from server/dist. */
const WEB_DIRECTORY = resolve(import.meta.dirname, '../../web/dist');
const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;

async function prepareMediaDirectory(mediaDirectory: string): Promise<void> {
  try {
    await mkdir(mediaDirectory, { recursive: true });
    await access(mediaDirectory, constants.W_OK);
  } catch (cause) {
    throw new Error('MEDIA_DIR is not a writable directory', { cause });
  }
}

function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolveSignal) => {
    process.on('SIGINT', resolveSignal).on('SIGTERM', resolveSignal);
  });
}

/** Lets requests in progress finish, and drops those that exceed the timeout. */
async function closeApp(app: FastifyInstance): Promise<void> {
  // Node keeps a connection open if it becomes idle only after the server has started to close.
  setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
  setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await app.close();
}

async function runServer(): Promise<void> {
  const settings = loadSettings(serverSettingsSchema);
  await prepareMediaDirectory(settings.MEDIA_DIR);
  const db = await openDatabase(settings.DATABASE_URL);
  const app = buildApp({
    db,
    media: createMediaStore(settings.MEDIA_DIR),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    clock: systemClock,
    publicUrl: settings.PUBLIC_URL,
    googleMapsApiKey: settings.GOOGLE_MAPS_BROWSER_KEY,
    webDirectory: WEB_DIRECTORY,
    trustProxy: settings.TRUST_PROXY,
    log: { level: 'info' },
  });
  const stopSignal = waitForStopSignal();
  await app.listen({ host: settings.HOST, port: settings.PORT });

  app.log.info(`Received ${await stopSignal}, shutting down`);
  await closeApp(app);
  await db.destroy();
}

runServer().catch(exitWithError);
