import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
// By path, because this runs before the workspaces are linked.
import { withLock } from '../../apps/server/src/infra/private-postgres/file-lock.ts';

export const ROOT = join(import.meta.dirname, '../..');
export const APP = join(ROOT, 'apps/mobile');
export const TOOLCHAIN = join(ROOT, '.toolchain');

const PROGRESS_EVERY_MS = 15_000;

export interface Command {
  argv: [string, ...string[]];
  cwd?: string;
  env?: NodeJS.ProcessEnv;
}

export interface Outcome {
  ok: boolean;
  /** Stdout and stderr together. */
  output: string;
}

export function installedTool(name: string): string {
  return join(ROOT, 'node_modules/.bin', name);
}

export function secondsSince(start: number): string {
  return `${((performance.now() - start) / 1000).toFixed(1)} s`;
}

export async function capture({ argv: [program, ...args], cwd = ROOT, env }: Command): Promise<Outcome> {
  const child = spawn(program, args, { cwd, env: { ...process.env, ...env }, stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => {
      output += text;
    });
  }
  try {
    const [code] = await once(child, 'close');
    return { ok: code === 0, output };
  } catch (error) {
    return { ok: false, output: (error as Error).message };
  }
}

/** Runs a slow set-up command with progress on stderr. If it fails, shows its output and ends the process. */
export async function runStep(doing: string, command: Command): Promise<void> {
  const start = performance.now();
  console.error(`${doing}…`);
  const ticker = setInterval(() => console.error(`  still working (${secondsSince(start)})`), PROGRESS_EVERY_MS);
  const { ok, output } = await capture(command);
  clearInterval(ticker);
  if (!ok) {
    console.error(`${output}\n${doing} failed.`);
    process.exit(1);
  }
  console.error(`  done in ${secondsSince(start)}`);
}

/** Commands started at the same time take turns at a step, and the later ones find it done. */
export function inTurn(step: string, work: () => Promise<void>): Promise<void> {
  mkdirSync(TOOLCHAIN, { recursive: true });
  return withLock(join(TOOLCHAIN, `${step}.lock`), work);
}
