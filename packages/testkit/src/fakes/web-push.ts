import { createECDH, type ECDH, randomBytes } from 'node:crypto';
import { createRequire } from 'node:module';
import { DAY, type PushAddress, SECOND } from '@nudge/protocol';
import { jwtVerify } from 'jose';
import {
  createScript,
  type FakeService,
  type ServiceOptions,
  type ServiceReply,
  type ServiceRequest,
  serveOnLoopback,
} from './service.ts';

// The package has no types.
const ece: { decrypt(body: Buffer, keys: { version: string; privateKey: ECDH; authSecret: string }): Buffer } =
  createRequire(import.meta.url)('http_ece');

export interface WebPushMessage {
  token: string;
  headers: ServiceRequest['headers'];
  /** What the service worker is given. */
  plaintext: string;
}

export interface FakeWebPush extends FakeService {
  /** Subscribes as a browser does, with the key from `server_info`. */
  newAddress(serverKey: string): Extract<PushAddress, { service: 'webpush' }>;
  /** What it accepted. */
  pushes: WebPushMessage[];
}

interface Subscription {
  serverKey: string;
  privateKey: ECDH;
  authSecret: string;
}

const refuse = (status: number, reason: string): ServiceReply => ({ status, body: { reason } });

function checkMessage({ headers, body }: ServiceRequest): ServiceReply | undefined {
  if (!/^[1-9]\d*$/.test(String(headers.ttl))) return refuse(400, 'BadTtl');
  if (!/^(very-low|low|normal|high)$/.test(String(headers.urgency ?? 'normal'))) return refuse(400, 'BadUrgency');
  if (!/^[\w-]{0,32}$/.test(String(headers.topic ?? ''))) return refuse(400, 'BadWebPushTopic');
  if (headers['content-encoding'] !== 'aes128gcm') return refuse(400, 'BadWebPushRequest');
  if (body.length > 4096) return refuse(413, 'PayloadTooLarge');
}

/** A browser's push service together with the browser: it checks VAPID, then decrypts. */
export async function startFakeWebPush({ clock = Date }: ServiceOptions = {}): Promise<FakeWebPush> {
  const script = createScript();
  const subscriptions = new Map<string, Subscription>();
  const pushes: WebPushMessage[] = [];

  async function authenticate({ headers }: ServiceRequest, serverKey: string): Promise<ServiceReply | undefined> {
    const [, jwt, key] = /^vapid t=([\w.-]+), ?k=([\w-]+)$/.exec(headers.authorization ?? '') ?? [];
    if (!jwt || !key) return refuse(403, 'BadAuthorizationHeader');
    if (key !== serverKey) return refuse(400, 'VapidPkHashMismatch');
    const point = Buffer.from(key, 'base64url');
    const [x, y] = [point.toString('base64url', 1, 33), point.toString('base64url', 33)];
    const rules = { algorithms: ['ES256'], audience: server.url, currentDate: new Date(clock.now()) };
    const token = await jwtVerify(jwt, { kty: 'EC', crv: 'P-256', x, y }, rules).catch(() => null);
    const { sub = '', exp = Number.POSITIVE_INFINITY } = token?.payload ?? {};
    const namesContact = /^(mailto:\S+@|https:\/\/)(?!localhost)/.test(sub);
    if (!namesContact || exp * SECOND > clock.now() + DAY) return refuse(403, 'BadJwtToken');
  }

  const server = await serveOnLoopback(async (request): Promise<ServiceReply> => {
    const token: string = server.url + request.path;
    const subscription = subscriptions.get(token);
    if (request.method !== 'POST') return refuse(405, 'MethodNotAllowed');
    if (!subscription) return refuse(404, 'BadPath');
    const refusal =
      (await authenticate(request, subscription.serverKey)) ?? checkMessage(request) ?? script.next(token);
    if (refusal) return refusal;
    try {
      const plaintext = ece.decrypt(request.body, { version: 'aes128gcm', ...subscription }).toString();
      pushes.push({ token, headers: request.headers, plaintext });
      return { status: 201 };
    } catch {
      return refuse(400, 'BadWebPushRequest');
    }
  });

  return {
    ...server,
    env: { NUDGE_WEB_PUSH_HOSTS: server.url },
    pushes,
    answer: script.answer,
    newAddress(serverKey: string): ReturnType<FakeWebPush['newAddress']> {
      const token = `${server.url}/push/${randomBytes(16).toString('hex')}`;
      const privateKey = createECDH('prime256v1');
      const p256dh = privateKey.generateKeys('base64url');
      const auth = randomBytes(16).toString('base64url');
      subscriptions.set(token, { serverKey, privateKey, authSecret: auth });
      return { service: 'webpush', token, p256dh, auth };
    },
  };
}
