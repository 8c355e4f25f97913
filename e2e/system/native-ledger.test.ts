import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { DAY, FINAL_ROUND, HOUR, SECOND, timings } from '@nudge/protocol';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { importFromApp } from './native/app.ts';
import { type LedgerPhone, type Ledgers, plain, startLedgers } from './native/ledger.ts';

const ME = randomUUID();
const MAYA = randomUUID();
const EPOCH = Date.UTC(2027, 0, 1);
const account = { userId: ME, receiptToken: 'one', [`name.${MAYA}`]: 'Maya', [`mascot.${MAYA}`]: 'duck' };

let ledgers: Ledgers;
let words: Record<string, string>;
let phone: LedgerPhone;
let elapsed: number;

beforeAll(async () => {
  ledgers = await startLedgers();
  words = (await importFromApp('src/platform/phone/fields.ts')).wordFields();
  return () => ledgers.close();
});

beforeEach(async () => {
  elapsed = HOUR;
  phone = ledgers.phone(() => elapsed);
  await phone.run('setWords', words);
  await phone.run('setAccount', account);
});

const serverTime = () => EPOCH + elapsed;

function push(changes = {}) {
  const sentAt = serverTime();
  const sent = { subject: 'nudge', id: randomUUID(), alert: 'urgent', round: 0, from: MAYA, to: ME, sentAt };
  return { ...sent, deadline: sentAt + timings.ring, ...changes };
}

const sos = (changes = {}) => push({ subject: 'sos', alert: 'sos', round: 1, ...changes });

function fromEngine({ subject, id, round, alert }: ReturnType<typeof push>, remainingMs = timings.ring) {
  const text = { title: 'From the engine', body: 'Call me', link: 'urgentnudge://' };
  return { ...text, subject, id, round, sound: alert, from: MAYA, mascot: 'duck', remainingMs };
}

const ringing = async () => (await phone.run('look')).rings.map(({ id }) => id);

describe('a ring', () => {
  test('starts from the push alone, with name and mascot, and reports delivery', async () => {
    const sent = push();
    const { rings, receipts } = await phone.run('receive', sent);
    expect(rings).toMatchObject([{ sound: 'urgent', mascot: 'duck', link: `urgentnudge://thread/${MAYA}` }]);
    expect(plain(rings[0]?.title)).toBe('Urgent nudge from Maya');
    expect(JSON.parse(receipts[0]?.body ?? '')).toEqual({ receipts: [{ nudgeId: sent.id, state: 'delivered' }] });
  });

  test('ends at 180 s, leaves a missed notice, and is not started again by a repeat', async () => {
    const sent = push();
    await phone.run('receive', sent);
    elapsed += timings.ring - 1;
    expect((await phone.run('receive', sent)).rings).toMatchObject([{ remainingMs: '1' }]);
    elapsed += 1;
    const { rings, shown } = await phone.run('look');
    expect(rings).toEqual([]);
    expect(shown.map(({ title }) => plain(title))).toEqual(['Missed urgent nudge from Maya']);
    expect(await phone.run('receive', sent)).toMatchObject({ rings: [], shown: [] });
  });

  test.each(['push', 'engine'])('rings once when the %s is first, and has the engine’s text', async (first) => {
    const sent = push();
    const steps = [() => phone.run('receive', sent), () => phone.run('ring', fromEngine(sent))];
    if (first === 'engine') steps.reverse();
    await steps[0]?.();
    elapsed += 5 * SECOND;
    await steps[1]?.();
    expect((await phone.run('look')).rings).toMatchObject([{ body: 'Call me', remainingMs: '175000' }]);
  });

  test('queues behind an SOS, and each has its own end', async () => {
    const [first, second, alarm] = [push(), push({ deadline: serverTime() + HOUR }), sos()];
    await phone.run('receive', first);
    elapsed += 10 * SECOND;
    await phone.run('receive', second);
    await phone.run('receive', alarm);
    expect(await ringing()).toEqual([alarm.id, first.id, second.id]);
    await phone.run('acknowledge', alarm);
    elapsed += 170 * SECOND;
    expect((await phone.run('look')).rings).toMatchObject([{ id: second.id, remainingMs: '10000' }]);
  });

  test('is stopped by a stop push, also one that overtook it', async () => {
    const [early, overtaken] = [push(), push()];
    await phone.run('receive', early);
    expect(await phone.run('receive', { ...early, alert: 'stop' })).toMatchObject({ hidden: [{ tag: early.id }] });
    await phone.run('receive', { ...overtaken, alert: 'stop' });
    await phone.run('receive', overtaken);
    await phone.run('ring', fromEngine(overtaken));
    expect(await ringing()).toEqual([]);
  });

  test('claims no delivery while notifications are off', async () => {
    phone.canNotify = false;
    expect((await phone.run('receive', push())).receipts).toEqual([]);
  });

  test('of an unknown subject still rings by its class', async () => {
    const { rings, receipts } = await phone.run('receive', push({ subject: 'later_release' }));
    expect(plain(rings[0]?.title)).toBe('Urgent nudge from Maya');
    expect(receipts).toEqual([]);
  });

  test.each([{ id: 'x","state":"acknowledged' }, { round: 'one' }, { deadline: '' }])('ignores %j', async (broken) => {
    expect(await phone.run('receive', push(broken))).toMatchObject({ rings: [], receipts: [], shown: [] });
  });
});

describe('time', () => {
  test('a push that was held up rings for what is left, or only notifies', async () => {
    await phone.run('setServerTime', { time: serverTime() });
    const [held, lost] = [push(), push()];
    elapsed += 100 * SECOND;
    expect(Number((await phone.run('receive', held)).rings[0]?.remainingMs)).toBeCloseTo(80 * SECOND, -2);
    elapsed += HOUR;
    await phone.run('look');
    const { rings, shown } = await phone.run('receive', lost);
    expect(rings).toEqual([]);
    expect(shown).toMatchObject([{ tag: lost.id, acknowledges: lost.id }]);
  });

  test('a crystal that ran fast for three months does not silence a ring', async () => {
    await phone.run('setServerTime', { time: serverTime() });
    elapsed += 90 * DAY;
    const sent = push();
    elapsed += 90 * DAY * 50e-6;
    expect((await phone.run('receive', sent)).rings).toMatchObject([{ remainingMs: '180000' }]);
  });

  test('in doubt after a restart it rings, until the server’s time says that it is over', async () => {
    await phone.run('setServerTime', { time: serverTime() });
    const sent = push();
    phone.boot = 2;
    elapsed += DAY;
    expect((await phone.run('receive', sent)).rings).toMatchObject([{ remainingMs: '180000' }]);
    expect(await phone.run('setServerTime', { time: serverTime() })).toMatchObject({
      rings: [],
      shown: [{ tag: sent.id }],
    });
  });

  test('a restart in the middle of a ring leaves it as missed, and the engine may resume it', async () => {
    const sent = push();
    await phone.run('receive', sent);
    phone.boot = 2;
    elapsed = SECOND;
    expect(await phone.run('look')).toMatchObject({ rings: [], shown: [{ tag: sent.id }] });
    expect((await phone.run('ring', fromEngine(sent, HOUR))).rings).toMatchObject([{ remainingMs: '180000' }]);
  });
});

describe('an SOS', () => {
  test('rings at its first word however late, and each later round rings again', async () => {
    await phone.run('setServerTime', { time: serverTime() });
    const first = sos();
    elapsed += HOUR;
    await phone.run('receive', first);
    expect((await phone.run('setServerTime', { time: serverTime() })).rings).toMatchObject([{ sound: 'sos' }]);
    const { receipts } = await phone.run('acknowledge', first);
    expect(receipts.map(({ call, body }) => [call, JSON.parse(body ?? '')])).toEqual([
      ['confirm_sos', { sosId: first.id }],
      ['confirm_sos', { sosId: first.id, silencedRound: 1 }],
    ]);
    expect((await phone.run('receive', first)).rings).toEqual([]);
    expect((await phone.run('receive', sos({ id: first.id, round: 2 }))).rings).toMatchObject([{ round: '2' }]);
  });

  test('never rings again once the phone has stored "safe"', async () => {
    const { id } = sos();
    await phone.run('silence', { id, round: FINAL_ROUND });
    await phone.run('silence', { id, round: 1 });
    phone.boot = 2;
    expect((await phone.run('receive', sos({ id, round: 9 }))).rings).toEqual([]);
  });

  test('that ran out leaves a notification, also when the engine ends it a moment earlier', async () => {
    const alarm = sos();
    await phone.run('receive', alarm);
    elapsed += timings.ring - 50;
    const { rings, shown } = await phone.run('silence', alarm);
    expect(rings).toEqual([]);
    expect(shown).toMatchObject([{ link: `urgentnudge://sos/${alarm.id}`, acknowledges: '' }]);
  });
});

describe('Acknowledge', () => {
  test('silences at once, and is kept for the server and the engine across a restart', async () => {
    const sent = push();
    await phone.run('receive', sent);
    expect((await phone.run('acknowledge', sent)).signals).toEqual([{ name: 'SendReceipts' }, { name: 'TellEngine' }]);
    phone.boot = 2;
    const { rings, acknowledgements, receipts } = await phone.run('ring', fromEngine(sent));
    expect(rings).toEqual([]);
    expect(acknowledgements).toEqual([{ subject: 'nudge', id: sent.id, round: '0' }]);
    expect(receipts.at(-1)?.body).toContain('"acknowledged"');
    expect((await phone.run('forgetAcknowledgement', sent)).acknowledgements).toEqual([]);
  });
});

describe('a notice', () => {
  const told = (nudgeId: string) => ({ nudgeId, title: 'Nudge from Maya', body: 'Milk', link: 'urgentnudge://' });

  test('sounds once: the engine’s text replaces the push’s quietly, and never the other way round', async () => {
    const [first, second] = [push({ alert: 'normal' }), push({ alert: 'normal' })];
    expect((await phone.run('receive', first)).shown).toMatchObject([{ tag: first.id, quiet: 'false' }]);
    expect((await phone.run('notify', told(first.id))).shown).toMatchObject([{ tag: first.id, quiet: 'true' }]);
    expect((await phone.run('notify', told(second.id))).shown).toMatchObject([{ quiet: 'false' }]);
    expect((await phone.run('receive', second)).shown).toEqual([]);
  });

  test('is left to the app while that is in front', async () => {
    phone.inFront = true;
    expect(await phone.run('receive', push({ alert: 'normal' }))).toMatchObject({ shown: [], receipts: [] });
  });

  test('keeps a name as it was typed', async () => {
    const name = 'مايا & {id}=100%\n+"';
    await phone.run('setAccount', { ...account, [`name.${MAYA}`]: name });
    const { shown } = await phone.run('receive', push({ subject: 'request', alert: 'normal', id: MAYA }));
    expect(plain(shown[0]?.title)).toBe(`${name} wants to connect`);
  });
});

describe('whose phone it is', () => {
  test('a push for another account does nothing', async () => {
    expect(await phone.run('receive', push({ to: MAYA }))).toMatchObject({ rings: [], receipts: [], shown: [] });
  });

  test('signing out ends the ring, leaves nothing on the disk, and keeps the phone quiet', async () => {
    await phone.run('receive', push());
    await phone.run('ring', fromEngine(push()));
    expect(await phone.run('setAccount', {})).toMatchObject({
      rings: [],
      receipts: [],
      signals: [{ name: 'HideAll' }],
    });
    expect(readFileSync(phone.file, 'utf8')).not.toMatch(new RegExp(`Maya|Call|${ME}`));
    expect((await phone.run('receive', push())).rings).toEqual([]);
  });

  test('a damaged ledger or a disk that takes no writes still rings', async () => {
    writeFileSync(phone.file, '\0\0ring %zz=&\nboot count=');
    mkdirSync(`${phone.file}.draft`);
    expect((await phone.run('receive', push())).rings).toMatchObject([{ title: 'Urgent Nudge' }]);
  });
});
