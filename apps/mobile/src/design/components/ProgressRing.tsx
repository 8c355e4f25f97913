import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { useTheme } from '../ThemeProvider';
import type { ColorRole } from '../themes';

interface Props {
  /** From 0 to 1. */
  progress: number;
  size: number;
  thickness?: number;
  color?: ColorRole;
  track?: ColorRole;
  /** Makes it a progress bar for screen readers. Leave it out when the ring surrounds a button. */
  label?: string;
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  size,
  thickness = 6,
  color = 'accent',
  track = 'divider',
  label,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const done = Math.min(1, Math.max(0, progress));
  const middle = size / 2;
  const circle = { cx: middle, cy: middle, r: middle - thickness / 2, fill: 'none', strokeWidth: thickness };
  const length = 2 * Math.PI * circle.r;
  return (
    <View
      {...(label && {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(done * 100),
      })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[track]} />
          <G transform={`rotate(-90 ${middle} ${middle})`}>
            {done > 0 && (
              <Circle
                {...circle}
                stroke={colors[color]}
                strokeLinecap="round"
                strokeDasharray={[length * done, length]}
              />
            )}
          </G>
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
