import { type Engine, openEngine } from '@nudge/client';
import { engineOptions } from '@/platform/device';
import { dropAttachment } from '@/platform/drafts';
import { reportError } from '@/platform/errors';
import { follow } from '@/platform/follow';
import { dropPreferencesAbout, peopleWithPreferences } from '@/platform/person-preferences';
import { openPorts } from '@/platform/ports';
import { keepPreferencesOf, reloadPreferences } from '@/platform/preferences';

let opening: Promise<Engine> | undefined;
const companions: ((engine: Engine) => void)[] = [];

/** For work that must follow the engine whatever opened it. Call it before anything has. */
export function onEngineOpened(companion: (engine: Engine) => void): void {
  companions.push(companion);
}

/** What was begun or noted for someone goes with their thread, also if that went while the app was closed. */
function forgetAllBut(knownIds: readonly string[]): Promise<unknown> {
  const gone = peopleWithPreferences().filter((userId) => !knownIds.includes(userId));
  for (const userId of gone) dropPreferencesAbout(userId);
  return Promise.all(gone.map(dropAttachment));
}

async function open(): Promise<Engine> {
  const engine = await openEngine(await openPorts(), engineOptions());
  reloadPreferences();
  follow(
    engine,
    ({ me }) => [me?.userId],
    async () => keepPreferencesOf(engine.getState().me?.userId ?? null),
  );
  follow(
    engine,
    ({ knownIds }) => [knownIds],
    async () => forgetAllBut(engine.getState().knownIds),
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
