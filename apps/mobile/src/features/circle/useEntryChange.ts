import type { CircleEntry } from '@nudge/protocol';
import { useEngine } from '@/engine';
import { toastFailure } from '@/features/account';

export function useEntryChange(): (contactId: string, changes: Partial<CircleEntry>) => void {
  const { circle } = useEngine();
  return (contactId, changes) => void circle.update(contactId, changes).catch(toastFailure);
}
