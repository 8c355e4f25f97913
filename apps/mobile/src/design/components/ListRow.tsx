import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../environment/useLargeText';
import { Icon } from '../icons/Icon';
import type { IconName } from '../icons/paths';
import { useTheme } from '../ThemeProvider';
import { radius, size, space } from '../tokens';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowContent {
  label: string;
  description?: string;
  icon?: IconName;
  /** In place of an icon: an avatar or a mascot. */
  leading?: ReactNode;
  /** The label is someone's name or words. */
  userText?: boolean;
  disabled?: boolean;
  testID?: string;
}

interface Props extends RowContent {
  /** The current setting, at the row's end. */
  value?: string;
  /** A tag on the label's line, which leaves the description its whole width. */
  status?: ReactNode;
  /** Put buttons here only when the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  chevron?: boolean;
  /** Role and state, for a row that is a switch or a choice. */
  control?: Partial<TouchableProps>;
}

export function ListRow({
  label,
  description,
  icon,
  leading,
  userText,
  value,
  status,
  trailing,
  onPress,
  chevron = !trailing,
  control,
  disabled,
  testID,
}: Props): ReactElement {
  const { colors } = useTheme();
  const large = useLargeText();
  const name = (
    <Text userText={userText} align="start" strong={userText} numberOfLines={userText && !large ? 1 : undefined}>
      {label}
    </Text>
  );
  const content = (
    <>
      {!large && leading}
      {icon && !large && (
        <View style={[styles.icon, { backgroundColor: colors.accentSoft }]}>
          <Icon name={icon} size={22} color="accent" />
        </View>
      )}
      <View style={styles.body}>
        <View style={[styles.words, value !== undefined && styles.besideValue, large && styles.ownLine]}>
          {status ? (
            <View style={styles.labelLine}>
              {name}
              {status}
            </View>
          ) : (
            name
          )}
          {description !== undefined && (
            <Text variant="label" color="inkMuted">
              {description}
            </Text>
          )}
        </View>
        {value !== undefined && <Text color="inkMuted">{value}</Text>}
        {!onPress && trailing}
      </View>
      {onPress && trailing}
      {onPress && chevron && <Icon name="forward" size={18} color="inkMuted" />}
    </>
  );
  if (!onPress) {
    return (
      <View testID={testID} style={styles.row}>
        {content}
      </View>
    );
  }
  const spoken = [label, description, value].filter(Boolean).join(', ');
  return (
    <Touchable
      label={spoken}
      {...control}
      onPress={onPress}
      disabled={disabled}
      testID={testID}
      feedback="tint"
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  icon: { width: 38, height: 38, borderRadius: radius.field, alignItems: 'center', justifyContent: 'center' },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120, gap: 2 },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  besideValue: { flexBasis: 88 },
  ownLine: { flexBasis: '100%' },
});
