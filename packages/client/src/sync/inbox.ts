import { type Cursor, limits, SECOND, type SosPing, type SyncPage } from '@nudge/protocol';
import type { Change } from '../cache/cache.ts';
import type { Core } from '../core.ts';
import type { Sealer } from '../sealing/sealer.ts';
import { applyEvents, applyPing, readEvents } from './apply-events.ts';
import type { Inbox } from './link.ts';
import { aheadOpener, type Opening } from './open-ahead.ts';
import type { PageContext, ReadEvent } from './page-context.ts';

type Parts = Pick<Core, 'ports' | 'tasks' | 'cache' | 'session' | 'time'>;

interface ReadPage extends Omit<SyncPage, 'events'> {
  events: ReadEvent[];
  openings: Opening[];
}

const OFFSET_TOLERANCE = 2 * SECOND;

const NEED_NO_NUDGES = new Set(['account.changed', 'connection.changed', 'sos.changed', 'check_in.changed']);

function laterPage(change: Change, sealer: Sealer): PageContext {
  return { change, sealer, isSnapshot: false, isFirst: false, isRewound: false };
}

const isBehind = (page: Cursor, held: Cursor | null): boolean => held?.epoch === page.epoch && page.seq < held.seq;

/** Socket, poll and push all end here, at one cursor, so nothing is missed and nothing is applied twice. */
function applyPage(
  { cache, session, time }: Parts,
  takePage: () => ReadPage,
  deviceId: string,
  asked: Cursor | null,
): Promise<boolean> {
  return cache.writeOrHold(async (change) => {
    const page = takePage();
    const { docs } = change;
    if (docs.session?.deviceId !== deviceId || session.identity?.deviceId !== deviceId) return true;
    const held = docs.cursor;
    const isSnapshot = page.after === null;
    const isSameEpoch = held?.epoch === page.cursor.epoch;
    if (page.after !== null && !(held && isSameEpoch && page.after <= held.seq)) return false;
    // Far behind us, the fault may lie with our own cursor. Asking the server settles that, with a snapshot if so.
    if (!isSnapshot && !page.more && (held?.seq ?? 0) - page.cursor.seq > limits.eventsPerPage) return false;
    // A snapshot is behind us either because the server lost history or because a newer page overtook it.
    if (isSnapshot && isBehind(page.cursor, held) && !isBehind(page.cursor, asked)) return true;

    const isRewound = isSnapshot && held !== null && (!isSameEpoch || isBehind(page.cursor, held));
    const { sealer } = session;
    const openedAhead = new Map((await Promise.all(page.openings.map((opening) => opening()))).flat());
    const context = { change, sealer, isSnapshot, isFirst: held === null, isRewound, openedAhead };
    await applyEvents(context, isSnapshot ? page.events : page.events.filter(({ raw }) => raw.seq > (held?.seq ?? 0)));
    for (const ping of page.pings ?? []) applyPing(context, ping);

    if (isSnapshot || page.cursor.seq > (held?.seq ?? 0)) docs.cursor = page.cursor;
    if (Math.abs(docs.clockOffset - time.offset) > OFFSET_TOLERANCE) docs.clockOffset = time.offset;
    change.hasMore = page.more;
    return true;
  });
}

/** Nudges are the one thing that cannot be held in memory, and they must not keep an SOS from a full disk. */
function applyWithoutNudges({ cache, session }: Parts, page: ReadPage, deviceId: string): Promise<void> {
  return cache.writeOrHold(async (change) => {
    const { cursor, session: stored } = change.docs;
    const isOurs = stored?.deviceId === deviceId && session.identity?.deviceId === deviceId;
    if (!isOurs || page.after === null || cursor?.epoch !== page.cursor.epoch) return;
    const events = page.events.filter(({ raw }) => raw.seq > cursor.seq && NEED_NO_NUDGES.has(raw.type));
    const context = laterPage(change, session.sealer);
    await applyEvents(context, events, false);
    for (const ping of page.pings ?? []) applyPing(context, ping);
  });
}

function canJoin(first: ReadPage, next: ReadPage): boolean {
  const followsOn = first.after !== null && first.cursor.epoch === next.cursor.epoch && next.after === first.cursor.seq;
  return followsOn && !first.pings && first.events.length + next.events.length <= limits.eventsPerPage;
}

/** Pages that come faster than the store commits share a transaction, so that no ring waits behind a backlog. */
export function pageApplier(parts: Parts): Inbox['page'] {
  const openAhead = aheadOpener(parts);
  let waiting: { page: ReadPage; deviceId: string; applied: Promise<boolean> } | null = null;
  return (wire, deviceId, asked) => {
    const events = readEvents(wire.events);
    const page = { ...wire, events, openings: openAhead(events, wire.cursor) };
    if (waiting?.deviceId === deviceId && canJoin(waiting.page, page)) {
      const { after, events: earlier, openings } = waiting.page;
      waiting.page = { ...page, after, events: [...earlier, ...events], openings: [...openings, ...page.openings] };
      return waiting.applied;
    }
    const take = (): ReadPage => {
      if (waiting === batch) waiting = null;
      return batch.page;
    };
    // The cursor stays where it was, so the whole page is fetched again.
    const applied = applyPage(parts, take, deviceId, asked).catch(async (error: unknown): Promise<boolean> => {
      await applyWithoutNudges(parts, take(), deviceId);
      throw error;
    });
    const batch = { page, deviceId, applied };
    waiting = batch;
    return batch.applied;
  };
}

export function applyLivePing({ cache, session }: Parts, ping: SosPing): Promise<boolean> {
  return cache.writeOrHold((change) => {
    if (!session.identity) return true;
    applyPing({ change, sealer: session.sealer }, ping);
    return ping.sosId in change.docs.incomingSos || ping.sosId === change.docs.ownSos?.id;
  });
}

/** Tries again what an earlier release could not read. */
export async function rereadUnread({ cache, session }: Parts): Promise<void> {
  if (cache.docs.unread.length === 0 || !session.identity) return;
  await cache.write((change) => {
    const { unread } = change.docs;
    change.docs.unread = [];
    return applyEvents(laterPage(change, session.sealer), readEvents(unread), false);
  });
}
