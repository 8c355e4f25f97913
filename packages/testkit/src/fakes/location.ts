import type { Cancel, Clock, Fix, Location } from '@nudge/client';
import { timings } from '@nudge/protocol';

export type Place = Pick<Fix, 'latitude' | 'longitude'> & Partial<Pick<Fix, 'accuracyM'>>;

/** A receiver that, while it is on, reports its place at once and every 15 s. It has no fix until it is moved. */
export class FakeLocation implements Location {
  permitted = true;
  /** How often the engine has turned it on. */
  starts = 0;
  private place: Place | null = null;
  private onFix: ((fix: Fix) => void) | null = null;
  private cancelNextFix: Cancel = () => {};
  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  get isOn(): boolean {
    return this.onFix !== null;
  }

  /** The next fix reports this place. Null loses the signal. */
  moveTo(place: Place | null): void {
    this.place = place;
  }

  /** Reports exactly this fix now, as a receiver might that is late or confused. */
  report(fix: Fix): void {
    this.onFix?.(fix);
  }

  async start(onFix: (fix: Fix) => void): Promise<boolean> {
    if (!this.permitted) return false;
    this.starts++;
    this.onFix = onFix;
    this.takeFix();
    return true;
  }

  async stop(): Promise<void> {
    this.onFix = null;
    this.cancelNextFix();
  }

  private takeFix(): void {
    this.cancelNextFix();
    this.cancelNextFix = this.clock.after(timings.locationPing, () => this.takeFix());
    if (this.place) this.report({ accuracyM: 8, ...this.place, takenAt: this.clock.wallTime() });
  }
}
