import { MINUTE } from '@nudge/protocol';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../infra/db/transaction.ts';
import type { Job } from '../../infra/scheduler/scheduler.ts';

/** Notes what `eraseHistory` needs to know, while the user's rows can still tell. */
export async function queueHistory(tx: Transaction, userId: string, otherIds: string[]): Promise<void> {
  let subjectIds = [userId];
  for (const feature of tx.context.features) {
    subjectIds = subjectIds.concat((await feature.subjectsOf?.(tx, userId)) ?? []);
  }
  await tx.query('insert into erasures values ($1, $2, $3)', [userId, otherIds, subjectIds]);
}

/**
 * The long part of a deletion, which grows with every nudge. Nobody can read or add to this history once the account
 * is gone, so it takes no user's lock and holds up nobody's nudges.
 */
export function eraseHistory({ db, features }: Context, userId: string): Promise<void> {
  return db.atomically(async (tx) => {
    const [erasure] = await tx.query<{ other_ids: string[]; subject_ids: string[] }>(
      'delete from erasures where user_id = $1 returning other_ids, subject_ids',
      [userId],
    );
    if (!erasure) return;
    let subjectIds = erasure.subject_ids;
    for (const feature of features) {
      subjectIds = subjectIds.concat((await feature.deleteHistory?.(tx, userId, erasure.other_ids)) ?? []);
    }
    // The others' rows stay, so that no log gets a gap.
    await tx.query(
      `update events set type = 'erased', subject_id = null
       where user_id = any($1) and subject_id in (select unnest($2::uuid[]))`,
      [erasure.other_ids, subjectIds],
    );
    await tx.query('delete from events where user_id = $1', [userId]);
  });
}

/** Finishes what a crash or a failure left. */
export function erasureJobs(context: Context): Job[] {
  async function run(): Promise<boolean> {
    const [left] = await context.db.query<{ user_id: string }>(
      'select user_id from erasures limit 1 for update skip locked',
    );
    if (left) await eraseHistory(context, left.user_id);
    return left !== undefined;
  }
  return [{ name: 'erasures', run, pollMs: MINUTE }];
}
