import type { TextStyle } from 'react-native';
import { largestScale, type TextVariant, typeScale } from '../tokens';
import { ROUNDED_FACE } from './font';

const ROOT_FONT_SIZE = 16;
const SYSTEM_FAMILY = 'system-ui, -apple-system, "Segoe UI", Roboto, sans-serif';

export const roundedFamily: string = `${ROUNDED_FACE}, ui-rounded, ${SYSTEM_FAMILY}`;

/** Pixels would ignore the browser's text size. React Native's types know only numbers. */
function rem(pixels: number, variant: TextVariant): number {
  return `min(${pixels / ROOT_FONT_SIZE}rem, ${pixels * largestScale(variant)}px)` as unknown as number;
}

export function fontStyle(variant: TextVariant): TextStyle {
  const { size, line, face } = typeScale[variant];
  return {
    fontSize: rem(size, variant),
    lineHeight: rem(line, variant),
    fontFamily: face === 'rounded' ? roundedFamily : SYSTEM_FAMILY,
  };
}

let fontScale: number | undefined;

/** Read once, since every row and button asks, and each reading makes the browser work out its styles. */
export function useFontScale(): number {
  fontScale ??= Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / ROOT_FONT_SIZE;
  return fontScale;
}
