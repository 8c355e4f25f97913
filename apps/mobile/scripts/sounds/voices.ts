/** A sound as a function of seconds since it began. It leaves out partials above `highest` hertz. */
export interface Voice {
  seconds: number;
  sample: (time: number, highest: number) => number;
}

/** A multiple of the pitch, its loudness, and the seconds in which it fades to about a third. */
type Partial = readonly [ratio: number, gain: number, decay: number];

const TURN = 2 * Math.PI;

function edges(time: number, seconds: number, attack: number, release: number): number {
  return Math.max(0, Math.min(1, time / attack, (seconds - time) / release));
}

function struck(pitch: number, seconds: number, partials: readonly Partial[]): Voice {
  return {
    seconds,
    sample: (time, highest) =>
      edges(time, seconds, 0.001, 0.03) *
      partials
        .filter(([ratio]) => ratio * pitch < highest)
        .reduce(
          (sum, [ratio, gain, decay]) => sum + gain * Math.exp(-time / decay) * Math.sin(TURN * pitch * ratio * time),
          0,
        ),
  };
}

/** Knuckles or a beak on wood. Pitched high, because a phone's speaker gives little below 500 Hz. */
export function wood(pitch: number): Voice {
  return struck(pitch, 0.17, [
    [0.41, 0.5, 0.035],
    [1, 1, 0.028],
    [1.58, 0.7, 0.018],
    [2.31, 0.5, 0.011],
    [3.73, 0.35, 0.006],
    [5.1, 0.25, 0.003],
  ]);
}

export function pad(pitch: number): Voice {
  return struck(pitch, 0.17, [
    [0.5, 0.6, 0.04],
    [1, 1, 0.034],
    [1.47, 0.5, 0.02],
    [2.2, 0.15, 0.01],
  ]);
}

export function metal(pitch: number): Voice {
  return struck(pitch, 0.4, [
    [0.5, 0.5, 0.02],
    [1, 1, 0.06],
    [1.51, 0.6, 0.08],
    [2.76, 0.5, 0.05],
    [4.07, 0.3, 0.025],
  ]);
}

export function chime(pitch: number): Voice {
  return struck(pitch, 0.7, [
    [1, 1, 0.2],
    [2, 0.5, 0.14],
    [3, 0.25, 0.08],
    [4.2, 0.15, 0.03],
  ]);
}

/** A held note that slides between two pitches, with the given strength of each harmonic. */
export function tone(from: number, to: number, seconds: number, harmonics: readonly number[], softness = 0.008): Voice {
  return {
    seconds,
    sample(time, highest) {
      const phase = TURN * (from * time + ((to - from) * time * time) / (2 * seconds));
      const wave = harmonics.reduce(
        (sum, gain, index) =>
          (index + 1) * Math.max(from, to) < highest ? sum + gain * Math.sin((index + 1) * phase) : sum,
        0,
      );
      return wave * edges(time, seconds, softness, 2 * softness);
    },
  };
}
