import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { knockTiming } from '../../src/design/mascots/knock';
import { peakOf, rmsOf } from './render';

function load(name) {
  const file = readFileSync(new URL(`../../assets/sounds/${name}.wav`, import.meta.url));
  const rate = file.readUInt32LE(24);
  const samples = Float64Array.from(
    { length: file.readUInt32LE(40) / 2 },
    (_, i) => file.readInt16LE(44 + 2 * i) / 32768,
  );
  const level = (from, to) => rmsOf(samples.slice((from * rate) / 1000, (to * rate) / 1000));
  return { samples, level, milliseconds: (samples.length * 1000) / rate };
}

test.each(['knock_owl', 'knock_cat', 'knock_robot', 'knock_duck', 'ring_urgent'])('%s lands on the taps', (name) => {
  const { level, milliseconds } = load(name);
  expect(milliseconds % knockTiming.cycle).toBe(0);
  for (const tap of knockTiming.taps) expect(level(tap, tap + 20)).toBeGreaterThan(2 * level(tap - 20, tap));
});

test.each(['ring_urgent', 'ring_sos', 'ring_urgent_long', 'ring_sos_long'])('%s is loud and does not clip', (name) => {
  const { samples } = load(name);
  expect(20 * Math.log10(rmsOf(samples))).toBeGreaterThan(-13);
  expect(peakOf(samples)).toBeLessThan(0.9);
});

test.each(['ring_urgent', 'ring_sos'])('%s loops without a click', (name) => {
  const { samples } = load(name);
  const lastSteps = samples.slice(-50).map((sample, i) => sample - samples.at(i - 51));
  expect(Math.abs(samples[0] - samples.at(-1))).toBeLessThanOrEqual(peakOf(lastSteps) * 1.1);
});

test.each(['ring_urgent_long', 'ring_sos_long'])('%s is short enough for an iOS notification', (name) => {
  expect(load(name).milliseconds).toBe(28_000);
});
