import { setSuspended } from '@nudge/server';
import type { Counterpart } from '../harness/counterpart.ts';
import { phrase } from '../harness/text.ts';
import type { Tour } from './tour.ts';

const EMAIL = 'sam@example.org';

/** From Welcome to an empty Home. Returns Sam's other device. */
export async function firstRun(tour: Tour): Promise<Counterpart> {
  const { sam, stage } = tour;
  await tour.pose('welcome', sam.button('Continue'));
  await sam.field('Email address').fill(tour.typed(EMAIL));
  await tour.press('Continue');
  await tour.pose('welcome-code', sam.field('Code'));
  const code = stage.server.mail.codeFor(EMAIL);
  await sam.field('Code').fill(code === '123456' ? '654321' : '123456');
  await tour.pose('welcome-wrong-code', sam.page.getByRole('alert').visible());
  await sam.field('Code').fill(code);
  await sam.field('Your name').fill('Sam');
  await tour.pose('welcome-name', sam.button('Continue'));
  await tour.press('Continue');
  await sam.testId('pager-check').waitFor();

  const phone = await tour.person('Sam', EMAIL);
  await phone.engine.account.updateDevice({ ringLevel: 'rings' });
  for (const { name } of await phone.engine.account.listDevices()) tour.typed(name);
  tour.phone = phone;
  await tour.pose('notice', sam.testId('notice').getByRole('link'), { withNotices: true });
  await tour.pose('pager-check', sam.button('Continue'));
  await tour.press('Continue');
  await tour.pose('home-empty', sam.button('Add contact').first());
  await sam.context.grantPermissions(['notifications', 'geolocation']);
  await tour.press('Requests');
  await tour.pose('requests-empty', sam.text('No requests'));
  await sam.goHome();
  await tour.press('Waiting list');
  await tour.pose('waiting-empty', sam.text('Nobody is waiting'));
  await sam.goHome();
  return phone;
}

export async function settings(tour: Tour): Promise<void> {
  const { sam } = tour;
  await tour.press('Settings');
  await tour.pose('settings', sam.testId('profile-row'));
  await sam.testId('profile-row').press('Enter');
  await tour.pose('settings-profile', sam.field('Your name'));
  await sam.page.goBack();
  const pages = [
    ['mascot', 'Mascot', sam.role('radio', phrase('Duck'))],
    ['theme', 'Theme', sam.role('radio', phrase('Mono'))],
    ['pager-check', 'Will this device ring', sam.button('Test my pager')],
    ['emergency', 'Emergency contacts', sam.role('switch', phrase('Gran'))],
    ['sos', 'Message, number and location', sam.button(phrase('SOS message'))],
    ['blocked', 'Blocked people', sam.button(phrase('Unblock'))],
    ['privacy', 'Who sees what', sam.role('heading', 'Who sees what')],
    ['devices', 'Devices', sam.button('Sign out Phone')],
    ['server', 'Server', sam.button('Copy address')],
    ['delete', 'Delete account', sam.button('Delete my account')],
  ] as const;
  for (const [name, row, main] of pages) {
    await tour.press(phrase(row));
    await tour.pose(`settings-${name}`, main);
    await sam.page.goBack();
  }
  await tour.press('Sign out');
  await tour.pose('settings-sign-out', sam.page.getByRole('dialog').getByRole('button', { name: phrase('Sign out') }));
  await tour.escape();
  await sam.goHome();
}

/** A wrong link, a suspension, and being signed out from elsewhere, which ends the tour. */
export async function obstacles(tour: Tour, phone: Counterpart): Promise<void> {
  const { sam, stage } = tour;
  await sam.page.goto('/nowhere');
  await tour.pose('not-found', sam.button('Go to your circle'));
  await tour.press('Go to your circle');
  await tour.pose('suspended', sam.button('Check again'), {
    enter: () => setSuspended(stage.server.context, phone.pagerId, true),
    async leave() {
      await setSuspended(stage.server.context, phone.pagerId, false);
      await Promise.all([phone.engine.sync(), sam.page.reload()]);
      await sam.testId('home').waitFor();
    },
  });

  const browser = (await phone.engine.account.listDevices()).find(({ platform }) => platform === 'web');
  await phone.engine.account.revokeDevice(browser?.id ?? '');
  tour.phone = null;
  await tour.pose('signed-out', sam.text('You were signed out'));
}
