import { randomInt } from 'node:crypto';
import { DAY, HOUR, limits, PagerError, timings } from '@nudge/protocol';
import type { Handler } from '../../feature.ts';
import type { RateLimit } from '../../infra/rate-limits.ts';
import { finishSignIn } from './sign-in.ts';

export const codeLimits = {
  perClient: { name: 'codes per client', most: 60, perMs: HOUR, scales: true },
  perAddress: { name: 'codes per address', most: 15, perMs: HOUR },
  perAddressDaily: { name: 'codes per address and day', most: 40, perMs: DAY },
  triesPerClient: { name: 'tries per client', most: 200, perMs: HOUR, scales: true },
} satisfies Record<string, RateLimit>;

/** Earlier codes keep working, so a slow mail, or a stranger asking for your code, locks nobody out. */
export const requestCode: Handler<'requestCode'> = async ({ context, input: { email }, client }) => {
  const { db, clock, hash, mailer, rateLimits, log } = context;
  await rateLimits.take(codeLimits.perClient, client);
  await rateLimits.take(codeLimits.perAddress, email);
  await rateLimits.take(codeLimits.perAddressDaily, email);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await db.query(
    `insert into sign_in_codes (email_hash, code_hash, expires_at) values ($1, $2, $3)
     on conflict (email_hash, code_hash) do update set expires_at = $3, wrong_tries = 0, used_by = null`,
    [hash(email), hash(`${email} ${code}`), new Date(clock.now() + timings.codeLifetime)],
  );
  await mailer.sendCode(email, code).catch((error) => {
    log.error('mail failed', { error });
    throw new PagerError('mail_failed');
  });
  return { delivery: mailer.delivery };
};

export const verifyCode: Handler<'verifyCode'> = async ({ context, input, client }) => {
  const { db, clock, hash, rateLimits } = context;
  await rateLimits.take(codeLimits.triesPerClient, client);

  const key = [hash(input.email), hash(`${input.email} ${input.code}`)];
  // One statement counts the try against every live code, so tries made at once get no more than their share.
  const live = await db.query<{ matches: boolean; is_usable: boolean }>(
    `update sign_in_codes set wrong_tries = wrong_tries + (code_hash <> $2)::int
     where email_hash = $1 and expires_at > $3 and wrong_tries < $4
     returning code_hash = $2 as matches, coalesce(used_by = $5, true) as is_usable`,
    [...key, new Date(clock.now()), limits.codeTries, input.device.id],
  );
  const match = live.find((code) => code.matches);
  if (!match?.is_usable) {
    throw new PagerError(!match && live.some((code) => code.is_usable) ? 'wrong_code' : 'code_expired');
  }

  return finishSignIn(context, input, async (tx) => {
    const used = await tx.query(
      `update sign_in_codes set used_by = $3
       where email_hash = $1 and code_hash = $2 and coalesce(used_by = $3, true) returning 1`,
      [...key, input.device.id],
    );
    if (used.length === 0) throw new PagerError('code_expired');
  });
};
