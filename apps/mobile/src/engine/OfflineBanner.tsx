import type { ReactElement } from 'react';
import { Banner } from '@/design';
import { formatClock, t } from '@/locale';
import { useEngine, useEngineState } from './hooks';
import { useAction } from './useAction';

/** Nothing while the server can be reached. */
export function OfflineBanner(): ReactElement | null {
  const engine = useEngine();
  const offline = useEngineState((state) => state.link === 'offline');
  const since = useEngineState((state) => state.offlineSince);
  const retry = useAction(() => engine.sync());
  if (!offline) return null;
  return (
    <Banner
      testID="offline-banner"
      tone="warning"
      icon="offline"
      title={since === null ? t('Offline') : t('Offline since {{time}}', { time: formatClock(since) })}
      message={t('Nobody can page you here. What you send goes out once you are back.')}
      action={{ label: t('Try again'), onPress: () => void retry.run() }}
    />
  );
}
