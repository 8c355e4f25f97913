import { type DailyTime, forDevice, type PushPayload, type Sealed, type SyncEvent, timings } from '@nudge/protocol';
import type { Reading } from '../../feature.ts';
import type { Queryable } from '../../infra/db/database.ts';
import type { Transaction } from '../../infra/db/transaction.ts';
import { warningTime } from './deadlines.ts';

export interface Timer {
  userId: string;
  id: string;
  dueAt: string;
  daily: DailyTime | null;
  warnedAt: string | null;
  extendedAt: string | null;
  wakeAt: string;
  round: number;
  sealed: Sealed;
}

export function readTimers(db: Queryable, userIds: readonly string[]): Promise<Timer[]> {
  return db.query<Timer>(
    `select user_id as "userId", id, due_at as "dueAt", daily, warned_at as "warnedAt", wake_at as "wakeAt", round, sealed,
       extended_at as "extendedAt"
     from check_ins where user_id = any($1)`,
    [userIds],
  );
}

export async function readCheckInEvent({ db, viewer }: Reading): Promise<SyncEvent> {
  const [timer] = await readTimers(db, [viewer.userId]);
  if (!timer) return { type: 'check_in.changed', checkIn: null };
  const { id, dueAt, daily, warnedAt, round, sealed } = timer;
  const sealedFor = Object.keys(sealed.keys);
  return {
    type: 'check_in.changed',
    checkIn: { id, dueAt, daily, warnedAt, round, sealed: forDevice(sealed, viewer.deviceId), sealedFor },
  };
}

export function announce(tx: Transaction, userId: string): void {
  tx.emit(userId, 'check_in.changed', userId);
}

function pushOf(alert: 'urgent' | 'stop', { id, round, userId }: Timer, now: number): PushPayload {
  return { subject: 'check_in', id, alert, round, from: userId, to: userId, sentAt: now, deadline: now + timings.ring };
}

export async function warn(tx: Transaction, timers: readonly Timer[]): Promise<void> {
  if (timers.length === 0) return;
  await tx.query('update check_ins set warned_at = $2, round = round + 1, wake_at = due_at where user_id = any($1)', [
    timers.map((timer) => timer.userId),
    new Date(tx.now),
  ]);
  for (const timer of timers) {
    announce(tx, timer.userId);
    tx.push(pushOf('urgent', { ...timer, round: timer.round + 1 }, tx.now));
  }
}

/** Gives a timer a new deadline, or ends it with null. Either stops its warning. */
export async function moveDeadline(
  tx: Transaction,
  timer: Timer,
  dueAt: number | null,
  extendedAt?: number,
): Promise<void> {
  if (dueAt === null) await tx.query('delete from check_ins where user_id = $1', [timer.userId]);
  else {
    await tx.query(
      'update check_ins set due_at = $2, wake_at = $3, warned_at = null, extended_at = $4 where user_id = $1',
      [
        timer.userId,
        new Date(dueAt),
        new Date(warningTime(dueAt, tx.now)),
        extendedAt === undefined ? null : new Date(extendedAt),
      ],
    );
  }
  announce(tx, timer.userId);
  if (timer.warnedAt !== null) tx.push(pushOf('stop', timer, tx.now));
}
