import { PagerError, type SosPing, type SyncPage, toTimestamp } from '@nudge/protocol';
import pLimit from 'p-limit';
import type { Context } from '../../context.ts';
import { createBatcher } from '../batcher.ts';
import { type LogPosition, readPage, readPings } from './pages.ts';
import type { Subscriber } from './subscriber.ts';

/** Leaves database connections for live traffic while a crowd reconnects. */
const CATCH_UPS_AT_ONCE = 6;
/** Several processes may share one device. Beyond this, the oldest socket makes way. */
const SOCKETS_PER_DEVICE = 32;

/** Brings a new socket up to date. Those that are already, which is most, cost one shared query. */
export function createJoining(context: Context): (subscriber: Subscriber) => Promise<void> {
  const inTurn = pLimit(CATCH_UPS_AT_ONCE);
  const locate = createBatcher<Subscriber, LogPosition & { pings: SosPing[] }>({
    most: 500,
    async run(subscribers: Subscriber[]): Promise<(LogPosition & { pings: SosPing[] })[]> {
      const viewers = subscribers.map((subscriber) => subscriber.caller);
      const positions = await context.db.query<LogPosition & { device_id: string }>(
        `select device_id, device_refusal(user_id, device_id) as refusal, epoch, head, trimmed
         from unnest($1::uuid[], $2::uuid[]) with ordinality as viewer (user_id, device_id, place)
         left join user_states using (user_id), log_epoch order by place`,
        [viewers.map((viewer) => viewer.userId), viewers.map((viewer) => viewer.deviceId)],
      );
      const pings = await readPings(context, context.db, viewers);
      return positions.map((position) => ({ ...position, pings: pings.get(position.device_id) ?? [] }));
    },
  });

  async function firstPage(subscriber: Subscriber): Promise<SyncPage> {
    const { caller, cursor } = subscriber;
    const { refusal, epoch, head, pings } = await locate(subscriber);
    if (refusal) throw new PagerError(refusal);
    if (cursor?.epoch === epoch && cursor.seq === head) {
      return { after: head, cursor, events: [], more: false, pings, now: toTimestamp(context.clock.now()) };
    }
    const page = await inTurn(() => {
      if (!subscriber.isOpen) throw new PagerError('unavailable');
      // Few have any pings. An SOS that is shared from now on brings its update in its event.
      return readPage(context, caller, cursor, { withPings: pings.length > 0 });
    });
    return { ...page, pings: page.pings ?? [] };
  }

  return async (subscriber) => {
    const present = context.hub.subscribe(subscriber);
    context.hub
      .subscribersOf(subscriber.caller.deviceId)
      .at(-1 - SOCKETS_PER_DEVICE)
      ?.refuse(new PagerError('rate_limited'));
    try {
      const [page] = await Promise.all([firstPage(subscriber), present]);
      subscriber.start(page);
    } catch (error) {
      subscriber.refuse(error);
    }
  };
}
