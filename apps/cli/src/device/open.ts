import { hostname } from 'node:os';
import type { Alerts, Engine, Location, Me } from '@nudge/client';
import { limits, PagerError } from '@nudge/protocol';
import { showHappening } from '../show/happenings.ts';
import { messageOf, refused } from '../terminal/failure.ts';
import { note } from '../terminal/output.ts';
import { homeFolder } from './home.ts';

/** A command alerts nobody by itself: a nudge counts as delivered only once it has been printed. */
const noAlerts: Alerts = { canAlert: () => false, ring() {}, silence() {}, notify() {}, scheduleSosReminders() {} };
const noLocation: Location = { start: async () => false, stop: async () => {} };

/** Runs `work` on this device's engine, signed in or not. */
export async function withEngine(work: (engine: Engine) => Promise<void>, alerts?: Partial<Alerts>): Promise<void> {
  const [{ openEngine }, { openNodePorts }] = await Promise.all([
    import('@nudge/client'),
    import('@nudge/client-node'),
  ]);
  const home = homeFolder();
  const { ports, close } = await openNodePorts(home).catch((error) => {
    throw refused('failed', `The folder ${home} cannot be used as NUDGE_HOME: ${messageOf(error)}`);
  });
  try {
    const engine = await openEngine(
      {
        ...ports,
        alerts: { ...noAlerts, ...alerts },
        location: noLocation,
        onError: (error) => note(`warning: ${messageOf(error)}`),
      },
      {
        defaultServerUrl: null,
        device: { name: `nudge on ${hostname()}`.slice(0, limits.deviceName), platform: 'cli' },
      },
    );
    await work(engine).finally(() => engine.close());
  } finally {
    close();
  }
}

export function requireSignIn(engine: Engine): Me {
  const { session, me, wasRevoked, serverUrl } = engine.getState();
  if (session === 'signed_in' && me) return me;
  if (session === 'suspended') throw new PagerError('suspended');
  const reason = session === 'needs_sign_in' ? 'device_unknown' : wasRevoked ? 'device_revoked' : 'unauthorized';
  const hint = `Run: nudge login ${me?.email ?? 'EMAIL'} --server ${serverUrl ?? 'URL'}`;
  throw refused(reason, new PagerError(reason).message, hint);
}

/** Work that an earlier command left in the outbox may be refused now, and an SOS must not pass unnoticed. */
async function catchUp(engine: Engine, isPressing: boolean): Promise<boolean> {
  const stopListening = engine.onHappening((happening) => {
    if (happening.type === 'nudge.failed' || happening.type === 'refused') note(showHappening(engine, happening).lines);
  });
  const reached = await engine.sync({ isPressing });
  if (!isPressing) await engine.idle();
  stopListening();
  return reached;
}

/** Normal nudges of earlier commands are still leaving while `work` runs. */
async function besideOutbox({ engine, online }: Device, work: () => Promise<void>): Promise<void> {
  const stopListening = engine.onHappening((happening) => {
    if (happening.type === 'nudge.failed' && !happening.nudge.urgent) note(showHappening(engine, happening).lines);
  });
  try {
    await work();
  } finally {
    if (online && engine.getState().outboxCount > 0) await engine.idle();
    stopListening();
  }
}

function mentionSos(engine: Engine): void {
  const { incomingSos, ownSos } = engine.getState();
  const calling = incomingSos.filter((sos) => sos.phase === 'active' && !sos.responding);
  note(calling.map((sos) => `${sos.from.displayName} has an active SOS. See: nudge sos status`));
  if (ownSos) note('You have an SOS of your own. See: nudge sos status');
}

export interface Device {
  engine: Engine;
  me: Me;
  /** Whether the server answered when the command began. */
  online: boolean;
}

interface DeviceOptions {
  aboutSos?: boolean;
  /** It rings, silences or has a deadline, so it does not wait for normal nudges and media. */
  isPressing?: boolean;
  /** Takes back what has not left yet. Catching up would send it, and it would ring. */
  withdrawUnsent?(engine: Engine): Promise<void>;
}

/** Runs `work` on the signed-in device, after catching up and sending what waits in the outbox. */
export function withDevice(
  work: (device: Device) => Promise<void>,
  { aboutSos = false, isPressing = aboutSos, withdrawUnsent }: DeviceOptions = {},
): Promise<void> {
  return withEngine(async (engine) => {
    await withdrawUnsent?.(engine);
    const online = engine.getState().session !== 'signed_out' && (await catchUp(engine, isPressing));
    const me = requireSignIn(engine);
    if (!aboutSos) mentionSos(engine);
    const device = { engine, me, online };
    await (isPressing ? besideOutbox(device, () => work(device)) : work(device));
  });
}

/** For commands that only read: offline they show what this device has, and say so. */
export function warnIfOffline({ online }: Device): void {
  if (!online) note('The server cannot be reached, so this may be out of date.');
}
