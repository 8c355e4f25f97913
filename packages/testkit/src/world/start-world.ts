import { onTestFinished } from 'vitest';
import type { TestServerOptions } from '../server/index.ts';
import { World } from './world.ts';

/** A world for the running test, closed when it ends. An error in an engine's background work then fails the test. */
export async function startWorld(options?: TestServerOptions): Promise<World> {
  const world = await World.open(options);
  onTestFinished(() => world.close());
  return world;
}
