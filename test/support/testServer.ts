import { buildApp, type AppOptions } from '@swardline/server/app';
import type { Mail } from '@swardline/server/mail/mailer';
import { createMediaStore } from '@swardline/server/media/mediaStore';
import { createTestStorage } from './testStorage';

export const TEST_PUBLIC_URL = 'http://swardline.test';

function createAdjustableClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance(durationMs: number) {
      offsetMs += durationMs;
    },
  };
}

/** Starts the app in this process on a free port, with its own database and media directory. */
export async function startTestServer(overrides: Partial<AppOptions> = {}) {
  const { destroy, ...storage } = await createTestStorage();
  const clock = createAdjustableClock();
  const sentMail: Mail[] = [];
  const mailer = {
    async sendMail(mail: Mail) {
      sentMail.push(mail);
    },
  };
  const media = createMediaStore(storage.mediaDirectory);
  const app = buildApp({
    db: storage.db,
    media,
    mailer,
    clock,
    publicUrl: TEST_PUBLIC_URL,
    ...overrides,
  });
  const routes: string[] = [];
  app.addHook('onRoute', ({ method, url }) => {
    routes.push(`${method} ${url}`);
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  async function stop() {
    app.server.closeAllConnections();
    await app.close();
    await destroy();
  }

  return { ...storage, app, url, routes, clock, media, mailer, sentMail, stop };
}
