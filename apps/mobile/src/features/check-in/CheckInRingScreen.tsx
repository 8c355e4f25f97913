import type { Ring } from '@nudge/client';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Screen, Text, ThemeScope, useAnnouncement } from '@/design';
import { useEngineState } from '@/engine';
import { formatClock, t } from '@/locale';
import { AnswerButtons } from './AnswerButtons';
import { TimeLeft } from './TimeLeft';
import { useAnswers } from './useAnswers';

export function CheckInRingScreen({ ring }: { ring: Ring }): ReactElement {
  const dueAt = useEngineState(({ checkIn }) => (checkIn?.id === ring.id ? checkIn.dueAt : undefined));
  const answers = useAnswers();
  const title = t('Are you all right?');
  useAnnouncement(title);
  return (
    <Screen
      title={title}
      hideHeader
      landmark="region"
      background="urgent"
      footer={
        <ThemeScope theme="mono">
          <AnswerButtons answers={answers} ringing />
        </ThemeScope>
      }
      contentStyle={styles.centre}
      testID="check-in-ring"
    >
      <Icon name="bell-ring" size={40} color="onUrgent" />
      <Text variant="display" color="onUrgent" align="center" heading={1}>
        {title}
      </Text>
      {dueAt !== undefined && (
        <>
          <TimeLeft dueAt={dueAt} ringing />
          <Text color="onUrgent" align="center" strong>
            {t('Your people are alerted at {{time}} unless you check in.', { time: formatClock(dueAt) })}
          </Text>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: 'center', justifyContent: 'center' } });
