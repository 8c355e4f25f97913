import { SECOND } from '@nudge/protocol';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { Button, Confirm, EmptyState, Loading, Screen, toastError } from '@/design';
import { useAction, useEngine } from '@/engine';
import { useLasting } from '@/features/sos';
import { t } from '@/locale';
import { type Obstacle, takeOver } from '@/platform/tab';

export function ObstacleScreen({ obstacle }: { obstacle: Obstacle }): ReactElement {
  return (
    <Screen title={t('Urgent Nudge')}>
      {obstacle === 'other_tab' ? (
        <EmptyState
          title={t('Open in another tab')}
          message={t('Your pager rings in that tab. This one takes over when you close it.')}
          action={{ label: t('Use here'), onPress: takeOver }}
        />
      ) : (
        <EmptyState
          mood="sorry"
          title={t('This address needs HTTPS')}
          message={t('Ask the server’s host for its https:// address. Without one, a browser cannot keep your keys.')}
        />
      )}
    </Screen>
  );
}

/** Empty for the first second, so that an ordinary start does not flicker. */
export function OpeningScreen(): ReactElement | null {
  if (!useLasting(true, SECOND)) return null;
  return (
    <Screen title={t('Urgent Nudge')}>
      <Loading label={t('Opening your pager')} />
    </Screen>
  );
}

export function CannotOpenScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <Screen title={t('Urgent Nudge')}>
      <EmptyState
        mood="sorry"
        title={t('Your pager cannot open')}
        message={
          Platform.OS === 'web'
            ? t('Nobody can page you here. The device may be full or offline, or this may be a private window.')
            : t('Nobody can page you here. The phone may be full: free some space, then try again.')
        }
        action={{ label: t('Try again'), onPress: onRetry }}
      />
    </Screen>
  );
}

export function CrashedScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <Screen title={t('Urgent Nudge')}>
      <EmptyState
        mood="sorry"
        title={t('This screen stopped working')}
        message={t('Nothing is lost, and urgent nudges still ring.')}
        action={{ label: t('Go to your circle'), onPress: onRetry }}
      />
    </Screen>
  );
}

export function SuspendedScreen(): ReactElement {
  const engine = useEngine();
  const [confirming, setConfirming] = useState(false);
  const check = useAction(() => engine.sync(), toastError);
  const signOut = useAction(() => engine.account.signOut(), toastError);
  return (
    <Screen
      title={t('Urgent Nudge')}
      footer={
        <>
          <Button label={t('Check again')} busy={check.busy} onPress={check.run} />
          <Button label={t('Sign out')} variant="quiet" onPress={() => setConfirming(true)} />
        </>
      }
    >
      <EmptyState
        mood="sorry"
        title={t('This account is suspended')}
        message={t(
          'You cannot page anyone, send an SOS or be paged. Ask the server’s host why. In an emergency, call your local emergency number.',
        )}
      />
      <Confirm
        visible={confirming}
        title={t('Sign out?')}
        message={t('The keys and nudges on this device are erased.')}
        confirmLabel={t('Sign out')}
        variant="danger"
        busy={signOut.busy}
        onConfirm={signOut.run}
        onClose={() => setConfirming(false)}
      />
    </Screen>
  );
}
