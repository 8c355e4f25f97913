import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { Theme } from '../themes';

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

/** The ground behind a name's initial: always the same one for the same name. */
export function avatarTint({ avatarTints }: Theme, name: string): string | undefined {
  const hash = [...name].reduce((sum, letter) => (sum * 31 + (letter.codePointAt(0) ?? 0)) % 65_521, 0);
  return avatarTints[hash % avatarTints.length];
}
