import { splitGraphemes } from 'unicode-segmenter/grapheme';

const DRAWABLE = /[\p{L}\p{N}\p{Extended_Pictographic}\p{Regional_Indicator}]/u;

/** The first letter, digit or emoji of a name, whole, in any script. */
export function initialOf(name: string): string | undefined {
  for (const grapheme of splitGraphemes(name)) {
    if (!DRAWABLE.test(grapheme)) continue;
    const capital = grapheme.toUpperCase();
    return capital.length === grapheme.length ? capital : grapheme;
  }
  return undefined;
}
