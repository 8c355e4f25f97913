import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, space } from '@/design';
import { formatSpan, t } from '@/locale';
import { type Answers, EXTENSIONS } from './useAnswers';

export function AnswerButtons({ answers, ringing }: { answers: Answers; ringing?: boolean }): ReactElement {
  return (
    <>
      <View style={styles.extensions}>
        {EXTENSIONS.map((byMs) => (
          <Button
            key={byMs}
            label={t('+{{time}}', { time: formatSpan(byMs) })}
            spokenLabel={t('Extend by {{time}}', { time: formatSpan(byMs) })}
            variant={ringing ? 'surface' : 'secondary'}
            style={styles.extension}
            onPress={() => answers.extend(byMs)}
          />
        ))}
      </View>
      <Button label={t('Check in')} icon="check" variant="positive" size="hero" onPress={answers.ok} />
    </>
  );
}

const styles = StyleSheet.create({
  extensions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  extension: { flexGrow: 1 },
});
