import { DAY, PagerError } from '@nudge/protocol';
import type { Feature, Handler } from '../../feature.ts';
import { type Transaction, transact } from '../../infra/db/transaction.ts';
import type { RateLimit } from '../../infra/rate-limits.ts';

const reportLimit: RateLimit = { name: 'reports', most: 30, perMs: DAY, scales: true };

const reportUser: Handler<'report_user'> = ({ context, caller, input }) =>
  transact(context, { caller, lock: [input.userId] }, async (tx) => {
    const [reported] = await tx.query<{ pager_id: string }>(
      'select pager_id from connections join users on id = other_id where owner_id = $1 and other_id = $2',
      [caller.userId, input.userId],
    );
    if (!reported) throw new PagerError('not_found');
    const added = await tx.query(
      'insert into reports values ($1, $2, $3, $4, $5, $6) on conflict do nothing returning 1',
      [input.id, caller.userId, reported.pager_id, input.reason, input.note, new Date(tx.now)],
    );
    if (added.length > 0) await context.rateLimits.take(reportLimit, caller.userId, tx);
    return {};
  });

export const reports: Feature = {
  calls: { report_user: reportUser },
  async onUserDeleted(tx: Transaction, userId: string): Promise<void> {
    await tx.query(
      'update reports set reporter_id = null where reported_pager_id = (select pager_id from users where id = $1)',
      [userId],
    );
  },
};
