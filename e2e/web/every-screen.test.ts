import { globSync } from 'node:fs';
import { join } from 'node:path';
import { MINUTE, themes } from '@nudge/protocol';
import { expect, test } from 'vitest';
import { axeViolations, openStage, phrase } from './harness/index.ts';
import { expectState, received } from './harness/thread.ts';
import { takeTour } from './tour/index.ts';
import { brokenWords, isWhollyShown, keepsMoving, overflowing, untranslated } from './tour/inspect.ts';

const timeout = 10 * MINUTE;

/** Each file of the app's router, as the path that it answers. */
const routes = globSync('**/*.tsx', { cwd: join(import.meta.dirname, '../../apps/mobile/src/app') })
  .filter((file) => !file.endsWith('_layout.tsx'))
  .map((file) => `/${file.replace(/(\/?index)?\.tsx$/, '').replace('+not-found', 'nowhere')}`);

/** Takes the tour, and lists what `inspect` finds wrong at each pose. */
async function faultsOnTour(options, inspect) {
  const faults = [];
  await takeTour({ reducedMotion: 'reduce', ...options }, async (pose) => {
    for (const fault of await inspect(pose)) faults.push(`${pose.name} in ${pose.theme}: ${fault}`);
  });
  return faults;
}

test('axe finds nothing on any screen in any theme, and no route is left out', { timeout }, async () => {
  const visited = new Set();
  const faults = await faultsOnTour({ themes }, ({ visitor: { page } }) => {
    visited.add(new URL(page.url()).pathname.replace(/[\da-f-]{36}$/, '[id]'));
    return axeViolations(page);
  });
  expect(faults).toEqual([]);
  expect([...visited].sort()).toEqual(routes.sort());
});

test('right to left, every screen is mirrored and translated, and under reduced motion still', {
  timeout,
}, async () => {
  const faults = await faultsOnTour({ locale: 'ar-XB' }, async ({ name, visitor, typed, isLive }) => {
    const { page } = visitor;
    const found = [...(await overflowing(page)), ...(await untranslated(page, typed))];
    for (const back of await visitor.button('Back').all()) {
      if ((await back.boundingBox()).x < page.viewportSize().width / 2) found.push('Back is on the left');
    }
    if (!isLive && (await keepsMoving(page))) found.push('it keeps moving');
    if (name === 'urgent') {
      await page.emulateMedia({ reducedMotion: 'no-preference' });
      await expect.poll(() => keepsMoving(page)).toBe(true);
      await page.emulateMedia({ reducedMotion: 'reduce' });
    }
    return found;
  });
  expect(faults).toEqual([]);
});

const LARGE_TEXT = { viewport: { width: 320, height: 568 }, textScale: 2 };

async function largeTextFaults({ visitor: { page }, main, typed }) {
  expect(await page.evaluate(() => getComputedStyle(document.documentElement).fontSize)).toBe('32px');
  // It scrolls there, and fails if anything else would get the touch.
  await main.hover({ trial: true });
  return [...(await overflowing(page)), ...(await brokenWords(page, typed))];
}

test('with 200% text on a 320 px phone nothing overflows, no word breaks, and the main action is in reach', {
  timeout,
}, async () => {
  const faults = await faultsOnTour(LARGE_TEXT, async (pose) => {
    const hidden = pose.name === 'urgent-in-thread' && !(await isWhollyShown(pose.visitor.text('Call me when')));
    return [...(await largeTextFaults(pose)), ...(hidden ? ['what rings is out of view'] : [])];
  });
  expect(faults).toEqual([]);
});

test('the rare and passing states pass axe, are translated, and fit with 200% text on a 320 px phone', {
  timeout,
}, async () => {
  const faults = await faultsOnTour({ ...LARGE_TEXT, detour: 'short', locale: 'ar-XB' }, async (pose) => [
    ...(await largeTextFaults(pose)),
    ...(await axeViolations(pose.visitor.page)),
    ...(await untranslated(pose.visitor.page, pose.typed)),
  ]);
  expect(faults).toEqual([]);
});

test('by keyboard alone: sign in, page someone, answer their page, and start and end an SOS', async () => {
  const stage = await openStage();
  const [phone, maya] = await Promise.all([stage.counterpart('Sam'), stage.counterpart('Maya')]);
  await stage.connect(phone, maya);
  const sam = await stage.visit();
  const { keyboard } = sam.page;
  async function tabTo(target) {
    await target.waitFor();
    for (let tabs = 0; !(await target.evaluate((element) => element === document.activeElement)); tabs++) {
      expect(tabs, `presses of Tab to reach ${target}`).toBeLessThan(25);
      await keyboard.press('Tab');
    }
  }
  async function use(target) {
    await tabTo(target);
    await keyboard.press('Enter');
  }

  await tabTo(sam.field('Email address'));
  await keyboard.type(`${phone.email}\n`);
  await tabTo(sam.field('Code'));
  await keyboard.type(stage.server.mail.codeFor(phone.email));
  await use(sam.face('Maya'));
  await use(sam.role('switch', 'Urgent'));
  await tabTo(sam.field('Nudge'));
  await keyboard.type('Call me\n');
  expect(await received(maya, phone, 1)).toMatchObject({ urgent: true, content: { text: 'Call me' } });

  const page = await maya.nudge(phone, 'You first', { urgent: true });
  await sam.button('Acknowledge').hover({ trial: true });
  await use(sam.button('Acknowledge'));
  await expectState(maya, page, 'acknowledged');
  const answer = sam.testId('ring-acknowledged').getByRole('button', { name: phrase('On my way') });
  await answer.hover({ trial: true });
  await use(answer);
  expect(await received(maya, phone, 2)).toMatchObject({ content: { text: 'On my way' } });

  await use(sam.button('Back'));
  await use(sam.button('SOS'));
  await maya.until(({ incomingSos }) => incomingSos[0]?.phase === 'active');
  await expect.poll(() => sam.button("I'm safe").isEnabled()).toBe(true);
  await use(sam.button("I'm safe"));
  await maya.until(({ incomingSos }) => incomingSos[0].phase === 'safe');
});
