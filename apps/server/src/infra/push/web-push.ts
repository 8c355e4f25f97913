import { createPrivateKey, generateKeyPairSync } from 'node:crypto';
import { HOUR, PagerError, type PushPayload, SECOND } from '@nudge/protocol';
import { SignJWT } from 'jose';
import { Lru } from 'toad-cache';
import * as z from 'zod';
import type { Config } from '../../config.ts';
import type { Clock } from '../clock.ts';
import type { Queryable } from '../db/database.ts';
import { sharedSecret } from '../db/secrets.ts';
import { isTransient, parseReply, post, type Reply } from '../outbound.ts';
import { type Renewing, renewing } from '../renewing.ts';
import type { Answer, TargetAt } from './gateway.ts';
import { readRetryAfter, secondsToLive } from './policy.ts';
import { isAllowedEndpoint } from './web-push-hosts.ts';

type Subscription = TargetAt<'webpush'>['address'];

const TOKEN_LIFETIME = 12 * HOUR;
const refusal = z.object({ reason: z.string().regex(/^\w{1,60}$/) });

export interface WebPush {
  /** What a browser subscribes with. */
  publicKey: string;
  register(subscription: Subscription): Promise<void>;
  send(payload: PushPayload, target: TargetAt<'webpush'>): Promise<Answer>;
}

const makeKey = (): string =>
  generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();

async function encrypt({ p256dh, auth }: Subscription, plaintext: string): Promise<Uint8Array<ArrayBuffer>> {
  const library = await import('web-push');
  return new Uint8Array(library.encrypt(p256dh, auth, plaintext, 'aes128gcm').cipherText);
}

function judge({ status, headers, text }: Reply, now: number): Answer {
  if (status < 300) return { outcome: 'accepted' };
  const code = parseReply(refusal, text)?.reason;
  // The mismatch is a subscription that was made for another server's key.
  if (status === 404 || status === 410 || code === 'VapidPkHashMismatch') return { status, code, outcome: 'gone' };
  if (isTransient(status)) {
    return { status, code, outcome: { retryAfterMs: readRetryAfter(headers.get('retry-after'), now) ?? 0 } };
  }
  const advice = status === 401 || status === 403 ? " Check this machine's clock and NUDGE_PUBLIC_URL." : '';
  return { status, code, outcome: 'refused', fault: `A browser's push service refused a push (${status}).${advice}` };
}

export async function createWebPush(config: Config, clock: Clock, db: Queryable): Promise<WebPush> {
  const privateKey = createPrivateKey(await sharedSecret(db, 'web-push', makeKey));
  const { x = '', y = '' } = privateKey.export({ format: 'jwk' });
  const point = Buffer.concat([Buffer.of(4), Buffer.from(x, 'base64url'), Buffer.from(y, 'base64url')]);
  const publicKey = point.toString('base64url');
  // Whom a push service may contact. Apple refuses a local address here.
  const sub = config.publicUrl?.startsWith('https:')
    ? config.publicUrl
    : `mailto:${config.mailFrom ?? 'nudge@example.org'}`;

  // Apple asks that a token be kept for an hour at least.
  const tokens = new Lru<Renewing<string>>(200);
  function tokenFor(aud: string): Promise<string> {
    const token =
      tokens.get(aud) ??
      renewing(clock, TOKEN_LIFETIME / 2, () =>
        new SignJWT({ aud, sub, exp: Math.floor((clock.now() + TOKEN_LIFETIME) / SECOND) })
          .setProtectedHeader({ alg: 'ES256', typ: 'JWT' })
          .sign(privateKey),
      );
    tokens.set(aud, token);
    return token.get();
  }

  return {
    publicKey,
    async register(subscription: Subscription): Promise<void> {
      if (!isAllowedEndpoint(subscription.token, config.webPushHosts)) {
        const message = "This server does not know this browser's push service. Ask the server's host to add it.";
        throw new PagerError('invalid_input', { field: 'push.token', message });
      }
      await encrypt(subscription, '{}').catch(() => {
        throw new PagerError('invalid_input', { field: 'push', message: "The subscription's keys are not valid." });
      });
    },
    async send(payload: PushPayload, { address, signal }: TargetAt<'webpush'>): Promise<Answer> {
      // The host may have taken the service off the list since.
      if (!isAllowedEndpoint(address.token, config.webPushHosts)) return { outcome: 'gone', code: 'host_not_allowed' };
      const endpoint = new URL(address.token);
      const headers = {
        authorization: `vapid t=${await tokenFor(endpoint.origin)}, k=${publicKey}`,
        'content-encoding': 'aes128gcm',
        'content-type': 'application/octet-stream',
        ttl: String(secondsToLive(payload, clock.now())),
        urgency: payload.alert === 'normal' ? 'normal' : 'high',
      };
      const body = await encrypt(address, JSON.stringify(payload));
      return judge(await post(endpoint, { headers, body, signal }), clock.now());
    },
  };
}
