import { emergencyRingProblem, formatPagerId, SECOND, timings } from '@nudge/protocol';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, type ColorRole, Icon, radius, space, Text, Touchable, useTheme } from '@/design';
import { OfflineBanner, PersonAvatar, useAction, useEngine, useEngineState, useNow } from '@/engine';
import { PagerCheckBanner } from '@/features/pager-check';
import { formatSpan, t } from '@/locale';

interface Props {
  open: (href: string) => void;
}

/** Being offline outranks every other warning: nothing rings then, and what is known of others is stale. */
export function HomeBanners({ open }: Props): ReactElement {
  const offlineSince = useEngineState((state) => state.offlineSince);
  return (
    <>
      {offlineSince === null ? (
        <>
          <PagerCheckBanner />
          <EmergencyWarning open={open} />
        </>
      ) : (
        <Unreachable since={offlineSince} />
      )}
      <RequestsLine open={open} />
    </>
  );
}

function Unreachable({ since }: { since: number }): ReactElement {
  const engine = useEngine();
  const retry = useAction(() => engine.sync());
  const away = useNow(15 * SECOND) - since;
  if (away < timings.outOfReachAfter) return <OfflineBanner />;
  return (
    <Banner
      testID="out-of-reach-banner"
      tone="warning"
      icon="offline"
      title={t('Server out of reach for {{time}}', { time: formatSpan(away) })}
      message={t('Nobody can page you, and an SOS would not go out. If your connection works, tell the server’s host.')}
      action={{ label: t('Try again'), onPress: retry.run }}
    />
  );
}

function EmergencyWarning({ open }: Props): ReactElement | null {
  const problem = useEngineState((state) => emergencyRingProblem(state.contacts));
  if (!problem) return null;
  return (
    <Line
      label={
        problem === 'signed_out'
          ? t('None of your emergency contacts can be rung')
          : t('None of your emergency contacts is sure to ring')
      }
      ground="urgentSoft"
      onPress={() => open('/settings/emergency')}
    >
      <Icon name="shield" />
    </Line>
  );
}

function RequestsLine({ open }: Props): ReactElement | null {
  const incoming = useEngineState((state) => state.incomingRequests);
  // Only an empty circle has room to spare for a request that needs nothing of you.
  const sent = useEngineState((state) =>
    state.contacts.length === 0 ? state.outgoingRequests.find(({ retryAt }) => retryAt === null) : undefined,
  );
  const [first] = incoming;
  const onPress = (): void => open('/requests');
  if (first) {
    const label = t('{{count}} people want to join your circle', {
      count: incoming.length,
      name: first.displayName,
      one: '{{name}} wants to join your circle',
    });
    return (
      <Line label={label} ground="accentSoft" onPress={onPress}>
        <PersonAvatar person={first} size={32} />
      </Line>
    );
  }
  if (!sent) return null;
  return (
    <Line
      label={t('Waiting for {{id}} to accept', { id: formatPagerId(sent.pagerId) })}
      ground="accentSoft"
      onPress={onPress}
    >
      <Icon name="clock" />
    </Line>
  );
}

interface LineProps {
  label: string;
  ground: ColorRole;
  onPress: () => void;
  children: ReactNode;
}

/** A banner that is its own button, and so only one row high. */
function Line({ label, ground, onPress, children }: LineProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={[styles.line, { backgroundColor: useTheme().colors[ground] }]}>
      {children}
      <Text variant="label" strong style={styles.words}>
        {label}
      </Text>
      <Icon name="forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
});
