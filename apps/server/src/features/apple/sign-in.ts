import { randomBytes } from 'node:crypto';
import { HOUR, MINUTE, PagerError, typedEmail } from '@nudge/protocol';
import * as z from 'zod';
import type { Handler } from '../../feature.ts';
import { finishSignIn } from '../account/index.ts';
import { appleService } from './apple-service.ts';

const NONCE_LIFETIME = 15 * MINUTE;
const NONCES = { name: 'apple-nonces', most: 60, perMs: HOUR, scales: true };
const SIGN_INS = { name: 'apple-sign-ins', most: 120, perMs: HOUR, scales: true };

const identity = z.object({
  sub: z.string().min(1),
  exp: z.number(),
  nonce: z.string(),
  email: z.string().optional(),
  /** Apple sends a boolean or the same as text. */
  email_verified: z.unknown().optional(),
});

export const createNonce: Handler<'apple_nonce'> = async ({ context, client }) => {
  appleService(context);
  await context.rateLimits.take(NONCES, client);
  const nonce = randomBytes(24).toString('base64url');
  await context.db.query('insert into apple_nonces (nonce_hash, expires_at) values ($1, $2)', [
    context.hash(nonce),
    new Date(context.clock.now() + NONCE_LIFETIME),
  ]);
  return { nonce };
};

export const verifyApple: Handler<'verify_apple'> = async ({ context, client, input }) => {
  const { db, clock, hash } = context;
  const { identityToken, authorizationCode, ...answers } = input;
  const apple = appleService(context);
  await context.rateLimits.take(SIGN_INS, client);
  const { sub, nonce, ...claims } = await apple.verify(identityToken, identity);

  const [attempt] = await db.query<{ refresh_token: string | null }>(
    `update apple_nonces set device_hash = $2
     where nonce_hash = $1 and expires_at > $3 and coalesce(device_hash, $2) = $2 returning refresh_token`,
    [hash(nonce), hash(input.device.id + input.device.signingKey), new Date(clock.now())],
  );
  if (!attempt) throw new PagerError('apple_refused');
  const refreshToken = attempt.refresh_token ?? (await apple.exchange(authorizationCode, sub));
  await db.query('update apple_nonces set refresh_token = $2 where nonce_hash = $1', [hash(nonce), refreshToken]);

  const [known] = await db.query<{ user_id: string }>('select user_id from apple_identities where sub = $1', [sub]);
  const email = String(claims.email_verified) === 'true' ? (typedEmail.safeParse(claims.email).data ?? null) : null;
  return finishSignIn(context, { ...answers, email, userId: known?.user_id }, async (tx, userId) => {
    const linked = await tx.query(
      `insert into apple_identities as i values ($1, $2, $3, $4)
       on conflict (sub) do update set refresh_token = $3, signed_in_at = $4 where i.user_id = $2 returning 1`,
      [sub, userId, refreshToken, new Date(tx.now)],
    );
    // Another first sign-in of the same person was quicker. The next try finds its account.
    if (linked.length === 0) throw new PagerError('unavailable');
    await tx.query('insert into apple_devices values ($1, $2) on conflict do nothing', [input.device.id, sub]);
    await tx.query('update apple_nonces set user_id = $2 where nonce_hash = $1', [hash(nonce), userId]);
  });
};
