import { emergencyRingProblem, formatPagerId, SECOND, timings } from '@nudge/protocol';
import { isValidElement, type ReactElement } from 'react';
import { Banner, BannerLink } from '@/design';
import { OfflineBanner, PersonAvatar, useAction, useEngine, useEngineState, useNow } from '@/engine';
import { PagerCheckBanner, useHasPagerProblem } from '@/features/pager-check';
import { formatSpan, t } from '@/locale';

/** All that Home has to say, the most pressing first. */
export function useHomeBanners(open: (href: string) => void): ReactElement[] {
  const offlineSince = useEngineState((state) => state.offlineSince);
  const pagerProblem = useHasPagerProblem();
  const incoming = useEngineState((state) => state.incomingRequests);
  const ringProblem = useEngineState((state) => emergencyRingProblem(state.contacts));
  // Only an empty circle has room for a request that needs nothing of you.
  const sent = useEngineState(
    ({ contacts, outgoingRequests }) =>
      contacts.length === 0 && outgoingRequests.find(({ retryAt }) => retryAt === null),
  );
  const [asker] = incoming;
  return [
    offlineSince !== null && <Unreachable key="offline" since={offlineSince} />,
    pagerProblem && <PagerCheckBanner key="pager-check" />,
    asker && (
      <BannerLink
        key="incoming"
        leading={<PersonAvatar person={asker} size={32} />}
        title={t('{{count}} people want to join your circle', {
          count: incoming.length,
          name: asker.displayName,
          one: '{{name}} wants to join your circle',
        })}
        onPress={() => open('/requests')}
      />
    ),
    ringProblem && (
      <BannerLink
        key="emergency"
        tone="warning"
        icon="shield"
        title={
          ringProblem === 'signed_out'
            ? t('None of your emergency contacts can be rung')
            : t('None of your emergency contacts is sure to ring')
        }
        onPress={() => open('/settings/emergency')}
      />
    ),
    sent && (
      <BannerLink
        key="sent"
        icon="clock"
        title={t('Waiting for {{id}} to accept', { id: formatPagerId(sent.pagerId) })}
        onPress={() => open('/requests')}
      />
    ),
  ].filter((banner) => isValidElement(banner));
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
