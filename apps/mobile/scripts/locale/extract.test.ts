import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { allSentences, catalogueFor, sentencesIn } from './extract';

test('every sentence in the app can be extracted', () => {
  const sentences = allSentences(fileURLToPath(new URL('../..', import.meta.url)));
  expect(sentences).toContainEqual({ text: '{{count}} min ago', counted: true });
  expect(sentences).toContainEqual({ text: 'Back', counted: false });
  expect(sentences).toContainEqual({ text: 'ID not found', counted: false });
});

test('a sentence that is built at run time is refused', () => {
  expect(() => sentencesIn("t('Hello ' + name)", 'a.ts')).toThrow('a.ts:1');
});

test('a catalogue has the plural forms of its language, keeps translations and drops unused ones', () => {
  const sentences = sentencesIn("<A b={t('Yes')}>{t('{{count}} days', { count })}</A>", 'a.tsx');
  expect(catalogueFor('pl', sentences, { Yes: 'Tak', Gone: 'x' })).toEqual({
    Yes: 'Tak',
    '{{count}} days_one': '',
    '{{count}} days_few': '',
    '{{count}} days_many': '',
    '{{count}} days_other': '',
  });
});
