import { DAY, fromTimestamp, MINUTE } from '@nudge/protocol';
import { expect, test } from 'vitest';
import { axeViolations, openStage, phrase } from './harness/index.ts';

async function deadline(stage) {
  const [timer] = await stage.server.sql('select due_at from check_ins');
  return timer && fromTimestamp(timer.due_at);
}

async function adaOnTheTimerScreen(stage, options) {
  const [phone, cam] = await Promise.all([stage.counterpart('Ada'), stage.counterpart('Cam')]);
  await stage.connect(phone, cam);
  const ada = await stage.signIn(phone, options);
  await ada.button(phrase('Check-in timer')).click();
  return { ada, cam };
}

test('a timer rings, is extended in one tap, and when it is missed takes no location until a touch', async () => {
  const stage = await openStage();
  const geolocation = { latitude: 47.42, longitude: 10.98, accuracy: 12 };
  const { ada, cam } = await adaOnTheTimerScreen(stage, { permissions: ['geolocation'], geolocation });
  await ada.page.evaluate(() => {
    const watch = navigator.geolocation.watchPosition.bind(navigator.geolocation);
    navigator.geolocation.watchPosition = (...args) => {
      document.body.dataset.located = 'yes';
      return watch(...args);
    };
  });
  await ada.field('Message').fill('On the north ridge');
  await ada.goHome();
  await ada.button(phrase('Check-in timer')).click();
  expect(await ada.field('Message').inputValue()).toBe('On the north ridge');
  await ada.role('switch', '15 min').click();
  expect(await axeViolations(ada.page)).toEqual([]);
  await ada.button('Start timer').click();
  await ada.testId('check-in-running').waitFor();
  expect(await axeViolations(ada.page)).toEqual([]);

  const first = await deadline(stage);
  await stage.server.advance(first - 5 * MINUTE - stage.server.clock.now());
  await ada.testId('check-in-ring').waitFor();
  expect(await axeViolations(ada.page)).toEqual([]);
  await ada
    .testId('check-in-ring')
    .getByRole('button', { name: phrase('Extend by 15 min') })
    .click();
  await ada.testId('check-in-ring').waitFor({ state: 'hidden' });
  await expect.poll(() => deadline(stage)).toBe(first + 15 * MINUTE);
  expect(cam.engine.getState().incomingSos).toEqual([]);

  await stage.server.advance(20 * MINUTE);
  await ada.testId('sos-bar').getByText(phrase('Your SOS reached Cam')).waitFor();
  expect(cam.engine.getState().incomingSos).toMatchObject([
    { missedCheckIn: true, message: 'On the north ridge', position: null },
  ]);
  expect(await ada.page.getAttribute('body', 'data-located')).toBeNull();

  await ada.dismissNotices();
  await ada.testId('sos-bar').getByRole('link').click();
  await ada.text('You missed your check-in').waitFor();
  await cam.until((state) => state.incomingSos[0].position?.latitude === geolocation.latitude);
  expect(cam.engine.getState().incomingSos[0].message).toBe('On the north ridge');
});

test('a daily check-in made offline says that it has not gone through, and counts once it has', async () => {
  const stage = await openStage();
  const { ada } = await adaOnTheTimerScreen(stage, { timezoneId: 'Asia/Tokyo' });
  const inSixHours = new Date(Date.now() + DAY / 4);
  const time = inSixHours.toLocaleTimeString('en-GB', { timeZone: 'Asia/Tokyo', timeStyle: 'short' });
  await ada.page.getByLabel('Check in by').fill(time);
  await ada.role('switch', 'Repeat every day').click();

  await ada.context.setOffline(true);
  await ada.button('Start timer').click();
  await ada.text('The timer was not set').waitFor();
  await ada.context.setOffline(false);
  await ada.button('Start timer').click();
  await ada.testId('check-in-running').waitFor();
  const first = await deadline(stage);
  expect(first).toBe(inSixHours.setSeconds(0, 0));

  await ada.context.setOffline(true);
  await ada.button('Check in').click();
  await ada.text('Your check-in has not gone through yet').waitFor();
  await ada.goHome();
  await ada.testId('sos-bar').getByRole('link').click();
  expect(await deadline(stage)).toBe(first);
  await ada.context.setOffline(false);
  await ada.text('You have checked in').waitFor();
  expect(await deadline(stage)).toBe(first + DAY);

  await ada.button('Stop the daily timer').click();
  await ada.testId('check-in-set').waitFor();
  expect(await deadline(stage)).toBeUndefined();
});
