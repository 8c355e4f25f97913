import type { Change } from '../cache/cache.ts';
import type { Sealer } from '../sealing/sealer.ts';

/** What a feature is given to apply an event. */
export interface PageContext {
  change: Change;
  sealer: Sealer;
  isSnapshot: boolean;
  /** This device's first page: it holds how things stand, and none of that is news. */
  isFirst: boolean;
  /** The server lost part of its history, as after a restore. */
  isRewound: boolean;
}
