import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { formatPagerId, MINUTE } from '@nudge/protocol';
import { expect, onTestFinished, test } from 'vitest';
import { axeViolations, DESKTOP, openStage, phrase, withoutMarks } from './harness/index.ts';

test('a request is checked, sent, cancelled, declined and accepted, and a link never sends one', async () => {
  const stage = await openStage();
  const [sam, maya, leo] = await Promise.all([
    stage.signUp('Sam'),
    stage.counterpart('Maya'),
    stage.counterpart('Leo'),
  ]);
  async function ask(typed, answer) {
    await sam.field('Their pager ID').fill(typed);
    await sam.button('Send request').click();
    await sam.text(answer).waitFor();
  }

  await sam.page.goto(`/add?id=${maya.pagerId}`);
  expect(await sam.field('Their pager ID').inputValue()).toBe(formatPagerId(maya.pagerId));
  await ask('ABCD 0EFG', 'never contain 0, O, 1 or I');
  await ask('2222-2222', 'ID not found');
  expect(await sam.field('Their pager ID').inputValue()).toBe('2222-2222');
  await ask(sam.pagerId, 'That is your own pager ID');
  await ask(`https://pager.example.org/add?id=${maya.pagerId}`, 'That link is for pager.example.org');
  expect(await axeViolations(sam.page)).toEqual([]);
  expect(await stage.server.sql('select state from connections')).toEqual([]);

  const leoId = formatPagerId(leo.pagerId);
  await ask(leoId.toLowerCase(), `Request sent to ${leoId}`);
  await ask(`Add me: ${stage.server.url}/add?id=${maya.pagerId}`, `Request sent to ${formatPagerId(maya.pagerId)}`);
  await maya.until(({ incomingRequests }) => incomingRequests.length === 1);
  await maya.engine.circle.respondToRequest(sam.userId, true);
  await sam.text('Maya is in your circle.').waitFor();
  await ask(maya.pagerId, 'Already in your circle');

  await sam.page.goto('/requests');
  await sam.button(`Cancel request to ${leoId}`).click();
  await sam.text('No requests').waitFor();
  await leo.until(({ incomingRequests }) => incomingRequests.length === 0);
  await sam.requestConnection(leo.pagerId);
  await sam.button('View').click();
  await leo.until(({ incomingRequests }) => incomingRequests.length === 1);
  await leo.engine.circle.respondToRequest(sam.userId, false);
  await sam.text('Not accepted. You can ask again in 7 days').waitFor();
  expect(await axeViolations(sam.page)).toEqual([]);
});

test('the code that one browser shows is scanned by the camera of another', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'nudge-camera-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const film = join(folder, 'camera.mjpeg');
  const stage = await openStage({ browserArgs: [`--use-file-for-fake-video-capture=${film}`] });
  const [sam, maya] = await Promise.all([
    stage.signUp('Sam'),
    stage.signUp('Maya', { viewport: { width: 640, height: 720 } }),
  ]);
  async function scanMayasScreen(path) {
    await maya.page.goto(path);
    await maya.role('img', /QR code/).scrollIntoViewIfNeeded();
    await writeFile(film, await maya.page.screenshot({ type: 'jpeg', quality: 40 }));
    await sam.button('Scan a QR code').click();
  }

  await sam.button('Add contact').click();
  await scanMayasScreen('/server');
  await sam.text('That code holds no pager ID').waitFor();
  expect(await axeViolations(sam.page)).toEqual([]);
  const track = await sam.page.evaluateHandle(() => document.querySelector('video').srcObject.getTracks()[0]);
  await sam.button('Type instead').click();
  await sam.page.waitForFunction(({ readyState }) => readyState === 'ended', track);

  await scanMayasScreen('/add');
  await expect.poll(() => sam.field('Their pager ID').inputValue()).toBe(formatPagerId(maya.pagerId));
  await sam.button('Send request').click();
  await maya.page.goto('/');
  await maya.button('Sam wants to join your circle').press('Enter');
  await maya.button('Accept Sam').click();
  await sam.text('Maya is in your circle.').waitFor();
});

test('a stranger is declined, or reported and blocked, and unblocking does not connect', async () => {
  const stage = await openStage();
  const [sam, eve, leo] = await Promise.all([
    stage.signUp('Sam'),
    stage.counterpart('<b>Eve</b>'),
    stage.counterpart('Leo'),
  ]);
  await sam.button('Requests').click();
  for (const stranger of [eve, leo]) await stranger.engine.circle.sendRequest(sam.pagerId);
  await sam.button('Decline Leo').waitFor();
  await sam.dismissNotices();
  expect(await axeViolations(sam.page)).toEqual([]);
  await sam.button('Decline Leo').click();
  await leo.until(({ outgoingRequests }) => outgoingRequests[0]?.retryAt);

  async function openReport() {
    await sam.button('More about <b>Eve</b>').click();
    await sam.button('Report').click();
  }
  await openReport();
  await sam.field('Note (optional)').fill('x'.repeat(301));
  await sam.page.keyboard.press('Escape');
  await openReport();
  await sam.role('radio', 'Harassment').click();
  await sam.button('Send report').click();
  await sam.text('A note can have up to 300 characters').waitFor();
  expect(await axeViolations(sam.page)).toEqual([]);
  await sam.field('Note (optional)').fill('Keeps asking');
  await sam.button('Send report').click();
  await sam.button('Block').click();
  await sam.text('No requests').waitFor();
  await expect
    .poll(() => stage.server.sql('select reported_pager_id as id, reason, note from reports'))
    .toEqual([{ id: eve.pagerId, reason: 'harassment', note: 'Keeps asking' }]);

  await expect.poll(() => stage.server.sql(`select from connections where state = 'blocked'`)).toHaveLength(1);
  await sam.requestConnection(eve.pagerId);
  await sam.text('You blocked this person').waitFor();
  await sam.button('Open the blocked list').click();
  await sam.button('Unblock <b>Eve</b>').waitFor();
  expect(await axeViolations(sam.page)).toEqual([]);
  await sam.button('Unblock <b>Eve</b>').click();
  await sam.text('Nobody is blocked').waitFor();
  await sam.goHome();
  await sam.text('Add someone with their pager ID').waitFor();
});

test('the contact menu sets favourites, ring rights and SOS roles, and Home shows and warns by them', async () => {
  const stage = await openStage();
  const [phone, leo, maya] = await Promise.all(['Sam', 'Leo', 'Maya'].map((name) => stage.counterpart(name)));
  for (const contact of [leo, maya]) await stage.connect(phone, contact);
  const sam = await stage.signIn(phone, { viewport: DESKTOP });
  const faces = async () =>
    (await sam.testId('contact-tile').evaluateAll((tiles) => tiles.map((tile) => tile.ariaLabel))).map(withoutMarks);
  const toggle = (label) => sam.role('switch', new RegExp(`^${label}`)).click();

  await leo.nudge(sam, 'Lunch?');
  await sam.openThread('Maya');
  expect(await sam.face('Maya').getAttribute('aria-current')).toBe('page');
  await sam.button(/^Options for/).press('Enter');
  await toggle('Favourite');
  await toggle('Leave out of my SOS');
  await expect.poll(() => phone.engine.getState().contacts[0]).toMatchObject({ userId: maya.userId, inSos: false });
  await toggle('Emergency contact');
  await toggle('May ring me');
  await maya.until(({ contacts }) => !contacts[0].letsMeRing);
  expect(await sam.role('switch', /^Leave out/).isChecked()).toBe(false);
  expect(await axeViolations(sam.page)).toEqual([]);

  const menu = sam.page.getByRole('dialog');
  await menu.getByText('May not ring').waitFor();
  await maya.engine.account.updateDevice({ ringLevel: 'rings' });
  await menu.getByText('Rings through silent').waitFor();
  await maya.engine.account.updateProfile({ hidesRingLevel: true });
  await menu.getByText('Rings through silent').waitFor({ state: 'detached' });
  await maya.engine.circle.update(sam.userId, { mayRing: false });
  await menu.getByText('Notes only', { exact: true }).waitFor();

  await sam.button('Safety number').click();
  const shown = await sam.testId('safety-number').innerText();
  expect(shown.split(/\s+/).join(' ')).toBe(maya.engine.circle.safetyNumber(sam.userId));
  await sam.button('Done').click();
  expect(await faces()).toEqual(['Maya, favourite, emergency contact', 'Leo, 1 missed']);
  expect(await sam.text('None of your emergency contacts').count()).toBe(0);

  await maya.engine.account.updateProfile({ hidesRingLevel: false });
  await maya.until(({ outboxCount }) => outboxCount === 0);
  await maya.engine.account.signOut();
  await sam.button('None of your emergency contacts can be rung').click();
  await sam.role('switch', 'Maya, Signed out').waitFor();
  expect(await axeViolations(sam.page)).toEqual([]);
  await leo.engine.account.updateDevice({ ringLevel: 'rings' });
  await sam.role('switch', 'Leo, Rings through silent').click();
  await sam.text('None of your emergency contacts').waitFor({ state: 'hidden' });

  await sam.holdUntil(sam.face('Leo'), sam.button('Remove from circle'));
  await sam.button('Remove from circle').click();
  await sam.text('Leo is one of your emergency contacts').waitFor();
  await sam.button('Remove').click();
  await leo.until(({ contacts }) => contacts.length === 0);
  expect(await faces()).toEqual(['Maya, favourite, emergency contact']);
});

test('Home says when the server is out of reach, more urgently after a while, and stops once it is back', async () => {
  const stage = await openStage();
  const sam = await stage.visit();
  await sam.page.clock.install();
  await sam.page.reload();
  await sam.signUp('sam@example.org', 'Sam');
  await stage.server.stop();
  await sam.testId('offline-banner').waitFor();
  await sam.page.clock.fastForward(6 * MINUTE);
  await sam.text(/Server out of reach for \W*\d/).waitFor();
  expect(await axeViolations(sam.page)).toEqual([]);
  await stage.server.start();
  await sam.page.evaluate(() => document.querySelector('[data-testid=out-of-reach-banner] [role=button]')?.click());
  await sam.text(phrase('Server out of reach')).waitFor({ state: 'hidden' });
});
