import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';

const IMPORTS = 'lint/style/noRestrictedImports';
const importing = (source) => `export { thing } from '${source}';`;
const using = (expression) => `export const thing = ${expression};`;

const cases = [
  ['packages/protocol/src/a.ts', importing('@nudge/client'), IMPORTS],
  ['packages/protocol/src/b.ts', importing('../../client/src/index.ts'), IMPORTS],
  ['packages/client/src/a.ts', importing('node:fs'), IMPORTS],
  ['packages/client/src/b.ts', importing('@nudge/client-node'), IMPORTS],
  ['packages/client/src/c.ts', importing('@nudge/protocol')],
  ['packages/client-node/src/a.ts', importing('@nudge/server'), IMPORTS],
  ['packages/testkit/src/a.ts', importing('@nudge/cli'), IMPORTS],
  ['apps/server/src/a.ts', importing('@nudge/testkit/postgres'), IMPORTS],
  ['apps/server/src/a.test.ts', importing('@nudge/testkit/postgres')],
  ['apps/server/src/b.ts', importing('../../../packages/client/src/index.ts'), IMPORTS],
  ['apps/cli/src/a.ts', importing('../../server/src/main.ts'), IMPORTS],
  ['apps/cli/src/b.ts', importing('@nudge/server')],
  ['apps/mobile/src/app/a.ts', importing('@nudge/server'), IMPORTS],
  ['apps/mobile/src/app/b.ts', importing('../features/sos')],
  ['apps/mobile/src/features/sos/a.ts', importing('../../app/index'), IMPORTS],
  ['apps/mobile/src/features/sos/b.ts', importing('../../design')],
  ['apps/mobile/src/engine/a.ts', importing('../features/sos'), IMPORTS],
  ['apps/mobile/src/engine/b.ts', importing('@/features/sos'), IMPORTS],
  ['bench/a.ts', importing('./b.ts'), 'lint/suspicious/noImportCycles'],
  ['bench/b.ts', importing('./a.ts'), 'lint/suspicious/noImportCycles'],
  ['packages/protocol/src/now.ts', using('Date.now()'), 'plugin'],
  ['packages/client/src/now.ts', using('new Date()'), 'plugin'],
  ['packages/client/src/then.ts', using('new Date(0)')],
  ['apps/server/src/dice.ts', using('Math.random()'), 'plugin'],
  ['apps/server/src/infra/clock.ts', using('Date.now()')],
  ['apps/mobile/src/features/sos/hex.ts', using("'#D4202F'"), 'plugin'],
  ['apps/mobile/src/features/sos/rgb.tsx', using('<Ring color="rgba(0, 0, 0, 0.5)" />'), 'plugin'],
  ['apps/mobile/src/features/sos/anchor.ts', using("'#top'")],
  ['apps/mobile/src/design/hex.ts', using("'#D4202F'")],
];

const root = join(import.meta.dirname, '../..');
const project = mkdtempSync(join(tmpdir(), 'nudge-lint-'));
let diagnostics = [];

beforeAll(() => {
  for (const path of ['biome.json', '.gitignore', 'scripts/lint/clock.grit', 'scripts/lint/colours.grit']) {
    cpSync(join(root, path), join(project, path));
  }
  for (const [path, source] of cases) {
    mkdirSync(dirname(join(project, path)), { recursive: true });
    writeFileSync(join(project, path), source);
  }
  const args = ['lint', '--reporter=json', '--max-diagnostics=none'];
  const { stdout } = spawnSync(join(root, 'node_modules/.bin/biome'), args, { cwd: project, encoding: 'utf8' });
  diagnostics = JSON.parse(stdout).diagnostics;
});

afterAll(() => rmSync(project, { recursive: true }));

test.for(cases)('%s: %s', ([path, , category]) => {
  const found = diagnostics.filter(({ location }) => location.path === path).map((each) => each.category);
  expect(found).toEqual(category ? [category] : []);
});
