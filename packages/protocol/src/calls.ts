import * as z from 'zod';
import { accountCalls } from './account/calls.ts';
import { checkInCalls } from './check-in/calls.ts';
import { circleCalls } from './circle/calls.ts';
import { mediaCalls } from './media/calls.ts';
import { nudgeCalls } from './nudges/calls.ts';
import { sosCalls } from './sos/calls.ts';
import { cursor, syncPage } from './sync/schemas.ts';
import type { Call } from './wire.ts';

/** The whole API. Routes, socket calls, the OpenAPI document and the engine's types all come from this table. */
export const calls = {
  ...accountCalls,
  ...circleCalls,
  ...nudgeCalls,
  ...mediaCalls,
  ...sosCalls,
  ...checkInCalls,
  sync: {
    summary: 'The events after a cursor. One that is missing, too old, ahead or of another epoch gets a snapshot.',
    auth: 'device',
    input: z.object({ cursor: cursor.nullable() }),
    output: syncPage,
    errors: [],
  },
} as const satisfies Record<string, Call>;

export type CallName = keyof typeof calls;
export type CallInput<Name extends CallName> = z.output<(typeof calls)[Name]['input']>;
export type CallOutput<Name extends CallName> = z.output<(typeof calls)[Name]['output']>;

export const callPath = (name: CallName): string => `/v1/${name}`;
