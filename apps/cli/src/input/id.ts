import { shortId } from '../show/nudges.ts';
import { refused, wrongUsage } from '../terminal/failure.ts';

const FEWEST_CHARACTERS = 4;

export const tidyId = (typed: string): string => typed.trim().toLowerCase();

/** The one nudge or device that is meant: by the start of its id, or of the short id that lists show. */
export function findById<Thing extends { id: string }>(typed: string, things: readonly Thing[], noun: string): Thing {
  const start = tidyId(typed);
  if (start.length < FEWEST_CHARACTERS) throw wrongUsage(`Give at least ${FEWEST_CHARACTERS} characters of the id.`);
  const matches = things.filter(({ id }) => id.startsWith(start) || shortId(id).startsWith(start));
  const [thing] = matches;
  if (!thing) throw refused('not_found', `No ${noun} here has the id ${typed}.`);
  if (matches.length === 1) return thing;
  throw refused('ambiguous', `That fits more than one ${noun}:`, ...matches.slice(-10).map(({ id }) => `  ${id}`));
}
