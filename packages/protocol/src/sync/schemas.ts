import * as z from 'zod';
import { pagerId } from '../account/pager-id.ts';
import { account } from '../account/schemas.ts';
import { checkIn } from '../check-in/schemas.ts';
import { connection } from '../circle/schemas.ts';
import { nudge, nudgeStatus } from '../nudges/schemas.ts';
import { sos, sosUpdate } from '../sos/schemas.ts';
import { id, timestamp } from '../wire.ts';

/** A place in one user's event log. A new database and a restore each start a new epoch. */
export const cursor = z.object({ epoch: z.string().max(64), seq: z.int().nonnegative() });
export type Cursor = z.infer<typeof cursor>;

/**
 * An event carries its subject as it stands when the event is read, so applying one twice changes nothing.
 * An event whose subject is gone, or no longer the reader's to see, is left out of its page.
 */
export const event = z.discriminatedUnion('type', [
  z.object({ type: z.literal('account.changed'), account }),
  z.object({ type: z.literal('connection.changed'), connection }),
  /** That account was deleted, and the thread goes with it. */
  z.object({ type: z.literal('connection.deleted'), pagerId }),
  z.object({ type: z.literal('nudge.received'), nudge }),
  /** For the sender's other devices: it is not logged for a sender who has only one. */
  z.object({ type: z.literal('nudge.sent'), nudge }),
  /** For both sides, except a recipient whose only device sent the receipt with its access token. */
  z.object({ type: z.literal('nudge.status'), nudgeId: id, state: z.string(), at: timestamp, status: nudgeStatus }),
  z.object({ type: z.literal('sos.changed'), sos }),
  z.object({ type: z.literal('check_in.changed'), checkIn: checkIn.nullable() }),
]);
export type SyncEvent = z.infer<typeof event>;

/** An event before it is understood. One from a later release may name its alert class, and then alerts by it. */
export const loggedEvent = z.looseObject({ seq: z.int(), type: z.string() });
export type LoggedEvent = z.infer<typeof loggedEvent>;

/** A location ping, which stays out of the log. */
export const sosPing = z.object({ sosId: id, update: sosUpdate });
export type SosPing = z.infer<typeof sosPing>;

export const syncPage = z.object({
  /**
   * The number that the events follow. Null marks a snapshot: the account, the check-in, every connection, each SOS
   * that is active or ended in the last day, and the open and recent nudges, all as events with `seq` 0.
   */
  after: z.int().nullable(),
  cursor,
  events: z.array(loggedEvent),
  /** More events wait after `cursor`. */
  more: z.boolean(),
  /** The newest update of each active SOS that the user may see. Live pages leave it out. */
  pings: z.array(sosPing).optional(),
  now: timestamp,
});
export type SyncPage = z.infer<typeof syncPage>;
