import { catalogues } from '@/locale/languages';
import { createTranslator } from '@/locale/translator';

/** Stands for `@/locale` in the service worker, which has no document and formats no times. */
export const { t } = createTranslator(navigator.languages, catalogues);
