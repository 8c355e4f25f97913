import { SECOND, type ServerFrame, toTimestamp } from '@nudge/protocol';
import type { Context } from '../../context.ts';
import { createBatcher } from '../batcher.ts';
import { Bus } from './bus.ts';
import { connectedUsers, forgetDeadNodes, noteSeen, recordPresence } from './presence.ts';
import type { LiveEvent, Subscriber } from './subscriber.ts';

type Head = [userId: string, head: number];
type Message = { heads: Head[] } | { frame: ServerFrame; deviceId: string };

interface StateRow {
  user_id: string;
  epoch: string;
  head: number;
  device_ids: string[];
  suspended: boolean;
}

const RECONCILE_INTERVAL = 10 * SECOND;
const USERS_PER_QUERY = 1000;
/** A head that no cursor has reached, so the socket reads again and finds out where it stands. */
const READ_AGAIN = Number.MAX_SAFE_INTEGER;

function add(index: Map<string, Subscriber[]>, key: string, subscriber: Subscriber): void {
  index.set(key, [...(index.get(key) ?? []), subscriber]);
}

function remove(index: Map<string, Subscriber[]>, key: string, subscriber: Subscriber): void {
  const others = index.get(key)?.filter((other) => other !== subscriber) ?? [];
  if (others.length > 0) index.set(key, others);
  else index.delete(key);
}

/** Reaches the open sockets of a user or a device, on this node and on the others. */
export class Hub {
  readonly connectedUsers = connectedUsers;
  readonly #context: () => Context;
  readonly #bus: Bus<Message>;
  readonly #byUser = new Map<string, Subscriber[]>();
  readonly #byDevice = new Map<string, Subscriber[]>();
  #timer: NodeJS.Timeout | undefined;
  #isPresenceStale = false;

  constructor(context: () => Context, bus: { databaseUrl: string; log: Context['log'] }) {
    this.#context = context;
    this.#bus = new Bus<Message>({
      ...bus,
      onMessage: (message: Message): void => this.#apply(message),
      onGap: (): void => {
        this.#isPresenceStale = true;
        void this.reconcile();
      },
    });
  }

  /** Whether what this node announces is also sent to others. */
  get hasPeers(): boolean {
    return this.#bus.hasPeers;
  }

  async start(): Promise<void> {
    await this.#bus.connect();
    await forgetDeadNodes(this.#context().db);
    this.#timer = setInterval(() => void this.reconcile(), RECONCILE_INTERVAL);
  }

  async close(): Promise<void> {
    clearInterval(this.#timer);
    await this.#bus.close();
  }

  /** Resolves when other nodes can see that the device is connected. */
  subscribe(subscriber: Subscriber): Promise<void> {
    add(this.#byUser, subscriber.caller.userId, subscriber);
    add(this.#byDevice, subscriber.caller.deviceId, subscriber);
    return this.#context().pending.track(this.#notePresence(subscriber.caller.deviceId));
  }

  unsubscribe(subscriber: Subscriber): void {
    remove(this.#byUser, subscriber.caller.userId, subscriber);
    remove(this.#byDevice, subscriber.caller.deviceId, subscriber);
    void this.#context().pending.track(this.#notePresence(subscriber.caller.deviceId));
  }

  /** This node's sockets of a device, oldest first. */
  subscribersOf(deviceId: string): readonly Subscriber[] {
    return this.#byDevice.get(deviceId) ?? [];
  }

  sendToDevice(deviceId: string, frame: ServerFrame): void {
    this.#broadcast({ deviceId, frame });
  }

  /** These logs have grown. Sockets read what is new, and one whose device was revoked is closed. */
  announce(heads: Head[]): void {
    this.#broadcast({ heads });
  }

  /** Has a user's sockets check their standing, after a change that is not in the log: deletion or suspension. */
  recheck(userId: string): void {
    this.announce([[userId, READ_AGAIN]]);
  }

  /** Like `announce`, but sockets on this node that are up to date get the events without a read. */
  deliver(eventsByUser: Map<string, LiveEvent[]>): void {
    const now = toTimestamp(this.#context().clock.now());
    const heads: Head[] = [];
    for (const [userId, events] of eventsByUser) {
      for (const subscriber of this.#byUser.get(userId) ?? []) subscriber.deliver(events, now);
      heads.push([userId, events.at(-1)?.seq ?? 0]);
    }
    if (heads.length > 0) void this.#bus.publish({ heads });
  }

  /** Compares every socket with the database, so that a lost hint leaves none behind. Never rejects. */
  async reconcile(): Promise<void> {
    const { pending, log } = this.#context();
    try {
      await pending.track(this.#reconcile());
    } catch (error) {
      log.warn('sockets could not be checked', { error });
    }
  }

  async #reconcile(): Promise<void> {
    await this.#context().reloadKeys();
    const userIds = [...this.#byUser.keys()];
    for (let start = 0; start < userIds.length; start += USERS_PER_QUERY) {
      const rows = await this.#context().db.query<StateRow>(
        `select user_id, epoch, head, to_json(coalesce(device_ids, '{}')) as device_ids, suspended
         from unnest($1::uuid[]) user_id left join user_states using (user_id), log_epoch`,
        [userIds.slice(start, start + USERS_PER_QUERY)],
      );
      for (const row of rows) {
        for (const subscriber of this.#byUser.get(row.user_id) ?? []) {
          const isLive = row.device_ids.includes(subscriber.caller.deviceId) && !row.suspended;
          subscriber.hear(isLive && subscriber.cursor?.epoch === row.epoch ? row.head : READ_AGAIN);
        }
      }
    }
    if (this.#isPresenceStale) {
      this.#isPresenceStale = false;
      await Promise.all([...this.#byDevice.keys()].map(this.#notePresence));
    }
  }

  readonly #notePresence = createBatcher<string, void>({
    most: USERS_PER_QUERY,
    run: async (deviceIds) => {
      const { db, clock, log } = this.#context();
      const { here = [], gone = [] } = Object.groupBy(deviceIds, (id) => (this.#byDevice.has(id) ? 'here' : 'gone'));
      try {
        await recordPresence(db, this.#bus.node, here, gone);
        await noteSeen(db, deviceIds, clock.now());
      } catch (error) {
        this.#isPresenceStale = true;
        log.warn('presence could not be recorded', { error });
      }
      return [];
    },
  });

  #broadcast(message: Message): void {
    this.#apply(message);
    void this.#bus.publish(message);
  }

  #apply(message: Message): void {
    if ('heads' in message) {
      for (const [userId, head] of message.heads) {
        for (const subscriber of this.#byUser.get(userId) ?? []) subscriber.hear(head);
      }
      return;
    }
    for (const subscriber of this.subscribersOf(message.deviceId)) subscriber.send(message.frame);
  }
}
