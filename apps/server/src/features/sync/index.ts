import type { Feature } from '../../feature.ts';
import { readPage } from '../../infra/realtime/pages.ts';

export const sync: Feature = {
  calls: { sync: ({ context, caller, input }) => readPage(context, caller, input.cursor, { withPings: true }) },
  selfCheckedCalls: ['sync'],
};
