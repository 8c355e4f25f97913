import { DAY, HOUR, MINUTE } from '@nudge/protocol';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../infra/db/transaction.ts';
import type { Job } from '../../infra/scheduler/scheduler.ts';

export const MEDIA_DELETIONS = 'media-deletions';

const UNCLAIMED_LIFETIME = DAY;
const RETRY_AFTER = 10 * MINUTE;
/** Longer than any request may last. */
const LONGEST_UPLOAD = 15 * MINUTE;

/** A row is put off rather than locked while the store works, so a failure or a crash leaves it for later. */
async function deleteBlobs({ db, clock, log, mediaStore }: Context): Promise<boolean> {
  const now = clock.now();
  const due = await db.query<{ id: number; ownerId: string; mediaId: string | null }>(
    `update media_deletions set due_at = $2 where id = any(array(
       select id from media_deletions where due_at <= $1 order by due_at limit 20 for update skip locked
     )) returning id, owner_id as "ownerId", media_id as "mediaId"`,
    [new Date(now), new Date(now + RETRY_AFTER)],
  );
  const done: number[] = [];
  await Promise.all(
    due.map(({ id, ownerId, mediaId }) =>
      (mediaId ? mediaStore.remove({ ownerId, mediaId }) : mediaStore.removeOwner(ownerId)).then(
        () => done.push(id),
        (error) => log.error('media could not be deleted', { error }),
      ),
    ),
  );
  if (done.length > 0) await db.query('delete from media_deletions where id = any($1)', [done]);
  return due.length > 0;
}

async function sweepUnclaimed({ db, clock, scheduler }: Context): Promise<boolean> {
  const swept = await db.query(
    `delete from media where id = any(array(
       select id from media where nudge_id is null and created_at <= $1 limit 500 for update skip locked
     )) returning 1`,
    [new Date(clock.now() - UNCLAIMED_LIFETIME)],
  );
  if (swept.length > 0) scheduler.wake(MEDIA_DELETIONS);
  return swept.length > 0;
}

export function mediaJobs(context: Context): Job[] {
  async function sweep(): Promise<boolean> {
    if (await sweepUnclaimed(context)) return true;
    await context.mediaStore.tidy().catch((error) => context.log.error('media could not be tidied', { error }));
    return false;
  }
  return [
    { name: 'media-sweep', run: sweep, pollMs: HOUR },
    { name: MEDIA_DELETIONS, run: () => deleteBlobs(context), pollMs: MINUTE },
  ];
}

/** The cascade queues each blob of both directions. This adds the user's folder, and uploads that may yet land. */
export async function queueUserMedia(tx: Transaction, userId: string): Promise<void> {
  await tx.query('insert into media_deletions (owner_id) values ($1)', [userId]);
  await tx.query(
    `insert into media_deletions (owner_id, media_id, due_at)
     select owner_id, id, $2 from media where (owner_id = $1 or recipient_id = $1) and uploaded_at is null`,
    [userId, new Date(tx.now + LONGEST_UPLOAD)],
  );
  tx.afterCommit(() => tx.context.scheduler.wake(MEDIA_DELETIONS));
}
