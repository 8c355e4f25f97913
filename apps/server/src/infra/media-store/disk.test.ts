import { mkdtemp, readdir, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { mediaStoreContract } from '@nudge/testkit/media-store';
import { afterAll, expect, test } from 'vitest';
import { readConfig } from '../../config.ts';
import { checkMediaStore } from '../../service-checks.ts';
import { createDiskStore } from './disk.ts';

const root = await mkdtemp(join(tmpdir(), 'nudge-disk-store-'));
const store = createDiskStore(root);
afterAll(() => rm(root, { recursive: true }));

mediaStoreContract(store);

test('tidying removes what a crash left half-written', async () => {
  await writeFile(join(root, 'left.part'), 'half');
  await utimes(join(root, 'left.part'), 0, 0);
  await store.tidy();
  expect((await readdir(root)).filter((name) => name.endsWith('.part'))).toEqual([]);
});

test('a check leaves nothing behind, and names a folder that cannot be used', async () => {
  expect(await checkMediaStore(readConfig({ NUDGE_DATA: root }))).toMatchObject({ state: 'works' });
  expect(await readdir(join(root, 'media'))).toEqual([]);
  await writeFile(join(root, 'file'), '');
  const finding = await checkMediaStore(readConfig({ NUDGE_DATA: join(root, 'file') }));
  expect(finding).toMatchObject({ state: 'broken', message: expect.stringContaining('ENOTDIR') });
});
