import type { Cancel, Engine } from '@nudge/client';
import type { DeviceRingLevel } from '@nudge/protocol';
import { useSyncExternalStore } from 'react';
import { reportError } from '@/platform/errors';
import { follow } from '@/platform/follow';
import { isInFront, onFrontChange } from '@/platform/front';
import { pagerCheck } from '@/platform/pager-check';
import type { Finding } from '@/platform/pager-check-contract';

let findings: readonly Finding[] | null = null;
let newestRead = 0;
const listeners = new Set<() => void>();

export function ringLevelOf(found: readonly Finding[]): DeviceRingLevel {
  return found.every(({ state }) => state === 'granted') ? 'rings' : 'may_not_ring';
}

/** Reads the device's settings again, and tells the server what contacts may expect of it. */
export async function checkPager(engine: Engine): Promise<void> {
  const read = ++newestRead;
  const found = await pagerCheck.read(engine.getState().server);
  if (read !== newestRead) return;
  findings = found;
  for (const listener of listeners) listener();
  await report(engine, ringLevelOf(found));
}

let reported: string | undefined;

async function report(engine: Engine, ringLevel: DeviceRingLevel): Promise<void> {
  const { session, me } = engine.getState();
  const news = session === 'signed_in' ? `${me?.deviceId} ${ringLevel}` : undefined;
  if (news === reported) return;
  reported = news;
  if (news) await engine.account.updateDevice({ ringLevel });
}

export function startPagerCheck(engine: Engine): Cancel {
  const check = (): void => void checkPager(engine).catch(reportError);
  const stops = [
    follow(
      engine,
      ({ session, me, server }) => [session, me?.deviceId, server],
      () => checkPager(engine),
    ),
    onFrontChange(() => {
      // The server lowers the level by itself when a push address dies.
      reported = undefined;
      if (isInFront()) check();
    }),
    pagerCheck.onChange(check),
  ];
  return () => {
    for (const stop of stops) stop();
  };
}

function subscribe(listener: () => void): Cancel {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Null until the first reading. */
export function useFindings(): readonly Finding[] | null {
  return useSyncExternalStore(subscribe, () => findings);
}
