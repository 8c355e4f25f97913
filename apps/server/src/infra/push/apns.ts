import type { OutgoingHttpHeaders } from 'node:http2';
import { MINUTE, type PushPayload, SECOND } from '@nudge/protocol';
import { SignJWT } from 'jose';
import * as z from 'zod';
import type { Config } from '../../config.ts';
import type { Clock } from '../clock.ts';
import { isTransient, parseReply } from '../outbound.ts';
import { renewing } from '../renewing.ts';
import { ApnsConnection } from './apns-connection.ts';
import { apnsMessage } from './apns-message.ts';
import type { Answer, TargetAt } from './gateway.ts';
import { isRing, readRetryAfter, ringStepAt, usefulUntil } from './policy.ts';

/** Apple refuses a token after an hour, and a new one within 20 minutes of the last. */
const TOKEN_LIFETIME = 40 * MINUTE;
const WAIT_AFTER_OUTAGE = 15 * MINUTE;

const CHECK_KEY = 'Check NUDGE_APNS_KEY_FILE, NUDGE_APNS_KEY_ID and NUDGE_APPLE_TEAM_ID.';
const CHECK_TOPIC = 'Check that NUDGE_APPLE_BUNDLE_ID is the bundle id of the app, and that the key may send to it.';
const ADVICE: Record<string, string> = {
  BadDeviceToken: "If every iPhone is affected, the app's build names the wrong APNs environment.",
  DeviceTokenNotForTopic: CHECK_TOPIC,
  BadTopic: CHECK_TOPIC,
  TopicDisallowed: CHECK_TOPIC,
  ExpiredProviderToken: "Check this machine's clock.",
  BadEnvironmentKeyIdInToken: 'The key is limited to the other environment. Make one for both sandbox and production.',
};

const refusal = z.object({ reason: z.string().regex(/^\w{1,60}$/), timestamp: z.number().optional() });
type Environment = TargetAt<'apns'>['address']['environment'];
type Reply = Partial<z.output<typeof refusal>> & { status: number; retryAfterMs?: number };

export interface Apns {
  send(payload: PushPayload, target: TargetAt<'apns'>): Promise<Answer>;
  /** Tries the credentials on a token that no device has. */
  check(signal: AbortSignal): Promise<Answer>;
  close(): void;
}

function judge({ status, reason: code, timestamp, retryAfterMs }: Reply, registeredAt: number): Answer {
  const said = { status, code };
  if (status === 200) return { outcome: 'accepted' };
  if (status === 410) return { ...said, outcome: timestamp && registeredAt > timestamp ? 'failed' : 'gone' };
  if (status >= 500) return { ...said, outcome: { retryAfterMs: retryAfterMs ?? WAIT_AFTER_OUTAGE } };
  if (isTransient(status) || code === 'IdleTimeout') return { ...said, outcome: { retryAfterMs: retryAfterMs ?? 0 } };
  const advice =
    ADVICE[code ?? ''] ?? (status === 403 ? CHECK_KEY : 'This is a fault in Urgent Nudge. Please report it.');
  return { ...said, outcome: 'refused', fault: `Apple refused a push to an iPhone (${code ?? status}). ${advice}` };
}

export function createApns(config: Config, clock: Clock): Apns | null {
  const { apnsKey, apnsKeyId, appleTeamId, appleBundleId, apnsUrl, apnsCa } = config;
  if (!apnsKey || !apnsKeyId || !appleTeamId || !appleBundleId) return null;
  const connections = {
    production: new ApnsConnection(apnsUrl ?? 'https://api.push.apple.com', apnsCa ?? undefined),
    sandbox: new ApnsConnection(apnsUrl ?? 'https://api.sandbox.push.apple.com', apnsCa ?? undefined),
  };
  const providerToken = renewing(clock, TOKEN_LIFETIME, () =>
    new SignJWT({ iss: appleTeamId, iat: Math.floor(clock.now() / SECOND) })
      .setProtectedHeader({ alg: 'ES256', kid: apnsKeyId })
      .sign(apnsKey),
  );
  const everyPush = { 'apns-topic': appleBundleId, 'apns-push-type': 'alert', 'apns-priority': '10' };

  async function post(
    to: Environment,
    headers: OutgoingHttpHeaders,
    body: object,
    signal: AbortSignal,
  ): Promise<Reply> {
    async function once(): Promise<Reply> {
      const token = providerToken.get();
      const authorization = `bearer ${await token}`;
      const reply = await connections[to].post(
        { ...everyPush, ...headers, authorization },
        JSON.stringify(body),
        signal,
      );
      const refused = parseReply(refusal, reply.text);
      if (refused?.reason === 'ExpiredProviderToken') providerToken.discard(token);
      if (/^(IdleTimeout|Shutdown|UnrelatedKeyIdInToken)$/.test(refused?.reason ?? '')) connections[to].renew();
      const retryAfterMs = readRetryAfter(reply.headers['retry-after'], clock.now());
      return { status: reply.status, ...refused, retryAfterMs };
    }
    const reply = await once();
    return reply.reason === 'ExpiredProviderToken' ? once() : reply;
  }

  return {
    async send(payload: PushPayload, { address, registeredAt, signal }: TargetAt<'apns'>): Promise<Answer> {
      const now = clock.now();
      const headers = {
        ':path': `/3/device/${encodeURIComponent(address.token)}`,
        'apns-expiration': Math.ceil(usefulUntil(payload) / SECOND),
        // A push that replaces another may stay silent, so only the retries of one step share an id.
        ...(isRing(payload) && { 'apns-collapse-id': `${payload.id}:${payload.round}:${ringStepAt(payload, now)}` }),
      };
      const message = apnsMessage(payload, address.critical, now);
      return judge(await post(address.environment, headers, message, signal), registeredAt);
    },
    async check(signal: AbortSignal): Promise<Answer> {
      const nobody = { ':path': `/3/device/${'0'.repeat(64)}` };
      const reply = await post('production', nobody, { aps: { alert: 'Check' } }, signal);
      return reply.reason === 'BadDeviceToken' ? { outcome: 'accepted' } : judge(reply, 0);
    },
    close(): void {
      for (const connection of Object.values(connections)) connection.close();
    },
  };
}
