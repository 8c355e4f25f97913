import { timings } from '@nudge/protocol';
import type { Config } from './config.ts';
import type { Feature } from './feature.ts';
import type { Tokens } from './infra/auth/tokens.ts';
import { type Clock, systemClock } from './infra/clock.ts';
import { type Database, openDatabase, type PoolLimits } from './infra/db/database.ts';
import { migrate } from './infra/db/migrate.ts';
import { createTellHost, type TellHost } from './infra/host-notices.ts';
import { createLog, type Log, type LogStream } from './infra/log.ts';
import { createMailer, type Mailer } from './infra/mail/mailer.ts';
import { openMediaStore } from './infra/media-store/index.ts';
import type { MediaStore } from './infra/media-store/store.ts';
import { Metrics } from './infra/metrics/metrics.ts';
import { openNodeKeys } from './infra/node-keys.ts';
import { Load } from './infra/overload.ts';
import { PendingWork } from './infra/pending-work.ts';
import type { PushGateway } from './infra/push/gateway.ts';
import { createPushGateway } from './infra/push/services.ts';
import { createRateLimits, type RateLimits } from './infra/rate-limits.ts';
import { Hub } from './infra/realtime/hub.ts';
import { createScheduler, type Scheduler } from './infra/scheduler/scheduler.ts';
import { migrations } from './migrations/index.ts';

/** Everything that a feature works with, built once. */
export interface Context {
  config: Config;
  features: readonly Feature[];
  clock: Clock;
  log: Log;
  db: Database;
  /** Connections kept for SOS calls and timers. */
  sosDb: Database;
  /** The connection of the nudge batcher. */
  nudgeDb: Database;
  /** Connections for reading users' logs. Reads share statements, so one that hangs must time out. */
  logDb: Database;
  /** The connections of the push worker, which no call can use up. */
  pushDb: Database;
  hub: Hub;
  scheduler: Scheduler;
  /** Calls and reads that are under way. A shutdown waits for them. */
  pending: PendingWork;
  load: Load;
  /** Null unless the host asked for them. */
  metrics: Metrics | null;
  tokens: Tokens;
  /** Takes up the secrets of a restored backup. */
  reloadKeys(): Promise<void>;
  rateLimits: RateLimits;
  /** A keyed hash, the same on every node. */
  hash(text: string): Buffer;
  mailer: Mailer;
  mediaStore: MediaStore;
  pushGateway: PushGateway;
  /** The public key that browsers subscribe with. */
  webPushKey: string;
  tellHost: TellHost;
}

/** Parts that code may swap. No setting reaches them, so a running server's clock cannot be moved. */
export interface Overrides {
  clock?: Clock;
  /** Standard error unless given. */
  logStream?: LogStream;
  /** Where the host is told of faults, and of sign-in codes when there is no mail server. Standard output unless given. */
  terminal?: LogStream;
  mailer?: Mailer;
  mediaStore?: MediaStore;
  pushGateway?: PushGateway;
}

/** Registers a step of the shutdown. Steps run in reverse order, also when the start fails half-way. */
export type OnClose = (step: () => Promise<void>) => void;

export interface ContextOptions {
  config: Config;
  databaseUrl: string;
  features: readonly Feature[];
  overrides: Overrides;
  onClose: OnClose;
}

export async function createContext(options: ContextOptions): Promise<Context> {
  const { config, databaseUrl, features, overrides, onClose } = options;
  const clock = overrides.clock ?? systemClock;
  const log = createLog(overrides.logStream ?? process.stderr, clock);

  function openPool(limits: PoolLimits): Database {
    const pool = openDatabase(databaseUrl, limits, log);
    onClose(pool.close);
    return pool;
  }
  const db = openPool({ connections: 8 });
  await migrate(db, migrations);

  const { hash, tokens, webPush, reload: reloadKeys } = await openNodeKeys(config, clock, db);

  const terminal = overrides.terminal ?? process.stdout;
  const tellHost = createTellHost(terminal, clock);
  const hub = new Hub((): Context => context, { databaseUrl, log });
  const pushGateway = overrides.pushGateway ?? createPushGateway({ config, clock, log, hub, tellHost }, webPush);
  onClose(() => pushGateway.close());

  const metrics = config.metricsPort === null ? null : new Metrics();
  const context: Context = {
    config,
    features,
    clock,
    log,
    db,
    sosDb: openPool({ connections: 4, timeoutMs: timings.callTimeout }),
    nudgeDb: openPool({ connections: 1, timeoutMs: timings.callTimeout, byKeyOnly: true }),
    logDb: openPool({ connections: 4, timeoutMs: timings.callTimeout }),
    pushDb: openPool({ connections: 2 }),
    hub,
    scheduler: createScheduler(clock, log, (job) => metrics?.jobFailed(job)),
    pending: new PendingWork(),
    load: new Load(),
    metrics,
    tokens,
    reloadKeys,
    rateLimits: createRateLimits({ db, clock, config, hash }),
    hash,
    mailer: overrides.mailer ?? createMailer(config, terminal),
    mediaStore: overrides.mediaStore ?? (await openMediaStore(config)),
    pushGateway,
    get webPushKey(): string {
      return webPush.publicKey;
    },
    tellHost,
  };
  return context;
}
