import { assign, setup } from 'xstate';

export interface RingingInput {
  monotonicTime(): number;
  /** The queue has been worked out again. These stored rings have had their time. */
  onRunOut(keys: string[]): void;
}

interface RingingContext extends RingingInput {
  /** When each stored ring ends, in monotonic time. */
  deadlines: Record<string, number>;
}

function remaining({ deadlines, monotonicTime }: RingingContext): [key: string, ms: number][] {
  return Object.entries(deadlines).map(([key, deadline]) => [key, deadline - monotonicTime()]);
}

/** Rings as one queue in which each has its own end. A deadline may come forward but never moves back. */
export const ringingMachine = setup({
  types: {
    input: {} as RingingInput,
    context: {} as RingingContext,
    events: {} as { type: 'stored'; remainingMs: Record<string, number> },
  },
  guards: { anyLeft: ({ context }) => remaining(context).some(([, ms]) => ms > 0) },
  delays: { soonestEnd: ({ context }) => Math.min(...remaining(context).flatMap(([, ms]) => (ms > 0 ? ms : []))) },
  actions: {
    keepDeadlines: assign(({ context, event }) => ({
      deadlines: Object.fromEntries(
        Object.entries(event.remainingMs).map(([key, ms]) => [
          key,
          Math.min(context.deadlines[key] ?? Number.POSITIVE_INFINITY, context.monotonicTime() + ms),
        ]),
      ),
    })),
    reportRunOut: ({ context }) => context.onRunOut(remaining(context).flatMap(([key, ms]) => (ms > 0 ? [] : key))),
  },
}).createMachine({
  id: 'ringing',
  context: ({ input }) => ({ ...input, deadlines: {} }),
  initial: 'quiet',
  on: { stored: { target: '.deciding', actions: 'keepDeadlines' } },
  states: {
    quiet: {},
    deciding: { entry: 'reportRunOut', always: [{ guard: 'anyLeft', target: 'ringing' }, { target: 'quiet' }] },
    ringing: { after: { soonestEnd: 'deciding' } },
  },
});
