import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { runChecks } from './run-checks.ts';

const scratch = mkdtempSync(join(tmpdir(), 'nudge-run-checks-'));
afterAll(() => rmSync(scratch, { recursive: true }));

const shell = (name, script, rest = {}) => ({
  name,
  commands: [{ argv: ['sh', '-c', script], cwd: scratch }],
  ...rest,
});

function runner(name, numPassedTests, numFailedTests, exitCode) {
  const report = JSON.stringify({ numPassedTests, numFailedTests, numTotalTests: numPassedTests + numFailedTests });
  return shell(name, `echo '${report}' > ${name}; exit ${exitCode}`, { report: join(scratch, name) });
}

test.for([
  ['totals come from the reports', [runner('a', 3, 0, 0), runner('b', 4, 2, 1), shell('lint', 'true')], 7, 2],
  ['a runner that crashes with no failed test fails', [runner('c', 5, 0, 1)], 5, 1],
  ['a runner that writes no report fails', [shell('d', 'true', { report: join(scratch, 'd') })], 0, 1],
  ['a missing program fails', [{ name: 'e', commands: [{ argv: [join(scratch, 'missing')] }] }], 0, 1],
  ['a check waits for its need', [shell('f', 'touch built'), shell('g', 'test -e built', { needs: 'f' })], 0, 0],
  ['a failed need fails the check', [shell('h', 'false'), { ...runner('i', 9, 0, 0), needs: 'h' }], 0, 2],
])('%s', async ([, checks, passed, failed]) => {
  expect(await runChecks(checks, () => {})).toEqual({ passed, failed });
});

test('only a failure shows its output', async () => {
  const lines = [];
  await runChecks([shell('quiet', 'echo fine'), shell('loud', 'echo broken >&2; false')], (line) => lines.push(line));
  expect(lines.join('\n')).toContain('broken');
  expect(lines.join('\n')).not.toContain('fine');
});
