import { applyLanguage, preferredLanguages } from './device';
import { catalogues } from './languages';
import { createTimeFormats } from './time';
import { createTranslator } from './translator';

const translator = createTranslator(preferredLanguages(), catalogues);
applyLanguage(translator.language, translator.direction);

export const { t, language, direction } = translator;
export const { formatAge, formatClock, formatDay, formatDayAndClock, formatSpan } = createTimeFormats(translator);
export { isolate } from './bidi';
export { formatTimer } from './time';
