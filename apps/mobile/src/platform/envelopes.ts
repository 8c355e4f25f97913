import type { Ports } from '@nudge/client';

/** A phone's libsodium is native, and opens envelopes on the engine's own thread. */
export const openEnvelopes: Ports['openEnvelopes'] = undefined;
