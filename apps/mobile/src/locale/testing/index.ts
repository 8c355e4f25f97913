import { createTimeFormats } from '../time';
import { createTranslator } from '../translator';

// The real words in English, for a test that has no device to ask for its language.
const translator = createTranslator(['en'], {});
export const { t, language } = translator;
export const { formatSpan } = createTimeFormats(translator);
export { isolate } from '../bidi';
