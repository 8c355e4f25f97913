import { hash, randomBytes, verify } from 'node:crypto';
import { fromTimestamp, PagerError, refreshProofText, timings, toTimestamp } from '@nudge/protocol';
import type { Handler } from '../../feature.ts';
import { assertLive } from '../../infra/auth/standing.ts';
import type { Queryable } from '../../infra/db/database.ts';
import { transact } from '../../infra/db/transaction.ts';
import { noteSeen } from '../../infra/realtime/presence.ts';
import { withContacts } from '../circle/index.ts';
import { announceDevices, revokeDevice } from './devices.ts';

const hashOf = (refreshToken: string): string => hash('sha256', refreshToken, 'base64url');

export function createRefreshToken(): { refreshToken: string; refreshHash: string } {
  const refreshToken = randomBytes(32).toString('base64url');
  return { refreshToken, refreshHash: hashOf(refreshToken) };
}

interface Holder {
  user_id: string;
  signing_key: string;
}

async function findHolder(db: Queryable, deviceId: string, refreshToken: string): Promise<Holder | undefined> {
  const [holder] = await db.query<Holder>(
    'select user_id, signing_key from devices where id = $1 and $2 = any(refresh_hashes)',
    [deviceId, hashOf(refreshToken)],
  );
  return holder;
}

function isSignedBy(signingKey: string, text: string, signature: string): boolean {
  const key = { key: { kty: 'OKP', crv: 'Ed25519', x: signingKey }, format: 'jwk' } as const;
  return verify(null, Buffer.from(text), key, Buffer.from(signature, 'base64url'));
}

export const refreshAccess: Handler<'refresh_token'> = async ({ context, input }) => {
  const { db, clock, tokens } = context;
  const { deviceId, refreshToken, signedAt, signature } = input;
  const holder = await findHolder(db, deviceId, refreshToken);
  if (!holder) {
    const deleted = await db.query('select from deleted_devices where id_hash = sha256(uuid_send($1))', [deviceId]);
    throw new PagerError(deleted.length > 0 ? 'device_revoked' : 'device_unknown');
  }
  if (!isSignedBy(holder.signing_key, refreshProofText(deviceId, refreshToken, signedAt), signature)) {
    throw new PagerError('unauthorized');
  }

  const viewer = { userId: holder.user_id, deviceId };
  await assertLive(db, viewer);
  const now = clock.now();
  if (Math.abs(now - fromTimestamp(signedAt)) > timings.refreshProofTolerance) {
    throw new PagerError('stale_proof', { serverTime: toTimestamp(now) });
  }
  await noteSeen(db, [deviceId], now);
  return tokens.access(viewer);
};

export const signOut: Handler<'sign_out'> = async ({ context, input: { deviceId, refreshToken } }) => {
  const userId = (await findHolder(context.db, deviceId, refreshToken))?.user_id;
  if (userId) {
    await transact(context, { lock: (db) => withContacts(db, [userId]) }, async (tx) => {
      if (await revokeDevice(tx, userId, deviceId, { tellIt: false })) await announceDevices(tx, userId);
    });
  }
  return {};
};
