import { type CallName, callPath, calls, isPagerError, limits, MINUTE, PagerError, SECOND } from '@nudge/protocol';
import fastify, { type FastifyError, type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { Context } from '../../context.ts';
import { version } from '../../version.ts';
import { type Dispatch, toRefusal } from '../dispatch.ts';
import { createHealthCheck } from './health.ts';
import { openApiDocument } from './openapi.ts';
import { securityHeaders } from './security-headers.ts';
import { isAppRoute, serveWebApp } from './web-app.ts';

function refuse(reply: FastifyReply, { status, body }: PagerError): FastifyReply {
  if (body.retryAfterMs !== undefined) reply.header('retry-after', Math.ceil(body.retryAfterMs / SECOND));
  return reply.code(status).header('cache-control', 'no-store').send({ error: body });
}

/** Fastify's own refusals, under our names. */
function translate(error: FastifyError): unknown {
  const { statusCode = 500, code = '' } = error;
  if (isPagerError(error) || statusCode >= 500) return error;
  if (statusCode === 413) return new PagerError('too_large');
  if (statusCode === 403 || statusCode === 404) return new PagerError('not_found');
  const message = code.startsWith('FST_ERR_CTP') ? 'The request must be JSON, sent as application/json.' : undefined;
  return new PagerError('invalid_input', { message });
}

/** Who a rate limit counts. An IPv6 client owns a whole /64. */
function clientOf({ ip }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return String(ip);
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 8).join('.');
}

function serveCalls(app: FastifyInstance, context: Context, dispatch: Dispatch): void {
  // A body that is sent in chunks states no length.
  const bodyBytes = new WeakMap<FastifyRequest, number>();
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    bodyBytes.set(request, body.length);
    parseJson(request, body, done);
  });

  for (const name of Object.keys(calls) as CallName[]) {
    const isOpen = calls[name].auth === 'none';
    app.post(callPath(name), async (request, reply) => {
      const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
      const caller = token && !isOpen ? await context.tokens.verify(token) : null;
      reply.header('cache-control', 'no-store');
      const bytes = bodyBytes.get(request) ?? 0;
      return dispatch({ name, input: request.body ?? {}, bytes, caller, client: isOpen ? clientOf(request) : '' });
    });
  }
}

export async function createHttpApp(context: Context, dispatch: Dispatch, webDir?: string): Promise<FastifyInstance> {
  const { config, log } = context;
  const app = fastify({
    bodyLimit: limits.requestBytes,
    // Long enough for a photo on a poor network.
    requestTimeout: 10 * MINUTE,
    trustProxy: config.trustedProxies ?? false,
    return503OnClosing: false,
    // Some HTTP clients offer an upgrade to HTTP/2 with every request.
    http: { shouldUpgradeCallback: (request) => request.headers.upgrade?.toLowerCase() === 'websocket' },
    frameworkErrors: (_error, _request, reply) => void refuse(reply, new PagerError('invalid_input')),
  });
  // A page of another origin can post plain text without asking first.
  app.removeContentTypeParser('text/plain');

  const headers = securityHeaders(config);
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
  app.setErrorHandler((error: FastifyError, request, reply) =>
    refuse(reply, toRefusal(translate(error), log, request.routeOptions.url ?? 'unknown')),
  );
  app.setNotFoundHandler((request, reply) => {
    if (webDir && isAppRoute(request)) return reply.sendFile('index.html');
    return refuse(reply, new PagerError('not_found', { message: 'There is nothing at this address.' }));
  });
  if (webDir) await serveWebApp(app, webDir);

  serveCalls(app, context, dispatch);
  const checkHealth = createHealthCheck(context);
  let document: object | undefined;
  app.get('/v1/openapi.json', async () => (document ??= openApiDocument(version)));
  app.get('/health', async (_request, reply) => {
    await checkHealth();
    return reply.header('cache-control', 'no-store').send({ status: 'ok' });
  });
  for (const feature of context.features) {
    if (feature.routes) await app.register(async (scope) => feature.routes?.(scope, context));
  }
  return app;
}
