import { expect, test } from 'vitest';
import { simulate } from './simulate.ts';

const STEPS = 200;

/** SEEDS=1-1000 runs a range, and SEEDS=17,40 single seeds. */
const seeds = (process.env.SEEDS ?? '1-4').split(',').flatMap((range) => {
  const [first, last = first] = range.split('-').map(Number);
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
});

test.each(seeds)('seed %i keeps every promise', { timeout: 300_000 }, async (seed) => {
  const counts = await simulate({ seed, steps: STEPS });
  expect(counts.nudges + counts.rounds + counts.partings).toBeGreaterThan(0);
});
