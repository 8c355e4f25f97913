import type { Counterpart } from '../harness/counterpart.ts';
import { phrase } from '../harness/text.ts';
import type { Family } from './family.ts';
import type { Tour } from './tour.ts';

export async function circle(tour: Tour, phone: Counterpart, { Leo }: Family): Promise<void> {
  const { sam } = tour;
  await Leo.nudge(phone, tour.typed('Can I borrow your bike on Saturday?'));
  await sam.text('Nudge from Leo').waitFor();
  await tour.pose('home', sam.button('SOS'));
  await tour.pose('home-offline', sam.testId('offline-banner'), {
    enter: () => sam.context.setOffline(true),
    leave: () => sam.context.setOffline(false),
  });
  await sam.testId('offline-banner').waitFor({ state: 'hidden' });

  await tour.press('Add contact');
  await tour.pose('add', sam.button('Send request'));
  await tour.press('Scan a QR code');
  await tour.pose('add-scan', sam.button('Close'), { isLive: true });
  await tour.escape();
  await sam.goHome();

  const [asker, asked] = await Promise.all([tour.person('Noor Featherstonehaugh-Haddad'), tour.person('Kit')]);
  await phone.engine.circle.sendRequest(asked.pagerId);
  await asker.engine.circle.sendRequest(phone.pagerId);
  await tour.pose('home-request', sam.testId('home').getByText(phrase('wants to join your circle')));
  await tour.press(/^\W*Requests/);
  await tour.pose('requests', sam.button(/^\W*Accept/));
  await sam.goHome();
  await phone.engine.circle.block(asker.userId);
}

/** From Maya's thread. */
export async function contactMenu(tour: Tour): Promise<void> {
  const { sam } = tour;
  await tour.press(phrase('Options for'));
  await tour.pose('contact-menu', sam.role('switch', phrase('Favourite')));
  await tour.escape();
  const sheets = [
    ['safety-number', 'Safety number', sam.testId('safety-number')],
    ['report', 'Report', sam.button('Send report')],
    ['remove', 'Remove from circle', sam.button('Remove')],
  ] as const;
  for (const [name, row, main] of sheets) {
    await tour.press(phrase('Options for'));
    await tour.press(row);
    await tour.pose(`contact-${name}`, main);
    await tour.escape();
  }
}
