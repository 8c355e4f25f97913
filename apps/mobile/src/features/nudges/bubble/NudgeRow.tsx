import type { NudgeView } from '@nudge/client';
import { MINUTE } from '@nudge/protocol';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, Text } from '@/design';
import { useEngine } from '@/engine';
import { QuickAnswers } from '@/features/ringing';
import { formatClock, formatDayAndClock, t } from '@/locale';
import { AcknowledgeButton, CancelButton, canAcknowledge, canCancel } from './actions';
import { Bubble } from './Bubble';
import { StatusLine } from './StatusLine';
import { Trouble } from './Trouble';

interface Props {
  nudge: NudgeView;
  /** The other person's. */
  name: string;
  connected: boolean;
  offersAnswers: boolean;
}

export const NudgeRow = memo(function NudgeRow({ nudge, name, connected, offersAnswers }: Props): ReactElement {
  const engine = useEngine();
  const sent = nudge.direction === 'sent';
  const late = nudge.createdAt - nudge.writtenAt > MINUTE;
  const acknowledgeable = connected && canAcknowledge(nudge);
  return (
    <View
      testID="nudge"
      role="article"
      aria-label={sent ? t('From you') : t('From {{name}}', { name })}
      style={[styles.row, sent && styles.rowAtEnd]}
    >
      <View style={[styles.side, sent ? styles.sent : styles.received]}>
        <Bubble nudge={nudge} name={name} />
        {late && (
          <Text variant="caption" strong color="inkMuted" style={styles.inset}>
            {t('Written {{when}}', { when: formatDayAndClock(nudge.writtenAt, engine.now()) })}
          </Text>
        )}
        <View style={[styles.facts, acknowledgeable ? styles.apart : styles.inset, sent && styles.factsAtEnd]}>
          {acknowledgeable && <AcknowledgeButton nudge={nudge} />}
          <Text variant="caption" color="inkMuted">
            {formatClock(nudge.createdAt)}
          </Text>
          <StatusLine nudge={nudge} name={name} />
          {connected && canCancel(nudge) && <CancelButton nudge={nudge} />}
        </View>
      </View>
      {sent && <Trouble nudge={nudge} name={name} connected={connected} />}
      {connected && offersAnswers && <QuickAnswers contactId={nudge.contactId} nudgeId={nudge.id} />}
    </View>
  );
});

const styles = StyleSheet.create({
  rowAtEnd: { alignItems: 'flex-end' },
  side: { alignSelf: 'stretch', gap: space.xs },
  row: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
  sent: { alignItems: 'flex-end', paddingStart: '14%' },
  received: { alignItems: 'flex-start', paddingEnd: '14%' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, maxWidth: '100%' },
  factsAtEnd: { justifyContent: 'flex-end' },
  apart: { marginTop: space.xs },
  inset: { paddingHorizontal: space.xs },
});
