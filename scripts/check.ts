// Runs the checks named as arguments, or all of them.
import { globSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { type Check, runChecks } from './checks/run-checks.ts';
import { expoExport } from './setup/expo.ts';
import { APP, installedTool, ROOT } from './setup/step.ts';

const scratch = mkdtempSync(join(tmpdir(), 'nudge-checks-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));

function vitest(name: string, needs?: string): Check {
  const report = join(scratch, `${name}.json`);
  const reporters = ['--reporter=default', '--reporter=json', `--outputFile.json=${report}`];
  return {
    name,
    needs,
    report,
    commands: [{ argv: [installedTool('vitest'), 'run', '--project', name, ...reporters] }],
  };
}

function jest(): Check {
  const report = join(scratch, 'components.json');
  const flags = ['--ci', '--json', `--outputFile=${report}`];
  return { name: 'components', report, commands: [{ argv: [installedTool('jest'), ...flags], cwd: APP }] };
}

function bundle(platform: 'android' | 'ios'): Check {
  return { name: platform, commands: [expoExport(platform, join(scratch, platform))] };
}

const workspaces = globSync('{packages,apps}/*/package.json', { cwd: ROOT }).map((file) => dirname(file));

// Quick answers first, then the longest, so that both cores finish together.
const checks: Check[] = [
  { name: 'lint', commands: [{ argv: [installedTool('biome'), 'check', '--error-on-warnings'] }] },
  {
    name: 'types',
    commands: [...workspaces, 'apps/mobile/scripts', 'apps/mobile/web', 'bench', 'e2e', 'scripts'].map((folder) => ({
      argv: [installedTool('tsc'), '-p', folder],
    })),
  },
  { name: 'web-build', commands: [{ argv: [process.execPath, 'scripts/prepare-browser.ts'] }] },
  vitest('unit'),
  vitest('web', 'web-build'),
  vitest('system', 'web-build'),
  jest(),
  bundle('android'),
  bundle('ios'),
];

const names = process.argv.slice(2);
const unknown = names.find((name) => !checks.some((check) => check.name === name));
if (unknown) {
  console.error(`There is no check named ${unknown}. Choose from: ${checks.map(({ name }) => name).join(', ')}.`);
  process.exit(2);
}
const asked = checks.filter(({ name }) => names.length === 0 || names.includes(name));
const chosen = checks.filter((check) => asked.some((each) => each === check || each.needs === check.name));

console.log(`Running ${chosen.map(({ name }) => name).join(', ')}`);
const { passed, failed } = await runChecks(chosen, console.log);
if (chosen.some(({ report }) => report)) console.log(`${passed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
