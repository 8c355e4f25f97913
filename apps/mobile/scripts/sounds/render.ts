import type { Score } from './scores';

/** 1 dB of headroom, for the peaks that resampling adds. */
const PEAK = 10 ** (-1 / 20);
const DRIVE = 2.1;

/** A note that outlasts the score wraps to its start, so a loop has no seam. */
export function render({ milliseconds, notes }: Score, rate: number): Float64Array {
  const mix = new Float64Array((milliseconds * rate) / 1000);
  for (const [at, voice, gain = 1] of notes) {
    const start = Math.round((at * rate) / 1000);
    for (let index = 0; index < voice.seconds * rate; index++) {
      const position = (start + index) % mix.length;
      mix[position] = (mix[position] ?? 0) + gain * voice.sample(index / rate, rate * 0.45);
    }
  }
  const loudest = peakOf(mix);
  // Rounding the peaks off makes the whole louder without clipping.
  return mix.map((sample) => (PEAK * Math.tanh((DRIVE * sample) / loudest)) / Math.tanh(DRIVE));
}

export function repeat(loop: Float64Array, length: number, fade: number): Float64Array {
  return Float64Array.from(
    { length },
    (_, index) => (loop[index % loop.length] ?? 0) * Math.min(1, index / fade, (length - 1 - index) / fade),
  );
}

export function peakOf(samples: Float64Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

export function rmsOf(samples: Float64Array): number {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
}

/** 16-bit mono PCM. */
export function wav(samples: Float64Array, rate: number): Buffer {
  const file = Buffer.alloc(44 + 2 * samples.length);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(1, 22);
  file.writeUInt32LE(rate, 24);
  file.writeUInt32LE(2 * rate, 28);
  file.writeUInt16LE(2, 32);
  file.writeUInt16LE(16, 34);
  file.write('data', 36);
  file.writeUInt32LE(2 * samples.length, 40);
  for (const [index, sample] of samples.entries()) file.writeInt16LE(Math.round(sample * 32_767), 44 + 2 * index);
  return file;
}
