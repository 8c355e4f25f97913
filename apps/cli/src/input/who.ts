import type { Contact, Engine } from '@nudge/client';
import { serverErrors, typedPagerId } from '@nudge/protocol';
import { personLine, type Someone } from '../show/people.ts';
import { refused } from '../terminal/failure.ts';

const fold = (name: string): string =>
  name
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase()
    .toLowerCase();
const withoutAccents = (name: string): string =>
  fold(name)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
const listed = (people: readonly Someone[]): string[] => people.map((person) => `  ${personLine(person)}`);

function matchesOf<Person extends Someone>(who: string, people: readonly Person[]): Person[] {
  const id = typedPagerId.safeParse(who).data;
  const byId = people.filter((person) => person.pagerId === id);
  // People choose their own names, so one who takes another's pager ID as a name must not get what is sent to it.
  if (byId.length > 0 || (id && /^\S{4} ?\S{4}$/.test(who) && /\d/.test(id))) return byId;
  return people.filter(({ displayName }) => displayName && fold(displayName) === fold(who));
}

/** The one person whom a pager ID or a whole name means. A near miss is offered, never paged. */
export function findPerson<Person extends Someone>(
  who: string,
  people: readonly Person[],
  whenNobody: { code: string; sentence: string },
): Person {
  const matches = matchesOf(who, people);
  const [person] = matches;
  if (matches.length > 1) {
    throw refused('ambiguous', `More than one person is called "${who}". Use the pager ID:`, ...listed(matches));
  }
  if (person) return person;
  const near = people.filter(({ displayName }) => withoutAccents(displayName ?? '').includes(withoutAccents(who)));
  throw refused(whenNobody.code, whenNobody.sentence, ...(near.length > 0 ? ['Did you mean:', ...listed(near)] : []));
}

export function findContact(engine: Engine, who: string): Contact {
  const sentence = `"${who}" is not in your circle. ${serverErrors.not_connected[1]}`;
  return findPerson(who, engine.getState().contacts, { code: 'not_connected', sentence });
}
