import type { Catalogues } from './translator';

/** English needs no entry: its sentences are the keys. */
export const catalogues: Catalogues = {};
