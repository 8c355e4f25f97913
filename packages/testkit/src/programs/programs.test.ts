import { mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { ensureProgram, findChromium } from './index.ts';

// Stands in for the download: notes the call, and lays out a package with an activation script.
const MICROMAMBA = `#!/bin/sh
echo "$*" >> "$0.calls"
/bin/mkdir -p "$5/sbin" "$5/etc/conda/activate.d"
echo > "$5/sbin/knock"
echo 'export KNOCK_HOME="$CONDA_PREFIX"' > "$5/etc/conda/activate.d/knock.sh"`;

let folder;
const install = (name, text = '') => writeFileSync(join(folder, name), text, { mode: 0o755 });
const ensure = () => ensureProgram({ command: 'knock', condaPackage: 'knock=2', cacheDir: folder });

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'nudge programs '));
  symlinkSync('/bin/bash', join(folder, 'bash'));
  vi.stubEnv('PATH', folder);
  vi.stubEnv('CHROMIUM', '');
});

afterEach(() => {
  vi.unstubAllEnvs();
  rmSync(folder, { recursive: true });
});

test('a program on PATH is used as it is', async () => {
  install('knock');
  install('chromium');
  expect((await ensure()).path).toBe(join(folder, 'knock'));
  expect(findChromium()).toBe(join(folder, 'chromium'));
});

test('callers at the same time share one install, and get its activated environment', async () => {
  install('micromamba', MICROMAMBA);
  for (const { path, env } of await Promise.all([ensure(), ensure(), ensure()])) {
    expect(path).toBe(join(folder, 'knock-2/sbin/knock'));
    expect(env.KNOCK_HOME).toBe(join(folder, 'knock-2'));
  }
  expect(readFileSync(join(folder, 'micromamba.calls'), 'utf8')).toMatch(/^[^\n]*-c conda-forge knock=2\n$/);
});

test('a failed install is reported, and tried again the next time', async () => {
  await expect(ensure()).rejects.toThrow('install micromamba');
  install('micromamba', '#!/bin/sh\necho "no network" >&2; exit 1');
  await expect(ensure()).rejects.toThrow('no network');
  install('micromamba', MICROMAMBA);
  expect((await ensure()).path).toContain('knock-2');
});
