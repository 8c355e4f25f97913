import { refused, wrongUsage } from '../terminal/failure.ts';

const SHORTEST_PREFIX = 4;

/** The one nudge or device whose id starts as typed. */
export function findById<Thing extends { id: string }>(typed: string, things: readonly Thing[], noun: string): Thing {
  const prefix = typed.trim().toLowerCase();
  if (prefix.length < SHORTEST_PREFIX)
    throw wrongUsage(`Give at least ${SHORTEST_PREFIX} characters of the ${noun}'s id.`);
  const matches = things.filter(({ id }) => id.startsWith(prefix));
  const [thing] = matches;
  if (!thing) throw refused('not_found', `No ${noun} here has the id ${typed}.`);
  if (matches.length === 1) return thing;
  throw refused('ambiguous', `More than one ${noun} has an id that starts so:`, ...matches.map(({ id }) => `  ${id}`));
}
