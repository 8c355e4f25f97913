import { codeOf, startTestServer } from '@nudge/testkit/server';
import { startFakeRollbar } from '@nudge/testkit/services';
import { afterAll, expect, test } from 'vitest';

const rollbar = await startFakeRollbar();
const server = await startTestServer({ env: rollbar.env });
afterAll(() => Promise.all([server.close(), rollbar.close()]));

const frame = (method) => ({ file: 'index.js', method, line: 1, column: 2 });
const crash = { errorClass: 'TypeError', frames: [frame('inner'), frame('outer')], version: '1.0.0', platform: 'ios' };

test('a report reaches Rollbar without text, coordinates or anything about its sender', async () => {
  const sam = await server.signUp('Sam');
  const secret = 'Meet at gate four 51.4779,-0.0015';
  const frames = crash.frames.map((each) => ({ ...each, locals: { secret } }));
  await sam.call('report_crash', { ...crash, frames, message: secret, custom: { latitude: 51.4779 } });
  expect(await codeOf(sam.call('report_crash', { ...crash, errorClass: secret }))).toBe('invalid_input');
  expect(await codeOf(sam.call('report_crash', { ...crash, frames: [frame(secret)] }))).toBe('invalid_input');

  const trace = { exception: { class: 'TypeError' }, frames: [{ method: 'outer' }, { method: 'inner' }] };
  expect(rollbar.items).toMatchObject([{ code_version: '1.0.0', framework: 'ios', body: { trace } }]);
  const sent = rollbar.requests.map(({ headers, body }) => JSON.stringify({ ...headers, host: '' }) + body).join();
  for (const leak of ['gate four', '51.4779', sam.userId, sam.deviceId, sam.email, '127.0.0.1']) {
    expect(sent).not.toContain(leak);
  }
});

test('a user sends ten reports an hour', async () => {
  const sam = await server.signUp('Sam');
  for (let count = 0; count < 10; count++) await sam.call('report_crash', crash);
  expect(await codeOf(sam.call('report_crash', crash))).toBe('rate_limited');
});

test.each([
  [400, 'ok'],
  [413, 'ok'],
  [422, 'ok'],
  [429, 'unavailable'],
  [500, 'unavailable'],
])("Rollbar's %i is logged, and the device is told %s", async (status, code) => {
  await server.restart();
  rollbar.answer('/api/1/item/', { status, body: { err: 1 } });
  expect(await codeOf((await server.signUp('Sam')).call('report_crash', crash))).toBe(code);
  expect(JSON.parse(server.logs.at(-1))).toMatchObject({ service: 'rollbar', status });
});

test('a wrong token reaches the host once, and without a token nothing is sent', async () => {
  const sam = await server.signUp('Sam');
  await server.restart({ NUDGE_ROLLBAR_TOKEN: 'wrong' });
  for (const _ of [1, 2]) await sam.call('report_crash', crash);
  expect(server.terminal).toEqual([expect.stringContaining('NUDGE_ROLLBAR_TOKEN')]);
  expect((await server.call('server_info', {})).crashReports).toBe(true);
  await server.restart({ NUDGE_ROLLBAR_TOKEN: '' });
  expect((await server.call('server_info', {})).crashReports).toBe(false);
  expect(await codeOf(sam.call('report_crash', crash))).toBe('not_configured');
});
