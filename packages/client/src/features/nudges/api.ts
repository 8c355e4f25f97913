import { fromOptionalTimestamp, PagerError } from '@nudge/protocol';
import type { Draft, NudgesApi } from '../../api.ts';
import type { Change } from '../../cache/cache.ts';
import type { NudgeReader } from '../../cache/nudge-table.ts';
import type { StoredNudge } from '../../cache/records.ts';
import { type Core, newId } from '../../core.ts';
import { enqueue } from '../../outbox/jobs.ts';
import type { NudgeView, WaitingGroup } from '../../views.ts';
import { contactOf, contactsOf } from '../circle/circle.ts';
import type { Media } from '../media/media.ts';
import { discardNudge, enqueueSending, recordInSlices, recordReceipts, saveNudge, stopSending } from './changes.ts';
import { bodyOf } from './drafts.ts';
import { allows } from './machine.ts';
import type { NudgeViewer } from './view.ts';

function withdraw(change: Change, nudge: StoredNudge): void {
  if (nudge.failure) {
    discardNudge(change, nudge);
    return;
  }
  saveNudge(change, { ...nudge, withdrawnAt: change.now });
  stopSending(change, nudge.id);
  // Also for one that is still queued: an earlier try may have arrived and lost only its reply.
  enqueue(change, { type: 'cancel', nudgeId: nudge.id });
}

export function nudgesApi(core: Core, media: Media, viewer: () => NudgeViewer): NudgesApi {
  const { cache } = core;

  async function views(query: (nudges: NudgeReader) => Promise<StoredNudge[]>): Promise<NudgeView[]> {
    return (await cache.read(query)).map(viewer());
  }

  async function stored(nudgeId: string, direction?: StoredNudge['direction']): Promise<StoredNudge> {
    const [nudge] = await cache.read((nudges) => nudges.byIds([nudgeId]));
    if (!nudge || (direction && nudge.direction !== direction)) throw new PagerError('not_found');
    return nudge;
  }

  /** The server refuses an id that is years old, as one would be from a phone whose date was reset while offline. */
  async function lastKnownTime(contactId: string): Promise<number> {
    const newest = await cache.read((nudges) => nudges.thread(contactId, { limit: 20 }));
    const connectedAt = fromOptionalTimestamp(contactOf(cache.docs, contactId)?.connection.changedAt ?? null) ?? 0;
    return Math.max(connectedAt, ...newest.map(({ status }) => status?.createdAt ?? 0));
  }

  async function send(contactId: string, draft: Draft, urgent: boolean, replacedId?: string): Promise<string> {
    core.session.require();
    const requireContact = (docs: Change['docs']): void => {
      if (!contactOf(docs, contactId)) throw new PagerError('not_connected');
    };
    requireContact(cache.docs);
    const content = await bodyOf(draft, media);
    const id = newId(core, core.time.isHeard ? 0 : await lastKnownTime(contactId));
    await cache.write(async (change) => {
      requireContact(change.docs);
      if (replacedId) {
        const replaced = await change.nudges.find(replacedId);
        if (!replaced || !allows(replaced, 'resend')) throw new PagerError('not_found');
        withdraw(change, replaced);
      }
      const unsent = { status: null, sealedFor: [], withdrawnAt: null, failure: null, alerted: true, viewed: true };
      const nudge: StoredNudge = {
        id,
        contactId,
        direction: 'sent',
        content,
        urgent,
        writtenAt: change.now,
        ...unsent,
      };
      saveNudge(change, nudge);
      enqueueSending(change, [nudge]);
    });
    return id;
  }

  /** The screen asks again after every slice, and must not start the backlog over each time. */
  const beingMarked = new Set<string>();

  async function markSeen(nudgeIds: readonly string[]): Promise<void> {
    const ids = nudgeIds.filter((id) => !beingMarked.has(id));
    for (const id of ids) beingMarked.add(id);
    await recordInSlices(cache, ids, 'seen').finally(() => {
      for (const id of ids) beingMarked.delete(id);
    });
  }

  return {
    send: (contactId, draft, options) => send(contactId, draft, options?.urgent ?? false),
    async resend(nudgeId, options) {
      const nudge = await stored(nudgeId, 'sent');
      const { content } = nudge;
      if (content.kind === 'unreadable') throw new PagerError('not_found');
      const draft = 'mediaId' in content ? { ...content, bytes: await media.open(content) } : content;
      return send(nudge.contactId, draft, options?.urgent ?? nudge.urgent, nudgeId);
    },
    cancel: (nudgeId) =>
      cache.write(async (change) => {
        const nudge = await change.nudges.find(nudgeId);
        if (nudge?.direction !== 'sent') throw new PagerError('not_found');
        if (allows(nudge, 'cancel')) withdraw(change, nudge);
      }),
    acknowledge: (nudgeId) =>
      cache.write(async (change) => {
        const nudge = await change.nudges.find(nudgeId);
        if (nudge?.direction !== 'received') throw new PagerError('not_found');
        recordReceipts(change, [nudge], 'acknowledged');
      }),
    async markThreadSeen(contactId) {
      if (cache.docs.tallies[contactId]?.unseen)
        await markSeen(await cache.read((nudges) => nudges.unseenIds(contactId)));
    },
    markSeen,
    markDelivered: (nudgeIds) => recordInSlices(cache, nudgeIds, 'delivered'),
    unalerted: async () =>
      (await views((nudges) => nudges.unalerted())).filter(({ contactId }) => contactOf(cache.docs, contactId)),
    get: async (nudgeId) => (await views((nudges) => nudges.byIds([nudgeId])))[0] ?? null,
    withIdPart: async (part) =>
      (await views((nudges) => nudges.withIdPart(part))).filter(({ contactId }) => contactOf(cache.docs, contactId)),
    thread: (contactId, range = {}) => views((nudges) => nudges.thread(contactId, range)),
    async waiting(options) {
      const contactIds = contactsOf(cache.docs).map(({ connection }) => connection.userId);
      const groups = new Map<string, WaitingGroup>();
      for (const nudge of await views((nudges) => nudges.open(contactIds, options?.limitPerPerson))) {
        const { contactId } = nudge;
        const group = groups.get(contactId) ?? {
          contactId,
          openCount: cache.docs.tallies[contactId]?.open ?? 0,
          nudges: [],
        };
        group.nudges.push(nudge);
        // Put back last each time, which leaves the groups in the order of their newest nudges.
        groups.delete(contactId);
        groups.set(contactId, group);
      }
      return [...groups.values()].reverse();
    },
    async media(nudgeId) {
      const { content } = await stored(nudgeId);
      if (!('mediaId' in content))
        throw new PagerError('not_found', { message: 'That nudge has no photo or recording.' });
      return media.open(content);
    },
  };
}
