import { expect, test } from 'vitest';
import { isolate } from './bidi';
import { createTranslator } from './translator';

const { t } = createTranslator(['en-GB'], {});
const plain = (text) => text.replace(/[\u2068\u2069]/g, '');

test('a name is isolated and stays text', () => {
  const name = '<b>$t(Back) {{other}} $& a.b:c</b>';
  expect(t('{{name}} saw: {{other}}.', { name, other: 'x' })).toBe(`\u2068${name}\u2069 saw: \u2068x\u2069.`);
});

test('a name cannot swallow another value by imitating its placeholder', () => {
  expect(plain(t('{{a}} and {{b}}', { a: '{{b}}', b: 'Sam' }))).toBe('{{b}} and Sam');
});

test('a name cannot break out of its isolation', () => {
  expect(isolate('a\u2069\u202Eb')).toBe('\u2068a\u202Eb\u2069');
  expect(isolate('a\u2067b')).toBe('\u2068a\u2067b\u2069\u2069');
});

test('English has a singular and a plural', () => {
  const nudges = (count) => plain(t('{{count}} nudges', { count, one: '{{count}} nudge' }));
  expect([0, 1, 2].map(nudges)).toEqual(['0 nudges', '1 nudge', '2 nudges']);
});

test('the first language with a catalogue is used, with its plurals, and English fills the gaps', () => {
  const pl = { '{{count}} days_few': '{{count}} dni', '{{count}} days_one': '{{count}} dzień', Back: '' };
  const polish = createTranslator(['fr', 'pl-PL', 'en'], { pl });
  expect([1, 3].map((count) => plain(polish.t('{{count}} days', { count })))).toEqual(['1 dzień', '3 dni']);
  expect(polish.t('Back')).toBe('Back');
});

test('English is laid out left to right on an Arabic phone until there is an Arabic catalogue', () => {
  expect(createTranslator(['ar-EG'], {}).direction).toBe('ltr');
  expect(createTranslator(['ar-EG'], { ar: {} }).direction).toBe('rtl');
});

test('the pseudo-locale runs right to left and marks every word but the values', () => {
  const pseudo = createTranslator(['ar-XB'], {});
  expect(pseudo.direction).toBe('rtl');
  const unmarked = pseudo.t("{{name}} can't talk", { name: 'Maya' }).replace(/\u202E.*?\u202C/g, '');
  expect(unmarked.match(/[a-z]+/gi)).toEqual(['Maya']);
});
