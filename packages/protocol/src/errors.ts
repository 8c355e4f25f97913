import * as z from 'zod';

/** Every refusal that the server gives: its HTTP status and the sentence that people read. */
export const serverErrors = {
  invalid_input: [400, 'Something in that request is not valid.'],
  too_large: [413, 'That is too large to send.'],
  not_found: [404, 'That no longer exists.'],
  conflict: [409, 'That id is already in use.'],
  rate_limited: [429, 'That was too many in a short time. Wait a little and try again.'],
  overloaded: [503, 'The server is busy. Try again in a moment.'],
  unavailable: [503, 'The server cannot do that right now. Try again in a moment.'],
  not_configured: [501, 'This server is not set up for that.'],

  unauthorized: [401, 'Sign in to do that.'],
  device_revoked: [401, 'This device was signed out.'],
  device_unknown: [401, 'The server does not know this device. Sign in again.'],
  stale_proof: [401, "This device's clock is too far from the server's."],
  suspended: [403, "This account was suspended by the server's host."],
  sign_up_closed: [403, 'This server only takes people that its host has listed. Ask the host to add your address.'],
  wrong_code: [400, 'That code is not right. Check it and try again.'],
  code_expired: [400, 'That code no longer works. Ask for a new one.'],
  mail_failed: [503, "The server could not send the email. Try again, or tell the server's host."],
  apple_refused: [400, 'Apple could not confirm that sign-in. Try again, or use your email address.'],

  id_not_found: [404, 'ID not found'],
  own_id: [400, 'That is your own pager ID.'],
  already_connected: [409, 'Already in your circle'],
  you_blocked: [409, 'You blocked this person'],
  declined_recently: [409, 'Not accepted. You can ask again 7 days after they declined.'],
  circle_full: [409, 'A circle holds up to 250 people, and this one is full.'],
  too_many_requests: [409, 'You have 250 requests waiting for an answer. Cancel some first.'],
  not_connected: [403, 'You can only page people who have accepted you.'],

  devices_changed: [409, 'Their devices changed, so the nudge has to be sealed again.'],
  too_old: [409, 'That nudge was written too long ago to be sent. Send it again as a new one.'],
  media_missing: [409, 'The photo or recording has not been uploaded.'],
  link_expired: [403, 'That link has expired.'],
  quota_exceeded: [413, 'You have used all your space for photos and voice on this server.'],
} as const satisfies Record<string, readonly [status: number, sentence: string]>;

/** Failures that a device finds by itself. */
const deviceErrors = {
  offline: 'The server cannot be reached. Check your connection.',
  not_a_server: 'No Urgent Nudge server answers at that address.',
  media_damaged: 'This photo or recording is damaged and cannot be opened.',
} as const;

export type ServerErrorCode = keyof typeof serverErrors;
export type ErrorCode = ServerErrorCode | keyof typeof deviceErrors;

/** An error on the wire: under `error` in an HTTP body or a socket frame. */
export const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  /** The input field at fault. */
  field: z.string().optional(),
  retryAfterMs: z.number().optional(),
  /** With `stale_proof`, so that the device can sign again by the server's clock. */
  serverTime: z.iso.datetime().optional(),
});
export type ErrorBody = z.infer<typeof errorBody>;

const isServerCode = (code: string): code is ServerErrorCode => Object.hasOwn(serverErrors, code);

/** A named failure with a sentence for people. A newer server may send codes that this release does not list. */
export class PagerError extends Error {
  readonly code: ErrorCode;
  readonly body: ErrorBody;

  constructor(code: ErrorCode, details: Partial<Omit<ErrorBody, 'code'>> = {}) {
    const message = details.message ?? (isServerCode(code) ? serverErrors[code][1] : deviceErrors[code]);
    super(message);
    this.name = 'PagerError';
    this.code = code;
    this.body = { ...details, code, message };
  }

  static from(body: ErrorBody): PagerError {
    return new PagerError(body.code as ErrorCode, body);
  }

  get status(): number {
    return isServerCode(this.code) ? serverErrors[this.code][0] : 500;
  }
}

export function isPagerError(error: unknown, ...codes: ErrorCode[]): error is PagerError {
  return error instanceof PagerError && (codes.length === 0 || codes.includes(error.code));
}

/** Checks input against its schema, and refuses with the first fault's own sentence. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path.join('.') || undefined;
  const isOwnSentence = issue?.code === 'custom';
  const message = isOwnSentence ? issue.message : `${field ?? 'The request'} is not valid (${issue?.message}).`;
  throw new PagerError('invalid_input', { message, field });
}
