import { timings } from '@nudge/protocol';
import type { Change } from '../../cache/cache.ts';
import { type Documents, without } from '../../cache/documents.ts';
import type { StoredRing } from '../../cache/records.ts';
import type { Ring } from '../../views.ts';
import { findPerson } from '../circle/circle.ts';

export function startRing({ docs, now }: Change, ring: Omit<StoredRing, 'startedAt' | 'seen'>): void {
  if (ring.endsAt <= now) return;
  const endsAt = Math.min(ring.endsAt, now + timings.ring);
  docs.rings = { ...docs.rings, [ring.id]: { ...ring, endsAt, startedAt: now, seen: false } };
}

/** Ends that round and those before it, also where only the platform knows of them, from a push. */
export function stopRing(change: Change, id: string, round: number): void {
  change.docs.rings = without(change.docs.rings, (ring) => ring.id === id && ring.round <= round);
  change.effects.push(({ alerts }) => alerts.silence(id, round));
}

function ringView(docs: Documents, { fromId, startedAt: _, seen: __, ...ring }: StoredRing): Ring {
  const from = fromId ? findPerson(docs, fromId) : null;
  const text = ring.subject === 'sos' ? docs.incomingSos[ring.id]?.message : ring.content?.text;
  return { ...ring, from, mascot: (from ?? docs.account)?.mascot ?? 'owl', text: text || null };
}

export function ringQueue(docs: Documents, rings: readonly StoredRing[]): Ring[] {
  const sosFirst = (one: StoredRing, other: StoredRing): number =>
    Number(other.sound === 'sos') - Number(one.sound === 'sos') ||
    one.startedAt - other.startedAt ||
    one.endsAt - other.endsAt;
  return [...rings].sort(sosFirst).map((ring) => ringView(docs, ring));
}
