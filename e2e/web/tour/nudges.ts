import type { Draft } from '@nudge/client';
import type { Counterpart } from '../harness/counterpart.ts';
import { phrase } from '../harness/text.ts';
import type { Family } from './family.ts';
import { SEASIDE, seaside } from './pictures.ts';
import type { Tour } from './tour.ts';

/** Resolves once it has arrived, so that a conversation keeps its order. */
async function deliver(from: Counterpart, to: Counterpart, draft: Draft): Promise<string> {
  const id = await from.engine.nudges.send(to.userId, draft);
  while (!(await to.engine.nudges.get(id))) await Promise.all([from.engine.sync(), to.engine.sync()]);
  return id;
}

/** Ends in Maya's thread. */
export async function thread(tour: Tour, phone: Counterpart, { Maya }: Family): Promise<void> {
  const { sam } = tour;
  const words = (text: string): Draft => ({ kind: 'text', text: tour.typed(text) });
  await sam.openThread('Maya');
  await tour.pose('thread-empty', sam.field('Nudge'));
  await tour.press('Stickers');
  await tour.pose('thread-stickers', sam.button('Close'));
  await tour.escape();

  const caption = tour.typed('Made it to the lighthouse');
  const photo = await deliver(Maya, phone, { kind: 'photo', bytes: await seaside(), ...SEASIDE, text: caption });
  await phone.engine.nudges.acknowledge(photo);
  await Maya.engine.nudges.acknowledge(await deliver(phone, Maya, words('Beautiful! Home for dinner?')));
  await deliver(Maya, phone, words('Yes, on the 18:40. Pick me up?'));
  await sam.text('Pick me up').waitFor();
  await sam.testId('nudge').locator('img').waitFor({ state: 'attached' });
  await tour.pose('thread', sam.button(phrase('Acknowledge:')));
  await sam.testId('nudge').first().getByRole('button').first().press('Enter');
  await tour.pose('thread-photo', sam.button('Close'));
  await tour.escape();
  await tour.press(phrase('Acknowledge:'));
  await deliver(phone, Maya, { kind: 'sticker', stickerId: 'on-my-way' });

  await sam.role('switch', 'Urgent').click();
  await tour.press('Record voice');
  await sam.text(/(?<!\d)0:(0[2-9]|[1-5]\d)/).waitFor();
  await tour.pose('thread-recording', sam.button('Stop recording'), { isLive: true });
  await tour.press('Stop recording');
  await sam.button('Remove recording').waitFor();
  await tour.pose('thread-urgent-draft', sam.button('Send'));
  await tour.press('Send');
  await Maya.until(({ rings }) => rings.length > 0);
  await tour.pose('thread-urgent-sent', sam.button(phrase('Cancel:')).last());
  for (const ring of Maya.engine.getState().rings) await Maya.engine.ringing.acknowledge(ring);

  const lines = ['In the car park, by the ticket machine', 'No signal down here', 'Blue coat', 'I can see you'];
  const queued = sam.text('Waiting for connection');
  await tour.pose('thread-offline', queued, {
    async enter() {
      await sam.context.setOffline(true);
      await sam.field('Nudge').fill(tour.typed(lines.shift() ?? ''));
      await tour.press('Send');
    },
    async leave() {
      await sam.context.setOffline(false);
      await queued.waitFor({ state: 'hidden' });
    },
  });
}

export async function ringing(tour: Tour, phone: Counterpart, { Maya, Dad }: Family): Promise<void> {
  const { sam } = tour;
  await Dad.nudge(phone, tour.typed('Are you coming on Sunday?'));
  await tour.press(phrase('Waiting list'));
  await tour.pose('waiting', sam.button(phrase('Acknowledge:')).first());
  await sam.goHome();

  await Maya.nudge(phone, tour.typed('I’m locked out. Can you come down?'), { urgent: true });
  await tour.pose('urgent', sam.button('Acknowledge'));
  await sam.button('Acknowledge').click();
  await tour.pose('urgent-acknowledged', sam.button('On my way'));
  await tour.escape();

  await Dad.nudge(phone, tour.typed('Call me when you see this'), { urgent: true });
  await sam.button('Open in app').click();
  await sam.testId('incoming-urgent').waitFor({ state: 'detached' });
  await sam.testId('thread').getByText(phrase('Call me when')).waitFor();
  await tour.pose('urgent-in-thread', sam.button('Acknowledge'));
  await tour.press('Acknowledge');
  await sam.button('Acknowledge').waitFor({ state: 'detached' });
  await sam.goHome();
}
