import { type Engine, openEngine } from '@nudge/client';
import { engineOptions } from '@/platform/device';
import { openPorts } from '@/platform/ports';
import { forgetAccountPreferences, reloadPreferences } from '@/platform/preferences';

let opening: Promise<Engine> | undefined;

async function open(): Promise<Engine> {
  const engine = await openEngine(await openPorts(), engineOptions());
  reloadPreferences();
  let userId = engine.getState().me?.userId;
  engine.subscribe(() => {
    const previous = userId;
    userId = engine.getState().me?.userId;
    if (previous !== undefined && previous !== userId) forgetAccountPreferences();
  });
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
