import { MINUTE } from '@nudge/protocol';
import { expect, test } from 'vitest';
import { axeViolations, openStage, phrase } from './harness/index.ts';

const EMAIL = 'sam@example.org';

test('each slip in signing in is named beside its field, and nothing typed is lost', async () => {
  const stage = await openStage();
  const sam = await stage.visit();
  const { keyboard } = sam.page;
  await sam.text('not an emergency service').waitFor();
  await sam.field('Email address').fill('sam at example');
  await keyboard.press('Enter');
  await sam.text('Enter an email address such as').waitFor();
  expect(await axeViolations(sam.page)).toEqual([]);

  await sam.field('Email address').fill(' Sam@Example.org ');
  await stage.server.stop();
  await keyboard.press('Enter');
  await sam.text('The server cannot be reached').waitFor();
  await stage.server.start();
  await keyboard.press('Enter');
  await sam.text('We sent a 6-digit code to Sam@Example.org').waitFor();

  await sam.page.reload();
  await sam.field('Code').fill('12');
  await keyboard.press('Enter');
  await sam.text('The code has 6 digits').waitFor();
  const code = stage.server.mail.codeFor(EMAIL);
  await sam.field('Code').fill(code === '000000' ? '000001' : '000000');
  await sam.text('That code is not right').waitFor();
  expect(await axeViolations(sam.page)).toEqual([]);
  await sam.field('Code').fill(`${code.slice(0, 3)}-${code.slice(3)}`);

  await sam.field('Your name').press('Enter');
  await sam.text('Enter the name that your people know you by').waitFor();
  await sam.field('Your name').fill('Sam 🦆');
  await sam.role('radio', 'Duck').click();
  expect(await axeViolations(sam.page)).toEqual([]);

  await stage.server.advance(11 * MINUTE);
  await sam.button('Continue').click();
  await sam.text('That code no longer works').waitFor();
  await sam.button('Send a new code').click();
  await sam.text('A new code is on its way').waitFor();
  await sam.field('Code').fill(stage.server.mail.codeFor(EMAIL));
  expect(await sam.field('Your name').inputValue()).toBe('Sam 🦆');
  await sam.button('Continue').click();

  await sam.page.waitForURL('/pager-check');
  await sam.button(phrase('Continue')).click();
  await sam.text('Add someone with their pager ID').waitFor();
  expect(await axeViolations(sam.page)).toEqual([]);
  await expect
    .poll(() => stage.server.sql('select email, display_name, mascot from users'))
    .toEqual([{ email: EMAIL, display_name: 'Sam 🦆', mascot: 'duck' }]);
  expect(await sam.testId('pager-id').innerText()).toMatch(/^[2-9A-HJ-NP-Z]{4} [2-9A-HJ-NP-Z]{4}$/);
});

test('a server without mail says that the code is in its terminal', async () => {
  const stage = await openStage({ env: { SMTP_URL: undefined } });
  const sam = await stage.visit();
  await sam.field('Email address').fill(EMAIL);
  await sam.button('Continue').click();
  await sam.text('This server sends no email').waitFor();
  await sam.field('Code').fill(/\b\d{3} ?\d{3}\b/.exec(stage.server.terminal.at(-1))[0]);
  await sam.field('Your name').waitFor();
});

test('someone who comes by a link signs up, asks its owner, and then gets the pager check', async () => {
  const stage = await openStage();
  const maya = await stage.counterpart('Maya');
  const sam = await stage.visit({ path: `/add?id=${maya.pagerId}` });
  await sam.signIn(EMAIL, 'Sam');
  await sam.button('Send request').click();
  await maya.until(({ incomingRequests }) => incomingRequests[0]?.displayName === 'Sam');
  await sam.button('Back').click();
  await sam.testId('pager-check').waitFor();
  await sam.button('Continue').click();
  await sam.button(/Waiting for .* to accept/).waitFor();
});

test('a device that the server has forgotten asks to sign in again, and keeps its nudges', async () => {
  const stage = await openStage();
  const [sam, maya] = await Promise.all([stage.signUp('Sam'), stage.counterpart('Maya')]);
  await stage.connect(sam, maya);
  await maya.nudge(sam, 'Before the restore');
  await sam.face('Maya, 1 missed').waitFor();
  await stage.server.sql('delete from devices where user_id = $1', [sam.userId]);
  await stage.server.sql(`update user_states set device_ids = '{}' where user_id = $1`, [sam.userId]);
  await sam.page.reload();
  await sam.text('Sign in again').waitFor();
  expect(await sam.field('Email address').inputValue()).toBe(sam.email);
  await sam.signIn(sam.email);
  await sam.openThread('Maya');
  await sam.testId('nudge').getByText('Before the restore').waitFor();
});

test('a ninth device asks which to sign out, and devices are signed out from Settings on either side', async () => {
  const stage = await openStage();
  const phone = await stage.counterpart('Sam');
  for (let added = 0; added < 7; added++) await stage.server.addDevice(phone);
  await stage.server.sql(`update devices set name = 'Old ' || id where name <> 'Phone'`);
  const names = async () =>
    (await stage.server.sql('select name from devices where revoked_at is null')).map(({ name }) => name);
  const [first, second] = (await names()).filter((name) => name !== 'Phone');

  const sam = await stage.visit();
  await sam.field('Email address').fill(phone.email);
  await sam.button('Continue').click();
  await sam.field('Code').waitFor();
  await sam.field('Code').fill(stage.server.mail.codeFor(phone.email));
  expect(await sam.button('Sign it out and continue').isDisabled()).toBe(true);
  await sam.role('radio', phrase(first)).click();
  expect(await axeViolations(sam.page)).toEqual([]);
  await sam.button('Sign it out and continue').click();

  await sam.button('Settings').click();
  await sam.button('Devices').click();
  await sam.button(`Sign out ${second}`).waitFor();
  expect(await axeViolations(sam.page)).toEqual([]);
  await sam.button(`Sign out ${second}`).click();
  await sam.button('Sign out').click();
  await sam.button(`Sign out ${second}`).waitFor({ state: 'detached' });
  const left = await names();
  expect(left).toHaveLength(7);
  expect(left.filter((name) => name === first || name === second)).toEqual([]);

  const browser = (await phone.engine.account.listDevices()).sort((a, b) => a.addedAt.localeCompare(b.addedAt)).at(-1);
  await phone.engine.account.revokeDevice(browser.id);
  await sam.text('You were signed out').waitFor();
  expect(await axeViolations(sam.page)).toEqual([]);
});

test('signing out names what would be lost or left running, and the pager ID outlasts it', async () => {
  const stage = await openStage();
  const [phone, maya] = await Promise.all([stage.counterpart('Sam'), stage.counterpart('Maya')]);
  await stage.connect(phone, maya);
  const sam = await stage.signIn(phone);
  await phone.engine.checkIn.start({ dueAt: phone.engine.now() + 60 * MINUTE }, 'Walking home');
  await sam.testId('check-in-card').waitFor();

  await sam.openThread('Maya');
  await stage.server.stop();
  await sam.field('Nudge').fill('Are you up?');
  await sam.button('Send').click();
  await sam.testId('nudge').waitFor();
  await sam.field('Nudge').fill('And another thing');
  await sam.goHome();
  await sam.button('Settings').click();
  await sam.button('Sign out').click();
  await sam.text('1 nudge to Maya has not been sent').waitFor();
  await sam.text('The nudge that you began for Maya will be lost').waitFor();
  await sam.text('Your check-in timer keeps running').waitFor();
  expect(await axeViolations(sam.page)).toEqual([]);
  await sam.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await sam.field('Email address').waitFor();
  expect(await sam.text('You were signed out').count()).toBe(0);

  await stage.server.start();
  await sam.signIn(phone.email);
  await sam.button('Add contact').click();
  expect((await sam.testId('pager-id').innerText()).replace(' ', '')).toBe(phone.pagerId);
  expect(await stage.server.sql('select id from nudges')).toEqual([]);
});

test('typing DELETE deletes the account, and its pager ID finds nobody', async () => {
  const stage = await openStage();
  const [sam, maya] = await Promise.all([stage.signUp('Sam'), stage.counterpart('Maya')]);
  await stage.connect(sam, maya);
  await sam.button('Settings').click();
  await sam.button('Delete account').click();
  await sam.field('Type DELETE to confirm').fill('delet');
  await sam.button('Delete my account').click();
  await sam.page.locator('input[aria-invalid=true]').waitFor();
  expect(await axeViolations(sam.page)).toEqual([]);
  expect(await stage.server.sql('select id from users')).toHaveLength(2);

  await sam.field('Type DELETE to confirm').fill('DELETE');
  await sam.button('Delete my account').click();
  await sam.field('Email address').waitFor();
  expect(await sam.text('You were signed out').count()).toBe(0);
  await maya.until(({ contacts }) => contacts.length === 0);
  await expect(maya.engine.circle.sendRequest(sam.pagerId)).rejects.toMatchObject({ code: 'id_not_found' });
});
