import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { HOUR, type PushAddress } from '@nudge/protocol';
import { jwtVerify } from 'jose';
import {
  createKeyFolder,
  createScript,
  type FakeService,
  formOf,
  jsonOf,
  type ServiceOptions,
  type ServiceReply,
  type ServiceRequest,
  serveOnLoopback,
} from './service.ts';

const PROJECT = 'nudge-test';
const ACCOUNT = `pager@${PROJECT}.iam.example.org`;
const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const FIELDS = ['token', 'data', 'notification', 'android'];
const LONGEST_TTL = 2_419_200;

export interface FcmMessage {
  token: string;
  /** What the messaging service on the phone is given. */
  data: Record<string, string>;
  android?: { priority?: string; ttl?: string };
}

export interface FakeFcm extends FakeService {
  /** The address of a new install. Any other token is an INVALID_ARGUMENT. */
  newAddress(): Extract<PushAddress, { service: 'fcm' }>;
  /** What it accepted. */
  pushes: FcmMessage[];
  /** Makes every access token that it has given out stale. */
  expireAccessTokens(): void;
}

/** One of FCM's own refusals, such as 404 UNREGISTERED. */
export function fcmError(code: number, errorCode: string, headers?: Record<string, string>): ServiceReply {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  const status = { 401: 'UNAUTHENTICATED', 403: 'PERMISSION_DENIED', 404: 'NOT_FOUND', 429: 'RESOURCE_EXHAUSTED' }[
    code
  ];
  return {
    status: code,
    headers,
    body: { error: { code, message: 'Refused.', status: status ?? errorCode, details } },
  };
}

const googleError = (code: number, status: string, details?: object[]): ServiceReply => ({
  status: code,
  body: { error: { code, message: 'Refused.', status, details } },
});

const badField = (field: string): ServiceReply =>
  googleError(400, 'INVALID_ARGUMENT', [
    { '@type': 'type.googleapis.com/google.rpc.BadRequest', fieldViolations: [{ field }] },
  ]);

function faultyField(message: FcmMessage): string | undefined {
  const data = Object.entries(message.data ?? {});
  const { priority = 'NORMAL', ttl = '0s' } = message.android ?? {};
  if (Object.keys(message).some((field) => !FIELDS.includes(field))) return 'message';
  if (data.some(([key, value]) => typeof value !== 'string' || /^(from$|gcm|google)/.test(key))) return 'message.data';
  if (Buffer.byteLength(data.flat().join('')) > 4096) return 'message.data';
  if (!/^(high|normal)$/i.test(priority)) return 'message.android.priority';
  if (!/^\d+(\.\d+)?s$/.test(ttl) || Number.parseFloat(ttl) > LONGEST_TTL) return 'message.android.ttl';
}

/** FCM's HTTP v1 API, and the OAuth endpoint at `/token` that it needs. */
export async function startFakeFcm({ clock = Date }: ServiceOptions = {}): Promise<FakeFcm> {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const script = createScript();
  const tokens = new Set<string>();
  const accessTokens = new Map<string, number>();
  const pushes: FcmMessage[] = [];

  async function grant(request: ServiceRequest): Promise<ServiceReply> {
    const { grant_type, assertion = '' } = formOf(request);
    if (grant_type !== 'urn:ietf:params:oauth:grant-type:jwt-bearer') {
      return { status: 400, body: { error: 'unsupported_grant_type' } };
    }
    const token = await jwtVerify(assertion, publicKey, {
      algorithms: ['RS256'],
      issuer: ACCOUNT,
      audience: `${server.url}/token`,
      maxTokenAge: '1h',
      currentDate: new Date(clock.now()),
    }).catch(() => null);
    const { scope, exp = Number.POSITIVE_INFINITY, iat = 0 } = token?.payload ?? {};
    if (scope !== SCOPE || exp - iat > 3600) return { status: 400, body: { error: 'invalid_grant' } };
    const access_token = randomBytes(24).toString('hex');
    accessTokens.set(`Bearer ${access_token}`, clock.now() + HOUR);
    return script.next('/token') ?? { status: 200, body: { access_token, expires_in: 3599, token_type: 'Bearer' } };
  }

  const server = await serveOnLoopback(async (request): Promise<ServiceReply> => {
    const { method, path, headers, body } = request;
    if (method === 'POST' && path === '/token') return grant(request);
    if ((accessTokens.get(headers.authorization ?? '') ?? 0) <= clock.now()) return googleError(401, 'UNAUTHENTICATED');
    if (method !== 'POST' || path !== `/v1/projects/${PROJECT}/messages:send`) return googleError(404, 'NOT_FOUND');
    const { message, validate_only } = jsonOf<{ message?: FcmMessage; validate_only?: boolean }>(body) ?? {};
    if (!message) return badField('message');
    const field = faultyField(message) ?? (tokens.has(message.token) ? undefined : 'message.token');
    if (field) return badField(field);
    const scripted = script.next(message.token);
    if (!scripted && !validate_only) pushes.push(message);
    return scripted ?? { status: 200, body: { name: `projects/${PROJECT}/messages/${pushes.length}` } };
  });

  const folder = await createKeyFolder();
  const account = {
    type: 'service_account',
    project_id: PROJECT,
    client_email: ACCOUNT,
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${server.url}/token`,
  };
  return {
    ...server,
    env: { NUDGE_FCM_URL: server.url, NUDGE_FCM_KEY_FILE: await folder.write('account.json', JSON.stringify(account)) },
    pushes,
    answer: script.answer,
    newAddress(): ReturnType<FakeFcm['newAddress']> {
      const token = `${randomBytes(8).toString('hex')}:${randomBytes(48).toString('base64url')}`;
      tokens.add(token);
      return { service: 'fcm', token };
    },
    expireAccessTokens: () => accessTokens.clear(),
    close: () => folder.remove().then(server.close),
  };
}
