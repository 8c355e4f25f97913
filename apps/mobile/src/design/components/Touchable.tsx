import type { ReactElement, ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from '../environment/motion';
import { useTheme } from '../ThemeProvider';
import { size } from '../tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  label: string;
  onPress?: () => void;
  /** `tint` suits rows that touch their neighbours. */
  feedback?: 'shrink' | 'tint' | 'dim';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  ref?: Ref<View>;
}

interface KeyPress {
  key: string;
  repeat: boolean;
  preventDefault: () => void;
}

/** The base of everything that can be pressed. */
export function Touchable({
  label,
  role = 'button',
  feedback = 'shrink',
  onPress,
  disabled,
  style,
  ...rest
}: TouchableProps): ReactElement {
  const { colors } = useTheme();
  const still = useReducedMotion();
  const pressedStyles = {
    tint: { backgroundColor: colors.accentSoft },
    dim: styles.dim,
    shrink: still ? styles.dim : styles.shrink,
  };

  // react-native-web takes the space bar only on buttons, and leaves Enter on a link to a real anchor.
  function onKeyDown(event: KeyPress): void {
    const isUnhandled = event.key === ' ' ? role !== 'button' : event.key === 'Enter' && role === 'link';
    if (!isUnhandled) return;
    event.preventDefault();
    if (!event.repeat && !disabled) onPress?.();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress && ((): void => onPress())}
      {...(Platform.OS === 'web' && { onKeyDown, dataSet: { focusRing: feedback === 'tint' ? 'inset' : 'outset' } })}
      {...rest}
      style={({ pressed }) => [styles.target, style, pressed && pressedStyles[feedback], disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  shrink: { opacity: 0.85, transform: [{ scale: 0.97 }] },
  dim: { opacity: 0.75 },
  disabled: { opacity: 0.45 },
});
