import type { Alerts, Notice, Ring } from '@nudge/client';

export interface RecordedRing extends Ring {
  /** By the world's clock. */
  startedAt: number;
  stoppedAt: number | null;
}

const isSameRing = (one: Ring, other: Ring): boolean => one.id === other.id && one.round === other.round;

/** A phone's speaker and notification shade, written down. */
export class RecordedAlerts implements Alerts {
  /** What `canAlert` answers. After setting it to true, call `engine.wake()`. */
  enabled = true;
  /** What rings now. */
  queue: readonly Ring[] = [];
  /** Every ring that ever started. One that stops and starts again is here twice. */
  readonly rings: RecordedRing[] = [];
  readonly notices: Notice[] = [];
  readonly silenced: { id: string; round: number }[] = [];
  /** When the scheduled "Are you safe?" reminders are due, by the world's clock. */
  reminders: readonly number[] = [];
  private readonly now: () => number;

  constructor(now: () => number) {
    this.now = now;
  }

  canAlert(): boolean {
    return this.enabled;
  }

  ring(queue: readonly Ring[]): void {
    const sounding = this.rings.filter((ring) => ring.stoppedAt === null);
    for (const ring of sounding) {
      if (!queue.some((queued) => isSameRing(queued, ring))) ring.stoppedAt = this.now();
    }
    for (const queued of queue) {
      if (sounding.some((ring) => isSameRing(queued, ring))) continue;
      this.rings.push({ ...queued, startedAt: this.now(), stoppedAt: null });
    }
    this.queue = queue;
  }

  silence(id: string, round: number): void {
    this.silenced.push({ id, round });
  }

  notify(notice: Notice): void {
    this.notices.push(notice);
  }

  scheduleSosReminders(delaysMs: readonly number[]): void {
    this.reminders = delaysMs.map((delay) => this.now() + delay);
  }
}
