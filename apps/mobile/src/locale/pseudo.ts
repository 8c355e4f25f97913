export const PSEUDO_LANGUAGE = 'ar-XB';

const PLACEHOLDER_OR_WORD = /\{\{.*?\}\}|[A-Za-z][A-Za-z'’]*/g;

/** English written right to left: each word sits between U+202E and U+202C, so a word outside them was never translated. */
export function pseudoTranslate(sentence: string): string {
  const mirrored = sentence.replace(PLACEHOLDER_OR_WORD, (part) =>
    part.startsWith('{{') ? part : `\u202E${part}\u202C\u200F`,
  );
  return `\u200F${mirrored}`;
}
