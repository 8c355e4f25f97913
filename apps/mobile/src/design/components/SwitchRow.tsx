import { type ReactElement, useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { direction } from '@/locale';
import { nativeDriver, useReducedMotion } from '../environment/motion';
import { Icon } from '../icons/Icon';
import { useTheme } from '../ThemeProvider';
import { radius, spring } from '../tokens';
import { ListRow, type RowContent } from './ListRow';

interface Props extends RowContent {
  value: boolean;
  onChange: (value: boolean) => void;
}

const TRAVEL = direction === 'rtl' ? -20 : 20;

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactElement {
  const { colors } = useTheme();
  const still = useReducedMotion();
  const toValue = value ? TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(toValue));
  useEffect(() => {
    if (still) translateX.setValue(toValue);
    else Animated.spring(translateX, { ...spring, toValue, useNativeDriver: nativeDriver }).start();
  }, [translateX, toValue, still]);
  return (
    <ListRow
      {...row}
      onPress={() => onChange(!value)}
      control={{ role: 'switch', 'aria-checked': value }}
      trailing={
        <View
          style={[
            styles.track,
            {
              backgroundColor: value ? colors.accent : colors.canvas,
              borderColor: value ? colors.accent : colors.outline,
            },
          ]}
        >
          <Animated.View
            style={[
              styles.thumb,
              {
                backgroundColor: value ? colors.surface : colors.outline,
                transform: [{ translateX }, { scale: value ? 1 : 0.7 }],
              },
            ]}
          >
            {value && <Icon name="check" size={16} color="accent" />}
          </Animated.View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 1, borderWidth: 2, borderRadius: radius.pill },
  thumb: { width: 26, height: 26, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
