import type { Engine, Happening, NudgeView } from '@nudge/client';
import { reportPrinted } from '../device/submit.ts';
import { showHappening } from '../show/happenings.ts';
import { messageOf } from '../terminal/failure.ts';
import { note, type Output } from '../terminal/output.ts';

/** Enough to tell a repeat from news, without growing for as long as a watch runs. */
const REMEMBERED_NUDGES = 10_000;
const LARGEST_SLICE = 200;

/** Prints each thing once, in order, and reports it as delivered only when it is on the screen. */
export class Printer {
  private readonly printed = new Set<string>();
  private readonly engine: Engine;
  private readonly output: Output;

  constructor(engine: Engine, output: Output) {
    this.engine = engine;
    this.output = output;
  }

  /**
   * Takes some from the front of `pending`. A pipe accepts lines that its reader may never use, as with `| head -2`,
   * so they go one at a time at first, and in larger slices once the reader has stayed for many.
   */
  async printNext(pending: Happening[]): Promise<void> {
    const count = Math.min(LARGEST_SLICE, 1 + Math.floor(this.printed.size / 10));
    const shown: NudgeView[] = [];
    try {
      for (const happening of pending.splice(0, count)) await this.print(happening, shown);
    } finally {
      if (shown.length > 0) this.output.bell();
      // A full disk must not end the watch: an SOS can still come in.
      await reportPrinted(this.engine, shown).catch((error) => note(`warning: ${messageOf(error)}`));
    }
  }

  private async print(happening: Happening, shown: NudgeView[]): Promise<void> {
    if (happening.type === 'nudge.received' && !this.isFirst(happening.nudge.id)) return;
    if (happening.type === 'nudge.status' && !this.isNews(happening.nudge)) return;
    const { json, lines } = showHappening(this.engine, happening);
    await this.output.show({ type: happening.type, ...json }, lines);
    if (happening.type === 'sos.alert') await this.engine.sos.markDelivered(happening.sos.id);
    if (happening.type === 'nudge.received') shown.push(happening.nudge);
  }

  /** That a received nudge was delivered or seen is only the echo of showing it. */
  private isNews({ id, direction, state, progress }: NudgeView): boolean {
    const isEcho = direction === 'received' && state !== 'acknowledged' && state !== 'cancelled';
    return !isEcho && this.isFirst(`${id} ${state} ${progress}`);
  }

  private isFirst(key: string): boolean {
    if (this.printed.has(key)) return false;
    this.printed.add(key);
    if (this.printed.size > REMEMBERED_NUDGES) this.printed.delete(this.printed.values().next().value as string);
    return true;
  }
}
