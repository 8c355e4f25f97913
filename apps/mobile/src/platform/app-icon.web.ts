import type { Cancel, Engine } from '@nudge/client';

/** An installed web app keeps the icon of its manifest. */
export function startAppIcon(_engine: Engine): Cancel {
  return () => {};
}
