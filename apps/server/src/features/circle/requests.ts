import { fromOptionalTimestamp, HOUR, limits, PagerError, timings } from '@nudge/protocol';
import type { Handler } from '../../feature.ts';
import { type Transaction, transact } from '../../infra/db/transaction.ts';
import { noticePush } from '../../infra/push/queue.ts';
import type { RateLimit } from '../../infra/rate-limits.ts';
import { contactIds, moveSide, readSide } from './store.ts';
import { readConnections } from './views.ts';

export const lookUpLimit: RateLimit = { name: 'look-ups', most: 60, perMs: HOUR, scales: true };

async function assertRoom(tx: Transaction, userId: string): Promise<void> {
  if ((await contactIds(tx, userId)).length >= limits.contactsPerUser) throw new PagerError('circle_full');
}

async function assertRoomToAsk(tx: Transaction, userId: string, otherId: string): Promise<void> {
  const [waiting = { sent: 0, received: 0 }] = await tx.query<{ sent: number; received: number }>(
    `select (select count(*) from connections where owner_id = $1 and state = 'outgoing') as sent,
       (select count(*) from connections where owner_id = $2 and state = 'incoming') as received`,
    [userId, otherId],
  );
  if (waiting.sent >= limits.requestsSent) throw new PagerError('too_many_requests');
  if (waiting.received >= limits.requestsReceived) {
    const message = 'They have too many requests waiting. Ask them to add you instead.';
    throw new PagerError('too_many_requests', { message });
  }
}

async function connect(tx: Transaction, accepterId: string, requesterId: string): Promise<void> {
  await assertRoom(tx, accepterId);
  await assertRoom(tx, requesterId);
  await moveSide(tx, accepterId, requesterId, 'accepted');
  await moveSide(tx, requesterId, accepterId, 'accepted');
  tx.push(noticePush('accepted', { id: accepterId, from: accepterId, to: requesterId }, tx.now));
  for (const feature of tx.context.features) await feature.onConnected?.(tx, accepterId, requesterId);
}

async function ask(tx: Transaction, userId: string, otherId: string): Promise<void> {
  const mine = await readSide(tx, userId, otherId);
  const theirs = await readSide(tx, otherId, userId);
  if (mine?.state === 'blocked') throw new PagerError('you_blocked');
  if (mine?.state === 'accepted') throw new PagerError('already_connected');
  if (theirs?.state === 'outgoing') return connect(tx, userId, otherId);

  const retryAfterMs = (fromOptionalTimestamp(mine?.retry_at ?? null) ?? 0) - tx.now;
  if (retryAfterMs > 0) throw new PagerError('declined_recently', { retryAfterMs });
  if (mine?.state !== 'outgoing') {
    await assertRoom(tx, userId);
    await assertRoomToAsk(tx, userId, otherId);
    await moveSide(tx, userId, otherId, 'outgoing');
  }
  // Someone who blocked the asker hears nothing, and the request looks pending.
  if (theirs?.state === 'blocked' || theirs?.state === 'incoming') return;
  await moveSide(tx, otherId, userId, 'incoming');
  tx.push(noticePush('request', { id: userId, from: userId, to: otherId }, tx.now));
}

export const sendRequest: Handler<'send_request'> = async ({ context, caller, input }) => {
  await context.rateLimits.take(lookUpLimit, caller.userId);
  const [other] = await context.db.query<{ id: string }>('select id from users where pager_id = $1', [input.pagerId]);
  if (!other) throw new PagerError('id_not_found');
  if (other.id === caller.userId) throw new PagerError('own_id');

  return transact(context, { caller, lock: [other.id] }, async (tx) => {
    await ask(tx, caller.userId, other.id);
    const [connection] = await readConnections(tx, caller.userId, [other.id]);
    if (!connection) throw new PagerError('id_not_found');
    return { connection };
  });
};

export const respondRequest: Handler<'respond_request'> = ({ context, caller, input: { userId: otherId, accept } }) =>
  transact(context, { caller, lock: [otherId] }, async (tx) => {
    const state = (await readSide(tx, caller.userId, otherId))?.state;
    if (state === (accept ? 'accepted' : 'removed')) return {};
    if (state !== 'incoming') throw new PagerError('not_found', { message: 'That request was withdrawn.' });
    if (accept) {
      await connect(tx, caller.userId, otherId);
    } else {
      await moveSide(tx, caller.userId, otherId, 'removed');
      await moveSide(tx, otherId, caller.userId, 'declined', { retryAt: new Date(tx.now + timings.waitAfterDecline) });
    }
    return {};
  });

/** It also clears a declined request from the list. The wait stays. */
export async function withdrawRequest(tx: Transaction, askerId: string, otherId: string): Promise<void> {
  const state = (await readSide(tx, askerId, otherId))?.state;
  if (state !== 'outgoing' && state !== 'declined') return;
  await moveSide(tx, askerId, otherId, 'removed');
  if ((await readSide(tx, otherId, askerId))?.state === 'incoming') await moveSide(tx, otherId, askerId, 'removed');
}

export const cancelRequest: Handler<'cancel_request'> = ({ context, caller, input: { userId: otherId } }) =>
  transact(context, { caller, lock: [otherId] }, async (tx) => {
    await withdrawRequest(tx, caller.userId, otherId);
    return {};
  });
