import type { IncomingSos, OwnSos } from '@nudge/client';
import { HOUR, SECOND } from '@nudge/protocol';
import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, type IconName, keepToasts, size, space, Text, Touchable, useLargeText, useTheme } from '@/design';
import { useEngine, useEngineState, useNow } from '@/engine';
import { formatClock, formatTimer, t } from '@/locale';
import { incomingHeadline, incomingTone } from './incoming/status';
import { useOwnStatus } from './own/useOwnStatus';
import { useShareLocationWhenPresent } from './own/useShareLocationWhenPresent';
import { type StatusTone, statusLooks } from './StatusCard';
import { useLasting } from './useLasting';

interface RowProps {
  tone: StatusTone;
  icon: IconName;
  title: string;
  detail: string;
  href: string;
  since?: number;
}

function Elapsed({ since }: { since: number }): ReactElement {
  return (
    <Text aria-hidden variant="label" color="onSos" strong tabular>
      {formatTimer(useNow(SECOND / 2) - since)}
    </Text>
  );
}

function Row({ tone, icon, title, detail, href, since }: RowProps): ReactElement {
  const large = useLargeText();
  const { ground, pen } = statusLooks[tone];
  return (
    <Touchable
      label={title}
      // Its own words name it, and a label would have to repeat the running time.
      aria-label={undefined}
      role="link"
      feedback="dim"
      onPress={() => router.navigate(href)}
      style={{ backgroundColor: useTheme().colors[ground] }}
    >
      <View {...keepToasts('below')} style={styles.row}>
        {!large && <Icon name={icon} color={pen} />}
        <View style={styles.words}>
          <Text variant="action" color={pen} numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color={pen} numberOfLines={2}>
            {detail}
          </Text>
        </View>
        {since !== undefined && !large && <Elapsed since={since} />}
        <Icon name="forward" size={18} color={pen} />
      </View>
    </Touchable>
  );
}

function OwnRow({ sos }: { sos: OwnSos }): ReactElement {
  const { title, headline, tone } = useOwnStatus(sos);
  const since = tone === 'sos' ? sos.startedAt : undefined;
  return <Row tone={tone} icon="warning" title={title} detail={headline} href="/sos" since={since} />;
}

function IncomingRow({ sos }: { sos: IncomingSos }): ReactElement {
  const { phase } = sos;
  const details = {
    active: sos.responding && !sos.responsePending ? t('You are responding') : t('Open to respond'),
    safe: t('The SOS is over'),
    ended: t('That does not mean that they are safe'),
  };
  return (
    <Row
      tone={incomingTone[phase]}
      icon={phase === 'safe' ? 'shield-check' : 'warning'}
      title={incomingHeadline(sos)}
      detail={details[phase]}
      href={`/sos/${sos.id}`}
      since={phase === 'active' ? sos.startedAt : undefined}
    />
  );
}

/** An SOS that is over shows only on Home: good news for an hour, and an unexplained end until it is dismissed. */
function isPinned({ id, phase, endedAt }: IncomingSos, pathname: string, now: number): boolean {
  if (phase === 'active') return pathname !== `/sos/${id}`;
  return pathname === '/' && (phase === 'ended' || now - (endedAt ?? now) < HOUR);
}

/** Pinned above every screen. A row leaves while its own screen is open. */
export function SosBar(): ReactElement | null {
  const engine = useEngine();
  const pathname = usePathname();
  const { height } = useWindowDimensions();
  const own = useEngineState((state) => state.ownSos);
  const incoming = useEngineState((state) => state.incomingSos);
  const checkIn = useEngineState((state) => state.checkIn);
  const checkInStuck = useLasting(Boolean(checkIn?.pending), SECOND);
  useShareLocationWhenPresent();

  const rows = [
    own && pathname !== '/sos' && <OwnRow key="own" sos={own} />,
    ...incoming
      .filter((sos) => isPinned(sos, pathname, engine.now()))
      .map((sos) => <IncomingRow key={sos.id} sos={sos} />),
    checkIn && checkInStuck && pathname !== '/check-in' && (
      <Row
        key="check-in"
        tone="unknown"
        icon="timer"
        title={t('Your check-in has not gone through yet')}
        detail={t('Your people are alerted at {{time}} unless it does.', { time: formatClock(checkIn.dueAt) })}
        href="/check-in"
      />
    ),
  ].filter(Boolean);
  if (rows.length === 0) return null;
  return (
    <View role="region" aria-label={t('SOS')} testID="sos-bar">
      <ScrollView style={{ maxHeight: height / 3 }} contentContainerStyle={styles.bar} alwaysBounceVertical={false}>
        {rows}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 1 },
  row: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
