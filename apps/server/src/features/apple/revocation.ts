import { DAY, HOUR, MINUTE, parseInput, SECOND } from '@nudge/protocol';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { Context } from '../../context.ts';
import { type Transaction, transact } from '../../infra/db/transaction.ts';
import { parseReply } from '../../infra/outbound.ts';
import type { Job } from '../../infra/scheduler/scheduler.ts';
import { announceDevices, revokeDevice } from '../account/index.ts';
import { withContacts } from '../circle/index.ts';
import { appleService } from './apple-service.ts';

const REVOCATIONS = 'apple-revocations';
const RETRY_AFTER = 15 * MINUTE;
const GIVE_UP_AFTER = 7 * DAY;
const ENDINGS = ['consent-revoked', 'account-delete', 'account-deleted'];

const appleEvent = z.object({ type: z.string(), sub: z.string() });
/** Apple sends the event as JSON text, and its examples show an object. */
const notice = z.object({
  iat: z.number(),
  events: z.union([appleEvent, z.string().transform((json) => parseReply(appleEvent, json))]),
});

export async function queueRevocations(tx: Transaction, userId: string): Promise<void> {
  await tx.query(
    `insert into apple_revocations (refresh_token, created_at, due_at)
     select refresh_token, $2, $2 from apple_identities where user_id = $1 and refresh_token is not null`,
    [userId, new Date(tx.now)],
  );
  tx.afterCommit(() => tx.context.scheduler.wake(REVOCATIONS));
}

async function revokeNext(context: Context): Promise<boolean> {
  const { db, clock, log } = context;
  const [due] = await db.query<{ id: number; refresh_token: string }>(
    `update apple_revocations set due_at = $2
     where id = (select id from apple_revocations where due_at <= $1 limit 1 for update skip locked)
     returning id, refresh_token`,
    [new Date(clock.now()), new Date(clock.now() + RETRY_AFTER)],
  );
  if (!due) return false;
  const isRevoked = await appleService(context)
    .revoke(due.refresh_token)
    .catch(() => false);
  if (isRevoked) await db.query('delete from apple_revocations where id = $1', [due.id]);
  else log.warn('Apple did not revoke a sign-in');
  return true;
}

async function forgetOld({ db, clock }: Context): Promise<boolean> {
  await db.query(
    'with nonces as (delete from apple_nonces where expires_at <= $1) delete from apple_revocations where created_at < $2',
    [new Date(clock.now()), new Date(clock.now() - GIVE_UP_AFTER)],
  );
  return false;
}

export const appleJobs = (context: Context): Job[] =>
  context.config.appleSignInKey
    ? [
        { name: REVOCATIONS, run: () => revokeNext(context), pollMs: MINUTE },
        { name: 'apple-sweep', run: () => forgetOld(context), pollMs: HOUR },
      ]
    : [];

/** Signs out the devices that came in through Apple. The account stays, and so do devices that used a mailed code. */
async function withdraw(context: Context, sub: string, noticedAt: number): Promise<void> {
  const [identity] = await context.db.query<{ user_id: string }>(
    'select user_id from apple_identities where sub = $1',
    [sub],
  );
  if (!identity) return;
  const userId = identity.user_id;
  await transact(context, { lock: (db) => withContacts(db, [userId]) }, async (tx) => {
    // A notice that is late, or sent again, says nothing about a sign-in that came after it.
    const devices = await tx.query<{ device_id: string }>(
      `with withdrawn as (
         update apple_identities set refresh_token = null where sub = $1 and signed_in_at < $2 returning sub
       ) delete from apple_devices where sub in (select sub from withdrawn) returning device_id`,
      [sub, new Date(noticedAt)],
    );
    for (const { device_id } of devices) await revokeDevice(tx, userId, device_id, { tellIt: true });
    if (devices.length > 0) await announceDevices(tx, userId);
  });
}

export function appleRoutes(app: FastifyInstance, context: Context): void {
  app.post('/v1/apple/notices', async (request) => {
    const { payload } = parseInput(z.object({ payload: z.string().max(8192) }), request.body);
    const { iat, events: event } = await appleService(context).verify(payload, notice);
    if (event && ENDINGS.includes(event.type)) await withdraw(context, event.sub, (iat + 1) * SECOND);
    return {};
  });
}
