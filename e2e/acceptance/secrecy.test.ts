import { randomBytes } from 'node:crypto';
import { HOUR, MINUTE } from '@nudge/protocol';
import { findLeaks, readFolder, startWorld } from '@nudge/testkit';
import { expect, test } from 'vitest';

const asDoubles = (value) => {
  const bytes = Buffer.alloc(8);
  bytes.writeDoubleBE(value);
  return [bytes, bytes.toReversed()];
};

test('no text, picture or coordinate is in the database, the data folder, the logs or a push', async () => {
  const world = await startWorld();
  const ana = await world.person('Ana', { push: true });
  const ben = await world.person('Ben', { push: true });
  await world.connect(ana, ben);
  const texts = {
    plain: 'The key is under the mat',
    urgent: 'חזור אליי עכשיו 📞',
    caption: 'Our new front door',
    preset: 'I have a heart condition',
    checkIn: 'Meeting a stranger at nine',
    sos: 'Trapped in the cellar',
  };
  const place = { latitude: 51.536217, longitude: -0.103482 };
  const [picture, voice] = [randomBytes(5000), randomBytes(5000)];

  const { nudges, account, checkIn, sos } = ana.engine;
  await ana.send(ben, texts.plain);
  await ben.send(ana, texts.urgent, { urgent: true });
  await nudges.send(ben.userId, { kind: 'sticker', stickerId: 'on-my-way' });
  await nudges.send(ben.userId, { kind: 'voice', bytes: voice, durationMs: 900 });
  const photo = await nudges.send(ben.userId, {
    kind: 'photo',
    bytes: picture,
    width: 4,
    height: 3,
    text: texts.caption,
  });
  await account.setSosPreset(texts.preset);
  await checkIn.start({ dueAt: world.clock.now() + HOUR }, texts.checkIn);
  ana.location.moveTo(place);
  await sos.start(texts.sos);
  await world.advance(MINUTE);
  expect(ben.state.incomingSos).toMatchObject([{ message: texts.sos, position: place }]);
  expect(picture.equals(await ben.engine.nudges.media(photo))).toBe(true);

  const coordinates = Object.values(place).flatMap((value) => [String(value).slice(0, 8), ...asDoubles(value)]);
  const secrets = [
    ...Object.values(texts),
    'on-my-way',
    picture.subarray(0, 64),
    voice.subarray(0, 64),
    ...coordinates,
  ];
  const dump = await world.dump();
  expect(findLeaks(dump, secrets)).toEqual([]);

  // The search does find what is there.
  expect(findLeaks(dump, [photo])).toEqual(expect.arrayContaining(['table nudges', 'pushes']));
  expect(Object.keys(dump).filter((where) => where.startsWith('file '))).toHaveLength(2);
  expect(findLeaks(await readFolder(ben.home), [texts.plain])).not.toEqual([]);
});

/** Ana pages Ben and Cleo. On the way to Ben, `forge` changes his nudge, with Cleo's at hand. */
async function pageThroughForger(forge) {
  const world = await startWorld();
  const [ana, ben, cleo] = [await world.person('Ana'), await world.person('Ben'), await world.person('Cleo')];
  await world.connect(ana, ben, cleo);
  await world.connect(ben, cleo);
  const rewriteNudges = (device, rewrite) =>
    device.network.rewriteReplies((json) =>
      JSON.stringify(JSON.parse(json, (key, value) => (key === 'nudge' ? rewrite(value) : value))),
    );

  let cleosNudge;
  rewriteNudges(cleo, (nudge) => (cleosNudge = nudge));
  await ana.send(cleo, 'For Cleo alone');
  let forgeries = 0;
  rewriteNudges(ben, (nudge) => {
    forgeries++;
    return forge(nudge, { cleosNudge, cleo });
  });
  const id = await ana.send(ben, 'For Ben');
  expect(forgeries).toBeGreaterThan(0);
  ben.network.heal();
  return { id, ana, ben, cleo };
}

function withOneCharacterChanged(text, at) {
  return text.slice(0, at) + (text[at] === 'A' ? 'B' : 'A') + text.slice(at + 1);
}
const withEnvelope = (nudge, change) => ({
  ...nudge,
  sealed: { ...nudge.sealed, envelope: change(nudge.sealed.envelope) },
});

test('a nudge that passes through unchanged is shown', async () => {
  const { id, ana, ben } = await pageThroughForger((nudge) => nudge);
  expect(await ben.thread(ana)).toMatchObject([{ id, content: { text: 'For Ben' } }]);
});

test.each([
  ['altered', (nudge) => withEnvelope(nudge, (envelope) => withOneCharacterChanged(envelope, envelope.length >> 1))],
  ['made urgent', (nudge) => ({ ...nudge, urgent: true, status: { ...nudge.status, rings: true } })],
  ['repeated under another id', (nudge) => ({ ...nudge, id: crypto.randomUUID() })],
  ['attributed to another sender', (nudge, { cleo }) => ({ ...nudge, senderId: cleo.userId })],
  ['replayed to someone else', (nudge, { cleosNudge }) => ({ ...cleosNudge, recipientId: nudge.recipientId })],
])('a nudge that the server %s is not shown, and stalls nothing', async (_how, forge) => {
  const { id, ana, ben, cleo } = await pageThroughForger(forge);
  expect([await ben.thread(ana), await ben.thread(cleo), ben.alerts.rings]).toEqual([[], [], []]);
  expect(ben.alerts.notices.filter(({ type }) => type === 'nudge')).toEqual([]);
  expect((await ana.nudge(id)).state).toBe('sent');

  const next = await ana.send(ben, 'Still there?');
  expect(await ben.thread(ana)).toMatchObject([{ id: next, content: { text: 'Still there?' } }]);
});
