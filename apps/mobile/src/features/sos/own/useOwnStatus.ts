import type { OwnSos } from '@nudge/client';
import { SECOND } from '@nudge/protocol';
import { useEngineState, useNow } from '@/engine';
import { t } from '@/locale';
import { useEmergencyNumber } from '../calling/emergency-number';
import { type OwnStatus, ownStatus } from './status';

export function useOwnStatus(sos: OwnSos): OwnStatus & { now: number } {
  const now = useNow(SECOND / 2);
  const contacts = useEngineState((state) => state.contacts);
  const nameOf = (id: string): string => contacts.find((contact) => contact.userId === id)?.displayName ?? t('Someone');
  return { ...ownStatus(sos, { now, emergencyNumber: useEmergencyNumber(), nameOf }), now };
}
