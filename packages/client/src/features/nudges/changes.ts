import {
  isClosed,
  limits,
  progressOf,
  type ReceiptState,
  ringEndOf,
  type StatusTimes,
  withReceipt,
} from '@nudge/protocol';
import type { Cache, Change } from '../../cache/cache.ts';
import { isUnseen } from '../../cache/nudge-table.ts';
import type { StoredNudge } from '../../cache/records.ts';
import { dequeue, enqueue, enqueueAll } from '../../outbox/jobs.ts';
import { stopRing } from '../ringing/rings.ts';
import { allows } from './machine.ts';

const NUDGES_PER_COMMIT = 200;

export const mediaIdOf = ({ content }: StoredNudge): string | null => ('mediaId' in content ? content.mediaId : null);

export const hasArrived = ({ status }: StoredNudge): boolean => status?.deliveredAt != null;

const stepOf = (status: StatusTimes | null): string =>
  status ? `${progressOf(status)} ${status.cancelledAt !== null}` : '';

/** Stores a nudge, and keeps its ring and the journal in step with it. */
export function saveNudge(change: Change, nudge: StoredNudge): void {
  const { docs, journal, now } = change;
  const before = change.nudges.get(nudge.id);
  const { id, status } = nudge;
  change.nudges.put(nudge);
  if (!status) return;
  if (before && stepOf(before.status) !== stepOf(status)) journal.push({ type: 'nudge.status', nudgeId: id, status });

  const ring = docs.rings[id];
  const mayBeRinging = ring || (nudge.direction === 'received' && status.rings && now < ringEndOf(status));
  if (isClosed(status) && mayBeRinging) stopRing(change, id, 0);
  else if (ring && !ring.seen && !isUnseen(nudge)) docs.rings = { ...docs.rings, [id]: { ...ring, seen: true } };
}

export function enqueueReceipts(change: Change, state: ReceiptState, nudgeIds: readonly string[]): void {
  for (let from = 0; from < nudgeIds.length; from += limits.receiptsPerCall) {
    enqueue(change, { type: 'receipts', state, nudgeIds: nudgeIds.slice(from, from + limits.receiptsPerCall) });
  }
}

/** Takes a step here at once, and queues the receipts. What this device cannot read is never called delivered or seen. */
export function recordReceipts(change: Change, nudges: readonly StoredNudge[], state: ReceiptState): void {
  const reported: string[] = [];
  for (const nudge of nudges) {
    if (nudge.direction !== 'received' || !nudge.status) continue;
    const isTrue = state === 'acknowledged' || nudge.content.kind !== 'unreadable';
    const isReported = isTrue && allows(nudge, state);
    if (isReported) reported.push(nudge.id);
    const status = isReported ? withReceipt(nudge.status, state, change.now) : nudge.status;
    saveNudge(change, { ...nudge, status, alerted: true, viewed: nudge.viewed || state !== 'delivered' });
  }
  enqueueReceipts(change, state, reported);
}

/** Each slice is a commit of its own, so that a new ring waits for one of them and not for the whole backlog. */
export async function recordInSlices(cache: Cache, nudgeIds: readonly string[], state: ReceiptState): Promise<void> {
  for (let from = 0; from < nudgeIds.length; from += NUDGES_PER_COMMIT) {
    const slice = nudgeIds.slice(from, from + NUDGES_PER_COMMIT);
    await cache.write(async (change) => recordReceipts(change, await change.nudges.byIds(slice), state));
  }
}

export function enqueueSending(change: Change, nudges: readonly StoredNudge[]): void {
  enqueueAll(
    change,
    nudges.map((nudge) => ({ type: mediaIdOf(nudge) ? 'upload' : 'nudge', nudgeId: nudge.id, urgent: nudge.urgent })),
  );
}

export function stopSending(change: Change, nudgeId: string): void {
  dequeue(change, (job) => (job.type === 'nudge' || job.type === 'upload') && job.nudgeId === nudgeId);
}

export function discardNudge(change: Change, nudge: StoredNudge): void {
  const mediaId = mediaIdOf(nudge);
  change.nudges.remove(nudge.id);
  if (!nudge.status) stopSending(change, nudge.id);
  if (mediaId) change.effects.push(({ files }) => files.remove(mediaId));
}
