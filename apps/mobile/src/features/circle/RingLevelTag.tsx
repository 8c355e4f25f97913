import type { Contact } from '@nudge/client';
import type { RingLevel } from '@nudge/protocol';
import type { ReactElement } from 'react';
import { Tag } from '@/design';
import { t } from '@/locale';

export function ringLevelLabel(level: RingLevel): string {
  return {
    rings: t('Rings through silent'),
    may_not_ring: t('May not ring'),
    signed_out: t('Signed out'),
    hidden: t('Ring level hidden'),
  }[level];
}

const looks = {
  rings: { icon: 'bell', tone: 'positive' },
  may_not_ring: { icon: 'warning', tone: 'neutral' },
  signed_out: { icon: 'offline', tone: 'neutral' },
} as const;

/** What an urgent nudge to this contact will do. */
export function RingLevelTag({ contact: { ringLevel, letsMeRing } }: { contact: Contact }): ReactElement | null {
  if (!letsMeRing && ringLevel !== 'signed_out') return <Tag label={t('Notes only')} icon="moon" />;
  return ringLevel === 'hidden' ? null : <Tag label={ringLevelLabel(ringLevel)} {...looks[ringLevel]} />;
}
