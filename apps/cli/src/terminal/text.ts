import loadWrapAnsi from './load-wrap-ansi.cjs';

/** What a terminal acts on instead of showing: controls, line separators, and marks that reorder a line. */
const ACTIVE = /[\p{Cc}\p{Zl}\p{Zp}\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu;
const STAND_INS: Record<string, string> = { '\n': ' ↵ ', '\t': ' ' };

/** One line that does nothing but show, whoever wrote parts of it. */
export const inertLine = (text: string): string => text.replace(ACTIVE, (character) => STAND_INS[character] ?? '�');

/** JSON leaves some of those characters as they are. Escaping them changes nothing for a parser. */
export function inertJson(value: unknown): string {
  const escaped = (character: string): string => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return JSON.stringify(value).replace(ACTIVE, escaped);
}

const HANGING_INDENT = '       ';
const NARROWEST_TEXT = 20;

/** No character is wider than two columns. */
const mostColumnsOf = (line: string): number => line.replace(/[^ -~]/g, '##').length;

/** Left to the terminal, a long text would continue at the margin, where it could pass for a line of its own. */
export function wrapLine(line: string, columns: number): string {
  const width = Math.max(NARROWEST_TEXT, columns - HANGING_INDENT.length);
  if (mostColumnsOf(line) <= width) return line;
  const [first = '', ...rest] = loadWrapAnsi()(line, width, { hard: true, trim: false }).split('\n');
  return [first, ...rest.map((part) => HANGING_INDENT + part.trimStart())].join('\n');
}
