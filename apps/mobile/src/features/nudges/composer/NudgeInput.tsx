import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, useWindowDimensions } from 'react-native';
import { fontStyle, size, space, useTheme } from '@/design';
import { direction } from '@/locale';

interface Props extends Pick<TextInputProps, 'value' | 'onChangeText' | 'onFocus' | 'onBlur' | 'placeholder'> {
  label: string;
  onSubmit: () => void;
  ref: Ref<TextInput>;
}

/** On a touch screen the return key makes a new line, and focus would raise the keyboard. */
export const isDesktop: boolean = Platform.OS === 'web' && window.matchMedia('(pointer: fine)').matches;

// It grows with its text, as a phone's does. The frame around it shows the focus.
const webStyle = Platform.OS === 'web' && ({ fieldSizing: 'content', outlineStyle: 'none' } as object);

// A browser takes an empty field for left-to-right.
const placeholderStyle = Platform.OS === 'web' && direction === 'rtl' && ({ textAlign: 'right' } as const);

export function NudgeInput({ label, onSubmit, ...input }: Props): ReactElement {
  const { colors, scheme } = useTheme();
  const { height } = useWindowDimensions();

  const onKeyPress: TextInputProps['onKeyPress'] = (event) => {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as KeyboardEvent;
    // Safari ends a composition before the Enter that confirms it, and marks that key 229.
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === 229) return;
    event.preventDefault();
    onSubmit();
  };

  return (
    <TextInput
      {...input}
      multiline
      aria-label={label}
      autoFocus={isDesktop}
      onKeyPress={isDesktop ? onKeyPress : undefined}
      placeholderTextColor={colors.inkMuted}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={2}
      style={[
        styles.input,
        fontStyle('body'),
        webStyle,
        !input.value && placeholderStyle,
        { color: colors.ink, maxHeight: height / 5 },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: size.touch, paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: space.md },
});
