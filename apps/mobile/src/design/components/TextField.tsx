import { type ReactElement, type Ref, useId, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { t } from '@/locale';
import { useAnnouncement } from '../environment/announce';
import { fontStyle } from '../environment/typography';
import { Icon } from '../icons/Icon';
import { useTheme } from '../ThemeProvider';
import { largestScale, radius, size, space } from '../tokens';
import { Text } from './Text';

interface Props extends Omit<TextInputProps, 'value' | 'maxLength'> {
  label: string;
  value: string;
  /** Keeps the label for screen readers only, as a composer does. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Shows a counter near this many characters. Typing past it is allowed, so that a paste loses nothing. */
  limit?: number;
  /** Large, centred and spaced out, for a sign-in code or a pager ID. */
  code?: boolean;
  ref?: Ref<TextInput>;
}

const COUNTER_FROM = 0.8;

/** A browser keeps the focused field in view, but not the error below it. */
function reveal(notes: View | null): void {
  if (Platform.OS === 'web') (notes as unknown as HTMLElement | null)?.scrollIntoView({ block: 'nearest' });
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  limit,
  code,
  style,
  onFocus,
  onBlur,
  ...input
}: Props): ReactElement {
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  useAnnouncement(error);
  const used = limit === undefined ? 0 : countGraphemes(input.value);
  const counting = limit !== undefined && used >= limit * COUNTER_FROM;
  const restingBorder = focused ? colors.accent : colors.outline;
  const variant = code ? 'title' : 'body';
  const note = error || hint;
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="label" strong aria-hidden>
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        accessibilityHint={note}
        {...{ 'aria-invalid': Boolean(error), 'aria-describedby': note ? noteId : undefined }}
        placeholderTextColor={colors.inkMuted}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={largestScale(variant)}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          fontStyle(variant),
          code && styles.code,
          input.multiline && styles.multiline,
          { color: colors.ink, backgroundColor: colors.surface, borderColor: error ? colors.ink : restingBorder },
          style,
        ]}
      />
      {(Boolean(note) || counting) && (
        <View ref={error ? reveal : undefined} style={styles.notes}>
          {Boolean(error) && <Icon name="warning" size={20} />}
          <Text
            key={error}
            id={noteId}
            role={error ? 'alert' : undefined}
            aria-live={error ? 'assertive' : undefined}
            variant="label"
            strong={Boolean(error)}
            color={error ? 'ink' : 'inkMuted'}
            style={styles.note}
          >
            {note}
          </Text>
          {counting && (
            <Text variant="label" tabular strong={used > limit} color={used > limit ? 'ink' : 'inkMuted'}>
              {t('{{used}} of {{limit}}', { used, limit })}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  input: {
    minHeight: size.button,
    width: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1.5,
    borderRadius: radius.field,
  },
  code: { textAlign: 'center', letterSpacing: 3, writingDirection: 'ltr' },
  multiline: { minHeight: 2 * size.button, textAlignVertical: 'top' },
  notes: { flexDirection: 'row', gap: space.sm },
  note: { flex: 1 },
});
