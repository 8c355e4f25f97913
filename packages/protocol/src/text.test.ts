import { expect, test } from 'vitest';
import { typedCode, typedDisplayName, typedEmail } from './account/schemas.ts';
import { typedServerUrl } from './account/server-address.ts';
import { parseInput } from './errors.ts';
import { typedNudgeText } from './nudges/schemas.ts';
import { typedSosMessage } from './sos/schemas.ts';

test.each([
  [typedEmail, '  Maya.Cohen+pager@Example.ORG\u200b\n', 'maya.cohen+pager@example.org'],
  [typedEmail, 'zoë@bücher.example', 'zoë@bücher.example'],
  [typedCode, ' 123 456 ', '123456'],
  [typedCode, '123–456', '123456'],
  [typedCode, '١٢٣٤٥٦', '123456'],
  [typedCode, '１２３４５６', '123456'],
  [typedDisplayName, '  Zoe\u0308 \n Müller ', 'Zoë Müller'],
  [typedDisplayName, '\u202eليلى (Layla)', 'ليلى (Layla)'],
  [typedNudgeText, ' one\r\ntwo\u0000\u001b\ud83d ', 'one\ntwo'],
  [typedServerUrl, ' Pager.Example.org/add?id=ABCD2345 ', 'https://pager.example.org'],
  [typedServerUrl, 'localhost:8787', 'http://localhost:8787'],
  [typedServerUrl, 'http://192.0.2.1:8787/', 'http://192.0.2.1:8787'],
])('typed input %# reads as clean input', (schema, typed, clean) => {
  expect(parseInput(schema, typed)).toBe(clean);
});

test.each([
  [typedEmail, 'maya@example', /email address such as/],
  [typedEmail, 'a@example.org, b@example.org', /email address such as/],
  [typedEmail, 'a@example.org\r\nBcc: b@example.org', /email address such as/],
  [typedCode, '12345', /6 digits/],
  [typedDisplayName, ' \u200b ', /Enter the name/],
  [typedDisplayName, 'x'.repeat(41), /up to 40/],
  [typedSosMessage, 'x'.repeat(201), /up to 200/],
  [typedServerUrl, 'javascript:alert(1)', /address such as/],
  [typedServerUrl, 'https://pager.example.org@evil.example', /address such as/],
])('faulty input %# gets its sentence', (schema, typed, sentence) => {
  expect(() => parseInput(schema, typed)).toThrow(sentence);
});

test('a nudge holds 500 characters as people see them, but no endless stack of accents', () => {
  const longestEmoji = '👩🏽‍❤️‍💋‍👨🏿';
  expect(typedNudgeText.safeParse(longestEmoji.repeat(500)).success).toBe(true);
  expect(() => parseInput(typedNudgeText, longestEmoji.repeat(501))).toThrow(/up to 500/);
  expect(() => parseInput(typedNudgeText, `e${'\u0301'.repeat(20_000)}`)).toThrow(/up to 500/);
});
