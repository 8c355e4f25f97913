import { preferenceKeys, setPreference } from './preferences';

const KINDS = ['draft', 'attachment', 'phone-number', 'report-note'] as const;

/** The key of a preference that is about one person, and goes when they delete their account. */
export const personKey = (kind: (typeof KINDS)[number], userId: string): string => `${kind}.${userId}`;

export function peopleWithPreferences(): string[] {
  const userIds = preferenceKeys().flatMap((key) => {
    const kind = KINDS.find((each) => key.startsWith(personKey(each, '')));
    return kind ? key.slice(personKey(kind, '').length) : [];
  });
  return [...new Set(userIds)];
}

export function dropPreferencesAbout(userId: string): void {
  for (const kind of KINDS) setPreference(personKey(kind, userId), null);
}
