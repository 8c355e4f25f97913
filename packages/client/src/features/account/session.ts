import {
  type CallInput,
  type CallName,
  type CallOutput,
  FINAL_ROUND,
  fromTimestamp,
  isPagerError,
  MINUTE,
  PagerError,
  refreshProofText,
  signText,
  toTimestamp,
} from '@nudge/protocol';
import type { Change } from '../../cache/cache.ts';
import type { StoredSession } from '../../cache/records.ts';
import type { Core } from '../../core.ts';
import { type Identity, Sealer } from '../../sealing/sealer.ts';
import { Listeners, shared } from '../../tasks.ts';

/** A proof dated later is refused as malformed, without the true time that a stale one is told. */
const LAST_TIMESTAMP = fromTimestamp('9999-12-31T23:59:59.999Z');

type Parts = Pick<Core, 'ports' | 'tasks' | 'time' | 'cache' | 'http'>;
type Grant = CallOutput<'refresh_token'>;

/** Who this device is signed in as, and its access token. */
export class Session {
  identity: Identity | null = null;
  wasRevoked = false;
  /** The identity changed. */
  readonly changes = new Listeners();
  #isLeaving = false;
  #refusedToken: string | null = null;
  #unsavedGrant: Pick<StoredSession, 'accessToken' | 'expiresAt'> | null = null;
  readonly #parts: Parts;

  constructor(parts: Parts) {
    this.#parts = parts;
  }

  /** Brings keys and cache into agreement, which a crash during sign-in or sign-out, or a lost cache, can upset. */
  async restore(): Promise<void> {
    const { cache } = this.#parts;
    let identity = await this.#readIdentity();
    if (identity?.deviceId !== cache.docs.session?.deviceId) {
      identity = await cache.write(async (change) => {
        const stored = await this.#readIdentity();
        const kept = change.docs.revocations.some(({ deviceId }) => deviceId === stored?.deviceId) ? null : stored;
        if (kept !== stored) await this.#parts.ports.secrets.write(null);
        await this.#adopt(change, kept);
        return kept;
      });
    }
    this.#become(identity);
  }

  require(): Identity {
    if (!this.identity) throw new PagerError('unauthorized');
    return this.identity;
  }

  get sealer(): Sealer {
    return new Sealer(this.#parts.ports.sodium, this.require());
  }

  async begin(identity: Identity, grant: Grant): Promise<void> {
    const { cache, ports, time } = this.#parts;
    time.set(grant.now);
    await ports.secrets.write(JSON.stringify(identity));
    await cache.write(async (change) => {
      await this.#adopt(change, identity);
      const { accessToken, expiresAt } = grant;
      change.docs.session = {
        deviceId: identity.deviceId,
        standing: 'signed_in',
        accessToken,
        expiresAt: fromTimestamp(expiresAt),
      };
    });
    this.wasRevoked = false;
    this.#become(identity);
  }

  /** Wipes this device. The revocation is stored in the same commit, so a crash cannot leave the keys in use. */
  async end(reason: 'chosen' | 'revoked'): Promise<void> {
    const { cache, ports } = this.#parts;
    const { identity } = this;
    if (!identity) return;
    const { serverUrl, deviceId, refreshToken } = identity;
    // Before the commit, which is when the state first reads as signed out.
    this.wasRevoked = reason === 'revoked';
    const wiped = await cache.write(async (change) => {
      // Another process on this store may have signed in since.
      if (change.docs.session?.deviceId !== deviceId) return false;
      for (const { id } of Object.values(change.docs.rings))
        change.effects.push(({ alerts }) => alerts.silence(id, FINAL_ROUND));
      await cache.erase(change);
      change.docs.revocations = [...change.docs.revocations, { serverUrl, deviceId, refreshToken }];
      if (reason === 'revoked') change.journal.push({ type: 'signed_out' });
      return true;
    });
    if (wiped) await ports.secrets.write(null);
    if (this.identity !== identity) return;
    this.#become(null);
    await cache.scrub();
  }

  /** Makes a call after which the server revokes this device, which then comes as no surprise. */
  async leave(call: () => Promise<unknown>): Promise<void> {
    this.#isLeaving = true;
    try {
      await call();
      await this.end('chosen');
    } finally {
      this.#isLeaving = false;
    }
  }

  async token(): Promise<string> {
    const stored = this.#parts.cache.docs.session;
    // Another process on this store may have signed in to another account or server.
    const held = this.#unsavedGrant ?? (stored?.deviceId === this.identity?.deviceId ? stored : null);
    const isFresh = held && held.accessToken !== this.#refusedToken && held.expiresAt > this.#parts.time.now() + MINUTE;
    return (isFresh && held.accessToken) || this.#refresh();
  }

  /** A call over HTTP, with one more try after a fresh token. */
  async call<Name extends CallName>(name: Name, input: CallInput<Name>): Promise<CallOutput<Name>> {
    const identity = this.require();
    for (let isFirstTry = true; ; isFirstTry = false) {
      const token = await this.token();
      if (this.identity !== identity) throw new PagerError('unauthorized');
      try {
        return await this.#parts.http.call(identity.serverUrl, name, input, token);
      } catch (error) {
        if (this.identity === identity) await this.heed(error, token);
        if (!isFirstTry || !isPagerError(error, 'unauthorized')) throw error;
      }
    }
  }

  /** Acts on what a refusal says about this device. Only `device_revoked` signs it out. */
  async heed(error: unknown, token: string | null): Promise<void> {
    if (isPagerError(error, 'device_revoked')) return this.end(this.#isLeaving ? 'chosen' : 'revoked');
    if (!isPagerError(error, 'unauthorized', 'device_unknown', 'suspended')) return;
    if (token) this.#refusedToken = token;
    if (error.code === 'unauthorized') return;
    const { deviceId } = this.identity ?? {};
    const standing = error.code === 'suspended' ? 'suspended' : 'needs_sign_in';
    if (this.#parts.cache.docs.session?.standing === standing) return;
    await this.#parts.cache.write(({ docs, journal }) => {
      if (!docs.session || docs.session.deviceId !== deviceId || docs.session.standing === standing) return;
      docs.session = { ...docs.session, standing, accessToken: null };
      journal.push({ type: 'signed_out' });
    });
  }

  readonly #refresh = shared(async (): Promise<string> => {
    const { cache, time, tasks } = this.#parts;
    const identity = this.require();
    const grant = await this.#requestGrant(identity).catch(async (error: unknown) => {
      if (this.identity === identity) await this.heed(error, null);
      throw error;
    });
    if (this.identity !== identity) throw new PagerError('unauthorized');
    time.set(grant.now);
    const fresh = { accessToken: grant.accessToken, expiresAt: fromTimestamp(grant.expiresAt) };
    this.#refusedToken = null;
    // Held in memory until it is saved, so that a full disk cannot cut the device off.
    this.#unsavedGrant = fresh;
    tasks.run(async () => {
      await cache.write(({ docs }) => {
        if (docs.session?.deviceId === identity.deviceId)
          docs.session = { ...docs.session, ...fresh, standing: 'signed_in' };
      });
      if (this.#unsavedGrant === fresh) this.#unsavedGrant = null;
    });
    return grant.accessToken;
  });

  async #requestGrant({ serverUrl, deviceId, refreshToken, keys }: Identity): Promise<Grant> {
    const { http, ports, time } = this.#parts;
    const request = (signedAt: string): Promise<Grant> => {
      const signature = signText(ports.sodium, refreshProofText(deviceId, refreshToken, signedAt), keys);
      return http.call(serverUrl, 'refresh_token', { deviceId, refreshToken, signedAt, signature });
    };
    try {
      return await request(toTimestamp(Math.min(time.now(), LAST_TIMESTAMP)));
    } catch (error) {
      if (isPagerError(error, 'stale_proof') && error.body.serverTime) return request(error.body.serverTime);
      throw error;
    }
  }

  async #readIdentity(): Promise<Identity | null> {
    return JSON.parse((await this.#parts.ports.secrets.read()) ?? 'null') as Identity | null;
  }

  /** Leaves nothing of another device or account in the cache. */
  async #adopt(change: Change, identity: Identity | null): Promise<void> {
    const { session, account, server } = change.docs;
    const isSame = session?.deviceId === identity?.deviceId && (!account || account.userId === identity?.userId);
    if (isSame) return;
    await this.#parts.cache.erase(change);
    if (!identity) return;
    change.docs.session = { deviceId: identity.deviceId, standing: 'signed_in', accessToken: null, expiresAt: 0 };
    if (server?.url !== identity.serverUrl) change.docs.server = { url: identity.serverUrl, info: null };
  }

  #become(identity: Identity | null): void {
    this.identity = identity;
    this.#unsavedGrant = null;
    this.#refusedToken = null;
    this.changes.emit();
  }
}
