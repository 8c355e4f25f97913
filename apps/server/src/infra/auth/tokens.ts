import { PagerError, SECOND, timings, toTimestamp } from '@nudge/protocol';
import { jwtVerify, SignJWT } from 'jose';
import { LruMap } from 'toad-cache';
import * as z from 'zod';
import type { Caller, Viewer } from '../../feature.ts';
import type { Clock } from '../clock.ts';

export interface Tokens {
  access(device: Viewer): Promise<{ accessToken: string; expiresAt: string; now: string }>;
  /** For native code, which cannot refresh: it lasts as long as its device, and can only send receipts. */
  receipts(device: Viewer): Promise<string>;
  /** Says whose token it is. Whether that device is still signed in is the database's to say. */
  verify(token: string): Promise<Caller>;
}

const claims = z.object({
  sub: z.string(),
  device: z.string(),
  scope: z.enum(['device', 'receipts']),
  exp: z.number().optional(),
});

const CACHED_TOKENS = 20_000;

export async function createTokens(secret: string, clock: Clock): Promise<Tokens> {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key = await crypto.subtle.importKey('raw', Buffer.from(secret), algorithm, false, ['sign', 'verify']);
  const verified = new LruMap<{ caller: Caller; expiresAt: number }>(CACHED_TOKENS);

  const unsigned = ({ userId, deviceId }: Viewer, scope: Caller['scope']): SignJWT =>
    new SignJWT({ device: deviceId, scope }).setProtectedHeader({ alg: 'HS256' }).setSubject(userId);

  async function read(token: string): Promise<{ caller: Caller; expiresAt: number }> {
    try {
      const { payload } = await jwtVerify(token, key, { algorithms: ['HS256'], currentDate: new Date(clock.now()) });
      const { sub, device, scope, exp = Number.POSITIVE_INFINITY } = claims.parse(payload);
      const entry = { caller: { userId: sub, deviceId: device, scope }, expiresAt: exp * SECOND };
      verified.set(token, entry);
      return entry;
    } catch {
      throw new PagerError('unauthorized');
    }
  }

  return {
    async access(device: Viewer): ReturnType<Tokens['access']> {
      const now = clock.now();
      const expiry = Math.floor((now + timings.accessTokenLifetime) / SECOND);
      const accessToken = await unsigned(device, 'device').setExpirationTime(expiry).sign(key);
      return { accessToken, expiresAt: toTimestamp(expiry * SECOND), now: toTimestamp(now) };
    },
    receipts: (device) => unsigned(device, 'receipts').sign(key),
    async verify(token: string): Promise<Caller> {
      const { caller, expiresAt } = verified.get(token) ?? (await read(token));
      if (clock.now() >= expiresAt) throw new PagerError('unauthorized');
      return caller;
    },
  };
}
