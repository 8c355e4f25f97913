import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setSuspended } from '@nudge/server';
import { expect, onTestFinished, test } from 'vitest';
import {
  axeViolations,
  evaluateUntouched,
  heard,
  install,
  notifications,
  openStage,
  WEB_BUILD,
} from './harness/index.ts';

const pathOf = ({ page }) => new URL(page.url()).pathname;

test('after a reload with no click, a ring raises a notification and sounds at the first touch', async () => {
  const stage = await openStage();
  const [sam, maya] = await Promise.all([
    stage.counterpart('Sam'),
    stage.signUp('Maya', { permissions: ['notifications'] }),
  ]);
  await stage.connect(sam, maya);

  await maya.context.addInitScript(() => {
    StorageManager.prototype.persist = async () => Reflect.set(window, 'askedToPersist', true);
  });
  await maya.page.reload();
  const words = () => evaluateUntouched(maya.page, 'document.body.innerText');
  await expect.poll(words).toContain('Tap to turn on ringing');
  await expect.poll(() => evaluateUntouched(maya.page, 'window.askedToPersist')).toBe(true);

  await sam.nudge(maya, 'Wake up', { urgent: true });
  await expect
    .poll(() => notifications(maya.page))
    .toEqual([{ title: 'Urgent nudge from Sam', body: 'Wake up', actions: ['Acknowledge'], requireInteraction: true }]);
  expect(await heard(maya.page)).toMatchObject({ audible: false });

  await maya.page.mouse.click(195, 200);
  await expect.poll(() => heard(maya.page)).toMatchObject({ audible: true, looping: true });
  await maya.button('Acknowledge').click();
  await expect.poll(() => notifications(maya.page)).toEqual([]);
  expect(await words()).not.toContain('Tap to turn on ringing');

  const { errors, data } = await (await maya.context.newCDPSession(maya.page)).send('Page.getAppManifest');
  const { display, icons } = JSON.parse(data);
  expect([errors, display]).toEqual([[], 'standalone']);
  for (const { src } of icons)
    expect((await maya.context.request.get(src)).headers()['content-type']).toBe('image/png');
});

test('a hidden tab that can neither sound nor notify reports no delivery until it is shown', async () => {
  const stage = await openStage();
  const [sam, maya] = await Promise.all([stage.counterpart('Sam'), stage.signUp('Maya')]);
  await stage.connect(sam, maya);
  await maya.page.reload();
  await expect.poll(() => evaluateUntouched(maya.page, 'document.body.innerText')).toContain('Tap to turn on ringing');
  await maya.setHidden(true);

  const id = await sam.nudge(maya, 'Are you there?');
  await expect.poll(() => evaluateUntouched(maya.page, 'document.title')).toBe('(1) Urgent Nudge');
  await stage.server.drain();
  await sam.engine.sync();
  expect(await sam.engine.nudges.get(id)).toMatchObject({ state: 'sent' });

  await maya.setHidden(false);
  await expect.poll(() => sam.engine.nudges.get(id)).toMatchObject({ state: 'delivered' });

  // With sound, a knock is a delivery. News that has no sound must wait to be seen.
  await maya.button('Tap to turn on ringing').click();
  await maya.setHidden(true);
  await stage.counterpart('Maya', maya.email);
  const knocked = await sam.nudge(maya, 'Hello?');
  await expect.poll(() => sam.engine.nudges.get(knocked)).toMatchObject({ state: 'delivered' });
  await maya.setHidden(false);
  await maya.text('A new device signed in to your account').waitFor();
});

test('a second tab waits, takes over when asked, and hands back when it closes', async () => {
  const stage = await openStage();
  const [sam, maya] = await Promise.all([stage.counterpart('Sam'), stage.signUp('Maya')]);
  await stage.connect(sam, maya);
  const first = maya.page;

  maya.page = await maya.context.newPage();
  await maya.page.goto('/');
  await maya.text('Open in another tab').waitFor();
  expect(await axeViolations(maya.page)).toEqual([]);
  await maya.button('Use here').click();
  await maya.face('Sam').waitFor();
  await first.getByText('Open in another tab').waitFor();

  await sam.nudge(maya, 'Which tab?', { urgent: true });
  await maya.testId('incoming-urgent').waitFor();
  expect(await heard(first)).toMatchObject({ looping: false });

  await maya.page.close();
  await first.getByTestId('incoming-urgent').getByText('Which tab?').waitFor();
});

test('the installed app opens in its own window with the server gone, and sends and rings once it is back', async () => {
  const profileDir = await mkdtemp(join(tmpdir(), 'nudge-profile-'));
  onTestFinished(() => rm(profileDir, { recursive: true, force: true, maxRetries: 5 }));
  const stage = await openStage();
  const [sam, maya] = await Promise.all([stage.counterpart('Sam'), stage.signUp('Maya', { profileDir })]);
  await stage.connect(sam, maya);
  await maya.page.evaluate(() => navigator.serviceWorker.ready);
  const app = await install(maya);
  await maya.page.close();

  await stage.server.stop();
  maya.page = await app.open();
  await maya.openThread('Sam');
  expect(await maya.page.evaluate(() => matchMedia('(display-mode: standalone)').matches)).toBe(true);
  await maya.field('Nudge').fill('Written in a tunnel');
  await maya.button('Send').click();
  await maya.text('Waiting for connection').waitFor();
  await maya.page.reload();
  await maya.text('Written in a tunnel').waitFor();

  await stage.server.start();
  await maya.page.evaluate(() => dispatchEvent(new Event('online')));
  await expect
    .poll(() => sam.engine.sync().then(() => sam.engine.nudges.thread(maya.userId)))
    .toMatchObject([{ content: { text: 'Written in a tunnel' } }]);

  const startedAt = () => maya.page.evaluate(() => performance.timeOrigin);
  const started = await startedAt();
  await app.launch('/sos');
  await maya.page.waitForURL('**/sos');
  expect(await startedAt()).toBe(started);

  await sam.nudge(maya, 'Wake up', { urgent: true });
  await expect.poll(() => heard(maya.page)).toMatchObject({ audible: true, looping: true });
  await sam.nudge(maya, 'And bring the keys');
  await expect.poll(app.badge).toBe(1);
  await app.uninstall();
});

test('a link survives sign-in, and signing out leaves nothing of it to the next person', async () => {
  const stage = await openStage();
  const [sam, maya] = await Promise.all([stage.counterpart('Sam'), stage.counterpart('Maya')]);
  const browser = await stage.visit({ path: `/add?id=${sam.pagerId}` });
  await browser.field('Email address').waitFor();
  await browser.page.reload();
  await browser.signIn(maya.email);
  expect((await browser.field('Their pager ID').inputValue()).replace(/\W/g, '')).toBe(sam.pagerId);

  const devices = await maya.engine.account.listDevices();
  await maya.engine.account.revokeDevice(devices.find(({ platform }) => platform === 'web').id);
  await browser.text('You were signed out').waitFor();
  expect(pathOf(browser)).toBe('/welcome');
  await browser.signIn(sam.email);
  await browser.testId('home').waitFor();
  expect(pathOf(browser)).toBe('/');

  await browser.page.goto('/no/such/place');
  await browser.button('Go to your circle').click();
  await browser.testId('home').waitFor();
});

test('the focus follows a keyboard to the next screen and back', async () => {
  const stage = await openStage();
  const maya = await stage.signUp('Maya');
  const focused = () => maya.page.evaluate(() => document.activeElement.ariaLabel ?? document.activeElement.outerHTML);

  await maya.button('Settings').press('Enter');
  await expect.poll(focused).toMatch(/^<h1.*>Settings</);
  await maya.button('Back').press('Enter');
  await expect.poll(focused).toBe('Settings');
});

test('a new release is fetched in the background, and runs from the next load', async () => {
  const webDir = await mkdtemp(join(tmpdir(), 'nudge-web-'));
  onTestFinished(() => rm(webDir, { recursive: true, force: true }));
  await cp(WEB_BUILD, webDir, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  const stage = await openStage({ webDir });
  const { page } = await stage.visit();
  await page.evaluate(() => navigator.serviceWorker.ready);
  const [firstCache] = await page.evaluate(() => caches.keys());

  const edit = async (file, from, to) =>
    writeFile(join(webDir, file), (await readFile(join(webDir, file), 'utf8')).replaceAll(from, to));
  for (const release of ['second', 'third']) {
    await edit('index.html', /<html[^>]*>/g, `<html data-release="${release}">`);
    await edit('service-worker.js', /id:"(\w{16}|second)"/g, `id:"${release}"`);
    await stage.server.restart();
    await page.evaluate(async () => {
      const takenOver = new Promise((resolve) => navigator.serviceWorker.addEventListener('controllerchange', resolve));
      await (await navigator.serviceWorker.ready).update();
      await takenOver;
    });
    expect(await page.locator('html').getAttribute('data-release')).not.toBe(release);
    await page.reload();
    expect(await page.locator('html').getAttribute('data-release')).toBe(release);
  }
  await page.getByLabel('Email address').waitFor();
  expect(firstCache).toMatch(/^app-/);
  expect(await page.evaluate(() => caches.keys())).toEqual(['app-second', 'app-third']);
});

test('a suspended account is told so, and gets its circle back when that is lifted', async () => {
  const stage = await openStage();
  const maya = await stage.signUp('Maya');
  await setSuspended(stage.server.context, maya.pagerId, true);
  await maya.text('This account is suspended').waitFor();
  expect(await axeViolations(maya.page)).toEqual([]);

  await setSuspended(stage.server.context, maya.pagerId, false);
  // The app may have found out by itself already.
  await maya.page.evaluate(() => document.querySelector('[aria-label="Check again"]')?.click());
  await maya.testId('home').waitFor();
});

test('a first load that was cut short while it made its storage does no harm', async () => {
  const stage = await openStage();
  const maya = await stage.visit({ path: '/icons/favicon.png' });
  await maya.page.evaluate(async () => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('.pager', { create: true });
    await (await pool.getDirectoryHandle('.opaque', { create: true })).getFileHandle('first', { create: true });
  });
  await maya.page.goto('/');
  await maya.field('Email address').waitFor();
});

test('a screen that crashes says so, and an urgent nudge still rings above it', async () => {
  const stage = await openStage();
  const [sam, maya] = await Promise.all([stage.counterpart('Sam'), stage.signUp('Maya')]);
  await stage.connect(sam, maya);
  await maya.page.evaluate(() => {
    const create = document.createElement.bind(document);
    document.createElement = (tag) => {
      if (tag === 'textarea') throw new Error('Broken on purpose');
      return create(tag);
    };
  });
  await maya.openThread('Sam');
  await maya.text('This screen stopped working').waitFor();

  const id = await sam.nudge(maya, 'Still there?', { urgent: true });
  await expect.poll(() => heard(maya.page)).toMatchObject({ audible: true, looping: true });
  await maya.button('Acknowledge').click();
  await expect.poll(() => sam.engine.nudges.get(id)).toMatchObject({ state: 'acknowledged' });
  await maya.button('Done').click();
  await maya.button('Go to your circle').click();
  await maya.face('Sam').waitFor();
  expect(stage.problems.splice(0).filter((problem) => !problem.includes('Broken on purpose'))).toEqual([]);
});

test('a forgotten SOS asks "Are you safe?" after half an hour', async () => {
  const stage = await openStage();
  const maya = await stage.signUp('Maya', { permissions: ['notifications'] });
  await maya.page.clock.install();
  await maya.page.goto('/sos');
  await maya.holdUntil(maya.button(/SOS/).first(), maya.text('There is nobody in your circle'));

  // The reminder needs no server, and one whose clock had not moved would put the page's time back.
  await stage.server.stop();
  await maya.page.clock.fastForward('30:05');
  await expect.poll(() => notifications(maya.page)).toMatchObject([{ title: 'Are you safe?' }]);
});
