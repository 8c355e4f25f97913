import { type CallInput, type CallOutput, type ErrorBody, isPagerError, limits, PagerError } from '@nudge/protocol';
import type { Change } from '../../cache/cache.ts';
import { type Documents, without } from '../../cache/documents.ts';
import type { StoredNudge } from '../../cache/records.ts';
import type { Core } from '../../core.ts';
import { enqueue, type Handlers, type Lane, laneOf, type Outcome } from '../../outbox/jobs.ts';
import { contactOf, ownDevices } from '../circle/circle.ts';
import type { Media } from '../media/media.ts';
import { hasArrived, mediaIdOf, saveNudge } from './changes.ts';
import { applyStatus } from './events.ts';
import { allows, isSendable } from './machine.ts';

const MOST_SEALINGS = 3;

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

export function nudgeHandlers(core: Core, media: Media): Handlers<'nudge' | 'upload' | 'cancel' | 'receipts'> {
  const { cache, link, session } = core;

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

  return {
    nudge: { run: ({ nudgeId }) => send(nudgeId, MOST_SEALINGS), refused: fail },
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
        return ({ docs }) => {
          docs.outbox = without(docs.outbox, (_, turn) => turns.has(turn));
        };
      },
    },
  };
}
