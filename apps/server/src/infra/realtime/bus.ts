import { randomBytes } from 'node:crypto';
import { SECOND } from '@nudge/protocol';
import pg from 'pg';
import { createBatcher } from '../batcher.ts';
import { connectionOptions, type Queryable } from '../db/database.ts';
import type { Log } from '../log.ts';

export interface BusOptions<Message> {
  databaseUrl: string;
  log: Log;
  onMessage(message: Message): void;
  /** This node or another was cut off for a while, so messages may have been missed. */
  onGap(): void;
}

const CHANNEL = 'nudge_nodes';
const GREETING_INTERVAL = 5 * SECOND;
const PEER_LIFETIME = 6 * GREETING_INTERVAL;
const RECONNECT_DELAY = 250;
/** A notification holds under 8,000 bytes, so a batch travels as consecutive parts. */
const PART = /.{1,7800}/g;

/** For a change made outside any node: each then compares itself with the database. In a transaction, at its commit. */
export async function wakeNodes(db: Queryable): Promise<void> {
  const greeting = Buffer.from(JSON.stringify(['new'])).toString('base64');
  await db.query('select pg_notify($1, $2)', [CHANNEL, `host 0 ${greeting}`]);
}

/**
 * Hints from node to node, by NOTIFY after commit. Any of them may be lost.
 * Nodes greet each other, so a node that is alone sends nothing.
 */
export class Bus<Message> {
  /** Also the listener's name in `pg_stat_activity`, which is how others know that this node is alive. */
  readonly node = `nudge-${randomBytes(8).toString('hex')}`;
  readonly #options: BusOptions<Message>;
  #client: pg.Client | null = null;
  #timer: NodeJS.Timeout | undefined;
  #hasPeersUntil = 0;
  #parts = '';
  #isClosed = false;

  constructor(options: BusOptions<Message>) {
    this.#options = options;
  }

  get hasPeers(): boolean {
    return performance.now() < this.#hasPeersUntil;
  }

  async connect(): Promise<void> {
    const client = new pg.Client({ ...connectionOptions(this.#options.databaseUrl), query_timeout: 10 * SECOND });
    client.on('error', (error) => this.#lose(client, error));
    client.on('notification', ({ payload = '' }) => this.#hear(payload));
    try {
      await client.connect();
      await client.query(`set application_name = '${this.node}'; listen ${CHANNEL}`);
    } catch (error) {
      void client.end();
      throw error;
    }
    if (this.#isClosed) return client.end();
    this.#client = client;
    this.#parts = '';
    // Any other node answers the greeting at once.
    this.#hasPeersUntil = Math.max(this.#hasPeersUntil, performance.now() + GREETING_INTERVAL);
    this.#timer = setInterval(() => void this.#send('here'), GREETING_INTERVAL);
    await this.#send('new');
  }

  /** Never rejects. */
  async publish(message: Message): Promise<void> {
    if (this.hasPeers) await this.#send(message);
  }

  async close(): Promise<void> {
    this.#isClosed = true;
    clearTimeout(this.#timer);
    const client = this.#client;
    this.#client = null;
    await client?.end();
  }

  readonly #send = createBatcher<Message | 'new' | 'here', void>({
    most: 500,
    run: async (messages) => {
      const client = this.#client;
      const parts = Buffer.from(JSON.stringify(messages)).toString('base64').match(PART) ?? [];
      // The count of parts to come also keeps Postgres from folding two equal parts into one.
      const payloads = parts.map((part, index) => `${this.node} ${parts.length - index - 1} ${part}`);
      await client
        ?.query('select pg_notify($1, payload) from unnest($2::text[]) payload', [CHANNEL, payloads])
        .catch((error) => this.#lose(client, error));
      return [];
    },
  });

  #hear(payload: string): void {
    const [node, toCome, part] = payload.split(' ');
    if (node === this.node) return;
    this.#hasPeersUntil = performance.now() + PEER_LIFETIME;
    this.#parts += part;
    if (toCome !== '0') return;
    const json = Buffer.from(this.#parts, 'base64').toString();
    this.#parts = '';
    try {
      for (const message of JSON.parse(json) as (Message | 'new' | 'here')[]) {
        if (message === 'new') {
          void this.#send('here');
          this.#options.onGap();
        } else if (message !== 'here') this.#options.onMessage(message);
      }
    } catch (error) {
      this.#options.log.warn('unreadable message from another node', { error });
    }
  }

  #lose(client: pg.Client, error: unknown): void {
    if (this.#client !== client) return;
    this.#options.log.warn('database listener lost', { error });
    this.#client = null;
    clearTimeout(this.#timer);
    void client.end();
    this.#reconnectSoon();
  }

  #reconnectSoon(): void {
    if (this.#isClosed) return;
    this.#timer = setTimeout(() => {
      this.connect().then(this.#options.onGap, () => this.#reconnectSoon());
    }, RECONNECT_DELAY);
  }
}
