import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Database } from './db/database';
import type { Mailer } from './mail/mailer';
import type { MediaStore } from './media/mediaStore';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export interface AppContext {
  db: Database;
  media: MediaStore;
  mailer: Mailer;
  clock: Clock;
  /** The origin for links in mail and for share links, without a trailing slash. */
  publicUrl: string;
  googleMapsApiKey?: string;
}

export type RoutePlugin = FastifyPluginAsyncZod<AppContext>;
