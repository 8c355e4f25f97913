import type { Catalogues } from './translator';

/** Kept up by `npm run translate`. English needs no entry: its sentences are the keys. */
export const catalogues: Catalogues = {};
