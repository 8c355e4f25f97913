import { useFontScale } from './typography';

const LARGE_FROM = 1.5;

/** Text is so large that words need the whole width, and icons and pictures beside them give way. */
export function useLargeText(): boolean {
  return useFontScale() >= LARGE_FROM;
}
