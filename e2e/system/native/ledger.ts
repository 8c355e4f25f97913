import { execFile, spawn } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, globSync, mkdirSync, mkdtempSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { ensureProgram, type Program } from '@nudge/testkit/programs';
import { APP, ROOT } from './app.ts';

type Fields = Record<string, string>;
type Values = Record<string, string | number | boolean>;

/** The ledger after a command, and what that command told Android to do. */
export type Outcome = Record<'rings' | 'acknowledgements' | 'receipts' | 'shown' | 'hidden' | 'signals', Fields[]>;

export interface Ledgers {
  /** A phone with an empty ledger, whose time since boot follows `elapsedMs`. */
  phone(elapsedMs: () => number): LedgerPhone;
  close(): Promise<void>;
}

export interface LedgerPhone {
  file: string;
  boot: number;
  canNotify: boolean;
  inFront: boolean;
  /** Commands run in the order given, awaited or not. */
  run(command: string, values?: Values): Promise<Outcome>;
}

async function compile(kotlinc: Program): Promise<string> {
  const files = [
    ...globSync(join(APP, 'modules/ringing/android/**/ledger/*.kt')).sort(),
    join(import.meta.dirname, 'Driver.kt'),
  ];
  const hash = createHash('sha256').update(files.map((file) => readFileSync(file)).join());
  const jar = join(ROOT, '.toolchain/ledger', `${hash.digest('hex')}.jar`);
  if (existsSync(jar)) return jar;
  mkdirSync(dirname(jar), { recursive: true });
  const draft = join(dirname(jar), `${randomUUID()}.jar`);
  // The language version that the app's Gradle build uses.
  const flags = ['-language-version', '2.1', '-Werror', '-include-runtime', '-J-XX:TieredStopAtLevel=1'];
  await promisify(execFile)(kotlinc.path, [...flags, ...files, '-d', draft], { env: kotlinc.env });
  renameSync(draft, jar);
  return jar;
}

function line(kind: string, values: Values): string {
  return `${kind} ${new URLSearchParams(Object.entries(values).map(([key, value]) => [key, String(value)]))}\n`;
}

function outcomeOf(reply: string): Outcome {
  const outcome: Outcome = { rings: [], acknowledgements: [], receipts: [], shown: [], hidden: [], signals: [] };
  for (const record of reply.split('\t').filter(Boolean)) {
    const [kind, query] = record.split(' ');
    outcome[kind as keyof Outcome].push(Object.fromEntries(new URLSearchParams(query)));
  }
  return outcome;
}

/** Compiles the Kotlin that ships in the Android app, and runs it on a JVM. */
export async function startLedgers(): Promise<Ledgers> {
  const kotlinc = await ensureProgram({ command: 'kotlinc', condaPackage: 'kotlin' });
  const jar = await compile(kotlinc);
  const folder = mkdtempSync(join(tmpdir(), 'nudge-ledger-'));
  const java = spawn('java', ['-cp', jar, 'DriverKt'], { env: kotlinc.env, stdio: ['pipe', 'pipe', 'inherit'] });
  const exited = once(java, 'exit');
  const replies = createInterface(java.stdout)[Symbol.asyncIterator]();
  return {
    phone: (elapsedMs) => ({
      file: join(folder, randomUUID()),
      boot: 1,
      canNotify: true,
      inFront: false,
      async run(command, values = {}) {
        const { file, boot, canNotify, inFront } = this;
        java.stdin.write(
          line('at', { file, boot, canNotify, inFront, elapsedMs: elapsedMs() }) + line(command, values),
        );
        const reply = await replies.next();
        if (reply.done) throw new Error(`The ledger failed on ${command}.`);
        return outcomeOf(reply.value);
      },
    }),
    async close() {
      java.stdin.end();
      await exited;
      rmSync(folder, { recursive: true });
    },
  };
}

/** Without the marks that keep a name's direction from spilling into its sentence. */
export const plain = (text = ''): string => text.replace(/[\u2068\u2069]/g, '');
