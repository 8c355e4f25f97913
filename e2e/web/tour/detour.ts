import { randomUUID } from 'node:crypto';
import type { Counterpart } from '../harness/counterpart.ts';
import { phrase } from '../harness/text.ts';
import type { Visitor } from '../harness/visitor.ts';
import { breakDrawing, delayRequests, delayStore, fillDisk, ON_PURPOSE, type Undo } from './hindrances.ts';
import { seaside } from './pictures.ts';
import type { Tour } from './tour.ts';

/** A name for this machine that a browser does not trust as it does localhost. */
export const PLAIN_HOST = 'pager.test';

/** What the browser and the app rightly log about the failures that are caused here. */
const CAUSED = new RegExp(`${PLAIN_HOST}|origin was untrustworthy|QuotaExceededError|${ON_PURPOSE}`);

const OTHER_DEVICES = ['Old phone', 'Tablet', 'Work phone', 'Kitchen tablet', 'Spare phone', 'Car', 'Travel phone'];

async function inNewTab(tour: Tour, url: string, look: () => Promise<void>): Promise<void> {
  const { page, context } = tour.sam;
  const tab = await context.newPage();
  tour.sam.page = tab;
  await tab.goto(url);
  await look();
  tour.sam.page = page;
  await tab.close();
}

/** From a page of the site that has not started the app, to Welcome. */
async function cannotOpen(tour: Tour): Promise<void> {
  const { sam, stage } = tour;
  const plain = Object.assign(new URL(stage.server.url), { hostname: PLAIN_HOST });
  await inNewTab(tour, plain.href, () => tour.pose('needs-https', sam.text('This address needs HTTPS')));

  const makeRoom = await fillDisk(sam);
  const finishLoading = await delayRequests(sam, '**/sqlite3*.wasm');
  await sam.page.goto('/');
  await tour.pose('opening', sam.text('Opening your pager'), { isLive: true });
  await finishLoading();
  await tour.pose('no-storage', sam.button('Try again'));
  await makeRoom();
  await tour.press('Try again');
  await sam.field('Email address').waitFor();
}

/** From Welcome to Home. Returns Sam's other device. */
async function ninthDevice(tour: Tour): Promise<Counterpart> {
  const { sam, stage } = tour;
  const phone = await tour.person('Sam');
  for (const name of OTHER_DEVICES) {
    const { deviceId } = await stage.server.addDevice(phone);
    await stage.server.sql('update devices set name = $1 where id = $2', [tour.typed(name), deviceId]);
  }
  tour.typed('Phone');
  await sam.field('Email address').fill(tour.typed(phone.email));
  await tour.press('Continue');
  await sam.field('Code').waitFor();
  await sam.field('Code').fill(stage.server.mail.codeFor(phone.email));
  await sam.role('radio', phrase('Old phone')).press('Enter');
  await tour.pose('ninth-device', sam.button('Sign it out and continue'));
  await tour.press('Sign it out and continue');
  await sam.testId('home').waitFor();
  tour.phone = phone;
  return phone;
}

/** From Home, with nobody in the circle. */
async function alone(tour: Tour): Promise<void> {
  const { sam } = tour;
  await tour.press('Settings');
  await tour.press(phrase('Emergency contacts'));
  await tour.pose('emergency-empty', sam.button('Add contact').last());
  await sam.page.goBack();
  await tour.press(phrase('Blocked people'));
  await tour.pose('blocked-empty', sam.text('Nobody is blocked'));
  await sam.page.goBack();
  await tour.press(phrase('Message, number and location'));
  for (const [name, row] of [
    ['sos-message', 'SOS message'],
    ['sos-number', 'Emergency number'],
  ] as const) {
    await tour.press(phrase(row));
    await tour.pose(name, sam.button('Save'));
    await tour.escape();
  }
  await sam.goHome();
}

/** From Home. Returns the friend who has it, now in the circle. */
async function longName(tour: Tour, phone: Counterpart): Promise<Counterpart> {
  const { sam } = tour;
  const friend = await tour.person('Bartholomew Featherstonehaugh');
  await friend.engine.circle.sendRequest(phone.pagerId);
  await tour.press(/^\W*Requests/);
  await tour.press(phrase('More about'));
  await tour.press('Block');
  await tour.pose('long-name-sheet', sam.button('Cancel'));
  await tour.escape();
  await phone.engine.circle.respondToRequest(friend.userId, true);
  await friend.until(({ contacts }) => contacts.length > 0);
  await sam.goHome();
  return friend;
}

/** From Home. */
async function ringOnHome(tour: Tour, phone: Counterpart, friend: Counterpart): Promise<void> {
  const { sam } = tour;
  await friend.nudge(phone, tour.typed('Are you up?'), { urgent: true });
  await tour.pose('long-name-urgent', sam.button('Acknowledge'));
  await sam.button('Open in app').click();
  await sam.testId('incoming-urgent').waitFor({ state: 'detached' });
  await sam.goHome();
  await tour.pose('urgent-on-home', sam.button('Acknowledge'));
  await tour.press('Acknowledge');
  await sam.button('Acknowledge').waitFor({ state: 'detached' });
}

/** From Home. */
async function photos(tour: Tour, friend: Counterpart): Promise<void> {
  const { sam } = tour;
  async function choose(buffer: Buffer): Promise<void> {
    const [chooser] = await Promise.all([sam.page.waitForEvent('filechooser'), tour.press('Add a photo')]);
    await chooser.setFiles({ name: 'photo.jpeg', mimeType: 'image/jpeg', buffer });
  }
  await sam.face(friend.name).press('Enter');
  await choose(Buffer.from('Only some words'));
  await tour.pose('photo-refused', sam.text('That file is not a photo'));
  await choose(await seaside());
  await sam.button('Photo to send').waitFor();
  await tour.pose('photo-draft', sam.button('Send'));
  await sam.goHome();
}

interface Hindered {
  hinder: (sam: Visitor) => Promise<Undo>;
  open: () => Promise<unknown>;
  words: string;
  /** Back, unless named: a wait may run out while it is looked at, and Back stays. */
  main?: string | RegExp;
}

/** From Home. */
async function poseHindered(tour: Tour, name: string, { hinder, open, words, main = 'Back' }: Hindered): Promise<void> {
  const { sam } = tour;
  let undo: Undo;
  await tour.pose(name, sam.button(main), {
    isLive: true,
    async enter() {
      undo = await hinder(sam);
      await open();
      await sam.text(words).waitFor();
    },
    async leave() {
      await undo();
      await sam.goHome();
    },
  });
}

/** From Home. */
async function waits(tour: Tour): Promise<void> {
  const { sam } = tour;
  await poseHindered(tour, 'waiting-loading', {
    hinder: delayStore,
    open: () => tour.press(phrase('Waiting list')),
    words: 'Opening the waiting list',
  });
  await poseHindered(tour, 'devices-loading', {
    hinder: () => delayRequests(sam, '**/v1/list_devices'),
    open: () => tour.press('Settings').then(() => tour.press('Devices')),
    words: 'Asking the server',
  });

  const answer = await delayRequests(sam, '**/v1/sync');
  await sam.page.goto(`/sos/${randomUUID()}`);
  await tour.pose('sos-loading', sam.text('Fetching the SOS'), { once: true, isLive: true });
  await sam.context.setOffline(true);
  await answer();
  await tour.pose('sos-not-fetched', sam.button('Try again'), { once: true });
  await sam.context.setOffline(false);
}

/** The states that few people meet, or only for a moment. The short way leaves out those that resemble another. */
export async function detour(tour: Tour, length: 'short' | 'whole'): Promise<void> {
  const { sam, stage } = tour;
  await cannotOpen(tour);
  await sam.context.grantPermissions(['notifications']);
  const phone = await ninthDevice(tour);
  if (length === 'whole') await alone(tour);
  const friend = await longName(tour, phone);
  const open = (): Promise<void> => sam.face(friend.name).press('Enter');
  await sam.face(friend.name).waitFor();
  await poseHindered(tour, 'thread-loading', {
    hinder: delayStore,
    open,
    words: 'Opening the thread',
    main: phrase('Options for'),
  });
  await poseHindered(tour, 'crashed', {
    hinder: breakDrawing,
    open,
    words: 'This screen stopped working',
    main: 'Go to your circle',
  });
  if (length === 'whole') {
    await ringOnHome(tour, phone, friend);
    await photos(tour, friend);
    await waits(tour);
    await inNewTab(tour, '/', () => tour.pose('other-tab', sam.button('Use here'), { once: true }));
  }
  stage.problems.push(...stage.problems.splice(0).filter((problem) => !CAUSED.test(problem)));
}
