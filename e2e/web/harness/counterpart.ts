import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type Engine, type EngineState, openEngine } from '@nudge/client';
import { openNodePorts } from '@nudge/client-node';
import { FakeLocation, RecordedAlerts } from '@nudge/testkit';
import type { TestServer } from '@nudge/testkit/server';

/** Someone with a real engine and no screen. */
export interface Counterpart {
  name: string;
  email: string;
  userId: string;
  pagerId: string;
  engine: Engine;
  alerts: RecordedAlerts;
  location: FakeLocation;
  /** Sends a text nudge, and resolves to its id once it is queued. */
  nudge(to: { userId: string }, text: string, options?: { urgent?: boolean }): Promise<string>;
  until(condition: (state: EngineState) => unknown): Promise<void>;
  close(): Promise<void>;
}

const WAIT_LIMIT_MS = 60_000;

function until(engine: Engine, condition: (state: EngineState) => unknown): Promise<void> {
  return new Promise((resolve, reject) => {
    const limit = setTimeout(() => reject(new Error(`It never came true: ${condition}`)), WAIT_LIMIT_MS).unref();
    const stop = engine.subscribe(check);
    function check(): void {
      if (!condition(engine.getState())) return;
      clearTimeout(limit);
      stop();
      resolve();
    }
    check();
  });
}

export async function openCounterpart(
  server: TestServer,
  name: string,
  email: string,
  onError: (error: unknown) => void,
): Promise<Counterpart> {
  const home = await mkdtemp(join(tmpdir(), 'nudge-counterpart-'));
  const { ports, close: closePorts } = await openNodePorts(home);
  const alerts = new RecordedAlerts(() => server.clock.now());
  const location = new FakeLocation(ports.clock);
  const engine = await openEngine(
    { ...ports, alerts, location, onError },
    { defaultServerUrl: server.url, device: { name: 'Phone', platform: 'android' } },
  );
  await engine.account.requestCode(email);
  await engine.account.verifyCode({ email, code: server.mail.codeFor(email), displayName: name });
  engine.connect();
  await until(engine, ({ link }) => link === 'live');
  const { me } = engine.getState();
  if (!me) throw new Error(`${name} could not sign in.`);
  return {
    name,
    email,
    userId: me.userId,
    pagerId: me.pagerId,
    engine,
    alerts,
    location,
    nudge: (to, text, options) => engine.nudges.send(to.userId, { kind: 'text', text }, options),
    until: (condition) => until(engine, condition),
    async close(): Promise<void> {
      await engine.close();
      closePorts();
      await rm(home, { recursive: true, force: true });
    },
  };
}
