import {
  FINAL_ROUND,
  fromOptionalTimestamp,
  fromTimestamp,
  type ReceivedSos,
  type SosPing,
  timings,
} from '@nudge/protocol';
import type { Change } from '../../cache/cache.ts';
import { without } from '../../cache/documents.ts';
import type { StoredIncomingSos } from '../../cache/records.ts';
import { enqueueCall } from '../../outbox/calls.ts';
import { dequeue } from '../../outbox/jobs.ts';
import { ownAddress } from '../../sealing/sealer.ts';
import type { PageContext } from '../../sync/page-context.ts';
import { contactOf, personOf, type StoredContact } from '../circle/circle.ts';
import { startRing, stopRing } from '../ringing/rings.ts';
import { rememberSafe, withUpdate } from './updates.ts';

function save({ docs }: Change, sos: StoredIncomingSos): void {
  docs.incomingSos = { ...docs.incomingSos, [sos.id]: sos };
}

function stopFollowing(change: Change, sosId: string, lastRound: number): void {
  stopRing(change, sosId, lastRound);
  dequeue(change, (job) => job.type === 'sos.respond' && job.sosId === sosId);
}

export function endIncomingSos(
  change: Change,
  sos: StoredIncomingSos,
  phase: 'safe' | 'ended',
  endedAt: number,
  isNews = true,
): void {
  save(change, { ...sos, phase, endedAt });
  // Only "safe" is final: after a restore, an SOS that seemed to have ended can come back.
  stopFollowing(change, sos.id, phase === 'safe' ? FINAL_ROUND : sos.round);
  if (phase === 'safe') rememberSafe(change, sos.id);
  if (isNews) change.journal.push({ type: phase === 'safe' ? 'sos.resolved' : 'sos.ended', sosId: sos.id });
}

export function confirmSos(change: Change, sosId: string): void {
  const sos = change.docs.incomingSos[sosId];
  if (sos?.phase !== 'active' || sos.confirmed) return;
  save(change, { ...sos, confirmed: true });
  enqueueCall(change, 'confirm_sos', { sosId });
}

function storedOf(
  { change, sealer }: PageContext,
  sos: ReceivedSos,
  contact: StoredContact,
  known?: StoredIncomingSos,
): StoredIncomingSos {
  const { id, senderId, checkInId, round, responding } = sos;
  const source = { id, checkInId, senderId, senderDevices: contact.devices };
  return {
    id,
    from: personOf(contact.connection),
    phase: 'active',
    startedAt: fromTimestamp(sos.startedAt),
    endedAt: null,
    checkInId,
    ...withUpdate(known ?? { message: null, position: null }, sos.update, source, sealer, change.now),
    round,
    rungAt: Math.max(fromTimestamp(sos.rungAt), known?.rungAt ?? 0),
    responding,
    etaMinutes: responding ? (known?.etaMinutes ?? null) : null,
    responders: sos.responders.map(({ displayName, respondedAt }) => ({
      displayName,
      respondedAt: fromTimestamp(respondedAt),
    })),
    confirmed: known?.confirmed ?? false,
  };
}

function applyActive(page: PageContext, sos: ReceivedSos, contact: StoredContact): void {
  const { change } = page;
  const { docs, journal, now } = change;
  const { id, round, senderId } = sos;
  const known = docs.incomingSos[id];
  const earlier = Object.values(docs.incomingSos).filter((other) => other.from.userId === senderId && other.id !== id);
  const continued = earlier.find(({ phase }) => phase === 'active');
  const stored = storedOf(page, sos, contact, known);
  for (const other of earlier) stopFollowing(change, other.id, other.round);
  docs.incomingSos = without(docs.incomingSos, (other) => earlier.includes(other));

  const isFirstWord = known?.phase !== 'active';
  // By time as well as by number, since a restore counts the rounds again.
  const isNewRound = isFirstWord || round > known.round || stored.rungAt > known.rungAt;
  const position = stored.position ?? continued?.position ?? null;
  save(change, { ...stored, position, confirmed: stored.confirmed && !isNewRound });
  if (isNewRound) journal.push({ type: 'sos.alert', sosId: id });
  if (stored.position && stored.position.takenAt !== known?.position?.takenAt)
    journal.push({ type: 'sos.location', sosId: id });

  const isAnswered = sos.responding || (round > 0 && sos.silencedRound >= round);
  const isCarriedOver = round === 0 && continued !== undefined;
  if (isAnswered) stopRing(change, id, round);
  else if (isNewRound && !isCarriedOver) {
    const endsAt = (isFirstWord ? now : stored.rungAt) + timings.ring;
    startRing(change, { subject: 'sos', id, round, sound: 'sos', fromId: senderId, content: null, endsAt });
  }
}

function applyResolved(page: PageContext, sos: ReceivedSos, contact: StoredContact): void {
  const { change, sealer, isFirst } = page;
  const known = change.docs.incomingSos[sos.id];
  const signed =
    sos.safe &&
    sealer.open(
      sealer.delivery(ownAddress('safe', sos.id, sos.senderId), { envelope: sos.safe, key: null }, contact.devices),
    );
  const phase = signed && signed.outcome === 'locked' ? 'safe' : 'ended';
  if (known?.phase === phase) return;
  const endedAt = fromOptionalTimestamp(sos.endedAt) ?? change.now;
  endIncomingSos(change, storedOf(page, sos, contact, known), phase, endedAt, !isFirst);
}

export function applyIncomingSos(page: PageContext, sos: ReceivedSos): void {
  const { change } = page;
  const contact = contactOf(change.docs, sos.senderId);
  if (!contact) return;
  if (change.docs.safeIds.includes(sos.id)) stopRing(change, sos.id, FINAL_ROUND);
  else if (sos.state === 'active') applyActive(page, sos, contact);
  else if (sos.state === 'resolved') applyResolved(page, sos, contact);
}

/** After a page: an SOS that was replaced goes once its successor is known, and otherwise has ended for this person. */
export function settleReplaced({ change }: PageContext, replacedIds: readonly string[]): void {
  for (const id of replacedIds) {
    const sos = change.docs.incomingSos[id];
    if (sos?.phase !== 'active') continue;
    const isLater = (other: StoredIncomingSos): boolean =>
      other !== sos && other.from.userId === sos.from.userId && other.startedAt >= sos.startedAt;
    const hasSuccessor = Object.values(change.docs.incomingSos).some(isLater);
    endIncomingSos(change, sos, 'ended', change.now, !hasSuccessor);
    if (hasSuccessor) change.docs.incomingSos = without(change.docs.incomingSos, (_, key) => key === id);
  }
}

export function applyIncomingPing(
  { change, sealer }: Pick<PageContext, 'change' | 'sealer'>,
  { sosId, update }: SosPing,
): void {
  const known = change.docs.incomingSos[sosId];
  const contact = known && contactOf(change.docs, known.from.userId);
  if (known?.phase !== 'active' || !contact) return;
  const source = { id: sosId, checkInId: known.checkInId, senderId: known.from.userId, senderDevices: contact.devices };
  const told = withUpdate(known, update, source, sealer, change.now);
  if (told.position === known.position && told.message === known.message) return;
  save(change, { ...known, ...told });
  if (told.position !== known.position) change.journal.push({ type: 'sos.location', sosId });
}

export function reconcileIncomingSos({ change }: PageContext, listed: ReadonlySet<string>): void {
  for (const sos of Object.values(change.docs.incomingSos)) {
    if (sos.phase === 'active' && !listed.has(sos.id)) endIncomingSos(change, sos, 'ended', change.now);
  }
}

/** When the device has to erase an SOS that has ended, with its last position. */
export const erasureTimeOf = ({ endedAt }: StoredIncomingSos): number =>
  endedAt === null ? Number.POSITIVE_INFINITY : endedAt + timings.positionKeptOnDevice;
