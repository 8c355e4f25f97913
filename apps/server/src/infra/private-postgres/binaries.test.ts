import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { findBinaries } from './binaries.ts';

const scratch = mkdtempSync(join(tmpdir(), 'nudge-binaries-'));
afterAll(() => {
  vi.unstubAllEnvs();
  rmSync(scratch, { recursive: true });
});

const [v12, v17, v15] = [12, 17, 15].map((major) => {
  const binDir = join(scratch, String(major));
  mkdirSync(binDir);
  writeFileSync(join(binDir, 'initdb'), '');
  writeFileSync(join(binDir, 'postgres'), `#!/bin/sh\necho "postgres (PostgreSQL) ${major}.4"`, { mode: 0o755 });
  return binDir;
});

const find = (major) =>
  findBinaries({ major, candidates: [v12, v17, v15], cacheDir: scratch, account: {}, onProgress() {} });

test('a new folder gets the first version that is recent enough', async () => {
  expect(await find(undefined)).toBe(v17);
});

test('a folder keeps to the version that made it', async () => {
  expect(await find(15)).toBe(v15);
});

test('with no such version and no conda tool, it gives the line to run', async () => {
  vi.stubEnv('PATH', scratch);
  await expect(find(16)).rejects.toThrow(/made by Postgres 16.*\n.*install.* postgresql[-@]16$/);
});
