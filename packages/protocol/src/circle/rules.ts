import type { CircleEntry, RingLevel } from './schemas.ts';

/** Nobody is both alerted first and left out of an SOS, so the newer choice undoes the other. */
export function withImpliedChanges(changes: Partial<CircleEntry>): Partial<CircleEntry> {
  if (changes.inSos === false) return { ...changes, isEmergency: false };
  return changes.isEmergency ? { ...changes, inSos: true } : changes;
}

/** Why no emergency contact is sure to be rung. Null when there are none, or when one rings or hides their level. */
export function emergencyRingProblem(
  contacts: readonly (CircleEntry & { ringLevel: RingLevel })[],
): 'signed_out' | 'may_not_ring' | null {
  const levels = contacts.filter(({ isEmergency, inSos }) => isEmergency && inSos).map(({ ringLevel }) => ringLevel);
  if (levels.length === 0 || levels.includes('rings') || levels.includes('hidden')) return null;
  return levels.includes('may_not_ring') ? 'may_not_ring' : 'signed_out';
}
