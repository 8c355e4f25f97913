import { createInstance } from 'i18next';
import { isolate } from './bidi';
import { PSEUDO_LANGUAGE, pseudoTranslate } from './pseudo';

export type Direction = 'ltr' | 'rtl';
export type Catalogues = Readonly<Record<string, Record<string, string>>>;

/** With `count`, the sentence is the English plural and `one` is its singular. */
export type Values = { count?: number; one?: string } & Record<string, string | number | undefined>;

export interface Translator {
  t: (sentence: string, values?: Values) => string;
  language: string;
  direction: Direction;
  /** The language with the person's region, which decides between a 12 and a 24 hour clock. */
  region: string;
}

function baseOf(tag: string): string {
  return tag.replace(/-.*/, '');
}

function chooseLanguage(preferred: readonly string[], catalogues: Catalogues): { language: string; region: string } {
  for (const tag of preferred) {
    if (tag === PSEUDO_LANGUAGE) return { language: tag, region: 'ar' };
    const language = [tag, baseOf(tag)].find((candidate) => candidate === 'en' || candidate in catalogues);
    // Some Linux browsers report tags such as "en-US@posix", which Intl refuses.
    if (language) return { language, region: tag.replace(/@.*/, '') };
  }
  return { language: 'en', region: 'en' };
}

export function createTranslator(preferred: readonly string[], catalogues: Catalogues): Translator {
  const { language, region } = chooseLanguage(preferred, catalogues);
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: catalogues[language] ?? {} } },
    initAsync: false,
    keySeparator: false,
    nsSeparator: false,
    returnEmptyString: false,
    interpolation: { escape: isolate },
  });

  function translate(sentence: string, values: Values): string {
    const english = values.count === 1 && values.one ? values.one : sentence;
    const defaultValue = language === PSEUDO_LANGUAGE ? pseudoTranslate(english) : english;
    return i18n.t(sentence, { defaultValue, count: values.count, replace: values });
  }

  // A list asks for the same few sentences in every row, and i18next is slow to look one up.
  const plain = new Map<string, string>();

  function t(sentence: string, values?: Values): string {
    if (values) return translate(sentence, values);
    const translated = plain.get(sentence) ?? translate(sentence, {});
    plain.set(sentence, translated);
    return translated;
  }

  return { t, language, region, direction: i18n.dir(language) };
}
