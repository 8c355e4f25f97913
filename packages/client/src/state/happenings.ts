import type { Commit } from '../cache/cache.ts';
import type { Documents } from '../cache/documents.ts';
import type { JournalEntry } from '../cache/records.ts';
import { findPerson } from '../features/circle/circle.ts';
import type { NudgeViewer } from '../features/nudges/view.ts';
import { incomingSosView } from '../features/sos/view.ts';
import type { Happening, Notice } from '../views.ts';

/** Fills in what a journal entry refers to. Null when that has gone since. */
export function describe(
  entry: JournalEntry,
  commit: Commit,
  docs: Documents,
  view: NudgeViewer,
): Happening | Notice | null {
  if ('nudgeId' in entry) {
    const stored = commit.nudge(entry.nudgeId);
    if (!stored) return null;
    const nudge = view('status' in entry ? { ...stored, status: entry.status } : stored);
    const person = findPerson(docs, nudge.contactId);
    if (entry.type === 'nudge.failed') return { type: entry.type, to: person, nudge };
    if (entry.type === 'nudge.missed') return person && { type: 'nudge', from: person, nudge, count: 1, missed: true };
    return { type: entry.type, nudge };
  }
  if ('sosId' in entry) {
    const stored = docs.incomingSos[entry.sosId];
    return stored ? { type: entry.type, sos: incomingSosView(docs, stored) } : null;
  }
  if ('userId' in entry) {
    const { userId, ...rest } = entry;
    const from = findPerson(docs, userId);
    return from && { ...rest, from };
  }
  return entry;
}

const FOR_PROGRAMS_ONLY = new Set(['nudge.received', 'nudge.status', 'sos.alert', 'sos.location']);

export const isForPeople = ({ type }: JournalEntry): boolean => !FOR_PROGRAMS_ONLY.has(type);
export const isNotice = (told: Happening | Notice): told is Notice => !FOR_PROGRAMS_ONLY.has(told.type);
export const isHappening = (told: Happening | Notice): told is Happening => told.type !== 'nudge';
