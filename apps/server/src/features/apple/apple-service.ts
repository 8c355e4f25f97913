import { PagerError, SECOND } from '@nudge/protocol';
import { createRemoteJWKSet, decodeJwt, errors, jwtVerify, SignJWT } from 'jose';
import * as z from 'zod';
import type { Context } from '../../context.ts';
import { perContext } from '../../feature.ts';
import { isTransient, parseReply, post, type Reply } from '../../infra/outbound.ts';

const ISSUER = 'https://appleid.apple.com';
const TIMEOUT = 5 * SECOND;
const WRONG_KEY =
  'Apple refused the Sign in with Apple key. Check NUDGE_APPLE_SIGN_IN_KEY_FILE, NUDGE_APPLE_SIGN_IN_KEY_ID, NUDGE_APPLE_TEAM_ID and NUDGE_APPLE_BUNDLE_ID.';
/** These say that Apple's keys could not be fetched, and nothing about the token. */
const OUTAGES = ['ERR_JOSE_GENERIC', 'ERR_JWKS_TIMEOUT', 'ERR_JWKS_INVALID'];

const grant = z.object({ refresh_token: z.string(), id_token: z.string() });
const errorOf = (reply: Reply): string | undefined => parseReply(z.object({ error: z.string() }), reply.text)?.error;

export interface AppleService {
  /** The claims of a token that Apple signed for this app. */
  verify<Claims extends z.ZodType>(token: string, claims: Claims): Promise<z.output<Claims>>;
  /** The refresh token for an authorisation code of that user. */
  exchange(code: string, sub: string): Promise<string>;
  /** False if it has to be tried again. */
  revoke(refreshToken: string): Promise<boolean>;
}

function createAppleService({ config, clock, tellHost }: Context): AppleService {
  const { appleSignInKey: key, appleSignInKeyId: kid, appleTeamId: teamId, appleBundleId: appId, appleUrl } = config;
  if (!key || !kid || !teamId || !appId) throw new PagerError('not_configured');
  const keys = createRemoteJWKSet(new URL('/auth/keys', appleUrl), { timeoutDuration: TIMEOUT });

  const ask = async (path: string, fields: Record<string, string>): Promise<Reply> => {
    const iat = Math.floor(clock.now() / SECOND);
    const secret = await new SignJWT({ iss: teamId, sub: appId, aud: ISSUER, iat, exp: iat + 600 })
      .setProtectedHeader({ alg: 'ES256', kid })
      .sign(key);
    const body = new URLSearchParams({ client_id: appId, client_secret: secret, ...fields });
    const reply = await post(new URL(path, appleUrl), { body, signal: AbortSignal.timeout(TIMEOUT) });
    if (errorOf(reply) === 'invalid_client') tellHost(WRONG_KEY);
    return reply;
  };

  return {
    async verify<Claims extends z.ZodType>(token: string, claims: Claims): Promise<z.output<Claims>> {
      const rules = { issuer: ISSUER, audience: appId, algorithms: ['RS256'], currentDate: new Date(clock.now()) };
      try {
        return claims.parse((await jwtVerify(token, keys, rules)).payload);
      } catch (error) {
        const isRefused =
          error instanceof errors.JOSEError ? !OUTAGES.includes(error.code) : error instanceof z.ZodError;
        throw isRefused ? new PagerError('apple_refused') : error;
      }
    },
    async exchange(code: string, sub: string): Promise<string> {
      const reply = await ask('/auth/token', { grant_type: 'authorization_code', code });
      const granted = parseReply(grant, reply.text);
      if (granted && decodeJwt(granted.id_token).sub === sub) return granted.refresh_token;
      throw new PagerError(isTransient(reply.status) ? 'unavailable' : 'apple_refused');
    },
    async revoke(token: string): Promise<boolean> {
      const reply = await ask('/auth/revoke', { token, token_type_hint: 'refresh_token' });
      return reply.status === 200 || errorOf(reply) === 'invalid_grant';
    },
  };
}

/** Refuses with `not_configured` on a server without the key. */
export const appleService = perContext(createAppleService);
