import { type Engine, openEngine } from '@nudge/client';
import { engineOptions } from '@/platform/device';
import { reportError } from '@/platform/errors';
import { follow } from '@/platform/follow';
import { openPorts } from '@/platform/ports';
import { keepPreferencesOf, reloadPreferences } from '@/platform/preferences';

let opening: Promise<Engine> | undefined;
const companions: ((engine: Engine) => void)[] = [];

/** For work that must follow the engine whatever opened it. Call it before anything has. */
export function onEngineOpened(companion: (engine: Engine) => void): void {
  companions.push(companion);
}

async function open(): Promise<Engine> {
  const engine = await openEngine(await openPorts(), engineOptions());
  reloadPreferences();
  follow(
    engine,
    ({ me }) => [me?.userId],
    async () => keepPreferencesOf(engine.getState().me?.userId ?? null),
  );
  for (const companion of companions) {
    try {
      companion(engine);
    } catch (error) {
      reportError(error);
    }
  }
  return engine;
}

/** The app's one engine, also for background tasks. After a failure, the next call tries again. */
export function getEngine(): Promise<Engine> {
  opening ??= open().catch((error: unknown) => {
    opening = undefined;
    throw error;
  });
  return opening;
}
