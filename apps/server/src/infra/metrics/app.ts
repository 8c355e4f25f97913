import { SECOND } from '@nudge/protocol';
import fastify, { type FastifyInstance } from 'fastify';
import type { Context } from '../../context.ts';
import type { Metrics } from './metrics.ts';

/** A server of its own, so that no proxy rule for the product can publish the metrics by mistake. */
export function createMetricsApp({ db, clock, load }: Context, metrics: Metrics): FastifyInstance {
  // The other metrics matter most while the database is down, so they neither fail nor wait with it.
  const ask = (statement: string) => (): Promise<number> =>
    Promise.race([
      db.query<{ value: number }>(statement, [new Date(clock.now())]).then(
        ([row]) => row?.value ?? 0,
        () => Number.NaN,
      ),
      new Promise<number>((resolve) => setTimeout(resolve, 2 * SECOND, Number.NaN).unref()),
    ]);

  metrics.gauge('calls_under_way', 'Calls that are queued or running.', () => load.calls);
  metrics.gauge('calls_under_way_bytes', 'What those calls hold. Shedding goes by this.', () => load.bytes);
  metrics.gauge(
    'pushes_due',
    'Pushes that wait for a worker, on all nodes together.',
    ask('select count(*) as value from pushes where due_at <= $1'),
  );
  metrics.gauge(
    'timer_overdue_seconds',
    'How long the oldest SOS or check-in timer that has not fired has been due, on all nodes together.',
    ask(`select greatest(0, extract(epoch from $1 - least(
           (select min(next_alert_at) from sos_events), (select min(wake_at) from check_ins))))::float8 as value`),
  );

  const app = fastify({ forceCloseConnections: true });
  app.get('/metrics', async (_request, reply) =>
    reply.type(metrics.registry.contentType).send(await metrics.registry.metrics()),
  );
  return app;
}
