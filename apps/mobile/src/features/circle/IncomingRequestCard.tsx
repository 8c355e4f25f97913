import type { IncomingRequest } from '@nudge/client';
import { formatPagerId } from '@nudge/protocol';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionSheet, Button, Card, IconButton, space, Text, toast, toastError, useLargeText } from '@/design';
import { PersonAvatar, useAction, useEngine } from '@/engine';
import { formatAge, isolate, t } from '@/locale';
import { BlockConfirm } from './confirmations';
import { ReportSheet } from './ReportSheet';

export function IncomingRequestCard({ request, now }: { request: IncomingRequest; now: number }): ReactElement {
  const engine = useEngine();
  const large = useLargeText();
  const name = request.displayName;
  const [sheet, setSheet] = useState<'more' | 'block' | 'report'>();
  const close = (): void => setSheet(undefined);
  const answer = useAction(async (accept: boolean) => {
    await engine.circle.respondToRequest(request.userId, accept);
    if (!accept) toast(t('Request declined'));
    else if (engine.getState().link === 'offline') toast(t('{{name}} joins your circle once you are online', { name }));
    else toast(t('You accepted {{name}}', { name }));
  }, toastError);
  const title = (
    <Text userText align="start" variant="action">
      {name}
    </Text>
  );
  return (
    <Card>
      {large && title}
      <View style={styles.person}>
        {!large && <PersonAvatar person={request} />}
        <View style={styles.words}>
          {!large && title}
          <Text variant="label" color="inkMuted">
            {isolate(formatPagerId(request.pagerId))}
          </Text>
          <Text variant="caption" color="inkMuted">
            {t('Asked {{age}}', { age: formatAge(request.at, now) })}
          </Text>
        </View>
        <IconButton
          style={styles.more}
          icon="more"
          label={t('More about {{name}}', { name })}
          onPress={() => setSheet('more')}
        />
      </View>
      <View style={styles.buttons}>
        <Button
          label={t('Decline')}
          spokenLabel={t('Decline {{name}}', { name })}
          onPress={() => answer.run(false)}
          variant="secondary"
          size="small"
          style={styles.button}
        />
        <Button
          label={t('Accept')}
          spokenLabel={t('Accept {{name}}', { name })}
          onPress={() => answer.run(true)}
          size="small"
          style={styles.button}
        />
      </View>
      <ActionSheet
        visible={sheet === 'more'}
        title={name}
        onClose={close}
        actions={[
          { label: t('Block'), icon: 'block', onPress: () => setSheet('block') },
          { label: t('Report'), icon: 'flag', onPress: () => setSheet('report') },
        ]}
      />
      {sheet === 'block' && <BlockConfirm person={request} onClose={close} />}
      {sheet === 'report' && <ReportSheet person={request} onClose={close} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  more: { alignSelf: 'flex-start', margin: -space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
