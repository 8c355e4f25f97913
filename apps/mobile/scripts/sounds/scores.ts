import { knockTiming, type MascotKind } from '../../src/design/mascots/knock';
import { chime, metal, pad, tone, type Voice, wood } from './voices';

export type Note = readonly [milliseconds: number, voice: Voice, gain?: number];

export interface Score {
  milliseconds: number;
  notes: readonly Note[];
}

const { taps, cycle } = knockTiming;
const [first, second] = taps;

function knock(one: Voice, two: Voice, ...call: Note[]): Score {
  return { milliseconds: cycle, notes: [[first, one], [second, two], ...call] };
}

const HOOT = [1, 0.12];
const MEW = [1, 0.7, 0.45, 0.15];
const BEEP = [1, 0, 0.3];
const QUACK = [0.3, 0.5, 0.9, 1, 0.7, 0.5, 0.4, 0.2];

/** Two taps, then a small call in the mascot's own voice. */
export const knocks: Record<MascotKind, Score> = {
  owl: knock(
    wood(1180),
    wood(1290),
    [640, tone(660, 625, 0.13, HOOT, 0.035), 0.35],
    [820, tone(625, 555, 0.27, HOOT, 0.05), 0.35],
  ),
  cat: knock(
    pad(520),
    pad(580),
    [640, tone(700, 1020, 0.13, MEW, 0.03), 0.18],
    [730, tone(1020, 680, 0.24, MEW, 0.04), 0.18],
  ),
  robot: knock(
    metal(830),
    metal(830),
    [660, tone(1047, 1047, 0.07, BEEP), 0.3],
    [760, tone(1568, 1568, 0.11, BEEP), 0.3],
  ),
  duck: knock(
    pad(400),
    pad(360),
    [first, tone(420, 760, 0.09, HOOT), 0.4],
    [second, tone(380, 700, 0.1, HOOT), 0.4],
    [660, tone(400, 310, 0.17, QUACK, 0.02), 0.14],
  ),
};

const [G5, A5, C6, D6, E6, G6, A6, C7] = [784, 880, 1047, 1175, 1319, 1568, 1760, 2093];
const PHRASES = [
  [G5, C6, E6, G6, E6, G6],
  [A5, C6, E6, A6, E6, A6],
  [G5, D6, G6, A6, G6, D6],
  [C6, E6, G6, C7, G6, C7],
];
const BEAT = 120;

/** Each knock cycle has its two taps, answered by a rising phrase on bells. */
export const urgentRing: Score = {
  milliseconds: PHRASES.length * cycle,
  notes: PHRASES.flatMap((phrase, index): Note[] => [
    ...taps.map((tap): Note => [index * cycle + tap, wood(760), 1.2]),
    ...phrase.map((pitch, beat): Note => [index * cycle + second + (beat + 2) * BEAT, chime(pitch), 1.2]),
  ]),
};

const HORN = [1, 0.15, 0.5, 0.08, 0.3, 0, 0.15];
const short = (at: number): Note => [at, tone(784, 784, 0.11, HORN)];
const long = (at: number): Note => [at, tone(523, 523, 0.33, HORN)];

/** SOS in Morse on two flat horn notes: nothing in it is like the urgent ring. */
export const sosRing: Score = {
  milliseconds: 2800,
  notes: [...[0, 180, 360].map(short), ...[600, 1000, 1400].map(long), ...[1860, 2040, 2220].map(short)],
};
