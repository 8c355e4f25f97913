import { type CallInput, type CallOutput, type ErrorBody, isPagerError, limits, PagerError } from '@nudge/protocol';
import type { Change } from '../../cache/cache.ts';
import type { Documents } from '../../cache/documents.ts';
import type { StoredNudge } from '../../cache/records.ts';
import type { Core } from '../../core.ts';
import { dequeue, enqueue, type Handlers, type JobOf, type Lane, laneOf, type Outcome } from '../../outbox/jobs.ts';
import { contactOf, ownDevices } from '../circle/circle.ts';
import type { Media } from '../media/media.ts';
import { hasArrived, mediaIdOf, saveNudge } from './changes.ts';
import { applyStatus } from './events.ts';
import { allows, isSendable } from './machine.ts';

const MOST_SEALINGS = 3;
/** Nudges that share a commit: one more for every so many that wait, and for no longer than this. */
const SLICE = { oneMorePer: 50, longestMs: 250 };

async function fail({ nudgeId }: { nudgeId: string }, error: ErrorBody, change: Change): Promise<void> {
  const nudge = await change.nudges.find(nudgeId);
  if (!nudge || !allows(nudge, 'refuse')) return;
  saveNudge(change, { ...nudge, failure: { error, at: change.now } });
  change.journal.push({ type: 'nudge.failed', nudgeId });
}

/** The oldest that fit in one call. A long time offline, or a restore, leaves thousands of jobs with one each. */
function receiptsInLane({ outbox }: Documents, lane: Lane): CallInput<'send_receipts'> & { turns: Set<string> } {
  const turns = new Set<string>();
  const receipts: CallInput<'send_receipts'>['receipts'] = [];
  for (const [turn, job] of Object.entries(outbox)) {
    if (job.type !== 'receipts' || laneOf(job) !== lane) continue;
    if (receipts.length + job.nudgeIds.length > limits.receiptsPerCall && turns.size > 0) break;
    turns.add(turn);
    receipts.push(...job.nudgeIds.map((nudgeId) => ({ nudgeId, state: job.state })));
  }
  return { turns, receipts };
}

function followersInSlice({ outbox }: Documents): [turn: string, job: JobOf<'nudge'>][] {
  const lane = Object.entries(outbox).filter(
    (entry): entry is [string, JobOf<'nudge'>] => laneOf(entry[1]) === 'nudges',
  );
  return lane.slice(1, 1 + Math.floor(lane.length / SLICE.oneMorePer));
}

export function nudgeHandlers(core: Core, media: Media): Handlers<'nudge' | 'upload' | 'cancel' | 'receipts'> {
  const { cache, link, ports, session } = core;

  async function sendable(nudgeId: string): Promise<StoredNudge | null> {
    const nudge = await cache.nudge(nudgeId);
    return nudge && isSendable(nudge) ? nudge : null;
  }

  async function sealAndSend(nudge: StoredNudge): Promise<Required<CallOutput<'send_nudge'>>> {
    const { id, contactId, content, writtenAt } = nudge;
    // Submitted again after a restore, it must not ring a second time.
    const urgent = nudge.urgent && !hasArrived(nudge);
    const contact = contactOf(cache.docs, contactId);
    if (!contact || content.kind === 'unreadable') throw new PagerError('not_connected');
    const { sealer } = session;
    const address = { type: 'nudge', id, senderId: sealer.userId, to: contactId, urgent } as const;
    const sealed = sealer.seal(address, content, writtenAt, [...contact.devices, ...ownDevices(cache.docs)]);
    const mediaId = mediaIdOf(nudge) ?? undefined;
    const { status, sealedFor } = await link.call('send_nudge', {
      id,
      recipientId: contactId,
      kind: content.kind,
      urgent,
      sealed,
      mediaId,
    });
    return { status, sealedFor: sealedFor ?? Object.keys(sealed.keys) };
  }

  async function send(nudgeId: string, sealingsLeft: number): Promise<Outcome> {
    const nudge = await sendable(nudgeId);
    if (!nudge) return undefined;
    try {
      const { status, sealedFor } = await sealAndSend(nudge);
      return async (change) => {
        const known = await change.nudges.find(nudgeId);
        if (known) applyStatus(change, { ...known, sealedFor }, status);
      };
    } catch (error) {
      // The urgent limit is a refusal that the sender must see: waiting it out would ring an hour late.
      if (isPagerError(error, 'rate_limited') && nudge.urgent) return (change) => fail({ nudgeId }, error.body, change);
      if (!isPagerError(error, 'devices_changed', 'media_missing')) throw error;
      if (sealingsLeft <= 1) throw new PagerError('unavailable');
      await (error.code === 'devices_changed' ? link.pull() : media.upload(nudge));
      return send(nudgeId, sealingsLeft - 1);
    }
  }

  /** A commit takes time in proportion to the outbox, so a long one is sent in slices, still one by one and in order. */
  async function sendSlice(headId: string): Promise<Outcome> {
    const followers = followersInSlice(cache.docs);
    const endsAt = ports.clock.monotonicTime() + SLICE.longestMs;
    const outcomes = [await send(headId, MOST_SEALINGS)];
    const turns = new Set<string>();
    for (const [turn, { nudgeId }] of followers) {
      if (ports.clock.monotonicTime() >= endsAt) break;
      try {
        outcomes.push(await send(nudgeId, MOST_SEALINGS));
        turns.add(turn);
      } catch {
        // It is next at the head of the lane, where a failure is dealt with.
        break;
      }
    }
    return async (change) => {
      dequeue(change, (_, turn) => turns.has(turn));
      for (const outcome of outcomes) await outcome?.(change);
    };
  }

  return {
    nudge: {
      run: ({ nudgeId, urgent }) => (urgent ? send(nudgeId, MOST_SEALINGS) : sendSlice(nudgeId)),
      refused: fail,
    },
    upload: {
      async run({ nudgeId, urgent }) {
        const nudge = await sendable(nudgeId);
        if (!nudge) return undefined;
        await media.upload(nudge);
        return (change) => enqueue(change, { type: 'nudge', nudgeId, urgent });
      },
      refused: fail,
    },
    cancel: {
      async run({ nudgeId }) {
        const { status } = await link.call('cancel_nudge', { nudgeId });
        return async (change) => {
          const known = await change.nudges.find(nudgeId);
          if (known) applyStatus(change, known, status);
        };
      },
    },
    receipts: {
      async run(head) {
        const { turns, receipts } = receiptsInLane(cache.docs, laneOf(head));
        await link.call('send_receipts', { receipts });
        return (change) => dequeue(change, (_, turn) => turns.has(turn));
      },
    },
  };
}
