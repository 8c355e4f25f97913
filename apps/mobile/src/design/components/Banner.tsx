import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/locale';
import { useAnnouncement } from '../environment/announce';
import { useLargeText } from '../environment/useLargeText';
import { Icon } from '../icons/Icon';
import type { IconName } from '../icons/paths';
import { useTheme } from '../ThemeProvider';
import type { ColorRole } from '../themes';
import { radius, space } from '../tokens';
import { type Action, Button } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';

const tones = {
  info: { ground: 'accentSoft', icon: 'info' },
  warning: { ground: 'urgentSoft', icon: 'warning' },
  error: { ground: 'surface', icon: 'failed' },
  positive: { ground: 'positiveSoft', icon: 'acknowledged' },
  sos: { ground: 'sosSoft', icon: 'warning' },
} as const satisfies Record<string, { ground: ColorRole; icon: IconName }>;

interface Props {
  message: string;
  title?: string;
  tone?: keyof typeof tones;
  icon?: IconName;
  action?: Action;
  onDismiss?: () => void;
  testID?: string;
}

export function Banner({ message, title, tone = 'info', icon, action, onDismiss, testID }: Props): ReactElement {
  const { colors } = useTheme();
  const large = useLargeText();
  const pressing = tone === 'error' || tone === 'sos';
  useAnnouncement(pressing ? message : undefined);
  return (
    <View
      testID={testID}
      style={[
        styles.banner,
        { backgroundColor: colors[tones[tone].ground] },
        tone === 'error' && { borderWidth: 1.5, borderColor: colors.ink },
      ]}
    >
      {!large && (
        <View style={title !== undefined && styles.atTop}>
          <Icon name={icon ?? tones[tone].icon} />
        </View>
      )}
      <View style={styles.body}>
        <View role={pressing ? 'alert' : 'status'} aria-live={pressing ? 'assertive' : 'polite'} style={styles.words}>
          {title !== undefined && <Text variant="action">{title}</Text>}
          <Text variant="label">{message}</Text>
        </View>
        {action && <Button {...action} size="small" variant={tone === 'error' ? 'secondary' : 'surface'} />}
      </View>
      {onDismiss && <IconButton icon="close" label={t('Dismiss')} onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
  },
  atTop: { alignSelf: 'flex-start' },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 240, gap: 2 },
});
