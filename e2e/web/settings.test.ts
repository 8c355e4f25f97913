import { limits } from '@nudge/protocol';
import { expect, test } from 'vitest';
import { axeViolations, heard, openStage } from './harness/index.ts';
import { drawHalves, GPS_MARK, lookAt, withPhoneExif } from './photos/index.ts';

test('a new name, photo, mascot and hidden ring level reach a contact', async () => {
  const stage = await openStage();
  const [sam, maya] = await Promise.all([stage.signUp('Sam'), stage.counterpart('Maya')]);
  await stage.connect(sam, maya);
  const seenByMaya = (condition) => maya.until(({ contacts }) => condition(contacts[0]));
  async function choosePhoto(name, buffer) {
    const [chooser] = await Promise.all([sam.page.waitForEvent('filechooser'), sam.button('Choose a photo').click()]);
    await chooser.setFiles({ name, buffer, mimeType: 'image/jpeg' });
  }

  await sam.button('Settings').click();
  await sam.testId('profile-row').click();
  await sam.field('Your name').fill('S'.repeat(41));
  await sam.button('Save name').click();
  await sam.text('A name can have up to 40 characters').waitFor();
  await sam.field('Your name').fill('سامي');
  await sam.button('Back').click();
  await sam.testId('profile-row').click();
  await sam.button('Save name').click();
  await seenByMaya(({ displayName }) => displayName === 'سامي');

  await choosePhoto('notes.jpg', Buffer.from('Not a picture'));
  await sam.page.getByRole('alert').visible().waitFor();
  expect(await axeViolations(sam.page)).toEqual([]);
  await choosePhoto('IMG_1.jpg', withPhoneExif(await drawHalves(sam.page, 'image/jpeg', 4032, 3024, 'blue')));
  await seenByMaya(({ avatarId }) => avatarId);
  const jpeg = Buffer.from(await maya.engine.account.avatar(maya.engine.getState().contacts[0].avatarId));
  expect(jpeg.includes('Exif') || jpeg.includes(GPS_MARK)).toBe(false);
  expect(await lookAt(sam.page, jpeg)).toEqual({
    width: limits.avatarEdge,
    height: limits.avatarEdge,
    corners: ['red', 'blue'],
  });
  await sam.text('Photo saved').waitFor();
  await sam.button('Remove photo').click();
  await seenByMaya(({ avatarId }) => avatarId === null);

  await sam.button('Back').click();
  await sam.role('switch', /^Hide my ring level/).click();
  await seenByMaya(({ ringLevel }) => ringLevel === 'hidden');

  await sam.button('Mascot, Owl').click();
  const { knocks } = await heard(sam.page);
  await sam.role('radio', 'Robot').click();
  await seenByMaya(({ mascot }) => mascot === 'robot');
  await expect.poll(async () => (await heard(sam.page)).knocks).toBe(knocks + 1);
  expect(await axeViolations(sam.page)).toEqual([]);
});

test('a theme chosen by keyboard applies at once, outlasts a reload and follows to another device', async () => {
  const stage = await openStage();
  const phone = await stage.counterpart('Sam');
  const sam = await stage.signIn(phone);
  const canvas = () => sam.page.getByRole('main').evaluate((main) => getComputedStyle(main).backgroundColor);

  await sam.button('Settings').press('Enter');
  await sam.button('Theme, Sunrise').press('Enter');
  await sam.role('radio', 'Sunrise').press('ArrowRight');
  await expect.poll(canvas).toBe('rgb(239, 248, 249)');
  await sam.page.keyboard.press('ArrowRight');
  await expect.poll(canvas).toBe('rgb(20, 21, 42)');
  await phone.until(({ me }) => me.theme === 'night');
  await sam.page.reload();
  expect(await sam.role('radio', 'Night').isChecked()).toBe(true);
  expect(await canvas()).toBe('rgb(20, 21, 42)');
  expect(await axeViolations(sam.page)).toEqual([]);
});

test('Settings and its reading pages pass the accessibility rules, right to left on a small phone', async () => {
  const stage = await openStage();
  const sam = await stage.signIn(await stage.counterpart('Sam'), {
    locale: 'ar-XB',
    viewport: { width: 320, height: 568 },
  });
  await sam.button('Settings').click();
  await sam.testId('profile-row').waitFor();
  expect(await axeViolations(sam.page)).toEqual([]);
  for (const [row, words] of [
    ['Who sees what', 'This server collects none'],
    ['Emergency contacts, None', 'Nobody to alert yet'],
    [`Server, ${new URL(stage.server.url).host}`, 'Scan this in the phone app'],
    ['SOS, Message, number and location', 'Not an emergency service'],
  ]) {
    await sam.button(row).click();
    await sam.text(words).waitFor();
    expect(await axeViolations(sam.page)).toEqual([]);
    expect((await sam.button('Back').boundingBox()).x).toBeGreaterThan(240);
    await sam.button('Back').click();
  }
});
