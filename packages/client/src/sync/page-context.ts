import type { Delivery, LoggedEvent, Nudge, Opened, SyncEvent } from '@nudge/protocol';
import type { Change } from '../cache/cache.ts';
import type { Sealer } from '../sealing/sealer.ts';

export interface ReadEvent {
  raw: LoggedEvent;
  /** Missing when this release does not understand it. */
  known?: SyncEvent;
}

export interface OpenedAhead {
  delivery: Delivery;
  opened: Opened;
}

/** What a feature is given to apply an event. */
export interface PageContext {
  change: Change;
  sealer: Sealer;
  isSnapshot: boolean;
  /** This device's first page: it holds how things stand, and none of that is news. */
  isFirst: boolean;
  /** The server lost part of its history, as after a restore. */
  isRewound: boolean;
  openedAhead?: ReadonlyMap<Nudge, OpenedAhead>;
}
