import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, size, space, Text, useLargeText, useTheme } from '@/design';
import { useEngineState } from '@/engine';
import { SosHoldButton } from '@/features/sos';
import { t } from '@/locale';
import { unlockSound, useSoundBlocked } from '@/platform/sound';

export function HomeDock({ open }: { open: (href: string) => void }): ReactElement {
  const { colors } = useTheme();
  const waitingCount = useEngineState((state) => state.waitingCount);
  const soundBlocked = useSoundBlocked();
  return (
    <View style={[styles.dock, { borderColor: colors.divider }]}>
      {/* Any touch removes it, so above the faces it would move them from under that finger. */}
      {soundBlocked && (
        <Button label={t('Tap to turn on ringing')} icon="bell" onPress={unlockSound} variant="urgent" size="small" />
      )}
      <View>
        <SideButton
          side="start"
          icon="waiting"
          label={t('Waiting list')}
          caption={t('Waiting')}
          badge={waitingCount}
          onPress={() => open('/waiting')}
        />
        <SosHoldButton />
        <SideButton side="end" icon="plus" label={t('Add contact')} caption={t('Add')} onPress={() => open('/add')} />
      </View>
    </View>
  );
}

interface SideButtonProps extends ComponentProps<typeof IconButton> {
  side: 'start' | 'end';
  caption: string;
}

function SideButton({ side, caption, ...button }: SideButtonProps): ReactElement {
  // A large caption would run into the SOS button.
  const captioned = !useLargeText();
  return (
    <View style={[styles.side, styles[side]]}>
      <IconButton {...button} variant="secondary" size={size.button} />
      {captioned && (
        <Text aria-hidden variant="caption" strong color="inkMuted" align="center">
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { zIndex: 1, gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm, borderTopWidth: 1 },
  // Out of the flow, so that the SOS caption has the whole width and does not wrap under a holding thumb.
  side: { position: 'absolute', top: 30, zIndex: 1, width: 80, alignItems: 'center', gap: space.xs },
  start: { start: 0 },
  end: { end: 0 },
});
