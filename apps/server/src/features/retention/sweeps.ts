import { DAY, firstIdAt, timings } from '@nudge/protocol';
import type { Context } from '../../context.ts';
import { transact } from '../../infra/db/transaction.ts';
import { forgetDeadNodes } from '../../infra/realtime/presence.ts';
import { withdrawRequest } from '../circle/index.ts';

export const kept = {
  events: 30 * DAY,
  eventsPerUser: 200_000,
  closedContent: 30 * DAY,
  content: 365 * DAY,
  /** A day past the age at which its id is refused, so that nodes whose clocks differ leave no gap. */
  nudge: timings.nudgeIdLifetime + DAY,
  /** Longer than anything that it signed. */
  retiredDevice: 400 * DAY,
  request: 90 * DAY,
  report: 730 * DAY,
};

/** A few pages of a table on disk, as the first row address in them and the first after them. */
export type Stretch = [from: string, to: string];

export interface Sweep {
  table: string;
  run(context: Context, stretch: Stretch, ago: (ms: number) => Date): Promise<unknown>;
}

const IN_STRETCH = 'ctid >= $1::tid and ctid < $2::tid';

/** Rows that a call holds are left for tomorrow: a sweep never waits. */
const unheld = (table: string, condition: string): string =>
  `ctid = any(array(select ctid from ${table} t where ${IN_STRETCH} and (${condition}) for update skip locked))`;

const deleting = (table: string, condition: string, keptMs: number): Sweep => ({
  table,
  run: ({ db }, stretch, ago) =>
    db.query(`delete from ${table} where ${unheld(table, condition)}`, [...stretch, ago(keptMs)]),
});

/** The users are locked only while their marks move. A cursor below the mark gets a snapshot. */
const trimEvents: Sweep['run'] = async ({ db }, stretch, ago) => {
  await db.query(
    `with old as materialized (
       select user_id, max(seq) filter (where created_at <= $3) as seq from events where ${IN_STRETCH} group by user_id
     ), marks as materialized (
       select user_id, greatest(old.seq, head - $4) as mark from old join user_states s using (user_id)
       where greatest(old.seq, head - $4) > trimmed for no key update of s skip locked
     )
     update user_states s set trimmed = mark from marks where s.user_id = marks.user_id`,
    [...stretch, ago(kept.events), kept.eventsPerUser],
  );
  const isTrimmed = 'seq <= (select trimmed from user_states s where s.user_id = t.user_id)';
  await db.query(`delete from events where ${unheld('events', isTrimmed)}`, stretch);
};

const thinNudges: Sweep['run'] = async ({ db }, stretch, ago) => {
  const isStale = 'envelope is not null and (coalesce(ack_at, cancelled_at) <= $3 or created_at <= $4)';
  // The triggers pass over a text, to which a sender may still have attached an upload.
  await db.query(
    `with emptied as (update nudges set envelope = null, keys = null where ${unheld('nudges', isStale)} returning id)
     delete from media where nudge_id = any(array(select id from emptied))`,
    [...stretch, ago(kept.closedContent), ago(kept.content)],
  );
  // Only an id that tells its age can be refused without its row.
  const isForgettable = `envelope is null and created_at <= $3 and id < $4 and substr(id::text, 15, 1) = '7'`;
  await db.query(`delete from nudges where ${unheld('nudges', isForgettable)}`, [
    ...stretch,
    ago(kept.nudge),
    firstIdAt(ago(kept.nudge).getTime()),
  ]);
};

/** A check-in timer or an SOS may carry a message that a retired device signed. */
const forgetDevices: Sweep['run'] = ({ db }, stretch, ago) => {
  const isUnneeded = `revoked_at <= $3 and not exists (select from check_ins c where c.user_id = t.user_id)
    and not exists (select from sos_events where sender_id = t.user_id and state = 'active')`;
  return db.query(
    `with gone as (delete from devices where ${unheld('devices', isUnneeded)} returning id)
     insert into deleted_devices select sha256(uuid_send(id)) from gone on conflict do nothing`,
    [...stretch, ago(kept.retiredDevice)],
  );
};

/** A request to someone who blocked the asker lapses like any other, so the lapse gives nothing away. */
const lapseRequests: Sweep['run'] = async (context, stretch, ago) => {
  const isStale = `state in ('outgoing', 'declined') and changed_at <= $3`;
  const stale = await context.db.query<{ owner_id: string; other_id: string }>(
    `select owner_id, other_id from connections where ${IN_STRETCH} and ${isStale}`,
    [...stretch, ago(kept.request)],
  );
  for (const { owner_id: askerId, other_id: otherId } of stale) {
    await transact(context, { lock: [askerId, otherId] }, async (tx) => {
      const still = await tx.query(`select from connections where owner_id = $1 and other_id = $2 and ${isStale}`, [
        askerId,
        otherId,
        ago(kept.request),
      ]);
      if (still.length > 0) await withdrawRequest(tx, askerId, otherId);
    });
  }
};

export const sweeps: Sweep[] = [
  { table: 'events', run: trimEvents },
  { table: 'nudges', run: thinNudges },
  { table: 'devices', run: forgetDevices },
  { table: 'connections', run: lapseRequests },
  { table: 'presence', run: async ({ db }, [from]) => from === '(0,0)' && forgetDeadNodes(db) },
  deleting('rate_limits', 'resets_at <= $3', 0),
  deleting('sign_in_codes', 'expires_at <= $3', 0),
  deleting('reports', 'created_at <= $3', kept.report),
  deleting(
    'check_in_ids',
    'set_at < $3 and not exists (select from check_ins c where c.user_id = t.user_id and c.id = t.id)',
    timings.checkInLongest,
  ),
];
