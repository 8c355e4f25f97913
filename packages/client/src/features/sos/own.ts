import { fromTimestamp, type SentSos, type SosPing, sosResponseBody } from '@nudge/protocol';
import type { Change } from '../../cache/cache.ts';
import type { StoredOwnSos } from '../../cache/records.ts';
import { dequeue, enqueue, queued } from '../../outbox/jobs.ts';
import { isSealedForAll } from '../../sealing/sealer.ts';
import type { PageContext } from '../../sync/page-context.ts';
import { contactOf, ownDevices, sosReaders } from '../circle/circle.ts';
import { rememberSafe, withUpdate } from './updates.ts';

const UNSENT = { position: null, resolving: false, replaces: [], sealedFor: [], server: null, recipients: [] };

function dropUnsent(change: Change): void {
  dequeue(
    change,
    (job) =>
      job.type === 'sos.start' || job.type === 'sos.update' || (job.type === 'call' && job.name === 'alert_everyone'),
  );
}

export function beginSos(change: Change, id: string, message: string): void {
  const earlier = change.docs.ownSos?.resolving ? null : change.docs.ownSos;
  const replaces = earlier ? [...earlier.replaces, earlier.id] : [];
  change.docs.ownSos = {
    ...UNSENT,
    id,
    startedAt: change.now,
    message,
    sharing: true,
    position: earlier?.position ?? null,
    replaces,
  };
  dropUnsent(change);
  enqueue(change, { type: 'sos.start', sosId: id });
}

function enqueueResolve(change: Change, sosId: string): void {
  rememberSafe(change, sosId);
  if (!queued(change.docs, 'sos.resolve').some((job) => job.sosId === sosId))
    enqueue(change, { type: 'sos.resolve', sosId });
}

export function resolveSos(change: Change): void {
  const own = change.docs.ownSos;
  if (!own || own.resolving) return;
  change.docs.ownSos = { ...own, resolving: true, sharing: false, position: null };
  dropUnsent(change);
  for (const sosId of [...own.replaces, own.id]) enqueueResolve(change, sosId);
}

/** One update waits at most, and it is sealed from the newest position when it goes. */
export function enqueueUpdate(change: Change, sosId: string): void {
  dequeue(change, (job) => job.type === 'sos.update');
  enqueue(change, { type: 'sos.update', sosId });
}

function recipientsOf(
  { change, sealer }: PageContext,
  sos: SentSos,
  known: StoredOwnSos | null,
): StoredOwnSos['recipients'] {
  return sos.recipients.map(({ response, ...recipient }) => {
    const { userId, respondedAt } = recipient;
    const address = { type: 'sos-response', id: sos.id, senderId: userId, to: sealer.userId, urgent: false } as const;
    const eta = respondedAt
      ? sealer.read(sosResponseBody, address, response, contactOf(change.docs, userId)?.devices ?? [])
      : null;
    const wasResponding = Boolean(known?.recipients.find((before) => before.userId === userId)?.respondedAt);
    if (known && wasResponding !== Boolean(respondedAt))
      change.journal.push({ type: 'sos.response', userId, responding: !wasResponding });
    return { ...recipient, etaMinutes: eta?.etaMinutes ?? null };
  });
}

function applyActive(page: PageContext, sos: SentSos): void {
  const { change, sealer } = page;
  const { id, checkInId, nextAlertAt, state } = sos;
  const own = change.docs.ownSos;
  const known = own?.id === id ? own : null;
  const isOlder = page.isRewound && own?.sharing && own.startedAt > fromTimestamp(sos.startedAt);
  if (own && !known && !own.resolving && (!own.server || isOlder)) {
    // The start that is on its way, or that a restore has lost and is made again, will replace this one.
    if (!own.replaces.includes(id)) change.docs.ownSos = { ...own, replaces: [...own.replaces, id] };
    return;
  }
  // Another device or a check-in started it, so this one, which may have been left at home, adds no position.
  const base = known ?? { ...UNSENT, id, message: null, sharing: false };
  const source = { id, checkInId, senderId: sealer.userId, senderDevices: ownDevices(change.docs) };
  change.docs.ownSos = {
    ...base,
    ...withUpdate(base, sos.update, source, sealer, change.now),
    startedAt: fromTimestamp(sos.startedAt),
    server: { state, checkInId, nextAlertAt },
    recipients: recipientsOf(page, sos, known),
  };
  // A backup holds neither the message nor the position.
  if (page.isRewound && base.sharing && known) enqueueUpdate(change, id);
  if (!known && checkInId) change.journal.push({ type: 'check_in.missed' });
}

export function applyOwnSos(page: PageContext, sos: SentSos): void {
  const { change } = page;
  const own = change.docs.ownSos;
  if (sos.state === 'active') {
    // "I'm safe" is on its way, or a restore has undone it.
    if (change.docs.safeIds.includes(sos.id)) enqueueResolve(change, sos.id);
    else applyActive(page, sos);
    return;
  }
  if (sos.state === 'resolved') rememberSafe(change, sos.id);
  if (own?.id !== sos.id) return;
  const server = { state: sos.state, checkInId: sos.checkInId, nextAlertAt: null };
  change.docs.ownSos = { ...own, server };
}

export function applyOwnPing(
  { change, sealer }: Pick<PageContext, 'change' | 'sealer'>,
  { sosId, update }: SosPing,
): void {
  const own = change.docs.ownSos;
  if (own?.id !== sosId || own.resolving) return;
  const source = {
    id: sosId,
    checkInId: own.server?.checkInId ?? null,
    senderId: sealer.userId,
    senderDevices: ownDevices(change.docs),
  };
  change.docs.ownSos = { ...own, ...withUpdate(own, update, source, sealer, change.now) };
}

/** An SOS that a snapshot leaves out has either long ended or been lost in a restore, and then it starts again. */
export function reconcileOwnSos({ change, isRewound }: PageContext, listed: ReadonlySet<string>): void {
  const own = change.docs.ownSos;
  if (!own?.server || own.resolving || listed.has(own.id)) return;
  const isLost = isRewound && (own.sharing || own.server.checkInId !== null);
  change.docs.ownSos = isLost ? { ...own, server: null, recipients: [] } : null;
  if (isLost) enqueue(change, { type: 'sos.start', sosId: own.id });
}

/** After a page: an SOS that has ended goes, and one that is being shared is sealed for any new device. */
export function settleOwnSos({ change }: PageContext): void {
  const own = change.docs.ownSos;
  if (!own?.server) return;
  if (own.server.state !== 'active') {
    change.docs.ownSos = null;
    dropUnsent(change);
    return;
  }
  const isSending = queued(change.docs, 'sos.start').length + queued(change.docs, 'sos.update').length > 0;
  if (!isSending) resealIfNeeded(change);
}

export function resealIfNeeded(change: Change): void {
  const own = change.docs.ownSos;
  if (own?.sharing && !isSealedForAll(own.sealedFor, sosReaders(change.docs))) enqueueUpdate(change, own.id);
}
