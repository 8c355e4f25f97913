import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer, type Http2Session } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { HOUR, MINUTE, type PushAddress, type PushPayload, SECOND } from '@nudge/protocol';
import { jwtVerify } from 'jose';
import { generate } from 'selfsigned';
import { BUNDLE_ID, createTeamKey, TEAM_ID, teamSettings } from './apple-team.ts';
import {
  bodyText,
  createKeyFolder,
  createScript,
  type FakeService,
  jsonOf,
  type ServiceOptions,
  type ServiceReply,
  type ServiceRequest,
} from './service.ts';

const KEY_ID = 'APNSKEY123';

export interface ApnsPush {
  token: string;
  headers: ServiceRequest['headers'];
  /** What the notification extension is given. */
  message: { aps: Record<string, unknown>; body: { pager: PushPayload } };
}

export interface FakeApns extends FakeService {
  /** The address of a new install. Any other token is a BadDeviceToken. */
  newAddress(options?: { critical?: boolean }): Extract<PushAddress, { service: 'apns' }>;
  /** What it accepted. */
  pushes: ApnsPush[];
  readonly connectionsOpened: number;
  /** Says GOAWAY on every connection, and resolves when they have closed. */
  goAway(): Promise<void>;
}

const refuse = (status: number, reason: string): ServiceReply => ({ status, body: { reason } });

function checkMessage({ headers, body }: ServiceRequest): ServiceReply | undefined {
  const header = (name: string, fallback: string): string => String(headers[`apns-${name}`] ?? fallback);
  if (!headers['apns-topic']) return refuse(400, 'MissingTopic');
  if (headers['apns-topic'] !== BUNDLE_ID) return refuse(400, 'TopicDisallowed');
  if (!/^(10|5|1)$/.test(header('priority', '10'))) return refuse(400, 'BadPriority');
  // Ten digits are seconds, and thirteen would be milliseconds.
  if (!/^\d{1,10}$/.test(header('expiration', '0'))) return refuse(400, 'BadExpirationDate');
  if (Buffer.byteLength(header('collapse-id', '')) > 64) return refuse(400, 'BadCollapseId');
  if (!/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/.test(header('id', randomUUID()))) return refuse(400, 'BadMessageId');
  if (body.length > 4096) return refuse(413, 'PayloadTooLarge');
  const aps = jsonOf<ApnsPush['message']>(body)?.aps;
  if (!aps) return refuse(400, 'PayloadEmpty');
  if (headers['apns-push-type'] !== (aps.alert ? 'alert' : 'background')) return refuse(400, 'InvalidPushType');
}

/** Apple's push service: HTTP/2 over TLS, with its rules for provider tokens, headers and streams. */
export async function startFakeApns({ clock = Date }: ServiceOptions = {}): Promise<FakeApns> {
  const key = createTeamKey();
  const tls = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    notBeforeDate: new Date(Date.now() - HOUR),
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const script = createScript();
  const tokens = new Set<string>();
  const requests: ServiceRequest[] = [];
  const pushes: ApnsPush[] = [];
  const sessions = new Set<Http2Session>();
  const credentials = new WeakMap<Http2Session, { jwt: string; seenAt: number }>();
  let connectionsOpened = 0;

  async function authenticate({ headers }: ServiceRequest, session: Http2Session): Promise<ServiceReply | undefined> {
    const jwt = /^bearer (\S+)$/.exec(headers.authorization ?? '')?.[1];
    if (!jwt) return refuse(403, 'MissingProviderToken');
    const rules = { issuer: TEAM_ID, algorithms: ['ES256'], requiredClaims: ['iat'] };
    const token = await jwtVerify(jwt, key.publicKey, rules).catch(() => null);
    if (token?.protectedHeader.kid !== KEY_ID) return refuse(403, 'InvalidProviderToken');
    if (clock.now() - Number(token.payload.iat) * SECOND > HOUR) return refuse(403, 'ExpiredProviderToken');
    const last = credentials.get(session);
    if (last?.jwt === jwt) return;
    if (last && clock.now() - last.seenAt < 20 * MINUTE) return refuse(429, 'TooManyProviderTokenUpdates');
    credentials.set(session, { jwt, seenAt: clock.now() });
    if (!last && !session.destroyed) session.settings({ maxConcurrentStreams: 1000 });
  }

  async function handle(request: ServiceRequest, session: Http2Session): Promise<ServiceReply> {
    if (request.method !== 'POST') return refuse(405, 'MethodNotAllowed');
    const token = /^\/3\/device\/([^/]*)$/.exec(request.path)?.[1];
    if (token === undefined) return refuse(404, 'BadPath');
    if (token === '') return refuse(400, 'MissingDeviceToken');
    const refusal = (await authenticate(request, session)) ?? checkMessage(request);
    if (refusal) return refusal;
    if (!tokens.has(token)) return refuse(400, 'BadDeviceToken');
    const scripted = script.next(token);
    // Having called a provider token expired, it takes a new one at once.
    if (bodyText(scripted).includes('ExpiredProviderToken')) credentials.delete(session);
    if (scripted) return scripted;
    pushes.push({ token, headers: request.headers, message: JSON.parse(request.body.toString()) });
    return { status: 200 };
  }

  const server = createSecureServer({ key: tls.private, cert: tls.cert, settings: { maxConcurrentStreams: 1 } });
  server.on('session', (session) => {
    connectionsOpened++;
    sessions.add(session);
    session.on('close', () => sessions.delete(session));
  });
  server.on('stream', async (stream, headers) => {
    const { session } = stream;
    const chunks = stream.on('error', () => {}).iterator({ destroyOnReturn: false });
    const body = await buffer(chunks).catch(() => null);
    if (!body || !session) return;
    const request = { method: headers[':method'] ?? '', path: headers[':path'] ?? '', headers, body };
    requests.push(request);
    const reply = await handle(request, session);
    if (reply === 'cut') session.destroy();
    if (typeof reply === 'string' || stream.closed || stream.destroyed) return;
    stream.respond({ ':status': reply.status, 'apns-id': headers['apns-id'] ?? randomUUID(), ...reply.headers });
    stream.end(bodyText(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `https://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const folder = await createKeyFolder();

  return {
    url,
    env: {
      ...teamSettings,
      NUDGE_APNS_KEY_FILE: await folder.write('AuthKey.p8', key.p8),
      NUDGE_APNS_KEY_ID: KEY_ID,
      NUDGE_APNS_URL: url,
      NUDGE_APNS_CA_FILE: await folder.write('ca.pem', tls.cert),
    },
    requests,
    pushes,
    answer: script.answer,
    get connectionsOpened(): number {
      return connectionsOpened;
    },
    newAddress({ critical = false } = {}): ReturnType<FakeApns['newAddress']> {
      const token = randomBytes(32).toString('hex');
      tokens.add(token);
      return { service: 'apns', token, environment: 'production', critical };
    },
    async goAway(): Promise<void> {
      const closings = [...sessions].map((session) => once(session, 'close'));
      for (const session of sessions) {
        session.goaway(0, undefined, Buffer.from('{"reason":"Shutdown"}'));
        session.destroy();
      }
      await Promise.all(closings);
    },
    async close(): Promise<void> {
      for (const session of sessions) session.destroy();
      await Promise.all([new Promise((resolve) => server.close(resolve)), folder.remove()]);
    },
  };
}
