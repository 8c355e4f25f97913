import type { ErrorBody } from '@nudge/protocol';
import type { Submission } from '../api.ts';
import type { Cache } from '../cache/cache.ts';
import { type Job, PRESSING_LANES } from './jobs.ts';
import type { Outbox } from './outbox.ts';

/** Asking for one of these again queues nothing new, so the earlier job speaks for the repeat. */
function closes(job: Job, id: string | undefined): boolean {
  if (job.type === 'cancel') return job.nudgeId === id;
  if (job.type === 'sos.resolve') return job.sosId === id;
  return job.type === 'receipts' && job.state === 'acknowledged' && job.nudgeIds.some((nudgeId) => nudgeId === id);
}

/** Tells one change's jobs from the rest of the outbox, whichever process on the store comes to send them. */
export async function submit(
  cache: Cache,
  outbox: Outbox,
  change: () => Promise<unknown>,
  closedId: string | undefined,
): Promise<Submission> {
  const turns = new Set(
    Object.entries(cache.docs.outbox).flatMap(([turn, job]) => (closes(job, closedId) ? turn : [])),
  );
  let { lastTurn } = cache.docs;
  let isChanging = true;
  let refusal: ErrorBody | null = null;
  const stopListening = cache.commits.add(({ own, journal }) => {
    const { docs } = cache;
    for (const [turn, job] of isChanging ? Object.entries(docs.outbox) : []) {
      if ((own && Number(turn) > lastTurn) || closes(job, closedId)) turns.add(turn);
    }
    lastTurn = docs.lastTurn;
    for (const entry of journal) {
      if (entry.type === 'refused' && turns.has(entry.turn ?? '')) refusal ??= entry.error;
    }
  });
  try {
    await change();
    isChanging = false;
    outbox.start();
    await outbox.settled(PRESSING_LANES);
    await cache.refresh();
    return { refusal, isQueued: [...turns].some((turn) => turn in cache.docs.outbox) };
  } finally {
    stopListening();
  }
}
