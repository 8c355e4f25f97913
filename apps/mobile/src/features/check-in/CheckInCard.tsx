import type { CheckInView } from '@nudge/client';
import { SECOND } from '@nudge/protocol';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, ListRow, Section, space } from '@/design';
import { useEngineState, useNow } from '@/engine';
import { formatDayAndClock, t } from '@/locale';
import { isAnsweredAhead } from './deadline';
import { timeLeft } from './TimeLeft';
import { useAnswers } from './useAnswers';

const open = (): void => router.push('/check-in');

function Running({ checkIn }: { checkIn: CheckInView }): ReactElement {
  const now = useNow(SECOND);
  const answers = useAnswers();
  const answered = isAnsweredAhead(checkIn, now);
  const deadline = formatDayAndClock(checkIn.dueAt, now);
  const remaining = answered ? t('Checked in') : t('{{time}} left', { time: timeLeft(checkIn.dueAt - now) });
  return (
    <Card style={styles.card} testID="check-in-card">
      <View style={styles.row}>
        <ListRow
          icon="timer"
          label={checkIn.pending ? t('Not gone through yet') : remaining}
          description={answered ? t('Next: {{deadline}}', { deadline }) : deadline}
          chevron={answered}
          onPress={open}
        />
      </View>
      {!answered && !checkIn.pending && (
        <Button label={t('Check in')} variant="positive" size="small" style={styles.action} onPress={answers.ok} />
      )}
    </Card>
  );
}

export function CheckInCard(): ReactElement {
  const checkIn = useEngineState((state) => state.checkIn);
  if (checkIn) return <Running checkIn={checkIn} />;
  return (
    <Section>
      <ListRow
        icon="timer"
        label={t('Check-in timer')}
        description={t('Alert my people if I go quiet')}
        onPress={open}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: 0, gap: 0, overflow: 'hidden' },
  row: { flexGrow: 1, flexBasis: 180 },
  action: { margin: space.md, marginStart: 'auto' },
});
