export type * from './api.ts';
export { openEngine } from './engine.ts';
export type * from './ports.ts';
export type * from './views.ts';
