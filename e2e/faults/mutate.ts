import * as fc from 'fast-check';

/** Another seed or more runs search further: `NUDGE_MUTATION_SEED=7 NUDGE_MUTATION_RUNS=20 npx vitest run mutations`. */
export const seed = Number(process.env.NUDGE_MUTATION_SEED ?? 1);
export const effort = Number(process.env.NUDGE_MUTATION_RUNS ?? 1);

const AWKWARD: unknown[] = [
  ...[undefined, null, true, false, [], {}, [null], { toString: 1 }, JSON.parse('{"__proto__":{"admin":true}}')],
  ...[0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, -(2 ** 53 - 1), 1e308],
  ...['', ' ', 'a\u0000b', '\ud800', '\u202e', "'); --", '{"a",b}', '__proto__', 'constructor', 'x'.repeat(40_000)],
  ...['0000-01-01T00:00:00.000Z', '1970-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z', '2027-02-30T00:00:00Z'],
  ...['00000000-0000-0000-0000-000000000000', 'ffffffff-ffff-7fff-ffff-ffffffffffff', 'A'.repeat(43)],
];

export interface Mutation {
  /** Picks the place, among however many there are. */
  at: number;
  kind: 'replace' | 'edit' | 'borrow' | 'cut';
  value: unknown;
}

export const mutation: fc.Arbitrary<Mutation> = fc.record({
  at: fc.noBias(fc.nat()),
  kind: fc.constantFrom('replace', 'replace', 'replace', 'edit', 'borrow', 'cut'),
  value: fc.oneof({ weight: 6, arbitrary: fc.constantFrom(...AWKWARD) }, { weight: 1, arbitrary: fc.jsonValue() }),
});

type Place = [holder: Record<string, unknown>, key: string];

function placesIn(value: unknown): Place[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, inner]): Place[] => [[value as Place[0], key], ...placesIn(inner)]);
}

/** Changes one character, or cuts the text short there. */
export function mutateText(text: string, { at, kind }: Mutation): string {
  const index = at % (text.length + 1);
  return text.slice(0, index) + (kind === 'cut' ? '' : (text[index] === '1' ? '2' : '1') + text.slice(index + 1));
}

/** The JSON with one fault: a part replaced, altered or taken from elsewhere in it, or its end missing. */
export function mutateJson(json: string, change: Mutation): string {
  if (change.kind === 'cut' || json === '') return mutateText(json, change);
  const root = { root: JSON.parse(json) };
  const places = placesIn(root);
  const [holder, key] = places[change.at % places.length] as Place;
  const [lender, lent] = places[(change.at >> 8) % places.length] as Place;
  const old = holder[key];
  if (change.kind === 'borrow') holder[key] = structuredClone(lender[lent]);
  else holder[key] = change.kind === 'edit' && typeof old === 'string' ? mutateText(old, change) : change.value;
  return JSON.stringify(root.root) ?? '';
}
