import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type Context, type Overrides, type RunningServer, startServer } from '@nudge/server';
import { createFakeClock, type FakeClock } from '../fakes/clock.ts';
import { type MailSink, startMailSink } from '../fakes/mail.ts';
import { createTestDatabase } from '../postgres/index.ts';
import { type Caller, httpCaller } from './api.ts';
import { newIdentity, RawDevice } from './device.ts';

export interface TestServerOptions {
  /** Settings by variable. Rate limits per client and per user are lifted unless NUDGE_RATE_LIMIT_FACTOR says otherwise. */
  env?: Record<string, string | undefined>;
  /** One that stands still unless given. */
  clock?: FakeClock;
  overrides?: Overrides;
  webDir?: string;
  /** An existing database, such as another test server's. It is then not dropped. */
  databaseUrl?: string;
}

export interface TestServer {
  /** Stays the same across restarts, as do the database and the data folder. */
  url: string;
  databaseUrl: string;
  dataDir: string;
  clock: FakeClock;
  mail: MailSink;
  /** Every log line of every run. */
  logs: string[];
  /** What it printed for the host. */
  terminal: string[];
  /** Of the run that is up. */
  readonly context: Context;
  /** A call without a token. */
  call: Caller;
  sql<Row = Record<string, unknown>>(statement: string, params?: unknown[]): Promise<Row[]>;
  /** Every row of every table as text, by table. */
  dump(): Promise<Record<string, string[]>>;
  /** How many statements are waiting for a lock, for tests that hold one to stage a race. */
  lockWaits(): Promise<number>;
  /** A new account with one device, whose cursor is up to date. */
  signUp(name: string, email?: string): Promise<RawDevice>;
  /** Another device of the same account. */
  addDevice(of: { email: string }): Promise<RawDevice>;
  /** Resolves when no call is under way, no job is due and every page is written, or held by a busy node. */
  drain(): Promise<void>;
  /** Moves the clock, then drains. */
  advance(ms: number): Promise<void>;
  stop(): Promise<void>;
  /** `env` changes settings from here on. */
  start(env?: TestServerOptions['env']): Promise<void>;
  restart(env?: TestServerOptions['env']): Promise<void>;
  close(): Promise<void>;
}

/** The real server in this process, on a database of its own, with a movable clock and a mail sink. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const database = options.databaseUrl ? { url: options.databaseUrl, drop: null } : await createTestDatabase();
  const dataDir = await mkdtemp(join(tmpdir(), 'nudge-test-server-'));
  const mail = await startMailSink();
  const { clock = createFakeClock() } = options;
  const logs: string[] = [];
  const terminal: string[] = [];
  const env = {
    NUDGE_PORT: '0',
    NUDGE_DATA: dataDir,
    NUDGE_RATE_LIMIT_FACTOR: '1000',
    DATABASE_URL: database.url,
    SMTP_URL: mail.url,
    ...options.env,
  };
  const overrides = {
    clock,
    logStream: { write: (line: string): number => logs.push(line) },
    terminal: { write: (line: string): number => terminal.push(line) },
    ...options.overrides,
  };
  let running: RunningServer | null = null;

  async function signIn(email: string, displayName?: string): Promise<RawDevice> {
    const identity = newIdentity();
    await server.call('requestCode', { email });
    const code = mail.codeFor(email);
    const step = await server.call('verifyCode', { email, code, displayName, device: identity.device });
    if (step.step !== 'done') throw new Error(`The sign-in stopped at the step "${step.step}".`);
    const device = new RawDevice(server, email, identity, step);
    device.pagerId = (await device.sync()).find((event) => event.type === 'account.changed')?.account.pagerId ?? '';
    return device;
  }

  const server: TestServer = {
    url: '',
    databaseUrl: database.url,
    dataDir,
    clock,
    mail,
    logs,
    terminal,
    get context(): Context {
      if (!running) throw new Error('The test server is stopped.');
      return running.context;
    },
    call: (name, input) => httpCaller(server.url)(name, input),
    sql: (statement, params) => server.context.db.query(statement, params),
    async dump(): Promise<Record<string, string[]>> {
      const tables = await server.sql<{ name: string }>(
        `select tablename as name from pg_tables where schemaname = 'public' order by 1`,
      );
      const dump: Record<string, string[]> = {};
      for (const { name } of tables) {
        const rows = await server.sql<{ row: string }>(`select to_jsonb(t)::text as row from "${name}" t order by 1`);
        dump[name] = rows.map(({ row }) => row);
      }
      return dump;
    },
    async lockWaits(): Promise<number> {
      const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
      return (await server.sql(waiting)).length;
    },
    signUp: (name, email = `${randomBytes(6).toString('hex')}@example.org`) => signIn(email, name),
    addDevice: ({ email }) => signIn(email),
    drain: async () => running?.drain(),
    async advance(ms: number): Promise<void> {
      clock.advance(ms);
      await server.drain();
    },
    async stop(): Promise<void> {
      const stopping = running;
      running = null;
      await stopping?.close();
    },
    async start(changes?: TestServerOptions['env']): Promise<void> {
      running = await startServer({ env: Object.assign(env, changes), webDir: options.webDir, overrides });
      server.url = running.url;
      env.NUDGE_PORT = new URL(running.url).port;
    },
    async restart(changes?: TestServerOptions['env']): Promise<void> {
      await server.stop();
      await server.start(changes);
    },
    async close(): Promise<void> {
      await server.stop();
      await Promise.all([mail.close(), database.drop?.(), rm(dataDir, { recursive: true, force: true })]);
    },
  };

  await server.start().catch(async (error) => {
    await server.close();
    throw error;
  });
  return server;
}
