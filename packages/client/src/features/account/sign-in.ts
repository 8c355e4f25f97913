import {
  calls,
  createKeyRing,
  isPagerError,
  type KeyRing,
  type NewDevice,
  PagerError,
  parseInput,
  type ServerInfo,
  type SignInStep,
  typedEmail,
  typedServerUrl,
} from '@nudge/protocol';
import type { AccountApi, SignInResult } from '../../api.ts';
import { type Core, newId } from '../../core.ts';

type SignInApi = Pick<
  AccountApi,
  'setServer' | 'refreshServerInfo' | 'requestCode' | 'verifyCode' | 'appleNonce' | 'verifyApple'
>;

interface Candidate {
  deviceId: string;
  keys: KeyRing;
}

export const serverUrlOf = ({ cache, options }: Pick<Core, 'cache' | 'options'>): string | null =>
  cache.docs.server?.url ?? options.defaultServerUrl;

export function signInApi(core: Core, signOut: () => Promise<void>): SignInApi {
  const { cache, http, link, options, ports, session, time } = core;
  /** Kept from try to try, so that the server knows the device again when its reply was lost. */
  let unused: (Candidate & { for: string }) | null = null;

  function serverUrl(): string {
    const url = serverUrlOf(core);
    if (!url) throw new PagerError('not_a_server');
    return url;
  }

  async function askInfo(url: string): Promise<ServerInfo> {
    const info = await http.call(url, 'server_info', {});
    if (url === serverUrlOf(core)) time.set(info.now);
    return info;
  }

  function candidateFor(email: string | null): Candidate {
    // A device that the server has forgotten keeps its keys, and with them its history.
    if (session.identity?.email === email) return session.identity;
    const purpose = `${serverUrl()} ${email}`;
    if (unused?.for !== purpose) unused = { for: purpose, deviceId: newId(core), keys: createKeyRing(ports.sodium) };
    return unused;
  }

  async function signIn(
    email: string | null,
    verify: (url: string, device: NewDevice) => Promise<SignInStep>,
  ): Promise<SignInResult> {
    const url = serverUrl();
    const { deviceId, keys } = candidateFor(email);
    const step = await verify(url, {
      ...options.device,
      id: deviceId,
      signingKey: keys.signingKey,
      sealingKey: keys.sealingKey,
    });
    if (step.step !== 'done') return step;
    if (session.identity && session.identity.deviceId !== deviceId) await signOut();
    const { userId, refreshToken, receiptToken } = step;
    await session.begin({ serverUrl: url, userId, email, deviceId, keys, refreshToken, receiptToken }, step);
    unused = null;
    await link.pull();
    return { step: 'done' };
  }

  return {
    async setServer(address) {
      const url = parseInput(typedServerUrl, address);
      const info = await askInfo(url).catch((error: unknown) => {
        throw isPagerError(error, 'offline', 'not_found') ? new PagerError('not_a_server') : error;
      });
      if (url !== serverUrlOf(core)) await signOut();
      await cache.write(({ docs }) => {
        docs.server = { url, info };
      });
    },
    async refreshServerInfo() {
      const url = serverUrl();
      const info = await askInfo(url);
      await cache.write(({ docs }) => {
        if (url === serverUrlOf(core)) docs.server = { url, info };
      });
      return info;
    },
    requestCode: async (email) => http.call(serverUrl(), 'requestCode', parseInput(calls.requestCode.input, { email })),
    verifyCode: async (input) =>
      signIn(parseInput(typedEmail, input.email), (url, device) =>
        http.call(url, 'verifyCode', parseInput(calls.verifyCode.input, { ...input, device })),
      ),
    appleNonce: async () => (await http.call(serverUrl(), 'apple_nonce', {})).nonce,
    verifyApple: async (input) =>
      signIn(null, (url, device) =>
        http.call(url, 'verify_apple', parseInput(calls.verify_apple.input, { ...input, device })),
      ),
  };
}
