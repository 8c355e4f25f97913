import { HOUR, limits, MINUTE, SECOND } from '@nudge/protocol';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, Card, Chip, Screen, Section, SwitchRow, space, Text, TextField } from '@/design';
import { useAction, useEngine, useEngineState, useNow, usePreference } from '@/engine';
import { WhoIsAlertedRow } from '@/features/sos';
import { formatDay, formatSpan, t } from '@/locale';
import { type Choice, dailyAt, deadlineOf, timeOfDay } from './deadline';
import { TimePicker } from './TimePicker';

const LENGTHS = [15 * MINUTE, 30 * MINUTE, HOUR, 3 * HOUR];

export function SetTimer(): ReactElement {
  const engine = useEngine();
  const now = useNow(5 * SECOND);
  const offline = useEngineState((state) => state.link === 'offline');
  const [choice, setChoice] = useState<Choice>({ inMs: HOUR });
  const [daily, setDaily] = useState(false);
  // Kept until the timer is set, so that going back loses nothing.
  const [message, setMessage] = usePreference('check-in-draft');
  const dueAt = deadlineOf(choice, now);
  const start = useAction(async () => {
    await engine.checkIn.start(
      daily ? { daily: dailyAt(dueAt) } : { dueAt },
      message?.trim() || t('I did not check in on time. Please check on me.'),
    );
    setMessage(null);
  });
  const footer = (
    <>
      {start.error !== undefined && <Banner tone="error" title={t('The timer was not set')} message={start.error} />}
      <Button label={t('Start timer')} icon="timer" busy={start.busy} onPress={() => void start.run()} />
    </>
  );
  return (
    <Screen title={t('Check-in timer')} back form footer={footer} contentStyle={styles.content} testID="check-in-set">
      {offline && start.error === undefined && (
        <Banner
          tone="warning"
          icon="offline"
          title={t('No connection')}
          message={t('You need one to start a timer.')}
        />
      )}
      <Card style={styles.card}>
        <Text variant="heading" heading={2} align="center">
          {t('Alert my people if I haven’t checked in by')}
        </Text>
        <TimePicker label={t('Check in by')} at={dueAt} onChange={(time) => setChoice({ time })} />
        <Text variant="label" color="inkMuted" align="center">
          {t('{{day}}, in {{time}}', {
            day: formatDay(dueAt, now),
            time: formatSpan('inMs' in choice ? choice.inMs : dueAt - now),
          })}
        </Text>
        <View style={styles.lengths}>
          {LENGTHS.map((inMs) => (
            <Chip
              key={inMs}
              fill
              selected={'inMs' in choice && choice.inMs === inMs}
              label={formatSpan(inMs)}
              onPress={() => setChoice({ inMs })}
            />
          ))}
        </View>
      </Card>
      <TextField
        label={t('Message')}
        placeholder={t('Where you are going, and with whom')}
        hint={t('Nobody learns of the timer, and no location is taken, unless it runs out.')}
        value={message ?? ''}
        onChangeText={(typed) => setMessage(typed || null)}
        limit={limits.sosMessage}
        multiline
        style={styles.message}
      />
      <Section>
        <SwitchRow
          icon="repeat"
          label={t('Repeat every day')}
          value={daily}
          onChange={(value) => {
            setDaily(value);
            setChoice({ time: timeOfDay(dueAt) });
          }}
        />
        <WhoIsAlertedRow />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, paddingTop: 0 },
  card: { alignItems: 'center' },
  lengths: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
  message: { minHeight: 80 },
});
