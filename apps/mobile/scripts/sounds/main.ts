import { mkdirSync, writeFileSync } from 'node:fs';
import { peakOf, render, repeat, rmsOf, wav } from './render';
import { knocks, sosRing, urgentRing } from './scores';

const RATE = 22_050;
const LONG_RATE = 11_025;
/** iOS plays its default sound in place of one that reaches 30 s. */
const LONG_SECONDS = 28;

function save(name: string, samples: Float64Array, rate: number): void {
  writeFileSync(`assets/sounds/${name}.wav`, wav(samples, rate));
  const decibels = (level: number): string => `${(20 * Math.log10(level)).toFixed(1)} dBFS`;
  console.log(
    `${name}: ${samples.length / rate} s, peak ${decibels(peakOf(samples))}, RMS ${decibels(rmsOf(samples))}`,
  );
}

mkdirSync('assets/sounds', { recursive: true });
for (const [kind, score] of Object.entries(knocks)) save(`knock_${kind}`, render(score, RATE), RATE);
for (const [name, score] of Object.entries({ ring_urgent: urgentRing, ring_sos: sosRing })) {
  save(name, render(score, RATE), RATE);
  save(`${name}_long`, repeat(render(score, LONG_RATE), LONG_SECONDS * LONG_RATE, LONG_RATE / 100), LONG_RATE);
}
