import { type Cursor, limits, SECOND, type SosPing, type SyncPage } from '@nudge/protocol';
import type { Change } from '../cache/cache.ts';
import type { Core } from '../core.ts';
import type { Sealer } from '../sealing/sealer.ts';
import { applyEvents, applyPing } from './apply-events.ts';
import type { Inbox } from './link.ts';
import type { PageContext } from './page-context.ts';

type Parts = Pick<Core, 'cache' | 'session' | 'time'>;

const OFFSET_TOLERANCE = 2 * SECOND;

const NEED_NO_NUDGES = new Set(['account.changed', 'connection.changed', 'sos.changed', 'check_in.changed']);

function laterPage(change: Change, sealer: Sealer): PageContext {
  return { change, sealer, isSnapshot: false, isFirst: false, isRewound: false };
}

const isBehind = (page: Cursor, held: Cursor | null): boolean => held?.epoch === page.epoch && page.seq < held.seq;

/** Socket, poll and push all end here, at one cursor, so nothing is missed and nothing is applied twice. */
function applyPage(
  { cache, session, time }: Parts,
  takePage: () => SyncPage,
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
    const context = { change, sealer: session.sealer, isSnapshot, isFirst: held === null, isRewound };
    await applyEvents(context, isSnapshot ? page.events : page.events.filter(({ seq }) => seq > (held?.seq ?? 0)));
    for (const ping of page.pings ?? []) applyPing(context, ping);

    if (isSnapshot || page.cursor.seq > (held?.seq ?? 0)) docs.cursor = page.cursor;
    if (Math.abs(docs.clockOffset - time.offset) > OFFSET_TOLERANCE) docs.clockOffset = time.offset;
    return true;
  });
}

/** Nudges are the one thing that cannot be held in memory, and they must not keep an SOS from a full disk. */
function applyWithoutNudges({ cache, session }: Parts, page: SyncPage, deviceId: string): Promise<void> {
  return cache.writeOrHold(async (change) => {
    const { cursor, session: stored } = change.docs;
    const isOurs = stored?.deviceId === deviceId && session.identity?.deviceId === deviceId;
    if (!isOurs || page.after === null || cursor?.epoch !== page.cursor.epoch) return;
    const events = page.events.filter(({ seq, type }) => seq > cursor.seq && NEED_NO_NUDGES.has(type));
    const context = laterPage(change, session.sealer);
    await applyEvents(context, events, false);
    for (const ping of page.pings ?? []) applyPing(context, ping);
  });
}

function canJoin(first: SyncPage, next: SyncPage): boolean {
  const followsOn = first.after !== null && first.cursor.epoch === next.cursor.epoch && next.after === first.cursor.seq;
  return followsOn && !first.pings && first.events.length + next.events.length <= limits.eventsPerPage;
}

/** Pages that come faster than the store commits share a transaction, so that no ring waits behind a backlog. */
export function pageApplier(parts: Parts): Inbox['page'] {
  let waiting: { page: SyncPage; deviceId: string; applied: Promise<boolean> } | null = null;
  return (page, deviceId, asked) => {
    if (waiting?.deviceId === deviceId && canJoin(waiting.page, page)) {
      waiting.page = { ...page, after: waiting.page.after, events: [...waiting.page.events, ...page.events] };
      return waiting.applied;
    }
    const take = (): SyncPage => {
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

export function applyLivePing({ cache, session }: Parts, ping: SosPing): Promise<void> {
  return cache.writeOrHold((change) => {
    if (session.identity) applyPing({ change, sealer: session.sealer }, ping);
  });
}

/** Tries again what an earlier release could not read. */
export async function rereadUnread({ cache, session }: Parts): Promise<void> {
  if (cache.docs.unread.length === 0 || !session.identity) return;
  await cache.write((change) => {
    const { unread } = change.docs;
    change.docs.unread = [];
    return applyEvents(laterPage(change, session.sealer), unread, false);
  });
}
