import { v7 } from 'uuid';
import type { Cache } from './cache/cache.ts';
import type { Session } from './features/account/session.ts';
import type { EngineOptions, Ports } from './ports.ts';
import type { Http } from './sync/http.ts';
import type { Link } from './sync/link.ts';
import type { ServerTime } from './sync/server-time.ts';
import type { Tasks } from './tasks.ts';

/** What every feature works with. */
export interface Core {
  ports: Ports;
  options: EngineOptions;
  tasks: Tasks;
  time: ServerTime;
  cache: Cache;
  http: Http;
  session: Session;
  link: Link;
}

/** Ordered by time, which keeps the server's indexes compact. */
export function newId({ ports, time }: Pick<Core, 'ports' | 'time'>, notBefore = 0): string {
  return v7({ msecs: Math.max(0, Math.max(time.now(), notBefore)), random: ports.sodium.randombytes_buf(16) });
}
