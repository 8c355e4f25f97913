import {
  type Delivery,
  isClosed,
  isFurther,
  mergeStatus,
  type Nudge,
  type NudgeStatus,
  nudgeBody,
  type Opened,
  progressOf,
  ringEndOf,
  shouldRing,
  statusTimes,
} from '@nudge/protocol';
import type { Change } from '../../cache/cache.ts';
import type { Documents } from '../../cache/documents.ts';
import type { StoredNudge } from '../../cache/records.ts';
import { enqueue, queued } from '../../outbox/jobs.ts';
import type { Sealer } from '../../sealing/sealer.ts';
import type { PageContext } from '../../sync/page-context.ts';
import type { NudgeContent } from '../../views.ts';
import { contactOf, ownDevices } from '../circle/circle.ts';
import { startRing } from '../ringing/rings.ts';
import { enqueueReceipts, enqueueSending, hasArrived, mediaIdOf, saveNudge, stopSending } from './changes.ts';
import { isSendable } from './machine.ts';

function contentOf(opened: Exclude<Opened, { outcome: 'forged' }>): NudgeContent {
  const body = opened.outcome === 'opened' ? nudgeBody.safeParse(opened.body).data : undefined;
  return body ?? { kind: 'unreadable', text: '', reason: opened.outcome === 'locked' ? 'other_device' : 'newer' };
}

const needsLaterRelease = ({ content }: StoredNudge): boolean =>
  content.kind === 'unreadable' && content.reason === 'newer';

/** Null for a nudge that the server has emptied, or that is not with a contact. */
export function deliveryOf(docs: Documents, sealer: Sealer, nudge: Nudge): Delivery | null {
  const { id, senderId, recipientId, urgent, sealed } = nudge;
  const isOwn = senderId === sealer.userId;
  const contact = contactOf(docs, isOwn ? recipientId : senderId);
  if (!contact || !sealed) return null;
  // Our own id, not the server's word for it: a nudge that was meant for someone else then fails to verify.
  const to = isOwn ? recipientId : sealer.userId;
  const senderDevices = isOwn ? ownDevices(docs) : contact.devices;
  return sealer.delivery({ type: 'nudge', id, senderId, to, urgent }, sealed, senderDevices);
}

/** What was opened ahead counts only if no key has changed since, as one may earlier in the same page. */
function open({ sealer, openedAhead }: PageContext, nudge: Nudge, delivery: Delivery): Opened {
  const ahead = openedAhead?.get(nudge);
  const holds = ahead?.delivery.senderDevices === delivery.senderDevices && ahead.delivery.reader === delivery.reader;
  return holds ? ahead.opened : sealer.open(delivery);
}

/** Null for a nudge that is not to be shown: forged, emptied by the server, or not with a contact. */
function openNudge(page: PageContext, nudge: Nudge): StoredNudge | null {
  const { change, sealer } = page;
  const { id, senderId, recipientId, urgent, sealedFor } = nudge;
  const delivery = deliveryOf(change.docs, sealer, nudge);
  if (!delivery) return null;
  const opened = open(page, nudge, delivery);
  if (opened.outcome === 'forged') return null;

  const status = { ...statusTimes(nudge.status), rings: nudge.status.rings && urgent };
  const writtenAt = Math.min('writtenAt' in opened ? opened.writtenAt : status.createdAt, status.createdAt);
  const content = contentOf(opened);
  const direction = senderId === sealer.userId ? 'sent' : 'received';
  const contactId = direction === 'sent' ? recipientId : senderId;
  const isPastNews =
    content.kind === 'unreadable' && content.reason === 'other_device' && !shouldRing(status, change.now);
  const local = { withdrawnAt: null, failure: null, alerted: isPastNews, viewed: false };
  return { id, contactId, direction, content, urgent, writtenAt, status, sealedFor, ...local };
}

/** The server's word on a stored nudge. Times come from the server where it has them. */
export function applyStatus(change: Change, known: StoredNudge, wire: NudgeStatus): void {
  const server = statusTimes(wire);
  const status = {
    ...(known.status ? mergeStatus(server, known.status) : server),
    // One that had arrived before a restore is submitted again quietly, which does not change how it came.
    rings: known.status && hasArrived(known) ? known.status.rings : server.rings && known.urgent,
  };
  saveNudge(change, { ...known, status, failure: null });
  if (known.direction === 'received') return;
  if (!known.status) stopSending(change, known.id);
  // A cancel can overtake its own nudge on the way, or be lost in a restore.
  const isWithdrawn = known.withdrawnAt !== null || status.cancelledAt !== null;
  if (isWithdrawn && !isClosed(server) && !queued(change.docs, 'cancel').some(({ nudgeId }) => nudgeId === known.id)) {
    enqueue(change, { type: 'cancel', nudgeId: known.id });
  }
}

function applyAgain(page: PageContext, known: StoredNudge, nudge: Nudge): void {
  const { change } = page;
  const reopened = needsLaterRelease(known) ? openNudge(page, nudge) : null;
  const upgraded =
    reopened && !needsLaterRelease(reopened) ? { content: reopened.content, alerted: false, viewed: false } : {};
  applyStatus(change, { ...known, ...upgraded, sealedFor: nudge.sealedFor }, nudge.status);
  const progress = known.direction === 'received' && known.status ? progressOf(known.status) : 'sent';
  if (progress !== 'sent' && isFurther(progress, progressOf(nudge.status)))
    enqueueReceipts(change, progress, [known.id]);
}

/** Resolves to false when only a later release can read it. Its id must have been loaded. */
export function applyNudge(page: PageContext, nudge: Nudge): boolean {
  const { change } = page;
  const known = change.nudges.get(nudge.id);
  if (known) applyAgain(page, known, nudge);
  else addNudge(change, openNudge(page, nudge));
  const stored = change.nudges.get(nudge.id);
  return !stored || !needsLaterRelease(stored);
}

function addNudge(change: Change, nudge: StoredNudge | null): void {
  if (!nudge?.status) return;
  const { id, status, contactId, content } = nudge;
  if (nudge.direction === 'received') {
    change.journal.push({ type: 'nudge.received', nudgeId: id });
    if (shouldRing(status, change.now)) {
      startRing(change, {
        subject: 'nudge',
        id,
        round: 0,
        sound: 'urgent',
        fromId: contactId,
        content,
        endsAt: ringEndOf(status),
      });
    }
  }
  saveNudge(change, nudge);
  const mediaId = mediaIdOf(nudge);
  if (mediaId) enqueue(change, { type: 'download', mediaId });
}

/** Submits again, under the same ids, what the server no longer has. Without an open nudge it would drop the answer. */
export async function reconcileNudges({ change, isRewound }: PageContext, listed: ReadonlySet<string>): Promise<void> {
  if (!isRewound) return;
  const unlisted = (await change.nudges.outstanding()).filter(
    (nudge) => !listed.has(nudge.id) && isSendable(nudge) && nudge.content.kind !== 'unreadable',
  );
  enqueueSending(change, unlisted);
}
