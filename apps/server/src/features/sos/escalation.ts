import { type Escalation, fromTimestamp, planSos, type SosMember, type SosPlan, toTimestamp } from '@nudge/protocol';
import type { Transaction } from '../../infra/db/transaction.ts';
import { type Round, sosPush } from './pushes.ts';

interface ActiveSos extends Omit<Escalation, 'since'> {
  id: string;
  senderId: string;
  since: string;
  withdrawnBy: string | null;
  members: SosMember[];
}

type Planned = ActiveSos & { plan: SosPlan };

/** A suspended sender rings nobody. */
function readActive(tx: Transaction, sosIds: readonly string[]): Promise<ActiveSos[]> {
  return tx.query<ActiveSos>(
    `select id, sender_id as "senderId", escalated_at as since, circle_open as "circleOpen", repeats,
       withdrawn_by as "withdrawnBy",
       (select coalesce(json_agg(json_build_object(
          'userId', m.user_id, 'tier', tier, 'rung', rung, 'responding', responded_at is not null)), '[]')
        from sos_members m where m.sos_id = s.id and not sender.suspended) as members
     from sos_events s join user_states sender on sender.user_id = s.sender_id
     where id = any($1) and state = 'active'`,
    [sosIds],
  );
}

/** Saves the plans, and returns the round that each rung recipient has reached. */
function save(tx: Transaction, planned: Planned[]): Promise<Round[]> {
  const schedules = planned.map(({ id, plan: { escalation, nextAlertAt } }) => ({
    id,
    circle_open: escalation.circleOpen,
    repeats: escalation.repeats,
    next_alert_at: nextAlertAt === null ? null : toTimestamp(nextAlertAt),
  }));
  const rung = planned.flatMap(({ id, members, plan }) => {
    const ring = new Set(plan.ring);
    return members.filter(({ userId }) => ring.has(userId)).map(({ userId, tier }) => ({ id, userId, tier }));
  });
  return tx.query<Round>(
    `with scheduled as (
       update sos_events s
       set circle_open = p.circle_open, repeats = p.repeats, next_alert_at = p.next_alert_at, withdrawn_by = null
       from json_to_recordset($1) as p (id uuid, circle_open boolean, repeats int, next_alert_at timestamptz)
       where s.id = p.id and s.id = any($4)
     )
     insert into sos_recipients as r (sos_id, user_id, tier, rung, round, rung_at, alerted_at)
     select id, "userId", tier, true, 1, $3, $3 from json_to_recordset($2) as p (id uuid, "userId" uuid, tier text)
     on conflict (sos_id, user_id) do update set shared = true, tier = excluded.tier, rung = true,
       round = r.round + 1, rung_at = $3, alerted_at = coalesce(r.alerted_at, $3)
     returning sos_id as "sosId", user_id as "userId", round,
       (select sender_id from sos_events where id = sos_id) as "senderId"`,
    [JSON.stringify(schedules), JSON.stringify(rung), new Date(tx.now), planned.map(({ id }) => id)],
  );
}

/** Tells everyone who can see these SOSes that they changed. */
export async function announceToRecipients(tx: Transaction, sosIds: readonly string[]): Promise<void> {
  if (sosIds.length === 0) return;
  const rows = await tx.query<{ sos_id: string; user_id: string }>(
    'select sos_id, user_id from sos_recipients where sos_id = any($1) and shared',
    [sosIds],
  );
  for (const row of rows) tx.emit(row.user_id, 'sos.changed', row.sos_id);
}

/** Rings whoever is due in these SOSes and sets their next alert. The senders and their circles must be locked. */
export async function escalate(tx: Transaction, sosIds: readonly string[]): Promise<void> {
  const planned = (await readActive(tx, sosIds)).map((sos) => {
    const escalation = { since: fromTimestamp(sos.since), circleOpen: sos.circleOpen, repeats: sos.repeats };
    return { ...sos, plan: planSos(escalation, sos.members, tx.now, sos.withdrawnBy ?? undefined) };
  });
  if (planned.length === 0) return;
  for (const round of await save(tx, planned)) {
    tx.emit(round.userId, 'sos.changed', round.sosId);
    tx.push(sosPush('sos', round, tx.now));
  }
  for (const { id, senderId } of planned) tx.emit(senderId, 'sos.changed', id);
  await announceToRecipients(
    tx,
    planned.filter((sos) => sos.withdrawnBy !== null).map(({ id }) => id),
  );
}
