import { MINUTE, timings } from '@nudge/protocol';
import type { Counterpart } from '../harness/counterpart.ts';
import { phrase } from '../harness/text.ts';
import type { Family } from './family.ts';
import type { Tour } from './tour.ts';

const HARBOUR = { latitude: 50.61037, longitude: -2.45291 };

/** Drops the next timer of this length, so that the countdown lasts for as long as it is looked at. */
function dropTimer(length: number): void {
  const real = window.setTimeout;
  const replacement = (...args: Parameters<typeof real>): unknown => {
    if (args[1] !== length) return real(...args);
    window.setTimeout = real;
    return 0;
  };
  Object.assign(window, { setTimeout: replacement });
}

export async function ownSos(tour: Tour, phone: Counterpart, { Maya }: Family): Promise<void> {
  const { sam } = tour;
  await phone.engine.account.setSosPreset(tour.typed('I need help. Please call me.'));
  await sam.page.goto('/sos');
  await sam.text('Please call me.').waitFor();
  await tour.pose('sos-hold', sam.button('SOS').last());
  await sam.page.evaluate(dropTimer, timings.sosHold);
  await tour.press('SOS');
  await tour.pose('sos-countdown', sam.button('Cancel SOS'), { isLive: true });
  await tour.escape();

  await sam.context.setGeolocation({ ...HARBOUR, accuracy: 12 });
  await tour.pose('sos-offline', sam.text('Your SOS is tried again'), {
    once: true,
    async enter() {
      await sam.context.setOffline(true);
      await tour.press('SOS');
    },
    leave: () => sam.context.setOffline(false),
  });
  await sam.text('Your SOS reached').waitFor();
  await tour.pose('sos-active', sam.button("I'm safe"));
  await Maya.until(({ incomingSos }) => incomingSos.length > 0);
  await Maya.engine.sos.respond(Maya.engine.getState().incomingSos[0]?.id ?? '', { etaMinutes: 10 });
  await sam.text('Maya is responding').waitFor();
  await sam
    .button("I'm safe")
    .and(sam.page.getByRole('button', { disabled: false }))
    .waitFor();
  await tour.pose('sos-responded', sam.button("I'm safe"));
  await tour.press('Back');
  await tour.pose('sos-bar', sam.testId('sos-bar').getByRole('link'));
  await sam.testId('sos-bar').getByRole('link').press('Enter');
  await tour.press("I'm safe");
  await tour.pose('sos-over', sam.button('Done'));
  await tour.press('Done');
  await sam.goHome();
}

export async function incomingSos(tour: Tour, { Gran }: Family): Promise<void> {
  const { sam } = tour;
  const sosId = await Gran.engine.sos.start(tour.typed('I fell on the harbour steps and cannot get up.'));
  await tour.pose('sos-ring', sam.button('Acknowledge'));
  await sam.button('Acknowledge').click();
  await tour.pose('sos-no-position', sam.text('Location unavailable'));
  Gran.location.report({ ...HARBOUR, accuracyM: 12, takenAt: Gran.engine.now() });
  await sam.testId('sos-map').waitFor();
  await tour.pose('sos-incoming', sam.button('Responding'));
  await tour.press('Responding');
  await tour.pose('sos-responding', sam.role('switch', '10 min'));
  await Gran.engine.sos.resolve();
  await tour.pose('sos-safe', sam.testId('sos-status').getByText(phrase('Gran is safe')));
  await tour.press('Dismiss');
  await sam.page.waitForURL(({ pathname }) => !pathname.endsWith(sosId));
}

export async function checkIn(tour: Tour): Promise<void> {
  const { sam, stage } = tour;
  await tour.press(phrase('Check-in timer'));
  await sam.role('switch', '15 min').press('Enter');
  await sam.field('Message').fill(tour.typed('Walking home along the canal'));
  await tour.pose('check-in', sam.button('Start timer'));
  await tour.press('Start timer');
  await tour.pose('check-in-running', sam.button('Check in').last());
  await sam.goHome();
  await tour.pose('home-check-in', sam.testId('check-in-card'));
  await stage.server.advance(12 * MINUTE);
  const answer = sam.testId('check-in-ring').getByRole('button', { name: phrase('Check in') });
  await tour.pose('check-in-ring', answer);
  await answer.click();
  await answer.waitFor({ state: 'detached' });
  await sam.testId('check-in-card').waitFor({ state: 'detached' });
}
