import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SECOND } from '@nudge/protocol';
import type { FakeClock } from '../fakes/clock.ts';
import { startTestServer, type TestServer, type TestServerOptions } from '../server/index.ts';
import { Activity } from './activity.ts';
import { Device, type DeviceOptions, type Surroundings } from './device.ts';
import { type Evidence, readFolder } from './leaks.ts';
import { PushService } from './push-service.ts';

const MOST_SETTLING_ROUNDS = 200;
const TIME_TO_RECONNECT = 11 * SECOND;

/** One real server and any number of real engines, on one clock that moves only when a test moves it. */
export class World implements Surroundings {
  readonly server: TestServer;
  readonly clock: FakeClock;
  readonly pushService: PushService;
  readonly activity = new Activity();
  readonly devices: Device[] = [];
  private readonly folder: string;
  private isServerUp = true;

  private constructor(server: TestServer, pushService: PushService, folder: string) {
    this.server = server;
    this.clock = server.clock;
    this.pushService = pushService;
    this.folder = folder;
  }

  /** The caller closes it. Inside a test, `startWorld` does that. */
  static async open(options: TestServerOptions = {}): Promise<World> {
    const pushGateway = new PushService();
    const server = await startTestServer({ ...options, overrides: { pushGateway, ...options.overrides } });
    return new World(server, pushGateway, await mkdtemp(join(tmpdir(), 'nudge-world-')));
  }

  /** A new account and its first device, signed up through the emailed code. */
  person(name: string, options?: DeviceOptions): Promise<Device> {
    return this.addDevice(name, `person${this.devices.length + 1}@example.org`, options);
  }

  async addDevice(name: string, email: string, options?: DeviceOptions): Promise<Device> {
    const device = await this.install(name, email, options);
    await device.signIn();
    return device;
  }

  /** A fresh install that has not signed in. */
  async install(name: string, email: string, options: DeviceOptions = {}): Promise<Device> {
    const device = new Device(this, { name, email }, join(this.folder, `device-${this.devices.length + 1}`), options);
    this.devices.push(device);
    await device.start();
    return device;
  }

  /** The first asks each of the others, and they accept. */
  async connect(asker: Device, ...others: Device[]): Promise<void> {
    for (const other of others) {
      await asker.engine.circle.sendRequest(other.pagerId);
      await other.engine.sync();
      await other.engine.circle.respondToRequest(asker.userId, true);
      await other.engine.sync();
    }
    await asker.engine.sync();
    await this.settle();
  }

  /** Resolves when nothing more can happen until the clock moves or a fault is released. It never sleeps. */
  async settle(): Promise<void> {
    for (let round = 0; round < MOST_SETTLING_ROUNDS; round++) {
      await this.activity.quiet();
      await this.flushSockets();
      const before = this.activity.changes;
      await this.server.drain();
      await this.flushSockets();
      for (const device of this.devices) device.collectPushes();
      await this.activity.quiet();
      if (this.activity.changes === before) return;
    }
    throw new Error('The world does not settle: something keeps working although the clock stands still');
  }

  /** Moves the clock from one due timer to the next, the devices' and the server's, and settles at each. */
  async advance(ms: number): Promise<void> {
    const end = this.clock.now() + ms;
    await this.settle();
    do {
      const now = this.clock.now();
      const serverTimes = this.isServerUp ? await this.server.context.scheduler.dueTimes() : [];
      const next = Math.min(end, this.clock.nextDueAt() ?? end, ...serverTimes.filter((time) => time > now));
      this.clock.advance(next - now);
      await this.settle();
    } while (this.clock.now() < end || this.clock.nextDueAt() === end);
  }

  /** Quick for days: one `skip`, and the last seconds timer by timer, so that every device that can is connected. */
  async jump(ms: number): Promise<void> {
    await this.skip(Math.max(0, ms - TIME_TO_RECONNECT));
    await this.advance(Math.min(ms, TIME_TO_RECONNECT));
  }

  /**
   * Moves the clock in one step and then settles. Whatever starts on the way times out, so a device may be left waiting
   * to reconnect, and may or may not have heard of what the server's timers did.
   */
  async skip(ms: number): Promise<void> {
    await this.settle();
    this.clock.advance(ms);
    await this.settle();
  }

  async stopServer(): Promise<void> {
    this.isServerUp = false;
    await this.server.stop();
    await this.settle();
  }

  /** On the same address and data. Devices come back when their own timers say so: advance the clock. */
  async startServer(): Promise<void> {
    await this.server.start();
    this.isServerUp = true;
    await this.settle();
  }

  async restartServer(): Promise<void> {
    await this.stopServer();
    await this.startServer();
  }

  /** All that the server's side holds or has let out, for `findLeaks`: each table, each file, its logs, its pushes. */
  async dump(): Promise<Evidence> {
    const { server } = this;
    const tables = Object.entries(await server.dump()).map(([name, rows]) => [`table ${name}`, rows.join('\n')]);
    const files = Object.entries(await readFolder(server.dataDir)).map(([path, bytes]) => [`file ${path}`, bytes]);
    return {
      ...Object.fromEntries([...tables, ...files]),
      logs: [...server.logs, ...server.terminal].join(''),
      pushes: JSON.stringify(this.pushService.sent),
    };
  }

  /** Rejects if any engine reported an error in its background work. */
  async close(): Promise<void> {
    try {
      await Promise.all(this.devices.map((device) => device.stop()));
    } finally {
      await this.server.close();
      await rm(this.folder, { recursive: true, force: true });
    }
    const errors = this.devices.flatMap((device) => device.errors);
    if (errors.length > 0)
      throw errors.length === 1 ? errors[0] : new AggregateError(errors, `Engines failed: ${errors}`);
  }

  private async flushSockets(): Promise<void> {
    await Promise.all(this.devices.map((device) => device.network.flush()));
  }
}
