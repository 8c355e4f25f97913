import { basename } from 'node:path';
import {
  type Cancel,
  type Clock,
  type Contact,
  type Engine,
  type EngineState,
  type Happening,
  type Me,
  type NudgeView,
  openEngine,
  type Ports,
} from '@nudge/client';
import { type NodePorts, openNodePorts } from '@nudge/client-node';
import { isPagerError, type Platform } from '@nudge/protocol';
import { RecordedAlerts } from '../fakes/alerts.ts';
import { FakeLocation } from '../fakes/location.ts';
import { FaultyNetwork } from '../fakes/network/index.ts';
import type { TestServer } from '../server/index.ts';
import type { Activity } from './activity.ts';
import type { PushService } from './push-service.ts';

export interface DeviceOptions {
  platform?: Platform;
  /** False leaves out `engine.connect()`, as in a command that works only when called. */
  connect?: boolean;
  /** Registers a push address at sign-in. Pushes reach the engine whenever its app runs and is online. */
  push?: boolean;
  /** How far its wall clock is ahead of the server's. */
  clockSkewMs?: number;
  /** Replaces ports at each start, for example with a disk that fails. */
  adaptPorts?(ports: Ports): Ports;
}

/** What a device needs of the world that it is in. */
export interface Surroundings {
  activity: Activity;
  clock: { now(): number; after(delayMs: number, callback: () => void): Cancel };
  server: Pick<TestServer, 'url' | 'mail'>;
  pushService: PushService;
  settle(): Promise<void>;
  addDevice(name: string, email: string, options?: DeviceOptions): Promise<Device>;
}

/** One install: a real engine on real SQLite, files and sockets. Only the phone's hardware and the clock are fakes. */
export class Device {
  readonly name: string;
  readonly email: string;
  /** The folder of its keys and cache. */
  readonly home: string;
  readonly network: FaultyNetwork;
  readonly alerts: RecordedAlerts;
  readonly location: FakeLocation;
  /** Everything that its engines have told their listeners, across restarts. */
  readonly happenings: Happening[] = [];
  /** What its engines gave to `onError`. Any that a test has not taken out fail it at teardown. */
  readonly errors: unknown[] = [];
  /** How far its wall clock is ahead of the server's. It may be changed at any time. */
  clockSkewMs: number;
  private running: { engine: Engine; node: NodePorts } | null = null;
  private readonly clock: Clock;
  private readonly options: DeviceOptions;
  private readonly world: Surroundings;

  constructor(world: Surroundings, owner: { name: string; email: string }, home: string, options: DeviceOptions) {
    this.world = world;
    this.name = owner.name;
    this.email = owner.email;
    this.home = home;
    this.options = options;
    this.clockSkewMs = options.clockSkewMs ?? 0;
    const bootedAt = world.clock.now();
    this.clock = {
      wallTime: () => world.clock.now() + this.clockSkewMs,
      monotonicTime: () => world.clock.now() - bootedAt,
      after: (delayMs, callback) => world.clock.after(delayMs, callback),
    };
    this.network = new FaultyNetwork(world.activity);
    this.alerts = new RecordedAlerts(() => world.clock.now());
    this.location = new FakeLocation(this.clock);
  }

  /** The engine of the present run: a restart makes a new one. */
  get engine(): Engine {
    if (!this.running) throw new Error(`${this.name}'s app is not running`);
    return this.running.engine;
  }

  get isRunning(): boolean {
    return this.running !== null;
  }

  get state(): EngineState {
    return this.engine.getState();
  }

  get me(): Me {
    if (!this.state.me) throw new Error(`${this.name} is not signed in`);
    return this.state.me;
  }

  /** Remembered from the last sign-in, so they also hold while the app is stopped or signed out. */
  userId = '';
  pagerId = '';

  contact(other: Device): Contact | undefined {
    return this.state.contacts.find((contact) => contact.userId === other.userId);
  }

  thread(other: Device): Promise<NudgeView[]> {
    return this.engine.nudges.thread(other.userId);
  }

  nudge(id: string): Promise<NudgeView | null> {
    return this.engine.nudges.get(id);
  }

  /** Sends a text and settles the world. Resolves to the nudge's id. */
  async send(to: Device, text: string, options?: { urgent?: boolean }): Promise<string> {
    const id = await this.engine.nudges.send(to.userId, { kind: 'text', text }, options);
    await this.world.settle();
    return id;
  }

  /** Signs in through the emailed code, as its owner unless another account is given. */
  async signIn({ email, name }: { email: string; name: string } = this): Promise<void> {
    const { account } = this.engine;
    await account.requestCode(email);
    const { step } = await account.verifyCode({
      email,
      code: this.world.server.mail.codeFor(email),
      displayName: name,
    });
    if (step !== 'done') throw new Error(`Signing ${name} in stopped at the step "${step}"`);
    this.userId = this.me.userId;
    this.pagerId = this.me.pagerId;
    if (this.options.push) await account.updateDevice({ push: { service: 'fcm', token: this.pushToken } });
    await this.world.settle();
  }

  get pushToken(): string {
    return basename(this.home);
  }

  /** The world does this as it settles. */
  collectPushes(): void {
    if (!this.running || !this.network.isOnline) return;
    for (const payload of this.world.pushService.collect(this.pushToken)) {
      this.world.activity.touch();
      this.engine.ringing.handlePush(payload).catch((error) => isPagerError(error) || this.errors.push(error));
    }
  }

  /** Another device of the same person, signed in. */
  addDevice(options?: DeviceOptions): Promise<Device> {
    return this.world.addDevice(this.name, this.email, options);
  }

  async start(): Promise<void> {
    const node = await openNodePorts(this.home);
    // No test cuts the power, and a flush at every commit would be most of a test's time.
    await node.ports.sql('PRAGMA synchronous = OFF');
    const { platform = 'android', connect = true, adaptPorts = (ports) => ports } = this.options;
    const engine = await openEngine(adaptPorts(this.portsOn(node)), {
      defaultServerUrl: this.world.server.url,
      device: { name: `${this.name}'s phone`, platform },
    });
    this.running = { engine, node };
    engine.onHappening((happening) => this.happenings.push(happening));
    if (connect) engine.connect();
  }

  /** Ends the app as the system would: its connections break, and its sound and location stop. */
  async stop(): Promise<void> {
    if (!this.running) return;
    const { engine, node } = this.running;
    this.running = null;
    const closed = engine.close();
    this.network.cutEverything();
    await closed;
    await this.world.activity.quiet();
    node.close();
    this.alerts.ring([]);
    await this.location.stop();
  }

  /** Stops the app, starts it on the same folder and settles the world. */
  async restart(): Promise<void> {
    await this.stop();
    await this.start();
    await this.world.settle();
  }

  private portsOn({ ports }: NodePorts): Ports {
    const { activity } = this.world;
    const { secrets, files } = ports;
    return {
      sodium: ports.sodium,
      sql: (statement, params) => activity.track(ports.sql(statement, params)),
      secrets: { read: () => activity.track(secrets.read()), write: (secret) => activity.track(secrets.write(secret)) },
      files: {
        read: (name) => activity.track(files.read(name)),
        write: (name, bytes) => activity.track(files.write(name, bytes)),
        remove: (name) => activity.track(files.remove(name)),
        clear: () => activity.track(files.clear()),
      },
      clock: this.clock,
      network: this.network,
      alerts: this.alerts,
      location: this.location,
      onError: (error) => this.errors.push(error),
    };
  }
}
