import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../environment/useLargeText';
import { Icon } from '../icons/Icon';
import type { IconName } from '../icons/paths';
import { useTheme } from '../ThemeProvider';
import { radius, space } from '../tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

const grounds = { info: 'accentSoft', warning: 'urgentSoft' } as const;

interface Props {
  title: string;
  message?: string;
  tone?: keyof typeof grounds;
  icon?: IconName;
  /** In place of an icon. */
  leading?: ReactNode;
  onPress: () => void;
  testID?: string;
}

/** A banner that is its own button, and so only one row high. */
export function BannerLink({ title, message, tone = 'info', icon, leading, ...rest }: Props): ReactElement {
  const backgroundColor = useTheme().colors[grounds[tone]];
  const picture = icon ? <Icon name={icon} /> : leading;
  const large = useLargeText();
  return (
    <Touchable {...rest} label={[title, message].filter(Boolean).join(', ')} style={[styles.row, { backgroundColor }]}>
      {!large && picture}
      <View style={styles.words}>
        <Text variant="label" strong>
          {title}
        </Text>
        {message !== undefined && <Text variant="caption">{message}</Text>}
      </View>
      <Icon name="forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
});
