import cors from '@fastify/cors';
import { buildApp } from '@swardline/server/app';
import { systemClock } from '@swardline/server/context';
import type { Database } from '@swardline/server/db/database';
import { createSmtpMailer } from '@swardline/server/mail/mailer';
import { createMediaStore } from '@swardline/server/media/mediaStore';
import { mkdir } from 'node:fs/promises';
import { resolveFromRoot } from '../paths';

const MEDIA_DIRECTORY = resolveFromRoot('.data/media');

interface ApiOptions {
  db: Database;
  port: number;
  publicUrl: string;
  smtpUrl: string;
}

export async function startApi({ db, port, publicUrl, smtpUrl }: ApiOptions): Promise<string> {
  await mkdir(MEDIA_DIRECTORY, { recursive: true });
  const app = buildApp({
    db,
    media: createMediaStore(MEDIA_DIRECTORY),
    mailer: createSmtpMailer(smtpUrl, 'swardline@example.com'),
    clock: systemClock,
    publicUrl,
    googleMapsApiKey: process.env.GOOGLE_MAPS_BROWSER_KEY,
  });
  // The phone preview is served from another port.
  app.register(cors, { origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/ });
  // The phone links to office pages on the API's origin, as they are served in production.
  app.get('/office/*', (request, reply) => reply.redirect(publicUrl + request.url));
  return app.listen({ host: '127.0.0.1', port });
}
