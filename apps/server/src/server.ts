import type { AddressInfo } from 'node:net';
import { setTimeout as delay, setImmediate as nextTurn } from 'node:timers/promises';
import { SECOND } from '@nudge/protocol';
import type { FastifyInstance } from 'fastify';
import { type Config, readConfig } from './config.ts';
import { type Context, createContext, type OnClose, type Overrides } from './context.ts';
import { features } from './features/index.ts';
import { createDispatch } from './infra/dispatch.ts';
import { createHttpApp } from './infra/http/app.ts';
import { createMetricsApp } from './infra/metrics/app.ts';
import { startPrivatePostgres } from './infra/private-postgres/index.ts';
import { serveSockets } from './infra/realtime/socket-server.ts';
import type { Environment } from './infra/settings.ts';
import { StartupError } from './infra/startup-error.ts';

export interface ServerOptions {
  /** The settings, by their variables. */
  env: Environment;
  /** The web build to serve. */
  webDir?: string;
  /** Told of the slow steps of a first start. */
  onProgress?: (step: string) => void;
  overrides?: Overrides;
}

export interface RunningServer {
  /** Where it listens. */
  url: string;
  /** Where its metrics are, if the host asked for them. */
  metricsUrl: string | null;
  context: Context;
  /** Resolves when no call is under way, no job is due and every page is written, or held by a busy node. */
  drain(): Promise<void>;
  /** Answers the calls that it has taken, then stops. */
  close(): Promise<void>;
}

const TIME_TO_FINISH = 10 * SECOND;

const LISTEN_FAULTS: Record<string, string> = {
  EADDRINUSE: 'that port is in use. Stop what uses it, or choose another port',
  EACCES: 'this user may not use that port. Choose one above 1023',
  EADDRNOTAVAIL: 'this machine has no such address',
  ENOTFOUND: 'this machine has no such address',
  EAI_AGAIN: 'this machine has no such address',
};

async function listen(app: FastifyInstance, { host, port }: Pick<Config, 'host' | 'port'>): Promise<string> {
  // With a name, Fastify would open a second server that takes no sockets.
  const address = host === 'localhost' ? '127.0.0.1' : host;
  await app.listen({ host: address, port, backlog: 8192 }).catch((error: NodeJS.ErrnoException) => {
    const fault = LISTEN_FAULTS[error.code ?? ''];
    throw fault ? new StartupError(`The server cannot listen on ${host}:${port}: ${fault}.`) : error;
  });
  const reachableAt = host === '0.0.0.0' || host === '::' ? '127.0.0.1' : host;
  const bound = app.server.address() as AddressInfo;
  return `http://${reachableAt.includes(':') ? `[${reachableAt}]` : reachableAt}:${bound.port}`;
}

/** A finished call or read may start another, a turn later. */
async function finishPending({ pending }: Context): Promise<void> {
  do {
    await pending.settled();
    await nextTurn();
  } while (!pending.isIdle);
}

async function openPrivateDatabase(config: Config, { onProgress }: ServerOptions, onClose: OnClose): Promise<string> {
  const postgres = await startPrivatePostgres({ dataDir: config.dataDir, onProgress });
  onClose(() => postgres.stop());
  return postgres.url;
}

async function serveMetrics(context: Context, onClose: OnClose): Promise<string | null> {
  const { metrics, config } = context;
  if (!metrics) return null;
  const app = createMetricsApp(context, metrics);
  onClose(async () => app.close());
  return `${await listen(app, { host: config.metricsHost, port: config.metricsPort ?? 0 })}/metrics`;
}

async function start(options: ServerOptions, onClose: OnClose): Promise<Omit<RunningServer, 'close'>> {
  const config = readConfig(options.env);
  const databaseUrl = config.databaseUrl ?? (await openPrivateDatabase(config, options, onClose));
  const context = await createContext({ config, databaseUrl, features, overrides: options.overrides ?? {}, onClose });
  onClose(() => context.hub.close());
  await context.hub.start();
  onClose(() => context.scheduler.close());

  const metricsUrl = await serveMetrics(context, onClose);
  const dispatch = createDispatch(context);
  const app = await createHttpApp(context, dispatch, options.webDir);
  const sockets = serveSockets(app.server, context, dispatch);
  onClose(async () => {
    const timeUp = delay(TIME_TO_FINISH, undefined, { ref: false });
    sockets.stopReading();
    const httpClosed = app.close();
    await Promise.race([finishPending(context), timeUp]);
    await sockets.close();
    await Promise.race([finishPending(context), timeUp]);
    // What is left is idle or an upload, which its device repeats.
    app.server.closeAllConnections();
    await httpClosed;
  });
  const url = await listen(app, config);
  context.scheduler.start(features.flatMap((feature) => feature.jobs?.(context) ?? []));

  async function drain(): Promise<void> {
    await finishPending(context);
    await context.scheduler.drain();
    await finishPending(context);
  }
  return { url, metricsUrl, context, drain };
}

/** Starts one node, and the private Postgres too unless DATABASE_URL names another. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const steps: (() => Promise<void>)[] = [];
  let closing: Promise<void> | undefined;
  async function runSteps(): Promise<void> {
    try {
      await steps.pop()?.();
    } finally {
      if (steps.length > 0) await runSteps();
    }
  }
  const close = (): Promise<void> => (closing ??= runSteps());

  try {
    return { ...(await start(options, (step) => steps.push(step))), close };
  } catch (error) {
    await close();
    throw error;
  }
}
