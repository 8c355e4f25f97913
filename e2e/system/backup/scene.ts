import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SECOND } from '@nudge/protocol';
import { backUp, type RestoreResult, restoreBackup } from '@nudge/server';
import type { World } from '@nudge/testkit';
import { createTestDatabase } from '@nudge/testkit/postgres';
import { onTestFinished } from 'vitest';

export async function scratchFolder(): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'nudge-backup-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

export async function backUpWorld(world: World): Promise<string> {
  await world.settle();
  return (await backUp({ config: world.server.context.config }, await scratchFolder())).file;
}

/** Restores under the running server, and leaves devices the time that it takes them to reconnect. */
export async function restoreWorld(world: World, file: string): Promise<RestoreResult> {
  await world.settle();
  const { config, hub } = world.server.context;
  const result = await restoreBackup({ config, clock: world.clock, confirm: async () => {} }, file);
  // The node hears of it by NOTIFY, for which the world cannot wait.
  await hub.reconcile();
  await world.advance(15 * SECOND);
  return result;
}

/** The disk is gone: the server comes back on an empty database and an empty media folder. */
export async function loseEverything(world: World): Promise<void> {
  const empty = await createTestDatabase();
  await world.settle();
  await world.server.restart({ DATABASE_URL: empty.url, NUDGE_DATA: join(world.server.dataDir, 'new') });
  onTestFinished(() => world.server.stop().then(empty.drop));
}

/** Only the devices can then know what happened after the backup. */
export async function restoreFromNothing(world: World, file: string): Promise<RestoreResult> {
  await loseEverything(world);
  return restoreWorld(world, file);
}
