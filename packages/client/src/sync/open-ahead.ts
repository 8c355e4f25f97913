import { type Cursor, type Nudge, type Opened, SECOND } from '@nudge/protocol';
import type { Core } from '../core.ts';
import { deliveryOf } from '../features/nudges/events.ts';
import type { OpenedAhead, ReadEvent } from './page-context.ts';

/** Fewer are opened in less time than another thread needs to start. */
const FEWEST_AHEAD = 100;
const PATIENCE = 2 * SECOND;

/** Waits for the envelopes, though never for long: what is missing from the result is opened on this thread. */
export type Opening = () => Promise<[Nudge, OpenedAhead][]>;

/** Starts on a backlog's envelopes where the platform has other threads, while earlier pages are still being stored. */
export function aheadOpener({
  ports,
  tasks,
  cache,
  session,
}: Pick<Core, 'ports' | 'tasks' | 'cache' | 'session'>): (events: readonly ReadEvent[], end: Cursor) => Opening[] {
  /** An answer is overdue, so no later page waits for its own. */
  let isStuck = false;
  /** A push has the log fetched while the socket brings it too. */
  let started: (Cursor & { deviceId: string }) | undefined;

  function patiently(results: Promise<Opened[]>): Promise<Opened[]> {
    return new Promise((resolve) => {
      const giveUp = (): void => {
        isStuck = true;
        resolve([]);
      };
      if (isStuck || tasks.closed) return giveUp();
      const stops = [tasks.after(PATIENCE, giveUp), tasks.onClose(giveUp)];
      void results.then((opened) => {
        for (const stop of stops) stop();
        isStuck = false;
        resolve(opened);
      });
    });
  }

  return (events, end) => {
    if (!ports.openEnvelopes || !session.identity || isStuck) return [];
    const { docs } = cache;
    const { sealer } = session;
    const isSameLog = started?.deviceId === sealer.deviceId && started.epoch === end.epoch;
    const after = Math.max(docs.cursor?.seq ?? 0, (isSameLog && started?.seq) || 0);
    const wanted = events.flatMap(({ known, raw }) => {
      if (!known || !('nudge' in known) || raw.seq <= after) return [];
      const delivery = deliveryOf(docs, sealer, known.nudge);
      return delivery ? [{ nudge: known.nudge, delivery }] : [];
    });
    if (wanted.length < FEWEST_AHEAD) return [];

    started = { ...end, deviceId: sealer.deviceId };
    const results = ports.openEnvelopes(wanted.map(({ delivery }) => delivery)).catch((error: unknown): Opened[] => {
      tasks.report(error);
      return [];
    });
    const opening: Opening = async () => {
      const opened = await patiently(results);
      return wanted.flatMap(({ nudge, delivery }, index): [Nudge, OpenedAhead][] =>
        opened[index] ? [[nudge, { delivery, opened: opened[index] }]] : [],
      );
    };
    return [opening];
  };
}
