import { isPagerError, type PagerError, timings } from '@nudge/protocol';
import type { Change } from '../cache/cache.ts';
import type { Core } from '../core.ts';
import { isTemporary } from '../sync/http.ts';
import { Alarm, Listeners } from '../tasks.ts';
import { dequeue, type Handler, type Handlers, type Job, LANES, type Lane, laneOf, type Outcome } from './jobs.ts';

/** A lane does not start a job while one of these is in the middle of its own. */
const YIELDS_TO: Partial<Record<Lane, Lane[]>> = {
  pings: ['sos'],
  urgent: ['sos'],
  nudges: ['sos', 'urgent'],
  uploads: ['sos', 'urgent'],
  downloads: ['sos', 'urgent'],
};

const SOS_LANES: Lane[] = ['sos', 'pings', 'answers'];

interface LaneState {
  running: Promise<void> | null;
  /** Something happened during the running try that makes waiting after it pointless. */
  hurried: boolean;
  /** Of the job at its head. */
  failures: number;
  retryAt: number;
  retry: Alarm;
  newestTurn: number;
}

/** Sends the stored jobs, and keeps each until the server has taken or refused it. */
export class Outbox {
  /** A lane stalled or began to move again. */
  readonly changes = new Listeners();
  #started = false;
  readonly #lanes: Record<Lane, LaneState>;
  readonly #core: Core;
  readonly #handlers: Handlers;

  constructor(core: Core, handlers: Handlers) {
    this.#core = core;
    this.#handlers = handlers;
    const newLane = (): LaneState => ({
      running: null,
      hurried: false,
      failures: 0,
      retryAt: 0,
      retry: new Alarm(core.tasks),
      newestTurn: 0,
    });
    this.#lanes = Object.fromEntries(LANES.map((lane) => [lane, newLane()])) as Record<Lane, LaneState>;
  }

  isStalled(lane: Lane): boolean {
    return this.#lanes[lane].failures > 0;
  }

  /** From now on, jobs go as soon as they are stored. */
  start(): void {
    this.#started = true;
    this.pump();
  }

  retryNow(): void {
    for (const lane of LANES) this.#hurry(lane);
    this.pump();
  }

  /** Tries everything once, and resolves when none of `lanes` can move. */
  flush(lanes: readonly Lane[]): Promise<void> {
    this.#started = true;
    this.retryNow();
    return this.settled(lanes);
  }

  async settled(lanes: readonly Lane[] = LANES): Promise<void> {
    for (;;) {
      const running = lanes.flatMap((lane) => this.#lanes[lane].running ?? []);
      if (running.length === 0) return;
      await Promise.all(running);
    }
  }

  pump(): void {
    const { cache, session, tasks, ports } = this.#core;
    if (
      !this.#started ||
      tasks.closed ||
      !session.identity ||
      session.identity.deviceId !== cache.docs.session?.deviceId
    )
      return;
    const heads = new Map<Lane, [string, Job]>();
    for (const [turn, job] of Object.entries(cache.docs.outbox)) {
      const lane = laneOf(job);
      if (!heads.has(lane)) heads.set(lane, [turn, job]);
      if (Number(turn) <= this.#lanes[lane].newestTurn) continue;
      // A new page must not sit out an older one's five-minute wait.
      this.#lanes[lane].newestTurn = Number(turn);
      this.#hurry(lane);
    }
    for (const lane of LANES) {
      const state = this.#lanes[lane];
      const head = heads.get(lane);
      if (!head) state.failures = 0;
      // By the clock and not the timer, since a location fix may wake a phone whose timers are suspended.
      const isDue = state.retryAt <= ports.clock.monotonicTime();
      if (!head || !isDue || state.running || YIELDS_TO[lane]?.some((other) => this.#lanes[other].running)) continue;
      state.retry.clear();
      state.hurried = false;
      const running = this.#attempt(lane, ...head).finally(() => {
        state.running = null;
        this.pump();
      });
      state.running = running;
      tasks.run(() => running);
    }
  }

  #hurry(lane: Lane): void {
    this.#lanes[lane].retryAt = 0;
    this.#lanes[lane].hurried = true;
  }

  async #attempt(lane: Lane, turn: string, job: Job): Promise<void> {
    const { cache, tasks } = this.#core;
    const state = this.#lanes[lane];
    const handler = this.#handlers[job.type] as Handler<Job>;
    const wasStalled = state.failures > 0;
    try {
      const outcome = await handler.run(job).catch((error: unknown): Outcome => {
        if (isTemporary(error)) throw error;
        return (change: Change) => handler.refused?.(job, (error as PagerError).body, change);
      });
      if (tasks.closed) return;
      await cache.writeOrHold(async (change) => {
        dequeue(change, (_, key) => key === turn);
        await outcome?.(change);
        for (const entry of change.journal) if (entry.type === 'refused') entry.turn = turn;
      });
      state.failures = 0;
    } catch (error) {
      tasks.report(error);
      this.#backOff(lane, isPagerError(error) ? error.body.retryAfterMs : undefined);
    }
    if (wasStalled !== state.failures > 0) this.changes.emit();
  }

  #backOff(lane: Lane, askedMs: number | undefined): void {
    const state = this.#lanes[lane];
    const schedule = SOS_LANES.includes(lane) ? [timings.sosRetry] : timings.outboxBackoff;
    const scheduled = schedule[Math.min(state.failures++, schedule.length - 1)] ?? 0;
    const delay = askedMs ?? (state.hurried ? 0 : scheduled);
    if (delay === 0) return;
    state.retryAt = this.#core.ports.clock.monotonicTime() + delay;
    state.retry.set(delay, () => {
      state.retryAt = 0;
      this.pump();
    });
  }
}
