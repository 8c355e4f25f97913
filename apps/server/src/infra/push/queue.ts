import { type PushPayload, type PushSubject, timings, toTimestamp } from '@nudge/protocol';
import type { Queryable } from '../db/database.ts';

/** The job that sends what is queued here. It is woken after each commit that queued something. */
export const PUSH_JOB = 'pushes';

export interface PushOrder {
  payload: PushPayload;
  /** Only this device. */
  deviceId?: string;
  exceptDeviceId?: string;
  /** At once unless given. */
  dueAt?: number;
}

/** A push that notifies once and does not ring. */
export function noticePush(
  subject: PushSubject,
  about: Pick<PushPayload, 'id' | 'from' | 'to'>,
  now: number,
): PushPayload {
  return { subject, ...about, alert: 'normal', round: 0, sentAt: now, deadline: now + timings.ring };
}

/** Writes one row for each device that has a push address, and returns how many. */
export async function enqueuePushes(db: Queryable, orders: PushOrder[], now: number): Promise<number> {
  if (orders.length === 0) return 0;
  const rows = orders.map((order) => ({ ...order, dueAt: toTimestamp(order.dueAt ?? now) }));
  const [row] = await db.query<{ queued: number }>('select enqueue_pushes($1) as queued', [JSON.stringify(rows)]);
  return row?.queued ?? 0;
}

/** A device has the SOS, so it is not pushed there again for want of a receipt. */
export async function confirmPushes(db: Queryable, deviceId: string, sosId: string): Promise<void> {
  await db.query(
    `update pushes set is_confirmed = true where device_id = $1 and payload ->> 'id' = $2 and not is_confirmed`,
    [deviceId, sosId],
  );
}
