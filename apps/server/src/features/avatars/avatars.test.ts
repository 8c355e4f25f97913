import { codeOf, connect, startTestServer } from '@nudge/testkit/server';
import { afterAll, expect, test } from 'vitest';
import { JPEG, setAvatar } from '../../testing/full-account.ts';
import { stripJpeg } from './jpeg.ts';

const server = await startTestServer();
afterAll(() => server.close());

const plain = Buffer.from(JPEG, 'base64');
const segment = (marker, text) => Buffer.concat([Buffer.of(0xff, marker, 0, text.length + 2), Buffer.from(text)]);
const withSegments = (...segments) => Buffer.concat([plain.subarray(0, 2), ...segments, plain.subarray(2)]);

test('a picture is seen by its owner, their contacts and those they asked, until it changes', async () => {
  const [sam, maya, asked, asker] = await Promise.all(
    ['Sam', 'Maya', 'Asked', 'Asker'].map((name) => server.signUp(name)),
  );
  await connect(sam, maya);
  await sam.call('send_request', { pagerId: asked.pagerId });
  await asker.call('send_request', { pagerId: sam.pagerId });
  const avatarId = await setAvatar(sam);
  const views = () =>
    Promise.all([sam, maya, asked, asker].map((each) => codeOf(each.call('get_avatar', { avatarId }))));
  expect(await views()).toEqual(['ok', 'ok', 'ok', 'not_found']);
  expect(await maya.sync()).toMatchObject([{ type: 'connection.changed', connection: { profile: { avatarId } } }]);
  await sam.call('set_avatar', { jpeg: null });
  expect(await views()).toEqual(Array(4).fill('not_found'));
  expect(await maya.sync()).toMatchObject([{ connection: { profile: { avatarId: null } } }]);
});

test('EXIF, comments and whatever follows the picture are not stored, and its colour profile is', async () => {
  const sam = await server.signUp('Sam');
  const colours = segment(0xe2, 'ICC_PROFILE\0');
  const tagged = withSegments(segment(0xe1, 'Exif\0\0GPS'), colours, segment(0xe2, 'MPF\0'), segment(0xfe, 'At home'));
  await sam.call('set_avatar', { jpeg: Buffer.concat([tagged, tagged]).toString('base64') });
  const { avatarId } = (await sam.sync()).at(-1).account;
  expect(await sam.call('get_avatar', { avatarId })).toEqual({ jpeg: withSegments(colours).toString('base64') });
});

test('another format and too large a picture are refused with the cause', async () => {
  const sam = await server.signUp('Sam');
  const set = (bytes) => sam.call('set_avatar', { jpeg: bytes.toString('base64') });
  await expect(set(Buffer.from('<svg></svg>'))).rejects.toThrow('not a whole JPEG');
  const wide = Buffer.from(plain);
  wide.writeUInt16BE(321, 9);
  await expect(set(wide)).rejects.toThrow('320 pixels');
  expect(await codeOf(set(Buffer.concat([plain, Buffer.alloc(100_003 - plain.length)])))).toBe('invalid_input');
  await set(Buffer.concat([plain, Buffer.alloc(100_000 - plain.length)]));
});

test('a picture that is cut short anywhere is not a JPEG', () => {
  const whole = withSegments(segment(0xe1, 'Exif'));
  for (let length = 0; length < whole.length; length++) expect(stripJpeg(whole.subarray(0, length))).toBeNull();
});
