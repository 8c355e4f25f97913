import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  Platform,
  StyleSheet,
  type TextStyle,
} from 'react-native';
import { direction } from '@/locale';
import { fontStyle } from '../environment/typography';
import { useTheme } from '../ThemeProvider';
import type { ColorRole } from '../themes';
import { largestScale, type TextVariant, typeScale } from '../tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'start' | 'center' | 'end';
  strong?: boolean;
  /** Figures of equal width, for timers. */
  tabular?: boolean;
  /** Makes it a heading of this level. */
  heading?: 1 | 2 | 3;
  /** Written by a user, so it takes its direction from its own letters. */
  userText?: boolean;
  /** With `numberOfLines`, for a name: in a browser, a word wider than its line ends in an ellipsis and is not split. */
  wholeWords?: boolean;
}

// A phone swaps left and right by itself in a right-to-left layout; a browser does not.
const swapped = Platform.OS === 'web' && direction === 'rtl';
const alignments = { start: swapped ? 'right' : 'left', center: 'center', end: swapped ? 'left' : 'right' } as const;

export function Text({
  variant = 'body',
  color = 'ink',
  align,
  strong,
  tabular,
  heading,
  userText,
  wholeWords,
  style,
  ...rest
}: TextProps): ReactElement {
  const look: TextStyle = { ...fontStyle(variant), color: useTheme().colors[color] };
  if (align || !userText) look.textAlign = alignments[align ?? 'start'];
  if (strong && typeScale[variant].face === 'system') look.fontWeight = '600';
  // On the web only pixels stay as they are.
  if (rest.allowFontScaling === false) {
    look.fontSize = typeScale[variant].size;
    look.lineHeight = typeScale[variant].line;
  }
  if (tabular) look.fontVariant = ['tabular-nums'];
  return (
    <NativeText
      maxFontSizeMultiplier={largestScale(variant)}
      lineBreakStrategyIOS="push-out"
      textBreakStrategy={align === 'center' ? 'balanced' : undefined}
      {...(Platform.OS === 'web' && !userText && { dir: direction })}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        styles.text,
        align === 'center' ? styles.balanced : !userText && styles.prose,
        wholeWords && styles.wholeWords,
        look,
        style,
      ]}
    />
  );
}

/** Keeps a browser from leaving one word alone on the last line. React Native's types do not know it. */
const wrapping = (textWrapStyle: string): TextStyle => (Platform.OS === 'web' ? ({ textWrapStyle } as TextStyle) : {});

const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
  balanced: wrapping('balance'),
  prose: wrapping('pretty'),
  wholeWords: Platform.OS === 'web' ? ({ wordWrap: 'normal' } as TextStyle) : {},
});
