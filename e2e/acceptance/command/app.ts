import { type Engine, openEngine } from '@nudge/client';
import { openNodePorts } from '@nudge/client-node';
import { FakeLocation, RecordedAlerts } from '@nudge/testkit';

export interface App {
  engine: Engine;
  location: FakeLocation;
  /** Rejects if the engine reported an error in its background work. */
  close(): Promise<void>;
}

/** An engine in this process and on the real clock, in a folder that commands can use as their NUDGE_HOME. */
export async function openApp(home: string, serverUrl: string): Promise<App> {
  const { ports, close } = await openNodePorts(home);
  const location = new FakeLocation(ports.clock);
  const errors: unknown[] = [];
  const engine = await openEngine(
    { ...ports, location, alerts: new RecordedAlerts(ports.clock.wallTime), onError: (error) => errors.push(error) },
    { defaultServerUrl: serverUrl, device: { name: 'Laptop', platform: 'cli' } },
  );
  return {
    engine,
    location,
    async close(): Promise<void> {
      await engine.close();
      await location.stop();
      close();
      if (errors.length > 0) throw errors[0];
    },
  };
}
