import { SECOND } from '@nudge/protocol';
import { router, usePathname } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Confirm, ProgressRing, radius, Sheet, size, space, Text, useTheme } from '@/design';
import { useAction, useEngine } from '@/engine';
import { t } from '@/locale';
import { EmergencyCallButton } from '../calling/EmergencyCallButton';
import { useSosPreset } from '../preset';
import { Countdown } from './Countdown';
import { HoldSurface } from './HoldSurface';
import { useHold } from './useHold';

const EXPLANATION_MS = 4 * SECOND;
const looks = { regular: { face: size.sos, ring: 7 }, large: { face: 168, ring: 10 } };

/** `large` is for a screen of its own, where it also offers the countdown to anyone who cannot hold. */
export function SosHoldButton({ large = false }: { large?: boolean }): ReactElement {
  const engine = useEngine();
  const { colors } = useTheme();
  const pathname = usePathname();
  const message = useSosPreset();
  const [letGoEarly, setLetGoEarly] = useState(false);
  const [offeringCountdown, setOfferingCountdown] = useState(false);
  const start = useAction(async () => {
    await engine.sos.start(message);
    if (pathname !== '/sos') router.push('/sos');
  });
  const hold = useHold(() => void start.run());
  const holding = hold.mode === 'holding';
  const { face, ring } = looks[large ? 'large' : 'regular'];

  useEffect(() => {
    if (!letGoEarly) return;
    const timer = setTimeout(() => setLetGoEarly(false), EXPLANATION_MS);
    return () => clearTimeout(timer);
  }, [letGoEarly]);

  const resting = letGoEarly ? t('Nothing sent. Hold for 3 s.') : t('Hold for 3 seconds');
  return (
    <View style={[styles.stack, large && styles.roomy]}>
      <View style={styles.anchor}>
        {holding && (
          // Above the button, where the thumb does not cover it.
          <View aria-hidden style={[styles.bubble, { backgroundColor: colors.ink }]}>
            <Text variant="action" color="canvas" tabular numberOfLines={1} selectable={false}>
              {t('SOS in {{seconds}}', { seconds: hold.secondsLeft })}
            </Text>
          </View>
        )}
        <HoldSurface
          label={t('SOS')}
          hint={t('Starts a 3-second countdown that you can cancel.')}
          onHoldStart={() => {
            setLetGoEarly(false);
            hold.setMode('holding');
          }}
          onHoldEnd={() => {
            setLetGoEarly(holding);
            hold.setMode((mode) => (mode === 'holding' ? 'idle' : mode));
          }}
          onActivate={() => hold.setMode('countdown')}
        >
          <ProgressRing progress={hold.progress} size={face + 3 * ring} thickness={ring} color="sos" track="sosSoft">
            <View style={[styles.face, { width: face, height: face, backgroundColor: colors.sos }]}>
              <Text variant={large ? 'display' : 'title'} color="onSos" allowFontScaling={false} selectable={false}>
                {t('SOS')}
              </Text>
            </View>
          </ProgressRing>
        </HoldSurface>
      </View>
      <Text
        role="status"
        aria-live="polite"
        variant={large ? 'heading' : 'caption'}
        color={large || letGoEarly ? 'ink' : 'inkMuted'}
        align="center"
        strong
        selectable={false}
      >
        {holding ? t('Let go to cancel') : resting}
      </Text>
      {large && (
        <Button label={t('Cannot hold?')} variant="secondary" size="small" onPress={() => setOfferingCountdown(true)} />
      )}
      <Confirm
        visible={offeringCountdown}
        title={t('Start SOS with a countdown')}
        message={t('The SOS starts after 3 seconds, unless you cancel.')}
        confirmLabel={t('Start countdown')}
        variant="sos"
        onClose={() => setOfferingCountdown(false)}
        onConfirm={() => {
          setOfferingCountdown(false);
          hold.setMode('countdown');
        }}
      />
      {hold.mode === 'countdown' && <Countdown hold={hold} />}
      <Sheet visible={start.error !== undefined} title={t('Nobody has been alerted')} onClose={start.clearError}>
        <Text role="alert">{t('The SOS could not be started. {{reason}}', { reason: start.error ?? '' })}</Text>
        <EmergencyCallButton />
        <Button label={t('Try again')} variant="secondary" onPress={() => void start.run()} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { alignItems: 'center', gap: space.xs },
  roomy: { gap: space.md },
  anchor: { alignItems: 'center', alignSelf: 'stretch' },
  face: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  bubble: {
    position: 'absolute',
    bottom: '100%',
    marginBottom: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
});
