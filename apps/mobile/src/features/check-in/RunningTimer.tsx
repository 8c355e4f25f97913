import type { CheckInView } from '@nudge/client';
import { SECOND } from '@nudge/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, ListRow, Screen, Section, space, Text } from '@/design';
import { useEngineState, useNow } from '@/engine';
import { useLasting, WhoIsAlertedRow } from '@/features/sos';
import { formatClock, formatDayAndClock, isolate, t } from '@/locale';
import { AnswerButtons } from './AnswerButtons';
import { isAnsweredAhead } from './deadline';
import { TimeLeft } from './TimeLeft';
import { useAnswers } from './useAnswers';

export function RunningTimer({ checkIn }: { checkIn: CheckInView }): ReactElement {
  const now = useNow(5 * SECOND);
  const answers = useAnswers();
  const offline = useEngineState((state) => state.link === 'offline');
  const stuck = useLasting(checkIn.pending !== null, SECOND);
  const answered = isAnsweredAhead(checkIn, now);
  const time = formatClock(checkIn.dueAt);
  const stuckTitles = {
    ok: t('Your check-in has not gone through yet'),
    extend: t('The extra time has not gone through yet'),
    stop: t('The timer has not stopped yet'),
  };
  return (
    <Screen
      title={t('Check-in timer')}
      back
      footer={!answered && <AnswerButtons answers={answers} />}
      testID="check-in-running"
    >
      {stuck && checkIn.pending && (
        <Banner
          tone="warning"
          icon="offline"
          title={stuckTitles[checkIn.pending]}
          message={t('Get a connection before {{time}}, or your people are alerted.', { time })}
        />
      )}
      {offline && !checkIn.pending && (
        <Banner tone="warning" icon="offline" title={t('No connection')} message={t('You need one to check in.')} />
      )}
      {answered && (
        <Banner tone="positive" message={t('You have checked in. Nothing more to do until the next one.')} />
      )}
      <View style={styles.dial}>
        <TimeLeft dueAt={checkIn.dueAt} />
        <Text variant="heading" heading={2} align="center" style={styles.deadline}>
          {formatDayAndClock(checkIn.dueAt, now)}
        </Text>
        <Text variant="label" color="inkMuted" align="center">
          {t('Without a check-in by then, an SOS goes out, even if this device is off. You are rung shortly before.')}
        </Text>
      </View>
      <Section>
        <WhoIsAlertedRow />
        {checkIn.message ? (
          <ListRow icon="lock" label={t('Your message')} description={isolate(checkIn.message)} />
        ) : null}
        {checkIn.daily && (
          <ListRow
            icon="repeat"
            label={t('Every day')}
            description={t('{{time}}, {{zone}} time', {
              time: checkIn.daily.time,
              zone: checkIn.daily.zone.replaceAll('_', ' '),
            })}
          />
        )}
      </Section>
      {checkIn.daily && (
        <Button label={t('Stop the daily timer')} variant="quiet" size="small" onPress={answers.stop} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ dial: { alignItems: 'center', gap: space.sm }, deadline: { marginTop: space.sm } });
