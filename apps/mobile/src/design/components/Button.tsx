import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useLargeText } from '../environment/useLargeText';
import { Icon } from '../icons/Icon';
import type { IconName } from '../icons/paths';
import { useTheme } from '../ThemeProvider';
import { radius, size as sizes, space } from '../tokens';
import { type ButtonVariant, buttonLooks } from './buttonLooks';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface Props extends Action {
  variant?: ButtonVariant;
  size?: 'small' | 'regular' | 'hero';
  /** Shows a spinner and ignores presses, but keeps the focus. */
  busy?: boolean;
  disabled?: boolean;
  /** When the label alone is ambiguous: "Accept Maya" for "Accept". */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const metrics = {
  small: { minHeight: sizes.touch, paddingHorizontal: space.lg, icon: 20 },
  regular: { minHeight: sizes.button, paddingHorizontal: space.xl, icon: 22 },
  hero: { minHeight: sizes.hero, paddingHorizontal: space.xl, icon: 28 },
};

export function Button({
  label,
  spokenLabel,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  busy = false,
  style,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  const large = useLargeText();
  const { ground, pen } = buttonLooks[variant];
  const { icon: iconSize, ...box } = metrics[size];
  return (
    <Touchable
      {...rest}
      label={spokenLabel ?? label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      feedback={variant === 'sos' ? 'dim' : 'shrink'}
      style={[styles.button, box, large && styles.tight, ground && { backgroundColor: colors[ground] }, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[pen]} />}
      {icon && !busy && !large && <Icon name={icon} size={iconSize} color={pen} />}
      <Text variant={size === 'hero' ? 'heading' : 'action'} color={pen} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    minWidth: 64,
    maxWidth: '100%',
  },
  tight: { paddingHorizontal: space.md },
  label: { flexShrink: 1 },
});
