import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { join, sep } from 'node:path';
import { OPEN } from './guard';

/** Their files' names hold a hash of their content. */
const HASHED_FOLDERS = ['_expo', 'assets'];

export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(staticFiles, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const hashed = HASHED_FOLDERS.some((folder) => path.startsWith(join(root, folder) + sep));
      response.setHeader('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      response.setHeader('vary', 'accept-encoding');
    },
  });
  for (const page of ['/', '/app', '/app/*'])
    app.get(page, OPEN, (_request, reply) => reply.sendFile('index.html'));
  app.get('/favicon.ico', OPEN, (_request, reply) => reply.sendFile('favicon.ico'));
  for (const folder of HASHED_FOLDERS) {
    app.get<{ Params: { '*': string } }>(`/${folder}/*`, OPEN, ({ params }, reply) =>
      reply.sendFile(`/${folder}/${params['*']}`),
    );
  }
}
