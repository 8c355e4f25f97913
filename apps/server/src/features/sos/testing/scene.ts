import { randomUUID } from 'node:crypto';
import { type CallInput, type ReceivedSos, type SentSos, type Sos, toTimestamp } from '@nudge/protocol';
import { connect, type RawDevice, startTestServer, type TestServer } from '@nudge/testkit/server';
import { afterAll } from 'vitest';
import { type Pushed, recordPushes } from '../../../testing/push-recorder.ts';

export interface Scene {
  server: TestServer;
  pushes: Pushed[];
  /** Push tokens that the push service answers with "gone". */
  deadTokens: Set<string>;
}

/** For all the tests of a file. */
export async function startScene(): Promise<Scene> {
  const { pushGateway, pushes, deadTokens } = recordPushes();
  const server = await startTestServer({ overrides: { pushGateway } });
  afterAll(() => server.close());
  return { server, pushes, deadTokens };
}

export async function withPush(device: RawDevice): Promise<RawDevice> {
  await device.call('update_device', { push: { service: 'fcm', token: device.deviceId } });
  return device;
}

export async function addContact(
  server: TestServer,
  owner: RawDevice,
  name: string,
  isEmergency = false,
): Promise<RawDevice> {
  const contact = await withPush(await server.signUp(name));
  await connect(owner, contact);
  await owner.call('update_contact', { userId: contact.userId, isEmergency });
  await owner.sync();
  return contact;
}

/** Ada has Cam as an emergency contact, and Dee in her circle. */
export async function circleOf(server: TestServer): Promise<Record<'ada' | 'cam' | 'dee', RawDevice>> {
  const ada = await withPush(await server.signUp('Ada'));
  return { ada, cam: await addContact(server, ada, 'Cam', true), dee: await addContact(server, ada, 'Dee') };
}

export async function updateFor(
  sender: RawDevice,
  sosId: string = randomUUID(),
  writtenAt: number = sender.home.clock.now(),
): Promise<CallInput<'update_sos'>> {
  const body = {
    message: 'Fell on the stairs',
    position: { latitude: 51.4779, longitude: 0, accuracyM: 8, takenAt: writtenAt },
  };
  const sealed = sender.seal({ type: 'sos', id: sosId, to: sosId, urgent: true }, body, await sender.readers());
  return { sosId, sealed, writtenAt: toTimestamp(writtenAt) };
}

export async function startSos(sender: RawDevice): Promise<string> {
  const input = await updateFor(sender);
  await sender.call('start_sos', input);
  return input.sosId;
}

export async function resolveSos(sender: RawDevice, sosId: string): Promise<void> {
  const { envelope } = sender.seal({ type: 'safe', id: sosId, to: sosId, urgent: false }, {}, []);
  await sender.call('resolve_sos', { sosId, safe: envelope });
}

export async function visibleTo(device: RawDevice): Promise<Sos[]> {
  return (await device.snapshot()).flatMap((event) => (event.type === 'sos.changed' ? [event.sos] : []));
}

/** The newest SOS that this device can see. */
export const received = async (device: RawDevice): Promise<ReceivedSos | undefined> =>
  (await visibleTo(device)).findLast((sos) => sos.role === 'recipient');

export const sent = async (device: RawDevice): Promise<SentSos | undefined> =>
  (await visibleTo(device)).findLast((sos) => sos.role === 'sender');

/** How often each has been rung; null for someone who can see nothing. */
export const rounds = (...devices: RawDevice[]): Promise<(number | null)[]> =>
  Promise.all(devices.map(async (device) => (await received(device))?.round ?? null));

export const pushesTo = ({ pushes }: Scene, device: RawDevice, id: string): string[] =>
  pushes
    .filter((push) => push.deviceId === device.deviceId && push.id === id)
    .map((push) => `${push.alert} ${push.round}`);
