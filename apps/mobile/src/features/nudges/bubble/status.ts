import type { NudgeView } from '@nudge/client';
import type { IconName } from '@/design';
import { t } from '@/locale';

export interface Status {
  icon: IconName;
  words: string;
}

function rangOut({ progress }: NudgeView, name: string): Status {
  if (progress === 'seen') return { icon: 'seen', words: t('Rang out. {{name}} saw this', { name }) };
  if (progress === 'delivered') return { icon: 'bell-off', words: t('Rang out') };
  return { icon: 'sent', words: t('Not delivered in time to ring') };
}

function sentStatus(nudge: NudgeView, name: string): Status {
  const quiet = nudge.urgent && !nudge.rings;
  switch (nudge.state) {
    case 'queued':
      return { icon: 'queued', words: nudge.waitingForConnection ? t('Waiting for connection') : t('Sending') };
    case 'failed':
      return { icon: 'failed', words: t('Not sent') };
    case 'sent':
      return { icon: 'sent', words: quiet ? t('Sent quietly') : t('Sent') };
    case 'delivered':
      return { icon: 'delivered', words: quiet ? t('Delivered quietly') : t('Delivered') };
    case 'seen':
      return { icon: 'seen', words: t('{{name}} saw this', { name }) };
    case 'acknowledged':
      return { icon: 'acknowledged', words: t('Acknowledged') };
    case 'expired':
      return rangOut(nudge, name);
    case 'cancelled':
      return { icon: 'cancelled', words: t('Cancelled') };
  }
}

function receivedStatus(nudge: NudgeView, name: string): Status | null {
  if (nudge.state === 'acknowledged') return { icon: 'acknowledged', words: t('You acknowledged') };
  if (nudge.state === 'cancelled') return { icon: 'cancelled', words: t('Cancelled by {{name}}', { name }) };
  if (nudge.state === 'expired') return { icon: 'bell-off', words: t('Rang out') };
  return nudge.urgent && !nudge.rings ? { icon: 'bell-off', words: t('Delivered quietly') } : null;
}

/** `name` is the other person's. A received nudge that only waits for Acknowledge has no status. */
export function statusOf(nudge: NudgeView, name: string): Status | null {
  return nudge.direction === 'sent' ? sentStatus(nudge, name) : receivedStatus(nudge, name);
}
