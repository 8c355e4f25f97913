import type { Cancel, Engine } from '@nudge/client';
import { startCrashReports } from '@/features/crashes';
import { startPagerCheck } from '@/features/pager-check';
import { startAppIcon } from '@/platform/app-icon';
import { isInFront, onFrontChange } from '@/platform/front';
import { startPush } from '@/platform/push';

function wakeInFront(engine: Engine): Cancel {
  return onFrontChange(() => {
    if (isInFront()) engine.wake();
  });
}

/** What runs for as long as the app has a screen, signed in or not. */
const services: ((engine: Engine) => Cancel)[] = [
  wakeInFront,
  startCrashReports,
  startPush,
  startPagerCheck,
  startAppIcon,
];

export function startServices(engine: Engine): Cancel {
  const stops = services.map((start) => start(engine));
  return () => {
    for (const stop of stops) stop();
  };
}
