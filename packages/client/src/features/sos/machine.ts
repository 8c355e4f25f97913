import { assign, fromCallback, setup } from 'xstate';
import type { Cancel } from '../../ports.ts';

export interface SosInput {
  /** Starts taking positions, and returns how to stop. */
  track(onUnavailable: () => void): Cancel;
  /** Null ends the reminders. */
  remindSince(startedAt: number | null): void;
}

/** What the store says of this user's SOS; `startedAt` is null when none is running. */
export interface SosFacts {
  startedAt: number | null;
  sharing: boolean;
}

type SosEvent = ({ type: 'stored' } & SosFacts) | { type: 'locationUnavailable' } | { type: 'tryLocationAgain' };

/** The sender's side. Location is taken in one state alone, so leaving that state is what ends it. */
export const sosMachine = setup({
  types: { input: {} as SosInput, context: {} as SosInput & SosFacts, events: {} as SosEvent },
  actors: {
    tracker: fromCallback<SosEvent, SosInput>(({ input, sendBack }) =>
      input.track(() => sendBack({ type: 'locationUnavailable' })),
    ),
  },
  guards: {
    isRunning: ({ context }) => context.startedAt !== null,
    isOver: ({ context }) => context.startedAt === null,
    sharesHere: ({ context }) => context.sharing,
    sharesElsewhere: ({ context }) => !context.sharing,
  },
  actions: { remind: ({ context }) => context.remindSince(context.startedAt) },
}).createMachine({
  id: 'sos',
  context: ({ input }) => ({ ...input, startedAt: null, sharing: false }),
  initial: 'idle',
  on: {
    stored: { actions: [assign(({ event }) => ({ startedAt: event.startedAt, sharing: event.sharing })), 'remind'] },
  },
  states: {
    idle: { always: { guard: 'isRunning', target: 'active' } },
    active: {
      always: { guard: 'isOver', target: 'idle' },
      initial: 'elsewhere',
      states: {
        elsewhere: { always: { guard: 'sharesHere', target: 'tracking' } },
        tracking: {
          invoke: { src: 'tracker', input: ({ context }) => context },
          always: { guard: 'sharesElsewhere', target: 'elsewhere' },
          on: { locationUnavailable: 'unavailable' },
        },
        unavailable: { on: { tryLocationAgain: 'elsewhere' } },
      },
    },
  },
});
