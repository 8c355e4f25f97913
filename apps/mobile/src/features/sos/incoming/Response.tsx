import type { IncomingSos } from '@nudge/client';
import { MINUTE, SECOND } from '@nudge/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, Card, Chip, Icon, space, Text, toastError } from '@/design';
import { useAction, useEngine } from '@/engine';
import { formatSpan, t } from '@/locale';
import { useLasting } from '../useLasting';

const ETA_MINUTES = [5, 10, 30];

/** What you have told the sender, and whether it got through. */
export function Response({ sos }: { sos: IncomingSos }): ReactElement {
  const engine = useEngine();
  const name = sos.from.displayName;
  const stuck = useLasting(sos.responsePending, SECOND);
  const giveEta = useAction((etaMinutes: number) => engine.sos.respond(sos.id, { etaMinutes }), toastError);
  const withdraw = useAction(() => engine.sos.withdraw(sos.id), toastError);
  return (
    <>
      {stuck && (
        <Banner
          tone="warning"
          icon="offline"
          title={t('{{name}} has not been told yet', { name })}
          message={t('Your answer goes out as soon as there is a connection. A call may get through sooner.')}
        />
      )}
      {sos.responding && (
        <Card tint="positiveSoft" testID="sos-response">
          <View style={styles.title}>
            <Icon name="acknowledged" color="positive" />
            <Text variant="heading" heading={2} style={styles.words}>
              {t('You are responding')}
            </Text>
          </View>
          <Text variant="label">{t('Tell {{name}} how long you need.', { name })}</Text>
          <View style={styles.chips}>
            {ETA_MINUTES.map((minutes) => (
              <Chip
                key={minutes}
                fill
                label={formatSpan(minutes * MINUTE)}
                selected={sos.etaMinutes === minutes}
                onPress={() => void giveEta.run(minutes)}
              />
            ))}
          </View>
          <Button
            label={t('I can’t help after all')}
            variant="quiet"
            size="small"
            style={styles.withdraw}
            onPress={() => void withdraw.run()}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  withdraw: { marginTop: -space.xs, marginBottom: -space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
