import type { Feature } from '../../feature.ts';
import { answer, reseal, set } from './calls.ts';
import { readCheckInEvent } from './store.ts';
import { checkInTimers } from './timers.ts';

export const checkIn: Feature = {
  calls: { set_check_in: set, reseal_check_in: reseal, answer_check_in: answer },
  selfCheckedCalls: ['answer_check_in'],
  events: {
    'check_in.changed': async (reading) => new Map([[reading.viewer.userId, await readCheckInEvent(reading)]]),
  },
  snapshot: async (reading) => [await readCheckInEvent(reading)],
  jobs: (context) => [checkInTimers(context)],
};
