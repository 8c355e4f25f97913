import { randomUUID } from 'node:crypto';
import { calls, toTimestamp } from '@nudge/protocol';
import { codeOf, connect, httpCaller, RawSocket, startTestServer } from '@nudge/testkit/server';
import { afterAll, describe, expect, test } from 'vitest';
import { JPEG, sealForCircle, sendPhoto, setAvatar, setCheckIn, startSos } from './testing/full-account.ts';

const server = await startTestServer();
afterAll(() => server.close());

const about = (user, rest = {}) => ({ userId: user.userId, ...rest });
const ask = (actor, maya) => actor.call('send_request', { pagerId: maya.pagerId });

/** How the actor comes to stand towards Maya. `befriend` connects them and fills their thread. */
const relations = {
  stranger: async () => {},
  pending: ask,
  async declined(actor, maya) {
    await ask(actor, maya);
    await maya.call('respond_request', about(actor, { accept: false }));
  },
  async removed(actor, maya, befriend) {
    await befriend();
    await maya.call('remove_contact', about(actor));
  },
  async blocked(actor, maya, befriend) {
    await befriend();
    await maya.call('block_user', about(actor));
  },
};

/** Maya has a contact, a picture, nudges, a photo, a check-in timer and an active SOS. */
async function createScene(relate) {
  const [maya, sam, actor] = await Promise.all(
    ['Maya Secret', 'Sam Secret', 'Actor'].map((name) => server.signUp(name)),
  );
  await connect(sam, maya);
  const photos = [await sendPhoto(maya, sam), await sendPhoto(sam, maya)];
  let sosId;
  await relate(actor, maya, async () => {
    await connect(actor, maya);
    photos.push(await sendPhoto(maya, actor), await sendPhoto(actor, maya));
    sosId = await startSos(server, maya);
  });
  sosId ??= await startSos(server, maya);
  const checkIn = await setCheckIn(server, maya);
  const sealed = await sealForCircle(actor, 'sos', sosId);
  const update = { sosId, sealed, writtenAt: toTimestamp(server.clock.now() + 1) };
  return { maya, sam, actor, photos, sosId, update, sealed, checkIn, avatarId: await setAvatar(maya) };
}

const refused = (code, ...inputs) => inputs.map((input) => ({ input, code }));
const harmless = (...inputs) => inputs.map((input) => ({ input }));

/** Each call that needs a device, aimed at all of Maya's that it can name. */
const attempts = {
  list_devices: () => harmless({}),
  revoke_device: ({ maya }) => refused('not_found', { deviceId: maya.deviceId }),
  update_device: () => harmless({ ringLevel: 'rings', push: { service: 'local', token: randomUUID() } }),
  update_profile: () => harmless({ theme: 'night' }),
  get_avatar: ({ avatarId }) => refused('not_found', { avatarId }),
  test_pager: () => harmless({}),
  report_crash: () => harmless({ errorClass: 'Error', frames: [], version: '1', platform: 'web' }),
  respond_request: ({ maya }) => [
    ...refused('not_found', about(maya, { accept: true })),
    ...harmless(about(maya, { accept: false })),
  ],
  remove_contact: ({ maya }) => harmless(about(maya)),
  unblock_user: ({ maya }) => harmless(about(maya)),
  update_contact: ({ maya }) => refused('not_connected', about(maya, { isEmergency: true, mayRing: false })),
  report_user: ({ maya }) => harmless(about(maya, { id: randomUUID(), reason: 'spam', note: '' })),
  send_nudge: ({ actor, maya, photos }) => [
    ...refused('not_connected', actor.nudgeFor(maya), actor.nudgeFor(maya, { urgent: true })),
    ...refused('conflict', { ...actor.nudgeFor(maya), id: photos[1].nudgeId }),
  ],
  send_receipts: ({ photos }) => [
    { input: { receipts: photos.map(({ nudgeId }) => ({ nudgeId, state: 'acknowledged' })) }, output: { applied: [] } },
  ],
  cancel_nudge: ({ photos }) => refused('not_found', ...photos.map(({ nudgeId }) => ({ nudgeId }))),
  create_upload: ({ maya }) => refused('not_connected', { mediaId: randomUUID(), recipientId: maya.userId, bytes: 1 }),
  create_download: ({ photos }) => refused('not_found', ...photos.map(({ mediaId }) => ({ mediaId }))),
  start_sos: ({ update }) => [...refused('conflict', update), ...harmless({ ...update, sosId: randomUUID() })],
  update_sos: ({ update }) => [{ input: update, output: { active: false } }],
  alert_everyone: ({ sosId }) => refused('not_found', { sosId }),
  resolve_sos: ({ sosId }) => harmless({ sosId, safe: 'safe' }),
  confirm_sos: ({ sosId }) => refused('not_found', { sosId, silencedRound: 1 }),
  respond_sos: ({ sosId }) => refused('not_found', { sosId, responding: true }),
  reseal_check_in: ({ checkIn, sealed }) => refused('not_found', { checkInId: checkIn.checkInId, sealed }),
  set_check_in: ({ checkIn: { checkInId, dueAt }, sealed }) => harmless({ checkInId, when: { dueAt }, sealed }),
  answer_check_in: ({ checkIn }) => harmless({ ...checkIn, answer: { type: 'stop' } }),
  sync: ({ actor, maya }) =>
    harmless({ cursor: null }, { cursor: maya.cursor }, { cursor: { ...actor.cursor, seq: 0 } }),
  // These may touch the actor's own request to Maya, so they come last.
  set_avatar: () => harmless({ jpeg: JPEG }),
  send_request: ({ maya }) => harmless({ pagerId: maya.pagerId }),
  cancel_request: ({ maya }) => harmless(about(maya)),
  block_user: ({ maya }) => harmless(about(maya)),
  delete_account: () => harmless({ confirm: 'DELETE' }),
};
const ABOUT_OWN_REQUEST = ['set_avatar', 'send_request', 'cancel_request', 'block_user', 'delete_account'];

const deviceCalls = Object.keys(calls).filter((name) => calls[name].auth !== 'none');
const everyAttempt = (scene) =>
  Object.entries(attempts).flatMap(([name, aim]) => aim(scene).map((attempt) => ({ name, ...attempt })));

test('every call that needs a device is tried here', () => {
  expect(Object.keys(attempts).sort()).toEqual(deviceCalls.toSorted());
});

test.each(Object.keys(relations))('a %s user reads and writes nothing of anyone else', async (relation) => {
  const scene = await createScene(relations[relation]);
  const { maya, sam, actor, photos, sosId, avatarId } = scene;
  const secrets = [
    'Secret',
    maya.email,
    maya.deviceId,
    sam.userId,
    sosId,
    avatarId,
    ...photos.map((photo) => photo.nudgeId),
  ];
  const isAboutActor = (event) => event.connection?.userId === actor.userId || event.pagerId === actor.pagerId;
  async function stateOfOthers() {
    await server.drain();
    const events = [...(await maya.snapshot()), ...(await sam.snapshot())].filter((event) => !isAboutActor(event));
    const thread = await server.sql('select * from nudges where id = any($1) order by id', [
      photos.slice(0, 2).map((photo) => photo.nudgeId),
    ]);
    return { events, thread };
  }
  const before = await stateOfOthers();
  await Promise.all([maya.sync(), sam.sync()]);
  const socket = await actor.openSocket(null);

  for (const { name, input, code, output } of everyAttempt(scene)) {
    const heads = [maya.cursor.seq, sam.cursor.seq];
    const reply = await actor.call(name, input).catch((error) => error.body);
    expect(reply.code, name).not.toBeOneOf(['invalid_input', 'unavailable', 'unauthorized']);
    if (code) expect(reply.code, name).toBe(code);
    if (output) expect(reply, name).toEqual(output);
    for (const secret of secrets) expect(JSON.stringify([reply, socket.frames]), name).not.toContain(secret);

    const news = [...(await maya.sync()), ...(await sam.sync())];
    const mayBeHeard = ABOUT_OWN_REQUEST.includes(name) && (relation !== 'blocked' || name === 'delete_account');
    if (mayBeHeard)
      expect(
        news.filter((event) => !isAboutActor(event) || event.connection?.state === 'accepted'),
        name,
      ).toEqual([]);
    else expect([maya.cursor.seq, sam.cursor.seq], name).toEqual(heads);
  }
  expect(await stateOfOthers()).toEqual(before);
});

describe('a contact without a working credential', async () => {
  const scene = await createScene((_actor, _maya, befriend) => befriend());
  const { actor } = scene;

  async function expectAllRefused(call, code, names = deviceCalls) {
    await server.drain();
    const before = await server.dump();
    for (const { name, input } of everyAttempt(scene).filter((attempt) => names.includes(attempt.name))) {
      expect(await codeOf(call(name, input)), name).toBe(code);
    }
    expect(await server.dump()).toEqual(before);
  }

  test('no token, or an altered one, is refused by every call', async () => {
    const [header, , signature] = actor.session.accessToken.split('.');
    await expectAllRefused(server.call, 'unauthorized');
    const altered = [header, scene.maya.session.accessToken.split('.')[1], signature].join('.');
    await expectAllRefused(httpCaller(server.url, altered), 'unauthorized');
  });

  test('the receipt token sends receipts and does nothing else', async () => {
    const others = deviceCalls.filter((name) => !['send_receipts', 'confirm_sos'].includes(name));
    await expectAllRefused(actor.callWithReceiptToken, 'unauthorized', others);
    expect(await codeOf(RawSocket.join(server.url, actor.session.receiptToken, null))).toBe('unauthorized');
    const { nudgeId } = scene.photos[2];
    const receipts = [{ nudgeId, state: 'delivered' }];
    expect(await actor.callWithReceiptToken('send_receipts', { receipts })).toEqual({ applied: [nudgeId] });
  });

  test('a revoked device is refused by every call, with either token', async () => {
    await (await server.addDevice(actor)).call('revoke_device', { deviceId: actor.deviceId });
    await expectAllRefused(actor.call, 'device_revoked');
    await expectAllRefused(actor.callWithReceiptToken, 'device_revoked', ['send_receipts', 'confirm_sos']);
    expect(await codeOf(actor.openSocket())).toBe('device_revoked');
  });
});
