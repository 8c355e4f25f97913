import { HOUR, SECOND, timings } from '@nudge/protocol';
import type { ReactElement } from 'react';
import { type ColorRole, ProgressRing, Text } from '@/design';
import { useNow } from '@/engine';
import { formatSpan, formatTimer, t } from '@/locale';

export const timeLeft = (ms: number): string => (ms < HOUR ? formatTimer(ms) : formatSpan(ms));

/** Like a kitchen timer, the ring shows the last hour; on the amber alert, the last minutes. */
export function TimeLeft({ dueAt, ringing }: { dueAt: number; ringing?: boolean }): ReactElement {
  const left = dueAt - useNow(SECOND / 2);
  const pen: ColorRole = ringing ? 'onUrgent' : 'ink';
  const closing: ColorRole = left <= timings.checkInWarning ? 'urgent' : 'accent';
  return (
    <ProgressRing
      progress={left / (ringing ? timings.checkInWarning : HOUR)}
      size={208}
      thickness={12}
      color={ringing ? pen : closing}
      track={ringing ? 'paper' : 'accentSoft'}
    >
      <Text
        role="timer"
        variant={left < HOUR ? 'display' : 'title'}
        color={pen}
        align="center"
        tabular
        allowFontScaling={false}
      >
        {timeLeft(left)}
      </Text>
      <Text variant="label" color={pen} allowFontScaling={false}>
        {t('left')}
      </Text>
    </ProgressRing>
  );
}
