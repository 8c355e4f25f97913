import { randomUUID } from 'node:crypto';
import { limits } from '@nudge/protocol';
import type { Counterpart } from '../harness/counterpart.ts';
import { phrase } from '../harness/text.ts';
import type { Family } from './family.ts';
import type { Tour } from './tour.ts';

/** A refused nudge, screens that cannot do without the server, and links to what has gone. From Home. */
export async function troubles(tour: Tour, phone: Counterpart, { Tom }: Family): Promise<void> {
  const { sam } = tour;
  const text = tour.typed('Please pick up');
  for (let sent = 0; sent < limits.urgentPerPairPerHour; sent++) await phone.nudge(Tom, text, { urgent: true });
  await Tom.until(({ rings }) => rings.length === limits.urgentPerPairPerHour);
  for (const ring of Tom.engine.getState().rings) await Tom.engine.ringing.acknowledge(ring);
  await sam.openThread('Tom');
  await sam.role('switch', 'Urgent').press('Enter');
  await sam.field('Nudge').fill(text);
  await tour.press('Send');
  await tour.pose('thread-refused', sam.button('Send as a normal nudge'));
  await tour.press('Discard');
  await sam.goHome();

  async function offline(name: string, ...presses: (string | RegExp)[]): Promise<void> {
    await tour.pose(name, sam.page.getByRole('alert').visible(), {
      once: true,
      async enter() {
        await sam.context.setOffline(true);
        for (const button of presses) await tour.press(button);
      },
      leave: () => sam.context.setOffline(false),
    });
    await sam.goHome();
    await sam.testId('offline-banner').waitFor({ state: 'hidden' });
  }
  await offline('check-in-offline', phrase('Check-in timer'), 'Start timer');
  await offline('devices-offline', 'Settings', 'Devices');

  await sam.page.goto(`/thread/${randomUUID()}`);
  await tour.pose('thread-gone', sam.button('Go to your circle'), { once: true });
  await sam.page.goto(`/sos/${randomUUID()}`);
  await tour.pose('sos-gone', sam.button('Go to your circle'), { once: true });
}
