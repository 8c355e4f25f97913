import { type ReactElement, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { direction } from '@/locale';
import { useLargeText } from '../environment/useLargeText';
import { Icon } from '../icons/Icon';
import { useTheme } from '../ThemeProvider';
import { radius, space } from '../tokens';
import { Section } from './Card';
import { ListRow, type RowContent } from './ListRow';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface Choice<Value> extends Pick<RowContent, 'label' | 'description' | 'icon' | 'leading'> {
  value: Value;
}

interface Props<Value> {
  label: string;
  hideLabel?: boolean;
  options: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** `tiles` shows each option's `leading` picture above its label, two across. */
  layout?: 'rows' | 'tiles';
}

const ONWARD = direction === 'rtl' ? -1 : 1;
const arrowSteps: Record<string, number> = { ArrowDown: 1, ArrowUp: -1, ArrowRight: ONWARD, ArrowLeft: -ONWARD };

export function ChoiceGroup<Value extends string | number>({
  label,
  hideLabel,
  options,
  value,
  onChange,
  layout = 'rows',
}: Props<Value>): ReactElement {
  const { colors } = useTheme();
  const large = useLargeText();
  const radios = useRef<(View | null)[]>([]);
  const chosen = options.findIndex((option) => option.value === value);

  function onKeyDown(event: KeyboardEvent): void {
    const step = arrowSteps[event.key];
    if (!step) return;
    event.preventDefault();
    const next = (Math.max(chosen, 0) + step + options.length) % options.length;
    const option = options[next];
    if (option) onChange(option.value);
    radios.current[next]?.focus();
  }

  function radio(index: number): Partial<TouchableProps> {
    return {
      role: 'radio',
      'aria-checked': index === chosen,
      ref: (view) => {
        radios.current[index] = view;
      },
      ...(Platform.OS === 'web' && { tabIndex: index === Math.max(chosen, 0) ? 0 : -1 }),
    };
  }

  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="label" strong aria-hidden>
          {label}
        </Text>
      )}
      <View
        role="radiogroup"
        aria-label={label}
        {...(Platform.OS === 'web' && { onKeyDownCapture: onKeyDown })}
        style={layout === 'tiles' && styles.tiles}
      >
        {layout === 'rows' ? (
          <Section>
            {options.map(({ value: option, ...row }, index) => (
              <ListRow
                key={option}
                {...row}
                control={radio(index)}
                onPress={() => onChange(option)}
                trailing={<Mark chosen={index === chosen} />}
              />
            ))}
          </Section>
        ) : (
          options.map((option, index) => (
            <Touchable
              key={option.value}
              label={[option.label, option.description].filter(Boolean).join(', ')}
              {...radio(index)}
              onPress={() => onChange(option.value)}
              style={[
                styles.tile,
                large && styles.wholeRow,
                { backgroundColor: colors.surface, borderColor: index === chosen ? colors.accent : colors.divider },
              ]}
            >
              {option.leading}
              <Text variant="action" align="center">
                {option.label}
              </Text>
              {option.description !== undefined && (
                <Text variant="caption" color="inkMuted" align="center">
                  {option.description}
                </Text>
              )}
              <View style={styles.corner}>{index === chosen && <Mark chosen />}</View>
            </Touchable>
          ))
        )}
      </View>
    </View>
  );
}

function Mark({ chosen }: { chosen: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.mark,
        chosen ? { backgroundColor: colors.accent, borderColor: colors.accent } : { borderColor: colors.outline },
      ]}
    >
      {chosen && <Icon name="check" size={16} color="onAccent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: space.xs,
    padding: space.md,
    borderWidth: 2,
    borderRadius: radius.card,
  },
  wholeRow: { flexBasis: '100%' },
  corner: { position: 'absolute', top: space.sm, end: space.sm },
  mark: {
    width: 26,
    height: 26,
    borderWidth: 2,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
