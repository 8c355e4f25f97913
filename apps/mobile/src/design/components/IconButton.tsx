import type { ReactElement, Ref } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '../icons/Icon';
import type { IconName } from '../icons/paths';
import { useTheme } from '../ThemeProvider';
import { radius, size as sizes } from '../tokens';
import { Badge } from './Badge';
import { type ButtonVariant, buttonLooks } from './buttonLooks';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: number;
  filled?: boolean;
  /** Shown on the button and added to its label. */
  badge?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  ref?: Ref<View>;
}

export function IconButton({
  icon,
  label,
  variant = 'quiet',
  size = sizes.touch,
  filled,
  badge = 0,
  style,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  const { ground, pen } = buttonLooks[variant];
  return (
    <Touchable
      {...rest}
      label={badge > 0 ? `${label}, ${badge}` : label}
      feedback={ground ? 'shrink' : 'tint'}
      style={[styles.button, { width: size, height: size }, ground && { backgroundColor: colors[ground] }, style]}
    >
      <Icon name={icon} size={size / 2} color={ground ? pen : 'ink'} filled={filled} />
      <View style={[styles.badge, !ground && styles.onIcon]}>
        <Badge count={badge} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  badge: { position: 'absolute', top: -2, end: -2 },
  onIcon: { top: 1, end: 0 },
});
