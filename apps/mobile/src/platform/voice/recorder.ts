/** AAC-LC in MP4, which every platform plays. */
export interface Recording {
  bytes: Uint8Array;
  durationMs: number;
}

export interface Recorder {
  /** `level` runs from 0 for silence to 1 for the loudest. `stopped`: it ended by itself, as for a phone call. */
  read(): { level: number; elapsedMs: number; stopped: boolean };
  finish(): Promise<Recording>;
  discard(): void;
}

export const voiceFormat = { sampleRate: 48_000, bitRate: 64_000 } as const;

const SILENCE_DB = -55;

export function levelOf(decibels: number): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DB));
}
