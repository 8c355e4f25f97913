import { resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** Here the bundler puts a hash of a file's content in its name. */
const HASHED_FOLDER = /^\/(_expo\/static|assets)\//;

/** A route of the app, as opposed to a call or a file that is missing. */
export function isAppRoute({ method, url }: FastifyRequest): boolean {
  const [path = ''] = url.split('?');
  return (
    (method === 'GET' || method === 'HEAD') &&
    !path.startsWith('/v1/') &&
    !HASHED_FOLDER.test(path) &&
    !/\.\w+$/.test(path)
  );
}

export async function serveWebApp(app: FastifyInstance, folder: string): Promise<void> {
  await app.register(fastifyStatic, { root: resolve(folder), preCompressed: true, cacheControl: false });
  app.addHook('onSend', (request, reply, _payload, done) => {
    if (!reply.hasHeader('cache-control')) {
      const isHashed = reply.statusCode < 400 && HASHED_FOLDER.test(request.url);
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    }
    done();
  });
}
