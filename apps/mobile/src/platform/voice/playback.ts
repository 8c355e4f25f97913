export interface PlaybackListener {
  onProgress(positionMs: number): void;
  onEnd(): void;
  onFailure(): void;
}

export const PROGRESS_EVERY_MS = 100;
