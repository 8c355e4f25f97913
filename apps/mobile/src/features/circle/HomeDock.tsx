import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, size } from '@/design';
import { useEngineState } from '@/engine';
import { SosHoldButton } from '@/features/sos';
import { t } from '@/locale';
import { unlockSound, useSoundBlocked } from '@/platform/sound';

export function HomeDock({ open }: { open: (href: string) => void }): ReactElement {
  const waitingCount = useEngineState((state) => state.waitingCount);
  const soundBlocked = useSoundBlocked();
  return (
    <>
      {/* Any touch removes it, so above the faces it would move them from under that finger. */}
      {soundBlocked && (
        <Button label={t('Tap to turn on ringing')} icon="bell" onPress={unlockSound} variant="urgent" size="small" />
      )}
      <View>
        <IconButton
          icon="waiting"
          label={t('Waiting list')}
          badge={waitingCount}
          onPress={() => open('/waiting')}
          variant="secondary"
          size={size.button}
          style={[styles.side, { start: 0 }]}
        />
        <SosHoldButton />
        <IconButton
          icon="plus"
          label={t('Add contact')}
          onPress={() => open('/add')}
          variant="primary"
          size={size.button}
          style={[styles.side, { end: 0 }]}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Out of the flow, so that the SOS caption has the whole width and never wraps under a holding thumb.
  side: { position: 'absolute', top: 30, zIndex: 1 },
});
