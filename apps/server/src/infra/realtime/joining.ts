import { PagerError, type SosPing, type SyncPage, toTimestamp } from '@nudge/protocol';
import pLimit from 'p-limit';
import type { Context } from '../../context.ts';
import { createBatcher } from '../batcher.ts';
import { eventsBehind, type LogPosition, readPage, readPings } from './pages.ts';
import type { Subscriber } from './subscriber.ts';

/** Leaves the database to live traffic while a crowd reconnects. Short catch-ups share their statements. */
const CATCH_UPS_AT_ONCE = { short: 100, long: 3 };
const MOST_EVENTS_OF_SHORT = 20;
/** Several processes may share one device. Beyond this, the oldest socket makes way. */
const SOCKETS_PER_DEVICE = 32;

/** Brings a new socket up to date. Those that are already, which is most, cost one shared query. */
export function createJoining(context: Context): (subscriber: Subscriber) => Promise<void> {
  const turns = { short: pLimit(CATCH_UPS_AT_ONCE.short), long: pLimit(CATCH_UPS_AT_ONCE.long) };
  const locate = createBatcher<Subscriber, LogPosition & { pings: SosPing[] }>({
    most: 500,
    async run(subscribers: Subscriber[]): Promise<(LogPosition & { pings: SosPing[] })[]> {
      const viewers = subscribers.map((subscriber) => subscriber.caller);
      const positions = await context.logDb.query<LogPosition & { device_id: string }>(
        `select device_id, device_refusal(user_id, device_id) as refusal, epoch, head, trimmed
         from unnest($1::uuid[], $2::uuid[]) with ordinality as viewer (user_id, device_id, place)
         left join user_states using (user_id), log_epoch order by place`,
        [viewers.map((viewer) => viewer.userId), viewers.map((viewer) => viewer.deviceId)],
      );
      const pings = await readPings(context, context.logDb, viewers);
      return positions.map((position) => ({ ...position, pings: pings.get(position.device_id) ?? [] }));
    },
  });

  async function firstPage(subscriber: Subscriber): Promise<SyncPage> {
    const { caller, cursor } = subscriber;
    const position = await locate(subscriber);
    const { refusal, head, pings } = position;
    if (refusal) throw new PagerError(refusal);
    const missed = eventsBehind(cursor, position);
    if (cursor && missed === 0) {
      return { after: head, cursor, events: [], more: false, pings, now: toTimestamp(context.clock.now()) };
    }
    const page = await turns[missed !== null && missed <= MOST_EVENTS_OF_SHORT ? 'short' : 'long'](() => {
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
