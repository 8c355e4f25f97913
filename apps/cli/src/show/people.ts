import type { Contact, EngineState } from '@nudge/client';
import type { RingLevel } from '@nudge/protocol';

/** Anyone this device knows of. The name is unknown until they have accepted or asked. */
export interface Someone {
  userId: string;
  pagerId: string;
  displayName?: string | null;
}

export function everyoneIn(state: EngineState): Someone[] {
  return [...state.contacts, ...state.incomingRequests, ...state.outgoingRequests, ...state.blocked];
}

export const nameOf = (person: Someone | null | undefined): string =>
  person?.displayName ?? person?.pagerId ?? 'a former contact';

export const nameAndId = (person: Someone): string =>
  person.displayName ? `${person.displayName} (${person.pagerId})` : person.pagerId;

export const personLine = (person: Someone): string => `${person.pagerId}  ${person.displayName ?? ''}`.trimEnd();

export function personJson({ pagerId, displayName }: Someone): { pagerId: string; displayName: string | null } {
  return { pagerId, displayName: displayName ?? null };
}

export function contactJson(contact: Contact): object {
  const { isFavourite, isEmergency, mayRing, inSos, letsMeRing, ringLevel, missedCount } = contact;
  return { ...personJson(contact), isFavourite, isEmergency, mayRing, inSos, letsMeRing, ringLevel, missedCount };
}

const RING_LEVELS: Record<RingLevel, string | null> = {
  rings: 'rings through silent',
  may_not_ring: 'their device may not ring',
  signed_out: 'signed out',
  hidden: null,
};

export function contactLine(contact: Contact): string {
  const facts = [
    contact.missedCount > 0 && `${contact.missedCount} missed`,
    contact.isFavourite && 'favourite',
    contact.isEmergency && 'emergency contact',
    !contact.mayRing && 'notes only',
    !contact.inSos && 'left out of your SOS',
    contact.letsMeRing ? RING_LEVELS[contact.ringLevel] : 'takes only notes from you',
  ].filter(Boolean);
  return facts.length === 0 ? personLine(contact) : `${personLine(contact)}  (${facts.join(', ')})`;
}
