import type { ReactElement } from 'react';
import { View } from 'react-native';
import { direction } from '@/locale';
import { Path, Svg } from '../art/vector';
import { useTheme } from '../ThemeProvider';
import type { ColorRole } from '../themes';
import { directionalIcons, type IconName, iconPaths } from './paths';

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
  /** Suits star, heart, shield, bell, call, play, pause and stop. */
  filled?: boolean;
  /** Only for an icon that stands without words. */
  label?: string;
}

export function Icon({ name, size = 24, color = 'ink', filled = false, label }: Props): ReactElement {
  const pen = useTheme().colors[color];
  const mirrored = direction === 'rtl' && directionalIcons.has(name);
  return (
    <View
      {...(label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
      style={mirrored && { transform: [{ scaleX: -1 }] }}
    >
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={iconPaths[name]}
          fill={filled ? pen : 'none'}
          stroke={pen}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
