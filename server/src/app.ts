import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import type { ZodType } from 'zod';
import { addAuthentication } from './accounts/authentication';
import { authRoutes } from './accounts/authRoutes';
import { passwordRoutes } from './accounts/passwordRoutes';
import { userRoutes } from './accounts/userRoutes';
import type { AppContext, RoutePlugin } from './context';
import { exportRoutes } from './exports/exportRoutes';
import { COMPRESSION_OPTIONS } from './http/compression';
import { handleError } from './http/handleError';
import { createNotFoundError } from './http/HttpError';
import { ignoreEmptyBodyType } from './http/ignoreEmptyBodyType';
import { createLoggerOptions, type LogOptions } from './http/logger';
import { OPENAPI_OPTIONS } from './http/openapi';
import { addPrivacyHeaders, createHelmetOptions } from './http/securityHeaders';
import { systemRoutes } from './http/systemRoutes';
import { webRoutes } from './http/webRoutes';
import { documentRoutes } from './media/documentRoutes';
import { photoRoutes } from './media/photoRoutes';
import { memberRoutes } from './projects/memberRoutes';
import { projectRoutes } from './projects/projectRoutes';
import { sharedPageRoutes } from './sharing/sharedPageRoutes';
import { shareLinkRoutes } from './sharing/shareLinkRoutes';
import { speciesRoutes } from './species/speciesRoutes';
import { syncRoutes } from './sync/syncRoutes';

export interface AppOptions extends AppContext {
  /** Absolute path of the built web app. Without it, only the API is served. */
  webDirectory?: string;
  /** The addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustProxy?: string[];
  log?: LogOptions;
}

/** Frees the socket and the partial upload of a phone that has lost its signal. */
const IDLE_SOCKET_TIMEOUT_MS = 120_000;

const PUBLIC_ROUTES = [systemRoutes, authRoutes, passwordRoutes, sharedPageRoutes];
const AUTHENTICATED_ROUTES = [
  userRoutes,
  projectRoutes,
  memberRoutes,
  syncRoutes,
  photoRoutes,
  documentRoutes,
  exportRoutes,
  shareLinkRoutes,
  speciesRoutes,
];

function registerRoutes(app: FastifyInstance, plugins: RoutePlugin[], context: AppContext): void {
  for (const plugin of plugins) {
    app.register(plugin, context);
  }
}

/** Builds the server. The caller migrates the database first, and closes it after the app. */
export function buildApp({
  webDirectory,
  trustProxy,
  log = { level: 'warn' },
  ...context
}: AppOptions): FastifyInstance {
  const app = Fastify({
    logger: createLoggerOptions(log),
    trustProxy,
    connectionTimeout: IDLE_SOCKET_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: handleError,
    // The default rejects the whole request, but one bad record must not fail its batch.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
  });

  app.setValidatorCompiler<ZodType>(({ schema }) => (input) => {
    const { data, error } = schema.safeParse(input);
    return error ? { error } : { value: data };
  });
  // Response schemas type the handlers and document the API. Clients validate what they receive.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(async () => {
    throw createNotFoundError('address');
  });
  app.addHook('onRequest', addPrivacyHeaders);
  app.addHook('onRequest', ignoreEmptyBodyType);

  app.register(helmet, createHelmetOptions(context.publicUrl));
  app.register(compress, COMPRESSION_OPTIONS);
  app.register(multipart);
  app.register(swagger, OPENAPI_OPTIONS);

  registerRoutes(app, PUBLIC_ROUTES, context);
  app.register(async (scope) => {
    addAuthentication(scope, context);
    registerRoutes(scope, AUTHENTICATED_ROUTES, context);
  });
  if (webDirectory) {
    app.register(webRoutes, { webDirectory });
  }
  return app;
}
