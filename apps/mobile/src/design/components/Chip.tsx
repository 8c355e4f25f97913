import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../icons/Icon';
import type { IconName } from '../icons/paths';
import { useTheme } from '../ThemeProvider';
import type { ColorRole } from '../themes';
import { radius, space } from '../tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

const tones = {
  accent: { ground: 'accent', pen: 'onAccent' },
  neutral: { ground: 'accentSoft', pen: 'ink' },
  positive: { ground: 'positiveSoft', pen: 'positive' },
  urgent: { ground: 'urgent', pen: 'onUrgent' },
  sos: { ground: 'sos', pen: 'onSos' },
} as const satisfies Record<string, { ground: ColorRole; pen: ColorRole }>;

interface TagProps {
  label: string;
  icon?: IconName;
  tone?: keyof typeof tones;
}

/** A small status that cannot be pressed. */
export function Tag({ label, icon, tone = 'neutral' }: TagProps): ReactElement {
  const { ground, pen } = tones[tone];
  return (
    <View style={[styles.pill, styles.tag, { backgroundColor: useTheme().colors[ground] }]}>
      {icon && <Icon name={icon} size={14} color={pen} />}
      <Text variant="caption" strong color={pen} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

interface ChipProps extends TagProps {
  onPress: () => void;
  /** When given, the chip is a switch and takes its tone while on. */
  selected?: boolean;
  /** Fills its row, together with its neighbours. */
  fill?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function Chip({ label, icon, tone = 'accent', selected, fill, ...rest }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { ground, pen } = selected ? tones[tone] : ({ ground: 'surface', pen: 'ink' } as const);
  return (
    <Touchable
      {...rest}
      label={label}
      {...(selected !== undefined && { role: 'switch', 'aria-checked': selected })}
      style={[
        styles.pill,
        styles.chip,
        fill && styles.fill,
        { backgroundColor: colors[ground], borderColor: colors[selected ? ground : 'outline'] },
      ]}
    >
      {icon && <Icon name={icon} size={20} color={pen} />}
      <Text variant="label" strong color={pen} style={styles.label}>
        {label}
      </Text>
      {selected && <Icon name="check" size={16} color={pen} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    borderRadius: radius.pill,
  },
  tag: {
    alignSelf: 'flex-start',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.field,
  },
  chip: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs, borderWidth: 1 },
  fill: { flexGrow: 1, gap: space.xs, paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
});
