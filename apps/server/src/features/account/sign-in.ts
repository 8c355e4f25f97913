import { randomBytes, randomUUID } from 'node:crypto';
import {
  limits,
  type NewDevice,
  PAGER_ID_LENGTH,
  PagerError,
  pagerIdFromBytes,
  type SignInStep,
} from '@nudge/protocol';
import type { Config } from '../../config.ts';
import type { Context } from '../../context.ts';
import { type Queryable, sqlStateOf } from '../../infra/db/database.ts';
import { type Transaction, transact } from '../../infra/db/transaction.ts';
import { noticePush } from '../../infra/push/queue.ts';
import { contactIds } from '../circle/index.ts';
import { announceDevices, listDevices, revokeDevice } from './devices.ts';
import { createRefreshToken } from './refresh.ts';

/** Someone who has proved who they are, and the device that they are on. */
export interface SignIn {
  /** Verified. It finds the account, or becomes the new one's address. */
  email: string | null;
  /** The account, where another identity than the address has already found it. */
  userId?: string;
  device: NewDevice;
  displayName?: string;
  replaceDeviceId?: string;
}

const UNIQUE_VIOLATION = '23505';

function maySignUp({ signUpList }: Config, email: string | null): boolean {
  if (!signUpList) return true;
  return signUpList.some((entry) => (entry.startsWith('@') ? email?.endsWith(entry) : email === entry));
}

async function createUser(tx: Transaction, email: string | null, displayName: string): Promise<string> {
  const userId = randomUUID();
  await tx.query(
    `with pager as (insert into pager_ids values ($2)),
       state as (insert into user_states values ($1))
     insert into users (id, pager_id, email, display_name, created_at) values ($1, $2, $3, $4, $5)`,
    [userId, pagerIdFromBytes(randomBytes(PAGER_ID_LENGTH)), email, displayName, new Date(tx.now)],
  );
  return userId;
}

/** Whether the account has this device. An id that is someone else's, has other keys or was revoked is refused. */
async function hasDevice(db: Queryable, userId: string | undefined, device: NewDevice): Promise<boolean> {
  const [known] = await db.query<{ is_same: boolean | null }>(
    `select user_id = $2 and signing_key = $3 and sealing_key = $4 and revoked_at is null as is_same
     from devices where id = $1
     union all select false from deleted_devices where id_hash = sha256(uuid_send($1))`,
    [device.id, userId, device.signingKey, device.sealingKey],
  );
  if (known && !known.is_same) throw new PagerError('conflict', { field: 'device.id' });
  return known !== undefined;
}

async function saveDevice(tx: Transaction, userId: string, device: NewDevice, refreshHash: string): Promise<void> {
  const saved = await tx.query(
    `insert into devices as d (id, user_id, name, platform, signing_key, sealing_key, refresh_hashes, created_at, last_seen_at)
     values ($1, $2, $3, $4, $5, $6, array[$7], $8, $8)
     on conflict (id) do update
       set name = $3, refresh_hashes = (excluded.refresh_hashes || d.refresh_hashes)[1:4], last_seen_at = $8
       where d.user_id = $2
     returning 1`,
    [
      device.id,
      userId,
      device.name,
      device.platform,
      device.signingKey,
      device.sealingKey,
      refreshHash,
      new Date(tx.now),
    ],
  );
  if (saved.length === 0) throw new PagerError('conflict', { field: 'device.id' });
}

async function admit(tx: Transaction, signIn: SignIn, knownUserId: string | undefined): Promise<SignInStep> {
  const { context } = tx;
  const { device, email, displayName, replaceDeviceId } = signIn;
  const isKnownDevice = await hasDevice(tx, knownUserId, device);

  let userId = knownUserId;
  if (userId === undefined) {
    if (!maySignUp(context.config, email)) throw new PagerError('sign_up_closed');
    if (displayName === undefined) return { step: 'name' };
    userId = await createUser(tx, email, displayName);
  } else if (!isKnownDevice) {
    const devices = await listDevices(tx, userId, tx.now);
    if (devices.length >= limits.devicesPerUser) {
      const replaced = devices.find(({ id }) => id === replaceDeviceId);
      if (!replaced) return { step: 'choose_device', devices };
      await revokeDevice(tx, userId, replaced.id, { tellIt: true });
    }
  }

  const { refreshToken, refreshHash } = createRefreshToken();
  await saveDevice(tx, userId, device, refreshHash);
  if (!isKnownDevice) {
    await announceDevices(tx, userId);
    tx.push(noticePush('device', { id: device.id, from: userId, to: userId }, tx.now));
  }
  const viewer = { userId, deviceId: device.id };
  const receiptToken = await context.tokens.receipts(viewer);
  return { step: 'done', userId, ...(await context.tokens.access(viewer)), refreshToken, receiptToken };
}

/**
 * The steps that every way of signing in shares: the name of a new account, room for the device, and its tokens.
 * `onDone` uses up the proof, in the same transaction; throwing from it undoes the sign-in.
 */
export async function finishSignIn(
  context: Context,
  signIn: SignIn,
  onDone?: (tx: Transaction, userId: string) => Promise<void>,
): Promise<SignInStep> {
  let user: { id: string; suspended: boolean } | undefined;
  async function findUser(db: Queryable): Promise<string[]> {
    [user] = await db.query<{ id: string; suspended: boolean }>(
      `select id, suspended from users join user_states on user_id = id
       where id = coalesce($1, (select id from users where email = $2))`,
      [signIn.userId, signIn.email],
    );
    return user ? [user.id, ...(await contactIds(db, user.id))] : [];
  }

  const attempt = (): Promise<SignInStep> =>
    transact(context, { lock: findUser }, async (tx) => {
      if (user?.suspended) throw new PagerError('suspended');
      const step = await admit(tx, signIn, user?.id);
      if (step.step === 'done') await onDone?.(tx, step.userId);
      return step;
    });
  // Another device made the account at the same moment, or the pager ID that was drawn is taken.
  return attempt().catch((error) => (sqlStateOf(error) === UNIQUE_VIOLATION ? attempt() : Promise.reject(error)));
}
