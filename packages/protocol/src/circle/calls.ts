import * as z from 'zod';
import { typedPagerId } from '../account/pager-id.ts';
import { type Call, id, nothing } from '../wire.ts';
import { circleEntry, connection, reportReasons, typedReportNote } from './schemas.ts';

const aboutUser = { auth: 'device', input: z.object({ userId: id }), output: nothing, errors: [] } as const;

/** Each of these may be repeated: where things already stand as asked, nothing changes. */
export const circleCalls = {
  send_request: {
    summary: 'Asks to connect. Two crossing requests connect at once.',
    auth: 'device',
    input: z.object({ pagerId: typedPagerId }),
    output: z.object({ connection }),
    errors: [
      'id_not_found',
      'own_id',
      'already_connected',
      'you_blocked',
      'declined_recently',
      'circle_full',
      'too_many_requests',
    ],
  },
  respond_request: {
    summary: 'Accepts or declines a request.',
    auth: 'device',
    input: z.object({ userId: id, accept: z.boolean() }),
    output: nothing,
    errors: ['not_found', 'circle_full'],
  },
  cancel_request: { ...aboutUser, summary: 'Withdraws your request.' },
  remove_contact: { ...aboutUser, summary: 'Ends a connection. Either side may ask again.' },
  block_user: {
    ...aboutUser,
    summary: 'Ends any connection and silently drops their requests.',
    errors: ['not_found'],
  },
  unblock_user: { ...aboutUser, summary: 'Lifts your block. It does not reconnect.' },
  update_contact: {
    summary: 'Changes the given settings for a contact.',
    auth: 'device',
    input: z.object({ userId: id, ...circleEntry.partial().shape }),
    output: nothing,
    errors: ['not_connected'],
  },
  report_user: {
    summary: "Reports someone to the server's host.",
    auth: 'device',
    input: z.object({ id, userId: id, reason: z.enum(reportReasons), note: typedReportNote }),
    output: nothing,
    errors: ['not_found'],
  },
} as const satisfies Record<string, Call>;
