import type { NudgeView } from '@nudge/client';
import { MINUTE } from '@nudge/protocol';
import type { Device } from '@nudge/testkit';
import type { Scene } from '../scene.ts';
import type { Step, Weighted } from './step.ts';

async function pickNudge(
  { dice }: Scene,
  device: Device,
  direction: NudgeView['direction'],
): Promise<NudgeView | undefined> {
  const open = (await device.engine.nudges.waiting()).flatMap(({ nudges }) => nudges);
  return dice.pick(open.filter((nudge) => nudge.direction === direction));
}

async function write(
  scene: Scene,
  device: Device,
  recipientId: string,
  urgent: boolean,
  answerTo?: string,
): Promise<string> {
  const text = `nudge ${scene.written.size}`;
  const photo = { kind: 'photo', text, bytes: scene.dice.bytes(500), width: 1, height: 1 } as const;
  const draft = !answerTo && scene.dice.chance(8) ? photo : ({ kind: 'text', text, answerTo } as const);
  const id = await device.engine.nudges.send(recipientId, draft, { urgent });
  scene.written.set(id, { by: device, senderId: device.userId, recipientId, text });
  return `${urgent ? 'urgent ' : ''}${draft.kind} "${text}"`;
}

function withContact(act: (scene: Scene, device: Device, contactId: string) => Promise<string>): Step {
  return async (scene, device) => {
    const contact = scene.dice.pick(device.state.contacts);
    return contact && `${await act(scene, device, contact.userId)}: ${contact.displayName}`;
  };
}

export const nudging: Weighted = [
  [20, withContact(async (scene, device, to) => `sends ${await write(scene, device, to, scene.dice.chance(45))}`)],
  [
    8,
    async (scene, device) => {
      const nudge = await pickNudge(scene, device, 'received');
      if (!nudge) return;
      scene.deeds.add(`acknowledged ${nudge.id}`).add(`seen ${nudge.id}`);
      await device.engine.nudges.acknowledge(nudge.id);
      const answer = scene.dice.chance(30)
        ? ` and answers with ${await write(scene, device, nudge.contactId, false, nudge.id)}`
        : '';
      return `acknowledges "${nudge.content.text}"${answer}`;
    },
  ],
  [
    4,
    withContact(async (scene, device, contactId) => {
      for (const { id, direction, content } of await device.engine.nudges.thread(contactId)) {
        if (direction === 'received' && content.kind !== 'unreadable') scene.deeds.add(`seen ${id}`);
      }
      await device.engine.nudges.markThreadSeen(contactId);
      return 'opens the thread';
    }),
  ],
  [
    3,
    async (scene, device) => {
      const nudge = await pickNudge(scene, device, 'sent');
      return nudge && device.engine.nudges.cancel(nudge.id).then(() => `cancels "${nudge.content.text}"`);
    },
  ],
];

export const consenting: Weighted = [
  [1, withContact((_, device, userId) => device.engine.circle.block(userId).then(() => 'blocks'))],
  [1, withContact((_, device, userId) => device.engine.circle.remove(userId).then(() => 'removes'))],
  [
    4,
    async ({ dice }, device) => {
      const person = dice.pick(device.state.blocked);
      return person && device.engine.circle.unblock(person.userId).then(() => `unblocks ${person.displayName}`);
    },
  ],
  [
    5,
    async (scene, device) => {
      const other = scene.dice.pick(
        scene.people.filter((person) => person.userId !== device.userId && !device.contact(person)),
      );
      if (!other) return;
      scene.deeds.add(`consent ${device.userId} ${other.userId}`);
      scene.begin(device.engine.circle.sendRequest(other.pagerId));
      return `asks ${other.name}`;
    },
  ],
  [
    10,
    async ({ dice, deeds }, device) => {
      const request = dice.pick(device.state.incomingRequests);
      if (!request) return;
      const accept = dice.chance(90);
      if (accept) deeds.add(`consent ${device.userId} ${request.userId}`);
      await device.engine.circle.respondToRequest(request.userId, accept);
      return `${accept ? 'accepts' : 'declines'} ${request.displayName}`;
    },
  ],
  [
    5,
    withContact(async ({ dice }, device, userId) => {
      const changes = dice.pick([
        { isEmergency: dice.chance(75) },
        { mayRing: dice.chance(60) },
        { inSos: dice.chance(60) },
      ]);
      await device.engine.circle.update(userId, changes);
      return `sets ${JSON.stringify(changes)}`;
    }),
  ],
];

export const alerting: Weighted = [
  [
    3,
    async ({ dice }, device) => {
      device.location.moveTo({ latitude: 1 + dice.below(80), longitude: dice.below(170) });
      await device.engine.sos.start(`SOS of ${device.name}`);
      return 'starts an SOS';
    },
  ],
  [7, async (scene, device) => (device.state.ownSos ? saySafe(scene, device).then(() => 'is safe') : undefined)],
  [
    1,
    async (_, device) =>
      device.state.ownSos?.phase === 'active'
        ? device.engine.sos.alertEveryone().then(() => 'alerts everyone')
        : undefined,
  ],
  [
    4,
    async ({ dice }, device) => {
      const sos = dice.pick(device.state.incomingSos.filter(({ phase }) => phase === 'active'));
      if (!sos) return;
      await (sos.responding
        ? device.engine.sos.withdraw(sos.id)
        : device.engine.sos.respond(sos.id, { etaMinutes: 10 }));
      return `${sos.responding ? 'withdraws from' : 'responds to'} ${sos.from.displayName}`;
    },
  ],
  [
    3,
    async (_, device) => {
      const ring = device.state.rings.find(({ subject }) => subject !== 'nudge');
      return ring && device.engine.ringing.acknowledge(ring).then(() => `silences ${ring.subject}`);
    },
  ],
  [
    2,
    async (scene, { engine, state, name }) => {
      if (state.checkIn && scene.dice.chance(70)) return engine.checkIn.ok().then(() => 'checks in');
      if (state.checkIn) return engine.checkIn.extend(2 * MINUTE).then(() => 'extends the check-in');
      scene.begin(engine.checkIn.start({ dueAt: engine.now() + 4 * MINUTE }, `SOS of ${name}`));
      return 'sets a check-in';
    },
  ],
];

export async function saySafe({ deeds }: Scene, device: Device): Promise<void> {
  deeds.add(`safe ${device.userId}`);
  await device.engine.sos.resolve();
}
