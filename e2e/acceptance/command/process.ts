import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { join } from 'node:path';
import { until } from '@nudge/testkit';

const MAIN = join(import.meta.dirname, '../../../apps/cli/src/main.ts');
const NODE_COMPILE_CACHE = join(import.meta.dirname, '../../../node_modules/.cache/nudge-command');

export interface Result {
  code: number | null;
  stdout: string;
  stderr: string;
}

export interface RunOptions {
  stdin?: string;
  /** Runs it on a pseudo-terminal of util-linux's `script`. All its output then comes on stdout. */
  terminal?: boolean;
  /** An installed command, in place of the checkout's. */
  program?: string;
}

const quoted = (word: string): string => `'${word.replaceAll("'", "'\\''")}'`;

/** One run of the real `nudge` command. */
export class NudgeProcess {
  stdout = '';
  stderr = '';
  readonly ended: Promise<Result>;
  private hasEnded = false;
  private readonly child: ChildProcessWithoutNullStreams;

  constructor(
    args: string[],
    env: NodeJS.ProcessEnv,
    { stdin = '', terminal = false, program = MAIN }: RunOptions = {},
  ) {
    const inherited = Object.entries(process.env).filter(([name]) => !/^(NUDGE_|DATABASE_URL|SMTP_URL)/.test(name));
    const options = { env: { ...Object.fromEntries(inherited), NODE_COMPILE_CACHE, ...env } };
    this.child = terminal
      ? spawn(
          'script',
          ['-qefc', `exec ${[process.execPath, program, ...args].map(quoted).join(' ')}`, '/dev/null'],
          options,
        )
      : spawn(process.execPath, [program, ...args], options);
    this.child.stdin.on('error', () => {});
    if (!terminal) this.child.stdin.end(stdin);
    this.child.stdout.setEncoding('utf8').on('data', (text) => {
      this.stdout += text;
    });
    this.child.stderr.setEncoding('utf8').on('data', (text) => {
      this.stderr += text;
    });
    this.ended = new Promise((resolve) => {
      this.child.on('close', (code) => {
        this.hasEnded = true;
        resolve({ code, stdout: this.stdout, stderr: this.stderr });
      });
    });
  }

  /** The whole lines of stdout so far, each parsed as JSON. */
  get values(): Record<string, unknown>[] {
    return this.stdout
      .split('\n')
      .slice(0, -1)
      .map((line) => JSON.parse(line));
  }

  /** Waits for something in its output. It fails, with that output, if the process ends first. */
  until<Found>(look: () => Found): Promise<NonNullable<Found>> {
    return until(() => {
      const found = look();
      if (!found && this.hasEnded) throw new Error('The process ended');
      return found;
    }).catch((error) => {
      throw new Error(`${error.message}, wanting ${look}\nstdout: ${this.stdout}\nstderr: ${this.stderr}`);
    }) as Promise<NonNullable<Found>>;
  }

  /** The first line of `watch --json` that has these fields. */
  heard(fields: Record<string, unknown>): Promise<Record<string, unknown>> {
    const matches = (value: Record<string, unknown>): boolean =>
      Object.entries(fields).every(([name, wanted]) => value[name] === wanted);
    return this.until(() => this.values.find(matches));
  }

  /** Stops reading its output, as `| head` does. */
  closePipes(): this {
    this.child.stdout.destroy();
    this.child.stderr.destroy();
    return this;
  }

  type(keys: string): void {
    this.child.stdin.write(keys);
  }

  stop(signal: NodeJS.Signals = 'SIGINT'): Promise<Result> {
    this.child.kill(signal);
    return this.ended;
  }
}
