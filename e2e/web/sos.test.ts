import { MINUTE, SECOND } from '@nudge/protocol';
import { expect, onTestFinished, test } from 'vitest';
import { axeViolations, heard, openStage, phrase } from './harness/index.ts';
import { startTileServer } from './harness/tiles.ts';

const GREENWICH = { latitude: 51.4779, longitude: 0, accuracy: 8 };
const located = { permissions: ['geolocation'], geolocation: GREENWICH };

const sosCount = async (stage) => (await stage.server.sql('select from sos_events')).length;

/** Ada, with Cam as her emergency contact and Dee in her circle. */
async function circle(stage) {
  const [ada, cam, dee] = await Promise.all(['Ada', 'Cam', 'Dee'].map((name) => stage.counterpart(name)));
  for (const contact of [cam, dee]) await stage.connect(ada, contact);
  await ada.engine.circle.update(cam.userId, { isEmergency: true });
  await ada.until((state) => state.outboxCount === 0);
  return { ada, cam, dee };
}

test('a hold of 2 s does nothing and one of 3 s starts an SOS, which is followed until "I\'m safe"', async () => {
  const stage = await openStage();
  const people = await circle(stage);
  const [ada, cam] = await Promise.all([stage.signIn(people.ada, located), stage.signIn(people.cam)]);

  await ada.button('SOS').click({ delay: 2 * SECOND });
  await ada.text('Nothing sent').waitFor();
  expect(await sosCount(stage)).toBe(0);
  await ada.holdUntil(ada.button('SOS'), ada.testId('sos-active'));
  expect(await ada.page.evaluate(() => String(getSelection()))).toBe('');

  await cam.testId('sos-ring').getByText(phrase('Ada needs help')).waitFor();
  await expect.poll(async () => (await heard(cam.page)).looping).toBeTruthy();
  expect(await axeViolations(cam.page)).toEqual([]);
  await cam.button('Acknowledge').click();
  await cam.text('51.47790, 0.00000').waitFor();
  await cam.text('Within 8 m').waitFor();
  expect(await cam.testId('sos-map').count()).toBe(0);
  await ada.text('Your SOS reached Cam').waitFor();
  expect(people.dee.engine.getState().incomingSos).toEqual([]);

  await ada.context.setGeolocation({ latitude: 0, longitude: 32.58, accuracy: 20 });
  await cam.button('Responding').click();
  await cam.role('switch', '10 min').click();
  await ada.text('Cam is responding').waitFor();
  await ada.text('They need about 10 min').waitFor();
  await ada.button('Alert everyone').click();
  await people.dee.until((state) => state.rings.length === 1);
  await cam.text('0.00000, 32.58000').waitFor();
  expect([await axeViolations(ada.page), await axeViolations(cam.page)]).toEqual([[], []]);

  await cam.button("I can't help after all").click();
  await ada.text('Nobody has responded yet').waitFor();
  await ada.goHome();
  await ada.testId('sos-bar').getByRole('link').click();
  await ada.button("I'm safe").click();
  await ada.text('Your SOS is over').waitFor();
  await cam.testId('sos-status').getByText(phrase('Ada is safe')).waitFor();
  await cam.text('Last known').waitFor();
  expect(await stage.server.sql('select from sos_updates')).toEqual([]);
});

test('a link only opens the hold, and the keyboard gets a countdown that can be cancelled', async () => {
  const stage = await openStage();
  const ada = await stage.signUp('Ada');
  await ada.page.goto('/sos?start=1');
  await ada.text('Nobody: your circle is empty').waitFor();
  expect(await axeViolations(ada.page)).toEqual([]);
  await ada.button('SOS').press('Enter');
  await ada.testId('sos-countdown').waitFor();
  await ada.page.keyboard.press('Escape');
  await ada.testId('sos-countdown').waitFor({ state: 'hidden' });

  // Escape counts from the instant that the countdown is in the page.
  await ada.page.evaluate(() => {
    new MutationObserver((_, observer) => {
      if (!document.querySelector('[data-testid="sos-countdown"]')) return;
      observer.disconnect();
      for (const type of ['keydown', 'keyup'])
        document.body.dispatchEvent(new KeyboardEvent(type, { key: 'Escape', bubbles: true }));
      window.hasEscaped = true;
    }).observe(document.body, { childList: true, subtree: true });
  });
  await ada.button('SOS').press('Enter');
  await ada.page.waitForFunction(() => window.hasEscaped);
  await ada.testId('sos-countdown').waitFor({ state: 'hidden' });
  expect(await stage.server.sql('select from sos_events')).toEqual([]);

  await ada.button(phrase('SOS message')).click();
  await ada.field('What your people read').fill('Door code 4711');
  await ada.button('Save').click();
  await ada.field('What your people read').waitFor({ state: 'hidden' });
  // A key that is held down repeats.
  await ada.button('SOS').focus();
  for (let repeats = 0; repeats < 5; repeats++) await ada.page.keyboard.down('Space');
  await ada.page.keyboard.up('Space');
  await ada.text('There is nobody in your circle to alert. Call 999').waitFor();
  await ada.text('Location unavailable').waitFor();
  await ada.text('Door code 4711').waitFor();
  expect(await sosCount(stage)).toBe(1);
});

test('a finger that drifts still holds, and offline the screen says who has not been told', async () => {
  const stage = await openStage();
  const people = await circle(stage);
  const ada = await stage.signIn(people.ada, { hasTouch: true, isMobile: true });
  await ada.face('Cam').waitFor();
  await ada.context.setOffline(true);
  await ada.testId('offline-banner').waitFor();

  const { x, y, width } = await ada.button('SOS').boundingBox();
  const touch = await ada.context.newCDPSession(ada.page);
  const at = (drift) => [{ x: x + width / 2 + drift, y: y + width / 2 }];
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(width) });
  await ada.text('No connection. Call 999 now').waitFor();
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await ada.button('Call Cam').waitFor();

  await ada.context.setOffline(false);
  await ada.text('Your SOS reached Cam').waitFor();
  await ada.context.setOffline(true);
  await ada.button("I'm safe").click();
  await ada.text('Your contacts have not been told yet').waitFor();
  expect(people.cam.engine.getState().incomingSos).toMatchObject([{ phase: 'active' }]);
  await ada.context.setOffline(false);
  await people.cam.until((state) => state.incomingSos[0].phase === 'safe');
  await ada.text('Your SOS is over').waitFor();
});

test("the map uses the host's tiles, an old position is marked, and a removal never reads as safe", async () => {
  const tiles = await startTileServer();
  onTestFinished(tiles.close);
  const env = { NUDGE_MAP_TILES_URL: `${tiles.origin}/{z}/{x}/{y}.svg`, NUDGE_MAP_ATTRIBUTION: '<b>Test</b> tiles' };
  const stage = await openStage({ env, allowedOrigins: [tiles.origin] });
  const { ada, ...people } = await circle(stage);
  const cam = await stage.signIn(people.cam);
  await cam.context.addInitScript(() => {
    const cards = [{ tel: [] }, { tel: ['020 7946 0001', '07700 900123'] }];
    navigator.contacts = { select: async () => cards.splice(0, 1) };
  });
  await cam.page.reload();
  await ada.engine.sos.start('Fell on the stairs');
  await cam.button('Acknowledge').click();
  await cam.text('Location unavailable').waitFor();
  expect(tiles.requests).toEqual([]);

  ada.location.report({ latitude: 0, longitude: 32.58, accuracyM: 30, takenAt: Date.now() - 2 * MINUTE });
  await cam.text('Old position, 2 min ago').waitFor();
  await cam.testId('sos-map').getByText('<b>Test</b> tiles').waitFor();
  await expect.poll(() => tiles.requests).toContain('/17/77398/65536.svg');
  expect(await axeViolations(cam.page)).toEqual([]);

  await cam.button('Copy coordinates').click();
  const toast = cam.text(/Coordinates copied|could not be copied/);
  const [below, above] = await Promise.all([toast.boundingBox(), cam.testId('sos-status').boundingBox()]);
  expect(below.y).toBeGreaterThan(above.y + above.height);

  await cam.page.evaluate(() => {
    window.open = (url) => {
      document.body.dataset.opened = url;
    };
  });
  await cam.button('Open in maps').click();
  expect(await cam.page.getAttribute('body', 'data-opened')).toContain('mlat=0.00000&mlon=32.58000');
  await cam.button(phrase('Phone number')).click();
  await cam.field('Phone number').fill('Ada');
  await cam.button('Save').click();
  await cam.text('Enter a phone number in digits').waitFor();
  await cam.field('Phone number').fill('+44 (0)20 7946 0000');
  await cam.button('Save').click();
  await cam.text('+442079460000').click();
  await cam.button('Choose from phone book').click();
  await cam.text('The phone book has no number for that person.').waitFor();
  await cam.button('Choose from phone book').click();
  await cam.button(phrase('07700 900123')).click();
  await cam.button('Save').click();
  await cam.text('07700900123').waitFor();

  await ada.engine.circle.remove(cam.userId);
  await cam.testId('sos-status').getByText(phrase('That does not mean that they are safe')).waitFor();
  await cam.button('Call Ada').waitFor();
  await cam.button('Dismiss').last().click();
  await cam.testId('home').waitFor();
  await cam.testId('sos-bar').waitFor({ state: 'hidden' });
});
