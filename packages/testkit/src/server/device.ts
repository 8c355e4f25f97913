import { randomUUID } from 'node:crypto';
import {
  type Address,
  type CallInput,
  type Connection,
  type Cursor,
  createKeyRing,
  type DeviceKeys,
  fromTimestamp,
  type KeyRing,
  type NewDevice,
  refreshProofText,
  type Sealed,
  type SignInStep,
  sealEnvelope,
  signText,
  toTimestamp,
} from '@nudge/protocol';
import sodium from 'libsodium-wrappers';
import { type Caller, httpCaller } from './api.ts';
import { eventsOf, type NumberedEvent, RawSocket } from './socket.ts';

await sodium.ready;

/** Where a device finds its server, and that server's time. */
export interface Home {
  url: string;
  clock: { now(): number };
}

export interface Identity {
  keys: KeyRing;
  device: NewDevice;
}

export type Session = Extract<SignInStep, { step: 'done' }>;

export function newIdentity(name = 'Test phone'): Identity {
  const keys = createKeyRing(sodium);
  const { signingKey, sealingKey } = keys;
  return { keys, device: { id: randomUUID(), signingKey, sealingKey, name, platform: 'android' } };
}

/** A signed-in device with real keys and no engine: a test makes each call itself. */
export class RawDevice {
  readonly identity: Identity;
  readonly email: string;
  readonly userId: string;
  readonly deviceId: string;
  /** Set it to another node to move there. */
  home: Home;
  session: Session;
  pagerId = '';
  /** Moved by `sync`. */
  cursor: Cursor | null = null;

  constructor(home: Home, email: string, identity: Identity, session: Session) {
    this.home = home;
    this.email = email;
    this.identity = identity;
    this.session = session;
    this.userId = session.userId;
    this.deviceId = identity.device.id;
  }

  /** Over HTTP, with a token that is renewed when the clock has passed it. */
  readonly call: Caller = async (name, input) => httpCaller(this.home.url, await this.token())(name, input);

  /** As native code does on a locked phone. */
  readonly callWithReceiptToken: Caller = (name, input) =>
    httpCaller(this.home.url, this.session.receiptToken)(name, input);

  refreshProof(at: number = this.home.clock.now()): CallInput<'refresh_token'> {
    const { refreshToken } = this.session;
    const signedAt = toTimestamp(at);
    const signature = signText(sodium, refreshProofText(this.deviceId, refreshToken, signedAt), this.identity.keys);
    return { deviceId: this.deviceId, refreshToken, signedAt, signature };
  }

  async token(): Promise<string> {
    if (this.home.clock.now() >= fromTimestamp(this.session.expiresAt)) {
      this.session = { ...this.session, ...(await httpCaller(this.home.url)('refresh_token', this.refreshProof())) };
    }
    return this.session.accessToken;
  }

  /** The events since the last `sync`. */
  async sync(): Promise<NumberedEvent[]> {
    const page = await this.call('sync', { cursor: this.cursor });
    this.cursor = page.cursor;
    return page.more ? [...eventsOf(page), ...(await this.sync())] : eventsOf(page);
  }

  /** Everything as it stands. It leaves the cursor alone. */
  async snapshot(): Promise<NumberedEvent[]> {
    return eventsOf(await this.call('sync', { cursor: null }));
  }

  async connectionWith({ userId }: { userId: string }): Promise<Connection | undefined> {
    const changes = (await this.snapshot()).filter((event) => event.type === 'connection.changed');
    return changes.find(({ connection }) => connection.userId === userId)?.connection;
  }

  async openSocket(cursor: Cursor | null = this.cursor): Promise<RawSocket> {
    return RawSocket.join(this.home.url, await this.token(), cursor);
  }

  /** The current devices of this user and of those contacts, or of the whole circle. */
  async readers(contacts?: { userId: string }[]): Promise<DeviceKeys[]> {
    const devices = (await this.snapshot()).flatMap((event) => {
      if (event.type === 'account.changed') return event.account.devices;
      if (event.type !== 'connection.changed' || event.connection.state !== 'accepted') return [];
      const { userId, devices: theirs } = event.connection;
      return !contacts || contacts.some((contact) => contact.userId === userId) ? theirs : [];
    });
    return devices.filter((device) => !device.retired);
  }

  seal(address: Omit<Address, 'senderId'>, body: unknown, readers: { id: string; sealingKey: string }[]): Sealed {
    const from = { ...this.identity.keys, id: this.deviceId };
    const writtenAt = this.home.clock.now();
    return sealEnvelope(sodium, { address: { ...address, senderId: this.userId }, body, writtenAt, from, readers });
  }

  /** The input of `send_nudge`, sealed for this device and the other unless `readers` says otherwise. */
  nudgeFor(
    to: RawDevice,
    options: { text?: string; urgent?: boolean; readers?: { id: string; sealingKey: string }[] } = {},
  ): CallInput<'send_nudge'> {
    const { text = 'Call me', urgent = false, readers = [this.identity.device, to.identity.device] } = options;
    const id = randomUUID();
    const sealed = this.seal({ type: 'nudge', id, to: to.userId, urgent }, { kind: 'text', text }, readers);
    return { id, recipientId: to.userId, kind: 'text', urgent, sealed };
  }

  /** Sends a text nudge to all of a contact's devices, and returns its id. */
  async nudge(to: RawDevice, options: { text?: string; urgent?: boolean } = {}): Promise<string> {
    const input = this.nudgeFor(to, { ...options, readers: await this.readers([to]) });
    await this.call('send_nudge', input);
    return input.id;
  }
}

/** Request and accept. Both cursors end up past it. */
export async function connect(asker: RawDevice, other: RawDevice): Promise<void> {
  await asker.call('send_request', { pagerId: other.pagerId });
  await other.call('respond_request', { userId: asker.userId, accept: true });
  await Promise.all([asker.sync(), other.sync()]);
}
