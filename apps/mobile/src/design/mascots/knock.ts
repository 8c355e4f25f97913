export type { Mascot as MascotKind } from '@nudge/protocol';

/** Milliseconds from the start of a knock. Animation, sounds and haptics all keep to it. */
export const knockTiming = {
  lean: 150,
  taps: [220, 400],
  cycle: 1400,
} as const;
