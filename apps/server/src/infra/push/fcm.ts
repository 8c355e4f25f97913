import { randomInt } from 'node:crypto';
import { MINUTE, type PushPayload, pushWireNames, SECOND } from '@nudge/protocol';
import { SignJWT } from 'jose';
import * as z from 'zod';
import type { Config } from '../../config.ts';
import type { Clock } from '../clock.ts';
import { isTransient, parseReply, post, type Reply } from '../outbound.ts';
import { renewing } from '../renewing.ts';
import type { Answer, TargetAt } from './gateway.ts';
import { readRetryAfter, secondsToLive } from './policy.ts';
import type { ServiceAccount } from './settings.ts';

const TOKEN_LIFETIME = 50 * MINUTE;
const FIRST_BACKOFF = 10 * SECOND;

const CHECK_KEY =
  "Check that the key in NUDGE_FCM_KEY_FILE is current and may send messages, that its project has the Firebase Cloud Messaging API on, and this machine's clock.";
const ADVICE: Record<string, string> = {
  SENDER_ID_MISMATCH: 'The app was built for another Firebase project than the one in NUDGE_FCM_KEY_FILE.',
  INVALID_ARGUMENT: 'This is a fault in Urgent Nudge. Please report it.',
};

const word = z.string().regex(/^\w{1,60}$/);
const detail = z.object({
  errorCode: word.optional(),
  fieldViolations: z.array(z.object({ field: z.string().optional() })).default([]),
});
const refusal = z.object({
  error: z.object({ status: word.optional(), message: z.string().default(''), details: z.array(detail).default([]) }),
});

export interface Fcm {
  send(payload: PushPayload, target: TargetAt<'fcm'>): Promise<Answer>;
  /** Tries the credentials on a token that no device has. */
  check(signal: AbortSignal): Promise<Answer>;
}

class KeyRefused extends Error {}

async function fetchAccessToken(account: ServiceAccount, now: number): Promise<string> {
  const iat = Math.floor(now / SECOND);
  const scope = 'https://www.googleapis.com/auth/firebase.messaging';
  const assertion = await new SignJWT({
    iss: account.client_email,
    aud: account.token_uri,
    scope,
    iat,
    exp: iat + 3600,
  })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .sign(account.private_key);
  const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion });
  const reply = await post(account.token_uri, { body, signal: AbortSignal.timeout(5 * SECOND) });
  const granted = parseReply(z.object({ access_token: z.string() }), reply.text);
  if (granted) return granted.access_token;
  throw reply.status >= 400 && !isTransient(reply.status) ? new KeyRefused() : new Error('Google gave no access token');
}

function judge({ status, headers, text }: Reply, failures: number, now: number): Answer {
  if (status === 200) return { outcome: 'accepted' };
  const error = parseReply(refusal, text)?.error;
  const code = error?.details.find((each) => each.errorCode)?.errorCode ?? error?.status;
  if (isTransient(status)) {
    const backoff = status === 429 ? MINUTE : FIRST_BACKOFF * 2 ** failures + randomInt(SECOND);
    return { status, code, outcome: { retryAfterMs: readRetryAfter(headers.get('retry-after'), now) ?? backoff } };
  }
  // A wrong project is a 404 too, and a bad message an INVALID_ARGUMENT: neither may cost a device its address.
  const blamesToken =
    error?.details.some((each) => each.fieldViolations.some(({ field }) => field === 'message.token')) ||
    /registration token/i.test(error?.message ?? '');
  if (code === 'UNREGISTERED' || (code === 'INVALID_ARGUMENT' && blamesToken)) return { status, code, outcome: 'gone' };
  const fault = `Google refused a push to an Android phone (${code ?? status}). ${ADVICE[code ?? ''] ?? CHECK_KEY}`;
  return { status, code, outcome: 'refused', fault };
}

export function createFcm({ fcmAccount: account, fcmUrl }: Config, clock: Clock): Fcm | null {
  if (!account) return null;
  const url = new URL(`/v1/projects/${account.project_id}/messages:send`, fcmUrl);
  const accessToken = renewing(clock, TOKEN_LIFETIME, () => fetchAccessToken(account, clock.now()));

  async function postOnce(request: object, signal: AbortSignal): Promise<Reply> {
    const token = accessToken.get();
    const headers = { authorization: `Bearer ${await token}`, 'content-type': 'application/json' };
    const reply = await post(url, { headers, body: JSON.stringify(request), signal });
    if (reply.status === 401) accessToken.discard(token);
    return reply;
  }

  async function ask(request: object, failures: number, signal: AbortSignal): Promise<Answer> {
    try {
      const reply = await postOnce(request, signal);
      return judge(reply.status === 401 ? await postOnce(request, signal) : reply, failures, clock.now());
    } catch (error) {
      if (!(error instanceof KeyRefused)) throw error;
      return { outcome: 'refused', fault: `Google refused the key for pushes to Android phones. ${CHECK_KEY}` };
    }
  }

  return {
    send(payload: PushPayload, { address: { token }, failures, signal }: TargetAt<'fcm'>): Promise<Answer> {
      // No collapse key, since Google throttles messages that have one.
      const android = { priority: 'HIGH', ttl: `${secondsToLive(payload, clock.now())}s` };
      const data = { [pushWireNames.payloadKey]: JSON.stringify(payload) };
      return ask({ message: { token, data, android } }, failures, signal);
    },
    async check(signal: AbortSignal): Promise<Answer> {
      const answer = await ask({ validate_only: true, message: { token: 'nobody' } }, 0, signal);
      return answer.outcome === 'gone' ? { outcome: 'accepted' } : answer;
    },
  };
}
