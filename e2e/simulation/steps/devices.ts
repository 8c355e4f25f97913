import { HOUR, MINUTE, SECOND } from '@nudge/protocol';
import type { Traffic } from '@nudge/testkit';
import type { Weighted } from './step.ts';

const MOST_DEVICES = 9;
const TRAFFIC: [Traffic, ...Traffic[]] = [
  '*',
  '*',
  'send_nudge',
  'send_nudge',
  'send_receipts',
  'sync',
  'page',
  'start_sos',
  'resolve_sos',
  'update_sos',
];

/** What happens to networks, devices, the server and the clock. */
export const failing: Weighted = [
  [
    4,
    async ({ dice }, { network }) => {
      network.goOffline({ silently: dice.chance(50) });
      return 'goes offline';
    },
  ],
  [
    7,
    async ({ dice }, { network }) => {
      const fault = dice.pick([
        'dropRequests',
        'dropReplies',
        'holdRequests',
        'holdReplies',
        'answerBadGateway',
      ] as const);
      const [traffic, times] = [dice.pick(TRAFFIC), 1 + dice.below(4)];
      network[fault](traffic, times);
      return `${fault} ${traffic} x${times}`;
    },
  ],
  [
    3,
    async ({ dice }, { network }) => {
      const fault = dice.pick(['blackHoleSocket', 'cutSocket', 'refuseSockets'] as const);
      network[fault]();
      return fault;
    },
  ],
  [
    13,
    async (_, { network }) => {
      network.heal();
      return 'has a good network';
    },
  ],
  [
    3,
    ({ dice }, device) =>
      dice.chance(70) ? device.restart().then(() => 'restarts') : device.stop().then(() => 'is killed'),
  ],
  [
    4,
    async ({ world, dice }) => {
      const stopped = dice.pick(world.devices.filter((device) => !device.isRunning));
      return stopped?.start().then(() => `sees ${stopped.name}'s stopped app start`);
    },
  ],
  [
    1,
    async (scene) => {
      scene.isServerUp = false;
      await scene.world.stopServer();
      return 'sees the server stop';
    },
  ],
  [
    2,
    async (scene, device) => {
      if (!scene.isServerUp || scene.world.devices.length >= MOST_DEVICES) return;
      await device.addDevice(scene.deviceOptions());
      return 'adds a device';
    },
  ],
  [
    1,
    async (scene, device) => {
      if (!scene.usable.some((other) => other !== device && other.userId === device.userId)) return;
      await device.engine.account.signOut();
      return 'signs out';
    },
  ],
  [
    1,
    async ({ dice }, device) => {
      await device.engine.account.updateDevice({ ringLevel: dice.pick(['rings', 'may_not_ring'] as const) });
      return 'reports a ring level';
    },
  ],
  [
    9,
    async ({ dice, world }) => {
      const ms = dice.pick([
        SECOND,
        SECOND,
        3 * SECOND,
        3 * SECOND,
        16 * SECOND,
        31 * SECOND,
        61 * SECOND,
        3 * MINUTE,
        dice.chance(80) ? 2 * MINUTE : HOUR,
      ]);
      await world.skip(ms);
      return `waits ${ms / SECOND} s`;
    },
  ],
];
