import { useState } from 'react';
import type { TextStyle } from 'react-native';
import { type TextVariant, typeScale } from '../tokens';
import { ROUNDED_FACE } from './font';

const ROOT_FONT_SIZE = 16;
const SYSTEM_FAMILY = 'system-ui, -apple-system, "Segoe UI", Roboto, sans-serif';

export const roundedFamily: string = `${ROUNDED_FACE}, ui-rounded, ${SYSTEM_FAMILY}`;

/** Pixels would ignore the browser's text size. React Native's types know only numbers. */
function rem(pixels: number): number {
  return `${pixels / ROOT_FONT_SIZE}rem` as unknown as number;
}

export function fontStyle(variant: TextVariant): TextStyle {
  const { size, line, face } = typeScale[variant];
  return { fontSize: rem(size), lineHeight: rem(line), fontFamily: face === 'rounded' ? roundedFamily : SYSTEM_FAMILY };
}

export function useFontScale(): number {
  const [scale] = useState(
    () => Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / ROOT_FONT_SIZE,
  );
  return scale;
}
