import { useLargeText } from './useLargeText';

/** About how many letters of `display` a phone's line holds. */
const LETTERS = { regular: 12, large: 9 };

/** The largest type in which each word of a name stays whole. */
export function useHeadline(name: string): 'display' | 'title' {
  const most = LETTERS[useLargeText() ? 'large' : 'regular'];
  return name.split(/[\s-]/).some((word) => word.length > most) ? 'title' : 'display';
}
