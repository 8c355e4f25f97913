/** The server's only source of the date. SQL takes its times from here too, never from `now()`. */
export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
}

export const systemClock: Clock = { now: (): number => Date.now() };
