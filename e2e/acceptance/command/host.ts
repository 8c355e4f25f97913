import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTestDatabase, type TestDatabase } from '@nudge/testkit/postgres';
import { type MailSink, startMailSink } from '@nudge/testkit/server';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { type App, openApp } from './app.ts';
import { NudgeProcess, type Result, type RunOptions } from './process.ts';

/** Someone's shell, with a NUDGE_HOME of its own. */
export class Shell {
  pagerId = '';
  readonly home: string;
  private readonly host: Host;

  constructor(host: Host, home: string) {
    this.host = host;
    this.home = home;
  }

  start(args: string[], options?: RunOptions): NudgeProcess {
    return this.host.launch(args, { NUDGE_HOME: this.home }, options);
  }

  run(...args: string[]): Promise<Result> {
    return this.start(args).ended;
  }

  /** Runs with --json. It fails unless the command exits 0 and its stdout is one JSON value. */
  async json<Value = Record<string, unknown>>(...args: string[]): Promise<Value> {
    const { code, stdout, stderr } = await this.run(...args, '--json');
    if (code !== 0) throw new Error(`nudge ${args.join(' ')} exited ${code}: ${stderr}`);
    return JSON.parse(stdout);
  }

  /** `watch --json`, once it is ready. */
  async watch(): Promise<NudgeProcess> {
    const watch = this.start(['watch', '--json']);
    await watch.heard({ type: 'ready' });
    return watch;
  }

  async signIn(email: string, name: string): Promise<void> {
    await this.json('login', email, '--server', this.host.url, '--name', name);
    const me = await this.json<{ pagerId: string }>('login', email, '--code', this.host.mail.codeFor(email));
    this.pagerId = me.pagerId;
  }

  async connect(other: Shell): Promise<void> {
    await this.json('add', other.pagerId);
    await other.json('accept', this.pagerId);
  }
}

/** A real `nudge serve`, and the processes of the people who use it. */
export class Host {
  url = '';
  server!: NudgeProcess;
  program: string | undefined;
  readonly folder: string;
  readonly mail: MailSink;
  private shells = 0;
  private readonly processes: NudgeProcess[] = [];
  private readonly database: TestDatabase | null;

  constructor(folder: string, mail: MailSink, database: TestDatabase | null) {
    this.folder = folder;
    this.mail = mail;
    this.database = database;
  }

  get env(): NodeJS.ProcessEnv {
    return { SMTP_URL: this.mail.url, DATABASE_URL: this.database?.url };
  }

  launch(args: string[], env: NodeJS.ProcessEnv, options?: RunOptions): NudgeProcess {
    const launched = new NudgeProcess(args, env, { program: this.program, ...options });
    this.processes.push(launched);
    return launched;
  }

  /** Starts the server, on the same port and data if it has run before. */
  async serve(): Promise<void> {
    const port = this.url ? new URL(this.url).port : '0';
    this.server = this.launch(['serve', '--port', port, '--data', join(this.folder, 'data')], this.env);
    this.url = await this.server.until(() => /running at (\S+)\n/.exec(this.server.stdout)?.[1]);
  }

  async sql(statements: string): Promise<void> {
    if (!this.database) throw new Error('A private Postgres is reached only by its server.');
    const client = new pg.Client({ connectionString: this.database.url });
    await client.connect();
    await client.query(statements).finally(() => client.end());
  }

  shell(): Shell {
    return new Shell(this, join(this.folder, `home ${++this.shells}`));
  }

  /**
   * A signed-in shell for each name; the first has all the others in their circle. It is set up by engines in this
   * process, which takes a fraction of the time that the commands would.
   */
  async circle(...names: string[]): Promise<Shell[]> {
    const shells: Shell[] = [];
    const apps: App[] = [];
    for (const displayName of names) {
      const shell = this.shell();
      const email = `person${this.shells}@example.org`;
      const app = await openApp(shell.home, this.url);
      await app.engine.account.requestCode(email);
      await app.engine.account.verifyCode({ email, code: this.mail.codeFor(email), displayName });
      shell.pagerId = app.engine.getState().me?.pagerId ?? '';
      // Two crossing requests connect.
      await apps[0]?.engine.circle.sendRequest(shell.pagerId);
      if (shells[0]) await app.engine.circle.sendRequest(shells[0].pagerId);
      shells.push(shell);
      apps.push(app);
    }
    await apps[0]?.engine.sync();
    await Promise.all(apps.map((app) => app.close()));
    return shells;
  }

  async close(): Promise<void> {
    await Promise.all(this.processes.map((running) => running.stop('SIGTERM')));
    await Promise.all([this.mail.close(), this.database?.drop()]);
    await rm(this.folder, { recursive: true, force: true });
  }
}

/** For the running test. Without `privatePostgres` it saves time by using a database in the tests' Postgres. */
export async function startHost({
  privatePostgres = false,
  program,
}: {
  privatePostgres?: boolean;
  program?: string;
} = {}): Promise<Host> {
  const folder = await mkdtemp(join(tmpdir(), 'nudge-command-'));
  const host = new Host(folder, await startMailSink(), privatePostgres ? null : await createTestDatabase());
  host.program = program;
  onTestFinished(() => host.close());
  await host.serve();
  return host;
}
