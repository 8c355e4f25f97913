import { createHmac } from 'node:crypto';
import type { Config } from '../config.ts';
import { createTokens, type Tokens } from './auth/tokens.ts';
import type { Clock } from './clock.ts';
import type { Queryable } from './db/database.ts';
import { sharedSecret } from './db/secrets.ts';
import { createWebPush, type WebPush } from './push/web-push.ts';

/** What a node does with the secrets in its database. */
export interface NodeKeys {
  hash(text: string): Buffer;
  tokens: Tokens;
  webPush: WebPush;
  /** Takes up other secrets, if a restore has brought any. */
  reload(): Promise<void>;
}

export async function openNodeKeys(config: Config, clock: Clock, db: Queryable): Promise<NodeKeys> {
  async function load(): Promise<{ hashKey: string; tokens: Tokens; webPush: WebPush }> {
    return {
      hashKey: await sharedSecret(db, 'hash'),
      tokens: await createTokens(await sharedSecret(db, 'tokens'), clock),
      webPush: await createWebPush(config, clock, db),
    };
  }
  let held = await load();

  return {
    hash: (text) => createHmac('sha256', held.hashKey).update(text).digest(),
    tokens: {
      access: (device) => held.tokens.access(device),
      receipts: (device) => held.tokens.receipts(device),
      verify: (token) => held.tokens.verify(token),
    },
    webPush: {
      get publicKey(): string {
        return held.webPush.publicKey;
      },
      register: (subscription) => held.webPush.register(subscription),
      send: (payload, target) => held.webPush.send(payload, target),
    },
    async reload(): Promise<void> {
      // The secrets are made together and replaced together, so one speaks for all.
      const [stored] = await db.query<{ value: string }>(`select value from secrets where name = 'hash'`);
      if (stored?.value !== held.hashKey) held = await load();
    },
  };
}
