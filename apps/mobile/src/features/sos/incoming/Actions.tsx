import type { IncomingSos } from '@nudge/client';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, space, Text, toastError, useLargeText } from '@/design';
import { useAction, useEngine } from '@/engine';
import { t } from '@/locale';
import { CallContactButton } from '../calling/CallContactButton';
import { EmergencyCallButton } from '../calling/EmergencyCallButton';
import { OpenInMapsButton } from '../location/OpenInMapsButton';

/** After Responding, the next step takes its place: getting there, or else calling. */
export function mainActionOf(sos: IncomingSos): 'respond' | 'go' | 'call' | 'dismiss' {
  if (sos.phase !== 'active') return 'dismiss';
  if (!sos.responding) return 'respond';
  return sos.position ? 'go' : 'call';
}

export function Actions({ sos }: { sos: IncomingSos }): ReactElement {
  const engine = useEngine();
  const respond = useAction(() => engine.sos.respond(sos.id), toastError);
  const dismiss = useAction(async () => {
    router.dismissTo('/');
    await engine.sos.dismiss(sos.id);
  }, toastError);
  const main = mainActionOf(sos);
  const large = useLargeText();
  const contactId = sos.from.userId;
  return (
    <>
      <View style={styles.calls}>
        {main !== 'call' && <CallContactButton contactId={contactId} size="small" style={styles.call} />}
        {sos.phase !== 'safe' && <EmergencyCallButton size="small" style={styles.call} />}
      </View>
      {main === 'respond' && !large && (
        <Text variant="label" strong align="center">
          {t('Tell {{name}} that you will help:', { name: sos.from.displayName })}
        </Text>
      )}
      {main === 'respond' && (
        <Button label={t('Responding')} variant="positive" size="hero" onPress={() => void respond.run()} />
      )}
      {main === 'go' && sos.position && <OpenInMapsButton position={sos.position} size="hero" />}
      {main === 'call' && <CallContactButton contactId={contactId} variant="primary" size="hero" />}
      {main === 'dismiss' && <Button label={t('Dismiss')} onPress={() => void dismiss.run()} />}
    </>
  );
}

const styles = StyleSheet.create({
  calls: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  call: { flexGrow: 1 },
});
