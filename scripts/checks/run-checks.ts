import { existsSync, readFileSync } from 'node:fs';
import { type Command, capture, secondsSince } from '../setup/step.ts';

export interface Check {
  name: string;
  commands: Command[];
  /** Where its test runner writes a JSON report, in the format that vitest and jest share. */
  report?: string;
  /** An earlier check that has to pass first. */
  needs?: string;
}

export interface Tally {
  passed: number;
  failed: number;
}

/** One per core of the smallest machine that CI runs on. */
const AT_ONCE = 2;
const PROGRESS_EVERY_MS = 60_000;

/** Runs every check, whatever fails. A check that fails with no failed test to show for it counts as one failure. */
export async function runChecks(checks: Check[], print: (line: string) => void): Promise<Tally> {
  const start = performance.now();
  const waiting = [...checks];
  const running = new Map<string, Promise<void>>();
  const finished = new Map<string, Tally>();
  const ticker = setInterval(() => {
    print(`      ${secondsSince(start)} so far, running ${[...running.keys()].join(' and ')}`);
  }, PROGRESS_EVERY_MS);

  async function run(check: Check): Promise<Tally> {
    if (!check.needs || finished.get(check.needs)?.failed === 0) return runCheck(check, print);
    print(`FAIL  ${check.name}: not run, because ${check.needs} failed`);
    return { passed: 0, failed: 1 };
  }

  while (waiting.length > 0 || running.size > 0) {
    const next = waiting.find(({ needs }) => !needs || !running.has(needs));
    if (!next || running.size >= AT_ONCE) {
      await Promise.race(running.values());
      continue;
    }
    waiting.splice(waiting.indexOf(next), 1);
    const done = run(next).then((tally) => {
      finished.set(next.name, tally);
      running.delete(next.name);
    });
    running.set(next.name, done);
  }
  clearInterval(ticker);

  const failures = [...finished].filter(([, tally]) => tally.failed > 0).map(([name]) => name);
  print(`\nFinished in ${secondsSince(start)}.${failures.length > 0 ? ` Failed: ${failures.join(', ')}.` : ''}`);
  const total = (key: keyof Tally): number => [...finished.values()].reduce((sum, tally) => sum + tally[key], 0);
  return { passed: total('passed'), failed: total('failed') };
}

async function runCheck({ name, commands, report }: Check, print: (line: string) => void): Promise<Tally> {
  const start = performance.now();
  let ok = true;
  for (const command of commands) {
    const outcome = await capture(command);
    if (outcome.ok) continue;
    ok = false;
    print(`\n--- ${name} ---\n${outcome.output}`);
  }
  const counts = report && existsSync(report) ? JSON.parse(readFileSync(report, 'utf8')) : undefined;
  if (report && !counts) ok = false;
  const tally = { passed: counts?.numPassedTests ?? 0, failed: Math.max(counts?.numFailedTests ?? 0, ok ? 0 : 1) };
  const tests = counts ? `  ${tally.passed} of ${counts.numTotalTests} tests` : '';
  print(`${tally.failed === 0 ? 'ok  ' : 'FAIL'}  ${name.padEnd(16)}${secondsSince(start).padStart(8)}${tests}`);
  return tally;
}
