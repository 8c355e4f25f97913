export { Root as default } from '@/features/shell';

/** A screen opened by a link has Home behind it. */
export const unstable_settings = { anchor: 'index' };
