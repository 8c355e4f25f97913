import { utf8 } from '@scure/base';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod';
import { limits } from './limits.ts';

/** Characters as people see them: a family emoji is one. */
export const countCharacters = (text: string): number => countGraphemes(text);

const CONTROLS_AND_BROKEN_HALVES = /(?![\n\t])[\p{Cc}\p{Cs}]/gu;
const DIRECTION_OVERRIDES = /[\u202a-\u202e\u2066-\u2069]/g;
const VISIBLE = /[^\s\p{Cf}]/u;

const tidyText = (text: string): string => text.replace(/\r\n?/g, '\n').replace(CONTROLS_AND_BROKEN_HALVES, '').trim();

/** A name stands inside other people's sentences, so it is one line and cannot turn them around. */
const tidyName = (text: string): string =>
  tidyText(text.replace(DIRECTION_OVERRIDES, '')).replace(/\s+/g, ' ').normalize('NFC');

function fits(text: string, most: number): boolean {
  if (text.length <= most) return true;
  const mostBytes = most * limits.bytesPerCharacter;
  return text.length <= mostBytes && utf8.decode(text).length <= mostBytes && countCharacters(text) <= most;
}

export function typedText(most: number, tooLong: string): z.ZodString {
  return z
    .string()
    .overwrite(tidyText)
    .refine((text) => fits(text, most), tooLong);
}

export function typedName(most: number, sentences: { empty: string; tooLong: string }): z.ZodString {
  return z
    .string()
    .overwrite(tidyName)
    .refine((name) => VISIBLE.test(name), sentences.empty)
    .refine((name) => fits(name, most), sentences.tooLong);
}

/** The zeros of the digit rows that phone keypads type: Arabic, Persian, Indic scripts, Thai, Lao, Myanmar, Khmer. */
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0x1040, 0x17e0,
];

function toAsciiDigit(digit: string): string {
  const point = digit.charCodeAt(0);
  const zero = ZEROS.find((start) => point >= start && point < start + 10);
  return zero === undefined ? digit : String(point - zero);
}

/** A code as it was typed or pasted, without spaces, dashes and invisible marks, and with any keypad's digits. */
export function compactCode(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .replace(/\p{Nd}/gu, toAsciiDigit);
}
