import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, space, Text, toast } from '@/design';
import { useAction, useEngine } from '@/engine';
import { t } from '@/locale';

interface Props {
  contactId: string;
  nudgeId: string;
  /** A column of full-width buttons. */
  large?: boolean;
  onSent?: () => void;
}

export function QuickAnswers({ contactId, nudgeId, large, onSent }: Props): ReactElement {
  const engine = useEngine();
  const { run: answer, error } = useAction(async (text: string) => {
    await engine.nudges.send(contactId, { kind: 'text', text, answerTo: nudgeId });
    if (!onSent) return;
    // Outside the thread no bubble shows what became of it.
    const offline = engine.getState().link === 'offline';
    toast(offline ? t('Your answer is waiting for a connection') : t('You answered “{{text}}”', { text }), 'done');
    onSent();
  });
  return (
    <View role="group" aria-label={t('Quick answers')} style={large ? styles.column : styles.row}>
      {[t('On my way'), t('Can’t talk'), t('10 minutes')].map((text) =>
        large ? (
          <Button key={text} label={text} variant="surface" onPress={() => answer(text)} />
        ) : (
          <Chip key={text} label={text} onPress={() => answer(text)} />
        ),
      )}
      {error !== undefined && (
        <Text role="alert" variant="label" strong>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'stretch', gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, maxWidth: '100%' },
});
