import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';

const PAGE_OPTIONS = { schema: { hide: true } };

/** Serves the built office app and share viewer. */
export const webRoutes: FastifyPluginAsync<{ webDirectory: string }> = async (
  app,
  { webDirectory },
) => {
  await app.register(fastifyStatic, { root: webDirectory, serve: false, cacheControl: false });

  for (const path of ['/', '/office']) {
    app.get(path, PAGE_OPTIONS, (_request, reply) => reply.redirect('/office/'));
  }

  app.get<{ Params: { '*': string } }>('/office/*', PAGE_OPTIONS, (request, reply) => {
    const path = request.params['*'];
    if (extname(path) === '') {
      return reply.sendFile('index.html');
    }
    // Vite puts a content hash in the name of every file in assets/.
    if (path.startsWith('assets/')) {
      return reply.sendFile(path, { cacheControl: true, immutable: true, maxAge: '1y' });
    }
    return reply.sendFile(path);
  });

  app.get('/s/:token', PAGE_OPTIONS, (_request, reply) => reply.sendFile('share.html'));
};
