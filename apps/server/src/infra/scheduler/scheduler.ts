import type { Clock } from '../clock.ts';
import type { Log } from '../log.ts';

/** Work that is due by a column in the database. Each job is a lane of its own and never waits for another. */
export interface Job {
  name: string;
  /** Claims a batch of due rows with SKIP LOCKED and does it. True if there were any: it is then run again at once. */
  run(): Promise<boolean>;
  /** When the next row is due, so that the lane wakes exactly then. */
  nextDueAt?(): Promise<number | null>;
  /** The longest sleep, which bounds how late a row written by another node is seen. Housekeeping sets a long one. */
  pollMs?: number;
  /** Resolves when work that `run` left going in the background has ended. */
  settled?(): Promise<void>;
  /** Ends that work at a shutdown, after the last `run`. */
  close?(): Promise<void>;
}

export interface Scheduler {
  start(jobs: Job[]): void;
  /** Has a job look at once, after a commit that made something due. */
  wake(name: string): void;
  /** Runs every job until nothing is due. */
  drain(): Promise<void>;
  /** When each job that can tell is next due. */
  dueTimes(): Promise<number[]>;
  close(): Promise<void>;
}

const POLL_MS = 250;
/** A row that is due but held by another node is not asked for in a tight loop. */
const SHORTEST_SLEEP_MS = 2;

class Lane {
  readonly job: Job;
  /** How many of its runs found work, whoever asked for them. */
  batches = 0;
  #turn: Promise<unknown> = Promise.resolve();
  #isWanted = false;
  #endSleep: () => void = () => {};

  constructor(job: Job) {
    this.job = job;
  }

  /** Runs take turns, so that a drain also waits for the run that is under way. */
  run(): Promise<boolean> {
    const run = this.#turn.then(async () => {
      const hadWork = await this.job.run();
      if (hadWork) this.batches++;
      return hadWork;
    });
    this.#turn = run.catch(() => {});
    return run;
  }

  wake(): void {
    this.#isWanted = true;
    this.#endSleep();
  }

  async sleep(ms: number): Promise<void> {
    if (!this.#isWanted) {
      await new Promise<void>((resolve) => {
        const timer = setTimeout(resolve, ms);
        this.#endSleep = (): void => {
          clearTimeout(timer);
          resolve();
        };
      });
    }
    this.#isWanted = false;
  }
}

export function createScheduler(clock: Clock, log: Log, onFailure?: (job: string) => void): Scheduler {
  const lanes = new Map<string, Lane>();
  const loops: Promise<void>[] = [];
  let isClosed = false;

  async function loop(lane: Lane): Promise<void> {
    const { job } = lane;
    while (!isClosed) {
      let sleepMs = job.pollMs ?? POLL_MS;
      try {
        if (await lane.run()) continue;
        const dueAt = (await job.nextDueAt?.()) ?? Number.POSITIVE_INFINITY;
        sleepMs = Math.min(sleepMs, Math.max(SHORTEST_SLEEP_MS, dueAt - clock.now()));
      } catch (error) {
        log.error('job failed', { job: job.name, error });
        onFailure?.(job.name);
      }
      await lane.sleep(sleepMs);
    }
  }

  return {
    start(jobs: Job[]): void {
      for (const job of jobs) {
        const lane = new Lane(job);
        lanes.set(job.name, lane);
        loops.push(loop(lane));
      }
    },
    wake: (name) => lanes.get(name)?.wake(),
    async drain(): Promise<void> {
      // One job's work can make another's due, also when its own loop did that work, so a round has to see none at all.
      const batches = (): number => [...lanes.values()].reduce((sum, lane) => sum + lane.batches, 0);
      for (let before = -1; before !== batches(); ) {
        before = batches();
        for (const lane of lanes.values()) {
          await lane.run();
          await lane.job.settled?.();
        }
      }
    },
    async dueTimes(): Promise<number[]> {
      const times = await Promise.all([...lanes.values()].map((lane) => lane.job.nextDueAt?.()));
      return times.filter((time) => typeof time === 'number');
    },
    async close(): Promise<void> {
      isClosed = true;
      for (const lane of lanes.values()) lane.wake();
      await Promise.all(loops);
      await Promise.all([...lanes.values()].map((lane) => lane.job.close?.()));
    },
  };
}
