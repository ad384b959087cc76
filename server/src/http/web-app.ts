import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { PUBLIC } from './access';

const HIDDEN = { config: PUBLIC, schema: { hide: true } };

/** Serves the browser build under /app/. Any path that is not a file is one of the app's screens. */
export async function serveWebApp(app: FastifyInstance, webDir: string): Promise<void> {
  await app.register(fastifyStatic, { root: webDir, serve: false, preCompressed: true });

  for (const path of ['/', '/app']) app.get(path, HIDDEN, (_request, reply) => reply.redirect('/app/'));

  app.get<{ Params: { '*': string } }>('/app/*', HIDDEN, (request, reply) => {
    const path = request.params['*'];
    // The app writes Home's address with no last slash, which is outside the worker's own folder.
    if (path === 'service-worker.js') reply.header('Service-Worker-Allowed', '/app');
    // These files carry a hash of their content in their names.
    if (/^(_expo|assets)\//.test(path)) return reply.sendFile(path, { maxAge: '365d', immutable: true });
    return reply.sendFile(/\.\w+$/.test(path) ? path : 'index.html', { maxAge: 0 });
  });
}
