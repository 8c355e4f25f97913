import type { PushAddress } from '@nudge/protocol';
import { connect, createFakeClock, type RawDevice, startTestServer, type TestServer } from '@nudge/testkit/server';
import {
  type FakeApns,
  type FakeFcm,
  type FakeWebPush,
  startFakeApns,
  startFakeFcm,
  startFakeWebPush,
} from '@nudge/testkit/services';

export interface Scene {
  server: TestServer;
  apns: FakeApns;
  fcm: FakeFcm;
  webPush: FakeWebPush;
  webPushKey: string;
  sam: RawDevice;
  /** A new contact of Sam's, whose one device rings and has this address. */
  contactAt(address: PushAddress): Promise<RawDevice>;
  /** How many requests any service has had for this address, refused or not. */
  tries(address: PushAddress): number;
  hasAddress(device: RawDevice): Promise<boolean>;
  /** Moves the clock from one due push to the next, and gives the seconds from now at which the address was tried. */
  timeline(address: PushAddress): Promise<number[]>;
  close(): Promise<void>;
}

/** A server whose three push services are the strict fakes. */
export async function startScene(): Promise<Scene> {
  const clock = createFakeClock();
  const fakes = await Promise.all([startFakeApns({ clock }), startFakeFcm({ clock }), startFakeWebPush({ clock })]);
  const [apns, fcm, webPush] = fakes;
  const server = await startTestServer({ clock, env: { ...apns.env, ...fcm.env, ...webPush.env } });
  const sam = await server.signUp('Samwise');

  const tries = ({ token }: PushAddress): number =>
    fakes.flatMap(({ url, requests }) => requests.filter(({ path, body }) => `${url}${path}${body}`.includes(token)))
      .length;

  return {
    server,
    apns,
    fcm,
    webPush,
    webPushKey: (await server.call('server_info', {})).push.webPushKey ?? '',
    sam,
    tries,
    async contactAt(push: PushAddress): Promise<RawDevice> {
      const maya = await server.signUp('Mayabelle');
      await connect(sam, maya);
      await server.drain();
      await maya.call('update_device', { push, ringLevel: 'rings' });
      return maya;
    },
    hasAddress: async ({ deviceId }) =>
      (await server.sql('select from devices where id = $1 and push is not null', [deviceId])).length > 0,
    async timeline(address: PushAddress): Promise<number[]> {
      const start = clock.now();
      const seconds: number[] = [];
      for (;;) {
        await server.drain();
        while (seconds.length < tries(address)) seconds.push((clock.now() - start) / 1000);
        const [next] = await server.sql<{ due_at: string }>('select due_at from pushes order by due_at limit 1');
        if (!next) return seconds;
        clock.advance(Date.parse(next.due_at) - clock.now());
      }
    },
    async close(): Promise<void> {
      await server.close();
      await Promise.all(fakes.map((fake) => fake.close()));
    },
  };
}
