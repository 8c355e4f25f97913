import { type TextStyle, useWindowDimensions } from 'react-native';
import { type TextVariant, typeScale } from '../tokens';
import { ROUNDED_FACE } from './font';

export function fontStyle(variant: TextVariant): TextStyle {
  const { size, line, face } = typeScale[variant];
  return { fontSize: size, lineHeight: line, fontFamily: face === 'rounded' ? ROUNDED_FACE : undefined };
}

export const roundedFamily: string = ROUNDED_FACE;

/** How much the person has enlarged text: 2 at 200%. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}
