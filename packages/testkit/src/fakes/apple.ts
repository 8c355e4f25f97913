import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { DAY, MINUTE, SECOND } from '@nudge/protocol';
import { type JWTPayload, jwtVerify, SignJWT } from 'jose';
import { BUNDLE_ID, createTeamKey, TEAM_ID, teamSettings } from './apple-team.ts';
import {
  createKeyFolder,
  createScript,
  type FakeService,
  formOf,
  type ServiceOptions,
  type ServiceReply,
  serveOnLoopback,
} from './service.ts';

const ISSUER = 'https://appleid.apple.com';
const KEY_ID = 'SIGNIN1234';
const SIGNING_KEY_ID = 'apple-1';

export interface FakeApple extends FakeService {
  /** What the phone gets when the person agrees. The claims replace those of a valid token. */
  authorize(claims: JWTPayload & { sub: string }): Promise<{ identityToken: string; authorizationCode: string }>;
  /** The body that Apple posts to a server about a user. */
  notice(type: string, sub: string): Promise<{ payload: string }>;
  /** The users whose refresh token was revoked. */
  revoked: string[];
}

const refuse = (error: string): ServiceReply => ({ status: 400, body: { error } });

/** Sign in with Apple: `/auth/keys`, `/auth/token` and `/auth/revoke`. */
export async function startFakeApple({ clock = Date }: ServiceOptions = {}): Promise<FakeApple> {
  const teamKey = createTeamKey();
  const signing = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const script = createScript();
  const codes = new Map<string, { sub: string; expiresAt: number }>();
  const refreshTokens = new Map<string, string>();
  const revoked: string[] = [];

  function sign(claims: JWTPayload): Promise<string> {
    const iat = Math.floor(clock.now() / SECOND);
    return new SignJWT({ iss: ISSUER, aud: BUNDLE_ID, iat, exp: iat + 600, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: SIGNING_KEY_ID })
      .sign(signing.privateKey);
  }

  async function isOurClient({ client_id, client_secret = '' }: Record<string, string | undefined>): Promise<boolean> {
    const secret = await jwtVerify(client_secret, teamKey.publicKey, {
      algorithms: ['ES256'],
      issuer: TEAM_ID,
      subject: BUNDLE_ID,
      audience: ISSUER,
      requiredClaims: ['iat', 'exp'],
      currentDate: new Date(clock.now()),
    }).catch(() => null);
    if (client_id !== BUNDLE_ID || secret?.protectedHeader.kid !== KEY_ID) return false;
    return Number(secret.payload.exp) * SECOND < clock.now() + 182 * DAY;
  }

  async function exchange({ grant_type, code = '' }: Record<string, string | undefined>): Promise<ServiceReply> {
    if (grant_type !== 'authorization_code') return refuse('unsupported_grant_type');
    const granted = codes.get(code);
    codes.delete(code);
    if (!granted || granted.expiresAt <= clock.now()) return refuse('invalid_grant');
    const refresh_token = `refresh-${randomUUID()}`;
    refreshTokens.set(refresh_token, granted.sub);
    const id_token = await sign({ sub: granted.sub });
    return { status: 200, body: { access_token: randomUUID(), token_type: 'Bearer', refresh_token, id_token } };
  }

  const server = await serveOnLoopback(async (request): Promise<ServiceReply> => {
    const route = `${request.method} ${request.path}`;
    const scripted = script.next(request.path);
    if (scripted) return scripted;
    if (route === 'GET /auth/keys') {
      const key = { ...signing.publicKey.export({ format: 'jwk' }), kid: SIGNING_KEY_ID, use: 'sig', alg: 'RS256' };
      return { status: 200, body: { keys: [key] } };
    }
    if (route !== 'POST /auth/token' && route !== 'POST /auth/revoke') return { status: 404 };
    const form = formOf(request);
    if (!(await isOurClient(form))) return refuse('invalid_client');
    if (route === 'POST /auth/token') return exchange(form);
    if (!form.token) return refuse('invalid_request');
    const sub = refreshTokens.get(form.token);
    if (sub && refreshTokens.delete(form.token)) revoked.push(sub);
    return { status: 200 };
  });

  const folder = await createKeyFolder();
  return {
    ...server,
    env: {
      ...teamSettings,
      NUDGE_APPLE_SIGN_IN_KEY_FILE: await folder.write('AuthKey.p8', teamKey.p8),
      NUDGE_APPLE_SIGN_IN_KEY_ID: KEY_ID,
      NUDGE_APPLE_URL: server.url,
    },
    revoked,
    answer: script.answer,
    async authorize(claims: JWTPayload & { sub: string }): ReturnType<FakeApple['authorize']> {
      const authorizationCode = randomUUID();
      codes.set(authorizationCode, { sub: claims.sub, expiresAt: clock.now() + 5 * MINUTE });
      return { identityToken: await sign(claims), authorizationCode };
    },
    notice: async (type, sub) => ({
      payload: await sign({ jti: randomUUID(), events: JSON.stringify({ type, sub, event_time: clock.now() }) }),
    }),
    close: () => folder.remove().then(server.close),
  };
}
