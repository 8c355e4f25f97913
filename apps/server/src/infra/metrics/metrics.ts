import { SECOND } from '@nudge/protocol';
import { Counter, collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

const DELIVERY_SECONDS = [0.05, 0.1, 0.25, 0.5, 1, 2, 5, 10, 30, 60, 180, 3600];
const WORK_SECONDS = [0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10];

/** What one node counts. Every label comes from a short fixed list, so none can name a person. */
export class Metrics {
  readonly registry = new Registry();
  readonly #calls = this.#counter('calls', 'Calls by their outcome: ok or an error code.', ['call', 'outcome']);
  readonly #pushes = this.#counter('pushes', 'Tries to push, by their outcome.', ['service', 'outcome']);
  readonly #jobFailures = this.#counter('job_failures', 'Runs of a timer or housekeeping job that failed.', ['job']);
  readonly #callTime = this.#histogram('call', 'From taking a call to its answer.', 'priority', WORK_SECONDS);
  readonly #lateness = this.#histogram('timer_lateness', 'From due to committed.', 'timer', WORK_SECONDS);
  readonly #delivery = this.#histogram(
    'delivery',
    "From accepting an alert to the first receipt of a recipient's device.",
    'alert',
    DELIVERY_SECONDS,
  );

  constructor() {
    collectDefaultMetrics({ register: this.registry });
  }

  called(call: string, outcome: string): void {
    this.#calls.inc({ call, outcome });
  }

  answered(priority: string, ms: number): void {
    this.#callTime.observe({ priority }, ms / SECOND);
  }

  delivered(alert: 'normal' | 'urgent' | 'sos', ms: number): void {
    this.#delivery.observe({ alert }, Math.max(0, ms) / SECOND);
  }

  pushed(service: string, outcome: 'accepted' | 'gone' | 'refused' | 'failed'): void {
    this.#pushes.inc({ service, outcome });
  }

  timerFired(timer: 'sos' | 'check_in', lateMs: number): void {
    this.#lateness.observe({ timer }, Math.max(0, lateMs) / SECOND);
  }

  jobFailed(job: string): void {
    this.#jobFailures.inc({ job });
  }

  /** A value that is read only when someone asks for the metrics. */
  gauge(name: string, help: string, read: () => number | Promise<number>): void {
    new Gauge({
      name: `nudge_${name}`,
      help,
      registers: [this.registry],
      async collect(): Promise<void> {
        this.set(await read());
      },
    });
  }

  #counter(name: string, help: string, labelNames: string[]): Counter {
    return new Counter({ name: `nudge_${name}_total`, help, labelNames, registers: [this.registry] });
  }

  #histogram(name: string, help: string, label: string, buckets: number[]): Histogram {
    const registers = [this.registry];
    return new Histogram({ name: `nudge_${name}_seconds`, help, labelNames: [label], buckets, registers });
  }
}
