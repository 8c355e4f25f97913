import type { IncomingSos } from '@nudge/client';
import { formatAge, formatClock, t } from '@/locale';

export const incomingTone = { active: 'sos', safe: 'safe', ended: 'unknown' } as const;

export function incomingHeadline(sos: Pick<IncomingSos, 'phase' | 'from' | 'missedCheckIn'>): string {
  const name = sos.from.displayName;
  if (sos.phase === 'safe') return t('{{name}} is safe', { name });
  if (sos.phase === 'ended') return t('The SOS from {{name}} is no longer shared with you', { name });
  return sos.missedCheckIn ? t('{{name}} missed a check-in', { name }) : t('{{name}} needs help', { name });
}

export function incomingDetail(sos: IncomingSos, now: number): string {
  if (sos.phase === 'ended') return t('That does not mean that they are safe.');
  if (sos.phase === 'safe') return t('They said so at {{time}}.', { time: formatClock(sos.endedAt ?? now) });
  return t('At {{time}}, {{age}}', { time: formatClock(sos.startedAt), age: formatAge(sos.startedAt, now) });
}
