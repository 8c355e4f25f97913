import type { Notice } from '@nudge/client';
import { SECOND } from '@nudge/protocol';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import {
  Icon,
  IconButton,
  Mascot,
  nativeDriver,
  radius,
  size,
  space,
  spring,
  Text,
  Touchable,
  useAnnouncement,
  useLargeText,
  useReducedMotion,
  useTheme,
} from '@/design';
import { PersonAvatar, useIsInFront } from '@/engine';
import { t } from '@/locale';
import type { NoticeText } from '@/platform/notice-text';

interface Props {
  notice: Notice;
  text: NoticeText;
  onGone: () => void;
}

const SHOWN_FOR_MS = 6 * SECOND;
/** These leave a dot, a badge or a bar behind. Any other stays until it is dismissed. */
const PASSING: readonly Notice['type'][] = [
  'nudge',
  'request.received',
  'request.accepted',
  'sos.resolved',
  'sos.ended',
  'sos.response',
];

export function isPassing({ type }: Notice): boolean {
  return PASSING.includes(type);
}

function Picture({ notice }: Pick<Props, 'notice'>): ReactElement {
  if (notice.type === 'nudge') return <Mascot kind={notice.from.mascot} size={64} pose="knock" />;
  if ('from' in notice) return <PersonAvatar person={notice.from} />;
  if ('sos' in notice) return <PersonAvatar person={notice.sos.from} />;
  return <Icon name={notice.type === 'nudge.failed' || notice.type === 'refused' ? 'failed' : 'warning'} />;
}

export function NoticeCard({ notice, text: { title, body, href }, onGone }: Props): ReactElement {
  const { colors, shadow } = useTheme();
  const large = useLargeText();
  const still = useReducedMotion();
  const [arrival] = useState(() => new Animated.Value(still ? 1 : 0));
  const [attended, setAttended] = useState(false);
  const passing = useIsInFront() && !attended && isPassing(notice);
  const leave = useEffectEvent(onGone);
  useAnnouncement(`${title}. ${body}`);

  useEffect(() => {
    Animated.spring(arrival, { ...spring, toValue: 1, useNativeDriver: nativeDriver }).start();
  }, [arrival]);
  useEffect(() => {
    if (!passing) return;
    const timer = setTimeout(() => leave(), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [passing]);

  function open(): void {
    onGone();
    if (href !== '/') router.navigate(href);
  }

  const translateY = arrival.interpolate({ inputRange: [0, 1], outputRange: [-space.xxl, 0] });
  return (
    <Animated.View
      testID="notice"
      style={[
        styles.card,
        {
          backgroundColor: colors.surface,
          borderColor: colors.outline,
          boxShadow: shadow,
          transform: [{ translateY }],
        },
      ]}
    >
      <Touchable
        label={`${title}. ${body}`}
        role="link"
        feedback="dim"
        onPress={open}
        onFocus={() => setAttended(true)}
        onBlur={() => setAttended(false)}
        style={styles.link}
      >
        {!large && <Picture notice={notice} />}
        <View style={styles.words}>
          <Text variant="action" numberOfLines={large ? 3 : 2}>
            {title}
          </Text>
          <Text
            variant="label"
            color="inkMuted"
            userText
            align="start"
            numberOfLines={notice.type === 'nudge' ? 2 : undefined}
          >
            {body}
          </Text>
        </View>
      </Touchable>
      <IconButton icon="close" label={t('Dismiss')} onPress={onGone} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: size.column,
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: space.xs,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radius.card,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
});
