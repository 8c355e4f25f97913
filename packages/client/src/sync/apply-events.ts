import { event, type LoggedEvent, type SosPing, type SyncEvent, timings } from '@nudge/protocol';
import { applyAccount } from '../features/account/profile.ts';
import { applyCheckIn, settleCheckIn } from '../features/check-in/events.ts';
import { applyConnection, applyDeletion, reconcileCircle } from '../features/circle/events.ts';
import { applyNudge, applyStatus, reconcileNudges } from '../features/nudges/events.ts';
import { startRing } from '../features/ringing/rings.ts';
import { applyIncomingPing, applyIncomingSos, reconcileIncomingSos, settleReplaced } from '../features/sos/incoming.ts';
import { applyOwnPing, applyOwnSos, reconcileOwnSos, settleOwnSos } from '../features/sos/own.ts';
import type { PageContext, ReadEvent } from './page-context.ts';

const MOST_UNREAD = 500;

/** Keys and consent first, since the rest of a page is verified against them. */
const comesFirst = ({ type }: SyncEvent): boolean => type === 'account.changed' || type === 'connection.changed';

function subjectOf(known: SyncEvent): string | [] {
  if ('nudge' in known) return known.nudge.id;
  if ('sos' in known) return known.sos.id;
  return 'connection' in known ? known.connection.userId : [];
}

/** Resolves to false when the event has to be read again by a later release. */
async function applyEvent(page: PageContext, known: SyncEvent): Promise<boolean> {
  switch (known.type) {
    case 'nudge.received':
    case 'nudge.sent':
      return applyNudge(page, known.nudge);
    case 'nudge.status': {
      const nudge = page.change.nudges.get(known.nudgeId);
      if (nudge) applyStatus(page.change, nudge, known.status);
      break;
    }
    case 'account.changed':
      applyAccount(page, known.account);
      break;
    case 'connection.changed':
      applyConnection(page, known.connection);
      break;
    case 'connection.deleted':
      await applyDeletion(page, known.pagerId);
      break;
    case 'sos.changed':
      if (known.sos.role === 'sender') applyOwnSos(page, known.sos);
      else applyIncomingSos(page, known.sos);
      break;
    case 'check_in.changed':
      applyCheckIn(page, known.checkIn);
  }
  return true;
}

function alertForUnknown({ change }: PageContext, { alert, seq }: LoggedEvent): void {
  change.journal.push({ type: 'unreadable' });
  if (alert !== 'urgent' && alert !== 'sos') return;
  const ring = { subject: 'unknown', id: `event-${seq}`, round: 0, sound: alert, fromId: null, content: null } as const;
  startRing(change, { ...ring, endsAt: change.now + timings.ring });
}

export function applyPing(page: Pick<PageContext, 'change' | 'sealer'>, ping: SosPing): void {
  applyOwnPing(page, ping);
  applyIncomingPing(page, ping);
}

export const readEvents = (logged: readonly LoggedEvent[]): ReadEvent[] =>
  logged.map((raw) => ({ raw, known: event.safeParse(raw).data }));

/** An event that cannot be understood is kept as it came, and never holds up the rest. */
export async function applyEvents(page: PageContext, read: readonly ReadEvent[], areNew = true): Promise<void> {
  const { change } = page;
  const unread: LoggedEvent[] = [];
  const understood: [SyncEvent, LoggedEvent][] = [];
  for (const { raw, known } of read) {
    if (known) understood.push([known, raw]);
    else unread.push(raw);
    if (!known && areNew) alertForUnknown(page, raw);
  }
  const events = understood.map(([known]) => known);
  await change.nudges.load(
    events.flatMap((known) => ('nudge' in known ? known.nudge.id : 'nudgeId' in known ? known.nudgeId : [])),
  );

  understood.sort(([one], [other]) => Number(comesFirst(other)) - Number(comesFirst(one)));
  for (const [known, raw] of understood) if (!(await applyEvent(page, known))) unread.push(raw);
  if (unread.length > 0) change.docs.unread = [...change.docs.unread, ...unread].slice(-MOST_UNREAD);

  settleReplaced(
    page,
    events.flatMap((known) => ('sos' in known && known.sos.state === 'replaced' ? known.sos.id : [])),
  );
  if (page.isSnapshot) {
    const listed = new Set(events.flatMap(subjectOf));
    if (!events.some(({ type }) => type === 'check_in.changed')) applyCheckIn(page, null);
    reconcileCircle(page, listed);
    reconcileIncomingSos(page, listed);
    reconcileOwnSos(page, listed);
    await reconcileNudges(page, listed);
  }
  settleOwnSos(page);
  settleCheckIn(change);
}
